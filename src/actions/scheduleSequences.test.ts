import { addMedication, addPerson, editMedication, getDoses, getMedication } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { getEndDate, getMedicationStatus } from '../domain/medication/medication';
import { logDoses, undoDoseChanges } from './doseActions';
import { markMedicationCurrent, markMedicationPast, pauseMedication, resumeMedication } from './medicationActions';

const TAPER = { kind: 'taper', steps: [3, 2, 1].map((quantity) => ({ quantity, dayCount: 2 })) };
const createInterval = (intervalCount, intervalUnit) => ({ kind: 'interval', intervalCount, intervalUnit });
const WEEKLY = createInterval(1, 'week');
const endAfterDoses = (doseCount) => ({ kind: 'doses', doseCount });

/** Adds a medication at 00:10 on Monday, February 1. Dates in this file are `MM-DD` of 2027. */
async function setUp(options) {
  const services = createTestServices({ now: '2027-02-01T00:10' });
  const { id } = await addMedication(services, await addPerson(services), options);
  const listDoses = (from, to = from) => getDoses(services, `2027-${from}`, `2027-${to}`);
  return {
    services,
    id,
    listDoses,
    setNow: (text) => services.clock.setNow(`2027-${text}`),
    edit: (changes) => editMedication(services, id, changes),
    logFirstDose: async (date) => logDoses(services, (await listDoses(date)).slice(0, 1), { status: 'taken' }),
    listTimes: async (from, to) => (await listDoses(from, to)).map(({ date, time }) => `${date.slice(5)} ${time}`),
    listQuantities: async (from, to) => (await listDoses(from, to)).map(({ quantity }) => quantity),
  };
}

describe('an edit that starts tomorrow', () => {
  it.each([
    [
      'a pause',
      (services, id) => pauseMedication(services, id, null).then(() => resumeMedication(services, id, 'keepDates')),
    ],
    [
      'a move to Past',
      (services, id) => markMedicationPast(services, id).then(() => markMedicationCurrent(services, id)),
    ],
  ])('adds no dose tonight after %s that is reverted', async (_, stopAndResume) => {
    const { services, id, setNow, edit, logFirstDose, listTimes } = await setUp({ times: ['23:30'] });
    setNow('02-01T23:40');
    await logFirstDose('02-01');
    await edit({ slots: [{ time: '00:30' }], editStart: 'tomorrow' });

    await stopAndResume(services, id);

    expect(await listTimes('02-01', '02-03')).toEqual(['02-01 23:30', '02-03 00:30']);
  });

  it('gives a new taper all of its first step', async () => {
    const { setNow, edit, listQuantities } = await setUp({});
    setNow('02-05T09:00');

    await edit({ schedule: { pattern: TAPER, anchorDate: '2027-02-05' }, editStart: 'tomorrow' });

    expect(await listQuantities('02-06', '02-28')).toEqual([3, 3, 2, 2, 1, 1]);
  });
});

describe('an edit that begins a count', () => {
  it('does not count last night’s time toward a course of doses', async () => {
    const { setNow, edit, listTimes } = await setUp({});
    setNow('02-05T07:00');

    await edit({ slots: [{}, { time: '01:00' }], schedule: { end: endAfterDoses(2), anchorDate: '2027-02-05' } });

    expect(await listTimes('02-05', '02-28')).toEqual(['02-05 08:00', '02-06 01:00']);
  });

  it('keeps the evening’s dose when it is saved after midnight', async () => {
    const { setNow, edit, listTimes } = await setUp({ times: ['23:30'] });
    setNow('02-05T00:10');

    await edit({ schedule: { pattern: TAPER, anchorDate: '2027-02-05' } });

    expect(await listTimes('02-04')).toEqual(['02-04 23:30']);
  });
});

