import { expect, test } from './support/fixtures';
import { addLabelPhoto, openChooser, scanSample } from './support/labelScan';
import { getControl } from './support/medicationEditor';

const RECOGNITION = { timeout: 60_000 };
const SCHEDULE = /^Schedule, 1.tablet every day at 8:00.PM$/;

test.beforeEach(async ({ page, openPreview }) => {
  test.slow();
  await openPreview({ sample: 'reference' });
  await openChooser(page, 'Leo');
  await getControl(page, /^Scan label/).click();
});

test('acceptance check 10: a scanned medication has the verify badge until it is confirmed', async ({ page }) => {
  await scanSample(page, 'Clear label');
  await expect(getControl(page, SCHEDULE, 'checkbox')).toBeChecked(RECOGNITION);
  await getControl(page, 'Continue').click();
  await getControl(page, 'Save').click();
  const medicationRow = getControl(page, /^Atorvastatin 20.mg/);
  await expect(medicationRow).toContainText('From scan — verify');

  await medicationRow.click();
  await getControl(page, 'I checked against the label').click();
  await getControl(page, 'Back').click();

  await expect(medicationRow).not.toContainText('From scan — verify');
});

test('the two halves of a label give the schedule that the left half does not', async ({ page }) => {
  await scanSample(page, 'Left half of a label');
  await expect(page.getByText('Part of the label is cut off')).toBeVisible(RECOGNITION);
  await expect(getControl(page, /^Schedule/, 'checkbox')).toBeHidden();

  await addLabelPhoto(page, 'Right half of a label');

  await expect(getControl(page, SCHEDULE, 'checkbox')).toBeChecked(RECOGNITION);
  await expect(getControl(page, 'Directions, Take 1 tablet by mouth every evening', 'checkbox')).toBeChecked();
});
