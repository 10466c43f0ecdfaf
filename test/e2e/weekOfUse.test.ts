import { clickInList, scrollToButton } from '../../scripts/screenshots/pageActions';
import { expect, test } from './support/fixtures';
import { addMedication, fillField, getControl, openProfile, openStoredMedication } from './support/medicationEditor';

const setNow = (page, text) => page.evaluate((now) => window.preview.clock.setNow(now), text);

test('a week with mistakes, a dose change and a finished course ends in a true report', async ({
  page,
  openPreview,
}) => {
  test.slow();
  await openPreview({ sample: 'noMedications', now: '2027-02-01T07:30', banners: false });

  async function logMorning(day, buttonName = /^Taken: Lisinopril/) {
    await setNow(page, `2027-02-0${day}T08:10`);
    await expect(getControl(page, new RegExp(`February ${day},`), 'radio')).toBeChecked();
    await clickInList(page, buttonName);
    await expect(getControl(page, /^Lisinopril.*(Taken|Missed), Mom/)).toBeVisible();
  }

  await test.step('add a daily medication and a 2-day course', async () => {
    await openProfile(page, 'Mom');
    await addMedication(page, { name: 'Lisinopril', strength: '10 mg', supplyCount: '30' });
    await addMedication(page, {
      name: 'Prednisone',
      strength: '10 mg',
      kind: 'Taper',
      steps: [{ quantity: '2', dayCount: '2' }],
    });
    await getControl(page, 'Today', 'tab').click();
  });

  await test.step('log the course, and undo a wrong tap', async () => {
    await logMorning(1, /^Mark both taken/);
    await logMorning(2, /^Missed: Lisinopril/);
    await getControl(page, 'Undo').click();
    await logMorning(2, /^Mark both taken/);
  });

  await test.step('forget a day and fill it in on the next', async () => {
    await logMorning(4);
    await getControl(page, /February 3,/, 'radio').click();
    await clickInList(page, /^Taken: Lisinopril/);
    await getControl(page, /^On time/).click();
    await expect(await scrollToButton(page, /^Lisinopril.*Taken, Mom/)).toBeVisible();
    await getControl(page, 'Back to today').click();
  });

  await test.step('double the dose after today’s is taken', async () => {
    await getControl(page, 'People', 'tab').click();
    await openStoredMedication(page, 'Lisinopril');
    await fillField(page, 'Quantity, time 1', '2');
    await getControl(page, 'Save').click();
    await expect(page.getByText(/^26\stablets left/)).toBeVisible();
    await getControl(page, 'Back').click();
    await getControl(page, 'Past', 'radio').click();
    await expect(getControl(page, /^Prednisone/)).toBeVisible();
    await getControl(page, 'Today', 'tab').click();
  });

  await logMorning(5);
  await logMorning(7, /^Missed: Lisinopril/);
  await getControl(page, 'Reports', 'tab').click();

  await expect(page.getByText(/7 of 9\sdoses taken/)).toBeVisible();
  await expect(page.getByText(/^1\smissed/)).toBeVisible();
  await expect(page.getByText(/^1\snot logged/)).toBeVisible();
});
