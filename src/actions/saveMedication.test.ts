import { addMedication, addPerson, editMedication, getDoses, getMedication, parseLocalTime } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { getDoseStatus } from '../domain/dose/dose';
import { createWeekdayMask } from '../domain/time/weekdays';
import { logDoses, updateDose } from './doseActions';

async function setUp(options, now = '2027-02-01T07:00') {
  const services = createTestServices({ now });
  const medication = await addMedication(services, await addPerson(services), options);
  return { services, id: medication.id };
}

const listTimes = async (...parameters) => (await getDoses(...parameters)).map(({ date, time }) => `${date} ${time}`);
const setNow = (services, text) => services.clock.setNow(parseLocalTime(text));
const logFirstDose = async (services, date) =>
  logDoses(services, (await getDoses(services, date)).slice(0, 1), { status: 'taken' });

describe('adding a medication', () => {
  it('lists all slots on the start date, also those that have passed', async () => {
    const { services } = await setUp({ times: ['08:00', '20:00'] }, '2027-02-01T15:00');

    expect(await listTimes(services, '2027-02-01')).toEqual(['2027-02-01 08:00', '2027-02-01 20:00']);
  });

  it('adds no dose to the night that has ended', async () => {
    const { services } = await setUp({ times: ['01:00', '08:00'] });

    expect(await listTimes(services, '2027-02-01')).toEqual(['2027-02-01 08:00']);
  });

  it('lists a dose that is minutes ahead after midnight', async () => {
    const { services } = await setUp({ times: ['00:32'] }, '2027-02-01T00:30');

    expect(await listTimes(services, '2027-02-01')).toEqual(['2027-02-01 00:32']);
  });

  it('begins on the day of entry when the start date is in the past', async () => {
    const { services } = await setUp({ startDate: '2026-03-01' });

    expect(await listTimes(services, '2026-03-01', '2027-02-01')).toEqual(['2027-02-01 08:00']);
  });

  it('lists earlier days when asked to fill them in', async () => {
    const { services } = await setUp({ ageDayCount: 2 });

    expect(await getDoses(services, '2027-01-01', '2027-02-01')).toHaveLength(3);
  });

  it('accepts two slots at one time on different weekdays', async () => {
    const slots = [
      { time: '18:00', weekdayMask: createWeekdayMask([1, 3, 5]) },
      { time: '18:00', weekdayMask: createWeekdayMask([0, 2, 4, 6]), quantity: 0.5 },
    ];
    const { services } = await setUp({ slots, schedule: { pattern: { kind: 'weekdays' } } });

    const doses = await getDoses(services, '2027-02-01', '2027-02-04');

    expect(doses.map(({ quantity }) => quantity)).toEqual([1, 0.5, 1, 0.5]);
  });

  it.each([
    ['an empty name', { name: ' ' }, 'Enter the medication’s name.'],
    ['no slot', { times: [] }, 'Add at least one time.'],
    ['a duplicate slot', { times: ['08:00', '08:00'] }, 'already a dose at this time'],
    ['a quantity over 100', { slots: [{ time: '08:00', quantity: 101 }] }, 'at most 100'],
    ['an end before the start', { schedule: { end: { kind: 'date', date: '2027-01-31' } } }, 'before the start'],
    ['an empty taper', { schedule: { pattern: { kind: 'taper', steps: [] } } }, 'at least one step'],
  ])('refuses %s', async (_, options, message) => {
    await expect(setUp(options)).rejects.toThrow(message);
  });

  it('moves a time that DST skips forward by the gap (case 1)', async () => {
    setTimeZone('Europe/Berlin');
    const { services } = await setUp({ times: ['02:30'] });

    expect(await listTimes(services, '2027-03-28', '2027-03-29')).toEqual(['2027-03-28 03:30', '2027-03-29 02:30']);
  });

  it('schedules a time that DST repeats once, the first time', async () => {
    const { services } = await setUp({ times: ['01:30'] });

    const doses = await getDoses(services, '2027-11-07');

    expect(doses.map(({ scheduledAt }) => scheduledAt)).toEqual([Date.parse('2027-11-07T01:30-04:00')]);
  });

  it('lists each taper step for its days (case 15)', async () => {
    const steps = [4, 3, 2, 1, 0.5].map((quantity) => ({ quantity, dayCount: 3 }));
    const { services } = await setUp({ schedule: { pattern: { kind: 'taper', steps } } });

    const doses = await getDoses(services, '2027-02-01', '2027-02-16');

    expect(doses.map(({ quantity }) => quantity)).toEqual([4, 4, 4, 3, 3, 3, 2, 2, 2, 1, 1, 1, 0.5, 0.5, 0.5]);
  });

  it('lists a dose every 12 weeks (case 16)', async () => {
    const pattern = { kind: 'interval', intervalCount: 12, intervalUnit: 'week' };
    const { services } = await setUp({ times: ['09:00'], schedule: { pattern } }, '2027-01-04T07:00');

    expect(await listTimes(services, '2027-01-05', '2027-06-30')).toEqual(['2027-03-29 09:00', '2027-06-21 09:00']);
  });

  it('uses the last day of a short month', async () => {
    const { services } = await setUp({ schedule: { pattern: { kind: 'monthly', dayOfMonth: 31 } } });

    expect(await listTimes(services, '2027-02-01', '2027-03-31')).toEqual(['2027-02-28 08:00', '2027-03-31 08:00']);
  });

  it('counts a course of doses from the chosen first dose', async () => {
    const schedule = { firstDoseTime: '14:00', end: { kind: 'doses', doseCount: 30 } };
    const { services } = await setUp({ times: ['08:00', '14:00', '20:00'], schedule });

    const times = await listTimes(services, '2027-02-01', '2027-03-01');

    expect([times.length, times[0], times.at(-1)]).toEqual([30, '2027-02-01 14:00', '2027-02-11 08:00']);
  });

  it('gives a course that is taken only after midnight all of its days', async () => {
    const { services } = await setUp({ times: ['00:30'], schedule: { end: { kind: 'days', dayCount: 3 } } });

    expect(await getDoses(services, '2027-02-01', '2027-03-01')).toHaveLength(3);
  });

  it('gives the position in a cycle', async () => {
    const { services } = await setUp({ schedule: { pattern: { kind: 'cycle', onDayCount: 21, offDayCount: 7 } } });

    const [dose] = await getDoses(services, '2027-03-12');

    expect(dose.position).toEqual({ dayNumber: 12, dayCount: 21 });
  });
});