describe('an edit of an interval or cycle length', () => {
  it('counts the new interval from the last dose', async () => {
    const { setNow, edit, listTimes } = await setUp({ schedule: { pattern: createInterval(7, 'day') } });
    setNow('02-09T07:00');

    await edit({ schedule: { pattern: createInterval(8, 'day') } });

    expect(await listTimes('02-08', '02-20')).toEqual(['02-08 08:00', '02-16 08:00']);
  });

  it('keeps the day of the running cycle', async () => {
    const pattern = { kind: 'cycle', onDayCount: 21, offDayCount: 7 };
    const { setNow, edit, listDoses } = await setUp({ schedule: { pattern } });
    setNow('03-05T07:00');

    await edit({ schedule: { pattern: { ...pattern, offDayCount: 4 } } });

    expect(await listDoses('03-05')).toMatchObject([{ position: { dayNumber: 5 } }]);
  });
});

describe.each(['02:00', '07:00'])('moving a logged 01:00 dose to 08:00 at %s', (editTime) => {
  async function setUpLoggedDose() {
    const context = await setUp({ times: ['01:00'], schedule: { pattern: WEEKLY } });
    context.setNow('02-08T01:00');
    await context.logFirstDose('02-08');
    context.setNow(`02-08T${editTime}`);
    return context;
  }

  it('asks for the start', async () => {
    const { edit } = await setUpLoggedDose();

    expect(await edit({ slots: [{ time: '08:00' }] })).toBe('needsEditStart');
  });

  it('does not repeat the dose when the edit starts tomorrow', async () => {
    const { edit, listTimes } = await setUpLoggedDose();

    await edit({ slots: [{ time: '08:00' }], editStart: 'tomorrow' });

    expect(await listTimes('02-08', '02-15')).toEqual(['02-08 01:00', '02-15 08:00']);
  });
});

describe('a course counted in doses', () => {
  it('keeps its total through an edit while it is past', async () => {
    const { services, id, setNow, edit, listDoses } = await setUp({ schedule: { end: endAfterDoses(5) } });
    setNow('02-03T07:00');
    await markMedicationPast(services, id);
    await edit({ name: 'Zestril' });

    await markMedicationCurrent(services, id);

    expect(await listDoses('02-01', '02-28')).toHaveLength(5);
  });

  it('keeps its total when it moves to Past and back before an edit has started', async () => {
    const options = { times: ['08:00', '20:00'], schedule: { end: endAfterDoses(10) } };
    const { services, id, setNow, edit, listDoses } = await setUp(options);
    setNow('02-03T09:00');
    await edit({ slots: [{}, {}, { time: '14:00' }], editStart: 'tomorrow' });
    await markMedicationPast(services, id);

    await markMedicationCurrent(services, id);

    expect(await listDoses('02-01', '02-28')).toHaveLength(10);
  });

  it('gets its last dose back when that is undone after an edit', async () => {
    const { services, setNow, edit, logFirstDose, listDoses } = await setUp({ schedule: { end: endAfterDoses(3) } });
    setNow('02-03T08:00');
    const changes = await logFirstDose('02-03');
    await edit({ name: 'Zestril' });

    await undoDoseChanges(services, changes);

    expect(await listDoses('02-01', '02-28')).toHaveLength(3);
  });

  it('keeps its total through an edit in the first night after a pause', async () => {
    const options = { times: ['08:00', '20:00', '01:00'], schedule: { end: endAfterDoses(12) } };
    const { services, id, setNow, edit, listDoses } = await setUp(options);
    setNow('02-02T07:00');
    await pauseMedication(services, id, { date: '2027-02-10', mode: 'continue' });
    setNow('02-10T00:30');

    await edit({ name: 'Zestril' });

    expect(await listDoses('02-01', '02-28')).toHaveLength(12);
  });
});

