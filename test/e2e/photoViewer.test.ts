import { expect, test } from './support/fixtures';
import { addPhoto, getControl, openNewMedication, openProfile } from './support/medicationEditor';

async function dragLeft(page) {
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 8 });
  await page.mouse.up();
}

test.beforeEach(async ({ page, openPreview }) => {
  await openPreview({ sample: 'reference' });
  await openProfile(page, 'Sam');
  await openNewMedication(page);
  await addPhoto(page, 'bottle');
  await addPhoto(page, 'pill');
  await getControl(page, 'Bottle photo, 1 of 2').click();
  await expect(getControl(page, 'Bottle photo, 1 of 2', 'img')).toBeVisible();
});

test('a swipe shows the next photo', async ({ page }) => {
  await dragLeft(page);

  await expect(getControl(page, 'Pill photo, 2 of 2', 'img')).toBeVisible();
});

test('a double tap zooms in, after which a drag moves the photo', async ({ page }) => {
  const frame = getControl(page, 'Bottle photo, 1 of 2', 'img');
  const content = frame.locator('> *');

  await frame.dblclick({ delay: 30 });
  await expect(content).toHaveCSS('transform', /^matrix\(2\.5,/);
  await dragLeft(page);

  await expect(content).toHaveCSS('transform', /^matrix\(2\.5, 0, 0, 2\.5, -\d{3}/);
});
