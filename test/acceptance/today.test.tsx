import { fireEvent, screen } from '@testing-library/react-native';
import { updateDose } from '../../src/actions/doseActions';
import { markMedicationPast } from '../../src/actions/medicationActions';
import { addMedication, addPerson, editMedication, getDoses, parseLocalTime } from '../builders';
import { choosePickerValue, press } from '../screenActions';
import { findCard, openApp } from './doseScreens';

describe('Today', () => {
  it('acceptance check 3: Taken at 09:30 for an 08:00 dose is late', async () => {
    const { getRecords } = await openApp('2027-02-01T09:30');

    await press(/^Taken: Lisinopril/);

    expect(await findCard(/Late, Mom.*taken at 9:30\sAM/)).toBeOnTheScreen();
    expect(await getRecords()).toMatchObject([{ status: 'late', takenAt: parseLocalTime('2027-02-01T09:30') }]);
  });

  it('reads a card as one sentence with the quantity', async () => {
    await openApp('2027-02-01T18:00', [
      { name: 'Warfarin', strength: '5 mg', slots: [{ time: '18:00', quantity: 0.5 }] },
    ]);

    expect(await findCard('Warfarin 5 mg, Due, Mom, ½ tablet, 6:00 PM')).toBeOnTheScreen();
  });

  it('returns a dose to pending on Undo (case 13)', async () => {
    const { getRecords } = await openApp('2027-02-01T07:00');
    await press(/^Taken: Lisinopril/);

    await press('Undo');

    expect(await getRecords()).toEqual([null]);
  });

  it('logs once on a double tap', async () => {
    const { services, getRecords } = await openApp('2027-02-01T08:00');
    const button = await findCard(/^Taken: Lisinopril/);

    fireEvent.press(button);
    fireEvent.press(button);

    expect(await getRecords()).toMatchObject([{ status: 'taken' }]);
    expect(services.recorded.haptics).toEqual(['success']);
  });

  it('asks before logging more than 2 hours early', async () => {
    const { getRecords } = await openApp('2027-02-01T08:00', [{ times: ['20:00'] }]);

    await press(/^Taken: Lisinopril/);
    await screen.findByText('Log this dose early?');
    await press('Cancel');

    expect(await getRecords()).toEqual([null]);
  });

  it('presents only the latest dose as due and logs only that time together (case 10)', async () => {
    const times = ['11:00', '15:00', '19:00'];
    const { getRecords } = await openApp('2027-02-01T19:34', [{ times }, { name: 'Metformin', times }]);
    expect(await screen.findAllByRole('button', { name: /^Lisinopril.*Overdue/ })).toHaveLength(2);

    await press(/^Mark both taken/);

    expect((await getRecords()).map((record) => record?.time)).toEqual([...Array(4), '19:00', '19:00']);
  });

  it('shows a 01:00 dose on the previous evening, until 04:00 (case 5)', async () => {
    const slots = [{ time: '01:00', weekdayMask: 0b100 }];
    const { app } = await openApp('2027-02-01T20:00', [{ slots, schedule: { pattern: { kind: 'weekdays' } } }]);
    expect(await findCard(/Upcoming, Mom.*Tue\s1:00\sAM/)).toBeOnTheScreen();

    await app.setNow('2027-02-02T00:50');
    expect(await findCard(/Upcoming, Mom.*Tue\s1:00\sAM/)).toBeOnTheScreen();

    await app.setNow('2027-02-02T04:00');
    expect(await screen.findByText('Nothing scheduled today')).toBeOnTheScreen();
  });

  it('asks when on an earlier day and records On time', async () => {
    const { getRecords } = await openApp('2027-02-02T10:00');
    await press(/^Monday, February 1/, 'radio');

    await press(/^Taken: Lisinopril/);
    await press(/^On time/);

    expect(await getRecords()).toMatchObject([{ status: 'taken', takenAt: parseLocalTime('2027-02-01T08:00') }]);
  });

  it('records the chosen time for Late on an earlier day', async () => {
    const { getRecords } = await openApp('2027-02-02T10:00');
    await press(/^Monday, February 1/, 'radio');

    await press(/^Late: Lisinopril/);
    await press(/^Time taken/);
    await choosePickerValue('11:15');
    await press('Save');

    expect(await getRecords()).toMatchObject([{ status: 'late', takenAt: parseLocalTime('2027-02-01T11:15') }]);
  });

  it('shows an unopened earlier day with the strength that applied then (case 12)', async () => {
    await openApp('2027-02-11T07:00', [{ strength: '5 mg' }], (services, [id]) =>
      editMedication(services, id, { strength: '2 mg', slots: [{ quantity: 2 }] }),
    );
    await findCard(/2\smg.*2\stablets/);

    await press('Choose a day');
    await choosePickerValue('2027-02-02');

    expect(await findCard('Lisinopril 5 mg, Not logged, Mom, 1 tablet, 8:00 AM')).toBeOnTheScreen();
  });

  it('previews the next days without log buttons', async () => {
    await openApp('2027-02-01T08:00');

    await press(/^Next 7 days/);

    expect(await findCard('Lisinopril 10 mg, Mom, 1 tablet, 8:00 AM')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Taken/ })).toBeNull();
  });

  it('is back on today after the app was in the background', async () => {
    const { app, services } = await openApp('2027-02-02T10:00');
    await press(/^Monday, February 1/, 'radio');

    await app.runEvent(() => services.setForeground(false));
    await app.runEvent(() => services.setForeground(true));

    expect(screen.getByRole('radio', { name: /^Tuesday, February 2/ })).toBeChecked();
  });

  it('shows one person’s doses when filtered', async () => {
    await openApp('2027-02-01T08:00', [{}], async (services) =>
      addMedication(services, await addPerson(services, { name: 'Leo' }), { name: 'Amoxicillin' }),
    );

    await press('Leo', 'radio');

    expect(await findCard(/^Amoxicillin.*Leo/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Lisinopril/ })).toBeNull();
  });

  it('says so when a log cannot be written', async () => {
    const { services, getRecords } = await openApp('2027-02-01T08:00');
    services.failures.setSqlWritesFailing(true);

    await press(/^Taken: Lisinopril/);

    expect(await screen.findByText('Not saved')).toBeOnTheScreen();
    expect(await getRecords()).toEqual([null]);
  });

  it('keeps the note of a removed dose without offering to log it', async () => {
    await openApp('2027-02-01T07:00', [{}], async (services, [id]) => {
      const [dose] = await getDoses(services, '2027-02-01');
      await updateDose(services, dose, { status: 'pending', takenAt: null, note: 'Ask first' });
      await markMedicationPast(services, id);
    });

    expect(await findCard(/Removed.*Ask first/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Taken/ })).toBeNull();
  });
});
