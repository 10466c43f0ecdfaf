import { screen } from '@testing-library/react-native';
import {
  CLEAR_LABEL,
  getCandidate,
  LEFT_HALF,
  RIGHT_HALF,
  saveEditor,
  scanLabel,
  takePhoto,
} from '../../../test/addMedicationScreens';
import { addMedication, addPerson } from '../../../test/builders';
import { press } from '../../../test/screenActions';
import { markMedicationPast } from '../../actions/medicationActions';

const DIRECTIONS = 'TAKE 1 TABLET BY MOUTH EVERY EVENING';
const DUPLICATE_WARNING = /^Mom already has Metformin ER/;

const querySchedule = () => screen.queryByRole('checkbox', { name: /^Schedule/ });
const listHighlights = () => screen.queryAllByTestId('label-highlight', { includeHiddenElements: true });

describe('Continue', () => {
  it('passes on every selected field', async () => {
    const app = await scanLabel(CLEAR_LABEL);

    await press('Continue');

    expect(await saveEditor(app)).toMatchObject({
      name: 'Metformin ER',
      catalogId: '6809',
      strength: '500 mg',
      directions: 'Take 1 tablet by mouth twice daily with meals',
      dispensedQuantity: 60,
      rxNumber: '4821937',
      isFromScan: true,
      schedule: { slots: [{ quantity: 1 }, { quantity: 1 }] },
    });
  });

  it('leaves out a deselected field', async () => {
    const app = await scanLabel(CLEAR_LABEL);
    await press(/^Rx number/, 'checkbox');

    await press('Continue');

    expect((await saveEditor(app)).rxNumber).toBe('');
  });
});

it('visibly leaves out the schedule when the directions are deselected', async () => {
  await scanLabel(CLEAR_LABEL);

  await press(/^Directions/, 'checkbox');

  expect(getCandidate(/^Schedule.*Left out with the directions/)).not.toBeChecked();
});

it('shows a corrected name as an unselected suggestion beside what was read', async () => {
  await scanLabel(['ATORVASTAIIN 20 MG TABLET', DIRECTIONS]);

  expect(getCandidate(/^Suggested name, Atorvastatin.*The scan read “ATORVASTAIIN”/i)).not.toBeChecked();
});

it('flags an unlisted strength without changing it', async () => {
  await scanLabel(['ATORVASTATIN 26 MG TABLET', DIRECTIONS]);

  expect(getCandidate(/^Strength, 26.mg, The catalog lists only 10.mg, 20.mg/)).not.toBeChecked();
});

it('flags a strength whose unit came from the catalog', async () => {
  await scanLabel(['ATORVASTATIN 20 M', DIRECTIONS]);

  expect(getCandidate(/^Strength, 20.mg, The scan couldn’t read the unit/)).not.toBeChecked();
});

it('shows no unit for the quantity of a form that is not dispensed by the piece', async () => {
  await scanLabel(['LATANOPROST 0.005% EYE DROPS', 'INSTILL 1 DROP IN EACH EYE AT BEDTIME', 'QTY: 2.5']);

  expect(getCandidate('Quantity dispensed, 2.5')).toBeChecked();
});

it('reads a label when the catalog is unavailable', async () => {
  await scanLabel(CLEAR_LABEL, ({ catalog }) => catalog.setFailing(true));

  expect(getCandidate(/^Name, Metformin ER/)).toBeChecked();
  expect(screen.getByText('Catalog unavailable')).toBeOnTheScreen();
});

describe('highlights', () => {
  it('mark only the lines that fields were read from', async () => {
    const toFramedLine = (text, index) => ({ text, frame: { left: 50, top: 100 * index, width: 900, height: 60 } });

    await scanLabel(CLEAR_LABEL.map(toFramedLine));

    expect(listHighlights()).toHaveLength(CLEAR_LABEL.length - 1);
  });

  it('are absent when the recognizer reports no frames', async () => {
    await scanLabel(CLEAR_LABEL);

    expect(listHighlights()).toEqual([]);
  });
});

describe('cut-off directions', () => {
  it('start unselected and propose no schedule', async () => {
    await scanLabel(LEFT_HALF);

    expect(getCandidate(/^Directions.*Some words may be missing/)).not.toBeChecked();
    expect(querySchedule()).toBeNull();
  });

  it('are completed by a photo of the other side', async () => {
    await takePhoto(await scanLabel(LEFT_HALF), RIGHT_HALF, 'Add another photo');

    expect(getCandidate('Directions, Take 1 tablet by mouth twice daily with meals')).toBeChecked();
    expect(querySchedule()).toBeChecked();
  });

  it('stay when recognition of the further photo fails', async () => {
    const app = await scanLabel(LEFT_HALF);
    app.services.failures.setRecognizerFailing(true);

    await takePhoto(app, RIGHT_HALF, 'Add another photo');

    expect(screen.getByText('That photo didn’t add anything')).toBeOnTheScreen();
    expect(getCandidate(/^Name, Metformin ER/)).toBeChecked();
  });
});

describe('the duplicate warning', () => {
  const addMetformin = (services, personId) => addMedication(services, personId, { name: 'Metformin ER' });

  it('names a current medication of the same person', async () => {
    await scanLabel(CLEAR_LABEL, addMetformin);

    expect(screen.getByText(DUPLICATE_WARNING)).toBeOnTheScreen();
  });

  it('ignores a past medication', async () => {
    await scanLabel(CLEAR_LABEL, async (services, personId) => {
      await markMedicationPast(services, (await addMetformin(services, personId)).id);
    });

    expect(screen.queryByText(DUPLICATE_WARNING)).toBeNull();
  });

  it('ignores another person’s medication', async () => {
    await scanLabel(CLEAR_LABEL, async (services) =>
      addMetformin(services, await addPerson(services, { name: 'Leo' })),
    );

    expect(screen.queryByText(DUPLICATE_WARNING)).toBeNull();
  });
});
