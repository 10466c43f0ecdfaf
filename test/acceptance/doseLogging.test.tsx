import { fireEvent, screen } from '@testing-library/react-native';
import { logDoses, saveAsNeededDose, updateDose } from '../../src/actions/doseActions';
import { markMedicationPast } from '../../src/actions/medicationActions';
import { acceptDisclaimer, addMedication, addPerson, editMedication, getDoses, parseLocalTime } from '../builders';
import { createPhoneServices, renderApp } from '../renderApp';
import { choosePickerValue, enterText, press } from '../screenActions';

/** Adds Mom and `medications` at 05:00 on Monday, February 1, then opens the app at `now`. */
async function openApp(now, medications = [{}], prepare = async () => undefined) {
  const services = createPhoneServices({ now: '2027-02-01T05:00' });
  await acceptDisclaimer(services);
  const personId = await addPerson(services);
  const medicationIds = [];
  for (const options of medications) medicationIds.push((await addMedication(services, personId, options)).id);
  services.clock.setNow(now);
  await prepare(services, medicationIds);
  const app = await renderApp(services);
  async function getRecords(date = '2027-02-01') {
    await app.waitUntilIdle();
    return (await getDoses(services, date)).map(({ record }) => record);
  }
  return { app, services, getRecords };
}

const findCard = (name) => screen.findByRole('button', { name });
const logFirstDose = async (services) =>
  logDoses(services, (await getDoses(services, '2027-02-01')).slice(0, 1), { status: 'taken' });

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

describe('an as-needed medication', () => {
  const ACETAMINOPHEN = {
    name: 'Acetaminophen',
    times: [],
    schedule: { pattern: { kind: 'asNeeded' } },
    asNeeded: { quantity: 1, maxDosesPer24Hours: 4, minIntervalMinutes: 240 },
  };

  async function logFourDoses(services, [medicationId]) {
    for (const time of ['10:00', '14:00', '18:00', '22:00']) {
      const takenAt = parseLocalTime(`2027-02-01T${time}`);
      await saveAsNeededDose(services, { id: time, medicationId, quantity: 1, takenAt, note: '' });
    }
  }

  it('counts the last 24 hours, not the calendar day (case 17)', async () => {
    const { app } = await openApp('2027-02-02T02:30', [ACETAMINOPHEN], logFourDoses);
    expect(await screen.findByText(/4 h 30 min ago 4 of 4 in the last 24 hours/)).toBeOnTheScreen();

    await app.setNow('2027-02-02T10:00');

    expect(await screen.findByText(/3 of 4 in the last 24 hours/)).toBeOnTheScreen();
  });

  it('records a fifth dose after a confirmation (case 17)', async () => {
    await openApp('2027-02-02T02:30', [ACETAMINOPHEN], logFourDoses);
    await press(/^Log a dose/);

    await press('Log dose');
    await screen.findByText(/5 doses in 24 hours/);
    await press('Log it anyway');

    expect(await screen.findByText(/5 of 4 in the last 24 hours/)).toBeOnTheScreen();
  });

  it('records the typed quantity and note', async () => {
    const { getRecords } = await openApp('2027-02-01T09:00', [ACETAMINOPHEN]);
    await press(/^Log a dose/);

    await enterText('Quantity', '1,5');
    await enterText('Note', 'Headache');
    await press('Log dose');

    expect(await getRecords()).toMatchObject([{ slotId: null, quantity: 1.5, note: 'Headache' }]);
  });
});
