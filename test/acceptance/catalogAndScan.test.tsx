import { screen } from '@testing-library/react-native';
import { CLEAR_LABEL, openEntryMethod, saveEditor, scanLabel } from '../addMedicationScreens';
import { enterText, press } from '../screenActions';

const VERIFY_BADGE = 'From scan — verify';

afterEach(() => jest.restoreAllMocks());

describe('acceptance check 8: catalog search offline', () => {
  it('finds "metformin" without a network request', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
    await openEntryMethod('Search catalog');

    await enterText('Medication name', 'metformin');

    expect(await screen.findByRole('button', { name: /^Metformin,/ })).toBeOnTheScreen();
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it('offers Retry and manual entry with "metformin" kept when the catalog cannot be read', async () => {
    await openEntryMethod('Search catalog', ({ catalog }) => catalog.setFailing(true));
    await enterText('Medication name', 'metformin');
    expect(await screen.findByText('Catalog unavailable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();

    await press('Enter “metformin” manually');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('metformin');
  });
});

describe('acceptance check 9: catalog search', () => {
  it('opens the editor with the name, catalog ID and strength of the picked result', async () => {
    const app = await openEntryMethod('Search catalog');
    await enterText('Medication name', 'lisinopril');

    await press(/^Lisinopril,/);
    await press(/^10 mg,/);

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Lisinopril');
    expect(await saveEditor(app)).toMatchObject({ name: 'Lisinopril', catalogId: '29046', strength: '10 mg' });
  });
});

describe('acceptance check 10: label scan', () => {
  it('shows the candidate fields of a clear label', async () => {
    await scanLabel(CLEAR_LABEL);

    const names = screen.getAllByRole('checkbox', { checked: true }).map(({ props }) => props.accessibilityLabel);

    expect(names.map((name) => name.replace(/\s/g, ' '))).toEqual([
      'Name, Metformin ER, Tablet · By mouth',
      'Strength, 500 mg',
      'Directions, Take 1 tablet by mouth twice daily with meals',
      'Schedule, 1 tablet every day at 8:00 AM and 8:00 PM',
      'Quantity dispensed, 60 tablets',
      'Rx number, 4821937',
    ]);
  });

  it('marks the saved medication until it is confirmed', async () => {
    const app = await scanLabel(CLEAR_LABEL);
    await press('Continue');
    await saveEditor(app);
    expect(screen.getByText(VERIFY_BADGE)).toBeOnTheScreen();

    await press(/^Metformin ER/);
    await press('I checked against the label');
    await press('Back');
    await app.waitUntilIdle();

    expect(screen.getByRole('button', { name: /^Metformin ER/ })).not.toHaveTextContent(/verify/);
  });
});
