import { screen } from '@testing-library/react-native';
import { parseLocalTime } from '../builders';
import { choosePickerValue, enterText, press } from '../screenActions';
import { logFirstDose, openApp } from './doseScreens';

describe('Dose Detail', () => {
  it('acceptance check 4: the note on a missed dose appears in the medication’s history', async () => {
    await openApp('2027-02-01T09:00');
    await press(/^Missed: Lisinopril/);
    await press(/^Lisinopril.*Missed/);
    await enterText('Note', 'Slept through alarm.');
    await press('Save');

    await press('People', 'tab');
    await press(/^Mom/);
    await press(/^Lisinopril/);

    expect(await screen.findByText(/Slept through alarm\./)).toBeOnTheScreen();
  });

  it('turns late into taken before Save when the time is corrected (case 14)', async () => {
    const { getRecords } = await openApp('2027-02-01T11:00', [{}], logFirstDose);
    await press(/^Lisinopril.*Late/);

    await press(/^Time taken/);
    await choosePickerValue('08:05');
    expect(screen.getByRole('radio', { name: 'Taken' })).toBeChecked();
    await press('Save');

    expect(await getRecords()).toMatchObject([{ status: 'taken', takenAt: parseLocalTime('2027-02-01T08:05') }]);
  });

  it('does not save a time in the future', async () => {
    const { getRecords } = await openApp('2027-02-01T08:10', [{}], logFirstDose);
    await press(/^Lisinopril.*, Mom/);

    await press(/^Time taken/);
    await choosePickerValue('09:00');
    await press('Save');

    expect(await screen.findAllByText('The time taken cannot be in the future.')).not.toHaveLength(0);
    expect(await getRecords()).toMatchObject([{ takenAt: parseLocalTime('2027-02-01T08:10') }]);
  });

  it('records a skipped dose', async () => {
    const { getRecords } = await openApp('2027-02-01T08:00');
    await press(/^Lisinopril.*, Mom/);

    await press('Skipped', 'radio');
    await press('Save');

    expect(await getRecords()).toMatchObject([{ status: 'skipped', takenAt: null }]);
  });

  it('keeps the typed note when the write fails', async () => {
    const { services } = await openApp('2027-02-01T08:00');
    await press(/^Lisinopril.*, Mom/);
    await enterText('Note', 'With food');
    services.failures.setSqlWritesFailing(true);

    await press('Save');

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('With food');
  });

  it('asks before discarding a note', async () => {
    await openApp('2027-02-01T08:00');
    await press(/^Lisinopril.*, Mom/);
    await enterText('Note', 'With food');

    await press('Cancel');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
