import { addMedication, addPerson, editMedication, getDoses, getMedication, parseLocalTime } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { getEndDate, getMedicationStatus } from '../domain/medication/medication';
import { logDoses } from './doseActions';
import { markMedicationCurrent, markMedicationPast, pauseMedication, resumeMedication } from './medicationActions';

const TAPER = { pattern: { kind: 'taper', steps: [3, 2, 1].map((quantity) => ({ quantity, dayCount: 2 })) } };

async function setUp(options) {
  const services = createTestServices({ now: '2027-02-01T09:00' });
  const { id } = await addMedication(services, await addPerson(services), options);
  const moveToDay = (day) => services.clock.setNow(parseLocalTime(`2027-02-${String(day).padStart(2, '0')}T09:00`));
  const listFebruary = () => getDoses(services, '2027-02-01', '2027-02-28');
  const listDays = async () => (await listFebruary()).map(({ date }) => Number(date.slice(8)));
  return { services, id, moveToDay, listFebruary, listDays };
}

describe('markMedicationPast', () => {
  it('removes the unlogged doses from today on and keeps the logged ones', async () => {
    const { services, id, moveToDay, listDays } = await setUp({ times: ['08:00', '20:00'] });
    moveToDay(2);
    await logDoses(services, (await getDoses(services, '2027-02-02')).slice(0, 1), { status: 'taken' });

    await markMedicationPast(services, id);

    expect(await listDays()).toEqual([1, 1, 2]);
  });

  it('ends the medication today although its end date was later', async () => {
    const { services, id } = await setUp({ schedule: { end: { kind: 'date', date: '2027-03-01' } } });

    await markMedicationPast(services, id);

    expect(getEndDate(await getMedication(services, id))).toBe('2027-02-01');
  });

  it('adds no dose when the past medication is edited', async () => {
    const { services, id, listDays } = await setUp({});
    await markMedicationPast(services, id);

    await editMedication(services, id, { strength: '20 mg' });

    expect(await listDays()).toEqual([]);
  });
});

describe('markMedicationCurrent', () => {
  it('resumes from today and leaves the gap empty', async () => {
    const { services, id, moveToDay, listDays } = await setUp({});
    moveToDay(3);
    await markMedicationPast(services, id);
    moveToDay(27);

    await markMedicationCurrent(services, id);

    expect(await listDays()).toEqual([1, 2, 27, 28]);
  });

  it('starts a finished course again at day 1', async () => {
    const { services, id, moveToDay, listDays } = await setUp({ schedule: { end: { kind: 'days', dayCount: 2 } } });
    moveToDay(10);
    expect(getMedicationStatus(await getMedication(services, id), '2027-02-10')).toBe('past');

    await markMedicationCurrent(services, id);

    expect(await listDays()).toEqual([1, 2, 10, 11]);
  });
});

describe('pausing and resuming', () => {
  it.each([
    ['keepDates', [1, 2, 5, 6]],
    ['continue', [1, 2, 5, 6, 7, 8]],
  ])('resumes a taper with %s', async (mode, expectedDays) => {
    const { services, id, moveToDay, listDays } = await setUp({ schedule: TAPER });
    moveToDay(3);
    await pauseMedication(services, id, null);
    moveToDay(5);

    await resumeMedication(services, id, mode);

    expect(await listDays()).toEqual(expectedDays);
  });

  it('does not repeat the taper day that was logged before the pause', async () => {
    const { services, id, listFebruary } = await setUp({ schedule: TAPER });
    await logDoses(services, await getDoses(services, '2027-02-01'), { status: 'taken' });

    await pauseMedication(services, id, { date: '2027-02-10', mode: 'continue' });

    expect((await listFebruary()).map(({ quantity }) => quantity)).toEqual([3, 3, 2, 2, 1, 1]);
  });

  it('keeps the total of a course counted in doses when it continues', async () => {
    const schedule = { end: { kind: 'doses', doseCount: 6 } };
    const { services, id, moveToDay, listDays } = await setUp({ times: ['08:00', '20:00'], schedule });
    moveToDay(2);
    await logDoses(services, (await getDoses(services, '2027-02-02')).slice(0, 1), { status: 'taken' });
    await pauseMedication(services, id, null);
    moveToDay(20);

    await resumeMedication(services, id, 'continue');

    expect(await listDays()).toEqual([1, 1, 2, 20, 20, 21]);
  });

  it.each([
    ['keepDates', [1, 2, 5, 6]],
    ['continue', [1, 2, 5, 6, 7, 8]],
  ])('resumes with %s before a planned resumption', async (mode, expectedDays) => {
    const { services, id, moveToDay, listDays } = await setUp({ schedule: TAPER });
    moveToDay(3);
    await pauseMedication(services, id, { date: '2027-02-20', mode: 'continue' });
    moveToDay(5);

    await resumeMedication(services, id, mode);

    expect(await listDays()).toEqual(expectedDays);
  });

  it('stays paused through an edit', async () => {
    const { services, id, listDays } = await setUp({});
    await pauseMedication(services, id, { date: '2027-02-27', mode: 'keepDates' });

    await editMedication(services, id, { slots: [{ quantity: 2 }] });

    expect(await listDays()).toEqual([27, 28]);
  });

  it('refuses a resume date that is not after today', async () => {
    const { services, id } = await setUp({});

    await expect(pauseMedication(services, id, { date: '2027-02-01', mode: 'keepDates' })).rejects.toThrow('not after');
  });
});