describe('editing a medication', () => {
  it('does not repeat a taken dose whose slot moves (case 9)', async () => {
    const { services, id } = await setUp({}, '2027-02-01T08:00');
    await logFirstDose(services, '2027-02-01');
    setNow(services, '2027-02-01T09:00');

    await editMedication(services, id, { name: 'Zestril', slots: [{ time: '10:00' }] });

    const doses = await getDoses(services, '2027-02-01', '2027-02-02');
    expect(doses.map((dose) => [dose.name, dose.time, getDoseStatus(dose)])).toEqual([
      ['Lisinopril', '08:00', 'taken'],
      ['Zestril', '10:00', 'pending'],
    ]);
  });

  it('keeps the strength and quantity of earlier unlogged days (case 12)', async () => {
    const { services, id } = await setUp({ strength: '5 mg' });
    setNow(services, '2027-02-11T07:00');

    await editMedication(services, id, { strength: '2 mg', slots: [{ quantity: 2 }] });

    const doses = await getDoses(services, '2027-02-10', '2027-02-11');
    expect(doses.map(({ strength, quantity }) => [strength, quantity])).toEqual([
      ['5 mg', 1],
      ['2 mg', 2],
    ]);
  });

  it.each([
    ['adds a time', ['08:00'], [{}, { time: '20:00' }]],
    ['moves 23:30 to 00:30', ['23:30'], [{ time: '00:30' }]],
  ])('asks for the start when the edit %s after a log', async (_, times, slots) => {
    const { services, id } = await setUp({ times }, '2027-02-01T23:40');
    await logFirstDose(services, '2027-02-01');

    expect(await editMedication(services, id, { slots })).toBe('needsEditStart');
    expect((await getMedication(services, id)).schedule.slots.map(({ time }) => time)).toEqual(times);
  });

  it('adds no dose tonight when the move to 00:30 starts tomorrow', async () => {
    const { services, id } = await setUp({ times: ['23:30'] }, '2027-02-01T23:40');
    await logFirstDose(services, '2027-02-01');

    await editMedication(services, id, { slots: [{ time: '00:30' }], editStart: 'tomorrow' });

    expect(await listTimes(services, '2027-02-01', '2027-02-03')).toEqual(['2027-02-01 23:30', '2027-02-03 00:30']);
  });

  it('keeps last night’s dose when its slot moves to the morning', async () => {
    const { services, id } = await setUp({ times: ['01:00'], ageDayCount: 1 });

    await editMedication(services, id, { slots: [{ time: '08:00' }] });

    expect(await listTimes(services, '2027-02-01')).toEqual(['2027-02-01 01:00', '2027-02-01 08:00']);
  });

  it('leaves an edit that starts tomorrow alone when only the notes change', async () => {
    const { services, id } = await setUp({}, '2027-02-01T08:00');
    await logFirstDose(services, '2027-02-01');
    await editMedication(services, id, { slots: [{}, { time: '20:00' }], editStart: 'tomorrow' });

    expect(await editMedication(services, id, { notes: 'With food' })).toBe('saved');
    expect(await getDoses(services, '2027-02-01')).toHaveLength(1);
  });

  it('keeps the rhythm of an interval', async () => {
    const pattern = { kind: 'interval', intervalCount: 2, intervalUnit: 'day' };
    const { services, id } = await setUp({ schedule: { pattern } });
    setNow(services, '2027-02-02T07:00');

    await editMedication(services, id, { slots: [{ time: '09:00' }] });

    expect(await listTimes(services, '2027-02-01', '2027-02-03')).toEqual(['2027-02-01 08:00', '2027-02-03 09:00']);
  });

  it('keeps the total of a course counted in doses when a time is dropped after it was logged', async () => {
    const schedule = { end: { kind: 'doses', doseCount: 10 } };
    const { services, id } = await setUp({ times: ['20:00', '08:00'], schedule });
    setNow(services, '2027-02-03T08:00');
    await logFirstDose(services, '2027-02-03');

    await editMedication(services, id, { slots: [{}] });

    expect(await getDoses(services, '2027-02-01', '2027-03-01')).toHaveLength(10);
  });

  it('applies to an unlogged dose that has a note', async () => {
    const { services, id } = await setUp({});
    const [dose] = await getDoses(services, '2027-02-01');
    await updateDose(services, dose, { status: 'pending', takenAt: null, note: 'Ask the doctor' });

    await editMedication(services, id, { slots: [{ quantity: 2 }] });

    expect(await getDoses(services, '2027-02-01')).toMatchObject([{ quantity: 2, record: { note: 'Ask the doctor' } }]);
  });
});
