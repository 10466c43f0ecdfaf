import { expect, test } from './support/fixtures';
import { openChooser } from './support/labelScan';
import { fillField, getControl } from './support/medicationEditor';

test('acceptance check 9: a result of the bundled catalog fills the editor', async ({ page, openPreview }) => {
  await openPreview({ sample: 'reference' });
  await openChooser(page, 'Leo');
  await getControl(page, /^Search catalog/).click();
  await fillField(page, 'Medication name', 'lisinopril');

  await getControl(page, 'Lisinopril, Generic · RxNorm 29046').click();
  await getControl(page, /^10 mg, Tablet/).click();

  await expect(getControl(page, 'Name', 'textbox')).toHaveValue('Lisinopril');
  await expect(getControl(page, 'Strength', 'textbox')).toHaveValue('10 mg');
});
