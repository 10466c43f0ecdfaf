import { reloadPreview } from '../../scripts/preview/previewPage';
import { expect, test } from './support/fixtures';
import {
  addMedication,
  fillField,
  fillMedication,
  getControl,
  openNewMedication,
  openProfile,
} from './support/medicationEditor';
import { ENTRIES } from './support/referenceEntries';

test('a new user adds medications, is reminded, logs the dose and finds it after a reload', async ({
  page,
  openPreview,
}) => {
  test.slow();
  await openPreview({ now: '2027-01-14T17:00' });

  await test.step('add Mom', async () => {
    await getControl(page, 'I understand').click();
    await getControl(page, 'Add the first person').click();
    await fillField(page, 'Name', 'Mom');
    await getControl(page, 'Save').click();
  });

  await test.step('add warfarin and allow reminders', async () => {
    await openNewMedication(page);
    await fillMedication(page, ENTRIES.warfarin);
    await getControl(page, 'Save').click();
    await getControl(page, /^(Allow|Turn on)/).click();
  });

  for (const entry of [ENTRIES.methotrexate, ENTRIES.folicAcid, ENTRIES.metformin, ENTRIES.carbidopaLevodopa]) {
    await test.step(`add ${entry.name}`, () => addMedication(page, entry));
  }

  await test.step('tap the 6:00 PM reminder and log warfarin', async () => {
    await page.evaluate(() => window.preview.clock.setNow('2027-01-14T18:00'));
    const banners = page.getByRole('region', { name: 'Notification banners' });
    await banners.getByRole('button', { name: /Warfarin 5\smg · ½\stablet/ }).click();
    await expect(getControl(page, /^Warfarin.*Due/)).toBeInViewport();
    await getControl(page, /^Taken: Warfarin/).click();
    await expect(page.getByText('Warfarin marked taken')).toBeVisible();
  });

  await reloadPreview(page);
  await openProfile(page, 'Mom');
  await getControl(page, /^Warfarin/).click();

  await expect(getControl(page, /Today.*½\stablet/)).toContainText(/Taken at 6:00\sPM/);
});