describe('an edit during a pause', () => {
  it('lets a new taper continue from its day 1', async () => {
    const { services, id, setNow, edit, listQuantities } = await setUp({});
    await pauseMedication(services, id, null);
    setNow('02-10T07:00');
    await edit({ schedule: { pattern: TAPER, anchorDate: '2027-02-10' } });

    await resumeMedication(services, id, 'continue');

    expect(await listQuantities('02-10', '02-15')).toEqual([3, 3, 2, 2, 1, 1]);
  });

  it('counts the used doses when a course of days becomes a course of doses', async () => {
    const { services, id, setNow, edit, listDoses } = await setUp({ schedule: { end: { kind: 'days', dayCount: 5 } } });
    setNow('02-03T07:00');
    await pauseMedication(services, id, null);
    setNow('02-10T07:00');
    await edit({ schedule: { end: endAfterDoses(5) } });

    await resumeMedication(services, id, 'continue');

    expect(await listDoses('02-01', '02-28')).toHaveLength(5);
  });

  it('asks for the start when resuming would add a dose to a day that has a log', async () => {
    const { services, id, setNow, edit, logFirstDose } = await setUp({});
    setNow('02-03T08:00');
    await logFirstDose('02-03');
    await pauseMedication(services, id, null);

    expect(await edit({ slots: [{}, { time: '20:00' }] })).toBe('needsEditStart');
  });

  it('keeps the evening before a pause that began after midnight', async () => {
    const { services, id, setNow, edit, listTimes } = await setUp({ times: ['20:00'] });
    setNow('02-03T00:30');
    await pauseMedication(services, id, null);

    await edit({ name: 'Zestril' });

    expect(await listTimes('02-02')).toEqual(['02-02 20:00']);
  });
});

describe('continuing a schedule whose only time is after midnight', () => {
  it('does not repeat the dose of the night before the pause', async () => {
    const { services, id, setNow, listTimes } = await setUp({ times: ['01:00'], schedule: { pattern: WEEKLY } });
    setNow('02-01T09:00');

    await pauseMedication(services, id, { date: '2027-02-02', mode: 'continue' });

    expect(await listTimes('02-01', '02-08')).toEqual(['02-01 01:00', '02-08 01:00']);
  });

  it('loses no dose when it resumes by day', async () => {
    const { services, id, setNow, listQuantities } = await setUp({ times: ['01:00'], schedule: { pattern: TAPER } });
    setNow('02-03T00:30');
    await pauseMedication(services, id, null);
    setNow('02-10T09:00');

    await resumeMedication(services, id, 'continue');

    expect(await listQuantities('02-01', '02-28')).toEqual([3, 3, 2, 2, 1, 1]);
  });
});

describe('moving to Past and back', () => {
  it('does not restart a taper whose continuation was planned', async () => {
    const { services, id, setNow, listQuantities } = await setUp({ schedule: { pattern: TAPER } });
    setNow('02-03T07:00');
    await pauseMedication(services, id, { date: '2027-02-20', mode: 'continue' });
    await markMedicationPast(services, id);

    await markMedicationCurrent(services, id);

    expect(await listQuantities('02-01', '02-28')).toEqual([3, 3, 2, 2, 1, 1]);
  });

  it('restarts a finished weekly course no sooner than a week after its last dose', async () => {
    const { services, id, setNow, listTimes } = await setUp({ schedule: { pattern: WEEKLY, end: endAfterDoses(2) } });
    setNow('02-09T07:00');

    await markMedicationCurrent(services, id);

    expect(await listTimes('02-08', '03-31')).toEqual(['02-08 08:00', '02-15 08:00', '02-22 08:00']);
  });

  it('keeps an end date that has passed', async () => {
    const { services, id, setNow } = await setUp({ schedule: { end: { kind: 'date', date: '2027-02-03' } } });
    setNow('02-09T07:00');

    await markMedicationPast(services, id);

    expect(getEndDate(await getMedication(services, id))).toBe('2027-02-03');
  });

  it('lists a paused medication under Past after its end date', async () => {
    const { services, id } = await setUp({ schedule: { end: { kind: 'date', date: '2027-02-03' } } });

    await pauseMedication(services, id, null);

    expect(getMedicationStatus(await getMedication(services, id), '2027-02-04')).toBe('past');
  });
});
