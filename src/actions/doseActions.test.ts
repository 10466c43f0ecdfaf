import { addMedication, addPerson, getDoses, parseLocalTime } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { readDisplayedToday } from '../database/readDoses';
import { getTakenDateTime } from '../domain/dose/doseRecord';
import { logDoses, undoDoseChanges, updateDose } from './doseActions';
import { updateSettings } from './updateSettings';

async function setUp(now, options) {
  const services = createTestServices({ now });
  await addMedication(services, await addPerson(services), options);
  const [dose] = await getDoses(services, '2027-02-01');
  const getRecord = async () => (await getDoses(services, '2027-02-01'))[0].record;
  return { services, dose, getRecord };
}

describe('logDoses', () => {
  it('logs a dose once when called twice', async () => {
    const { services, dose } = await setUp('2027-02-01T08:00');

    const results = await Promise.all([1, 2].map(() => logDoses(services, [dose], { status: 'taken' })));

    expect(results.map((changes) => changes.length)).toEqual([1, 0]);
  });

  it('logs one of two doses that DST puts at the same instant', async () => {
    const { services } = await setUp('2027-02-01T08:00', { times: ['02:30', '03:30'] });
    services.clock.setNow('2027-03-14T03:30');

    const changes = await logDoses(services, await getDoses(services, '2027-03-14'), { status: 'taken' });

    expect(changes).toHaveLength(1);
  });

  it('sets late within the threshold when asked to', async () => {
    const { services, dose, getRecord } = await setUp('2027-02-01T08:10');

    await logDoses(services, [dose], { status: 'late' });

    expect(await getRecord()).toMatchObject({ status: 'late', takenAt: parseLocalTime('2027-02-01T08:10') });
  });

  it('leaves a record alone when the threshold changes', async () => {
    const { services, dose, getRecord } = await setUp('2027-02-01T08:30');
    await logDoses(services, [dose], { status: 'taken' });

    await updateSettings(services, { lateThresholdMinutes: 10 });

    expect((await getRecord()).status).toBe('taken');
  });

  it('refuses a time taken in the future', async () => {
    const { services, dose } = await setUp('2027-02-01T08:00');
    const takenAt = parseLocalTime('2027-02-01T08:01');

    await expect(logDoses(services, [dose], { status: 'taken', takenAt })).rejects.toThrow('is after now');
  });

  it('refuses a dose of a future day', async () => {
    const { services } = await setUp('2027-02-01T08:00');

    await expect(logDoses(services, await getDoses(services, '2027-02-02'), { status: 'taken' })).rejects.toThrow(
      'not editable',
    );
  });

  it('refuses a dose more than 90 days back', async () => {
    const { services, dose } = await setUp('2027-02-01T08:00');
    services.clock.setNow(parseLocalTime('2027-05-03T08:00'));

    await expect(logDoses(services, [dose], { status: 'missed' })).rejects.toThrow('not editable');
  });

  it('keeps the recorded local time after a time zone change and a note', async () => {
    const { services, dose, getRecord } = await setUp('2027-02-01T08:05');
    await logDoses(services, [dose], { status: 'taken' });
    services.clock.setTimeZone('Europe/Berlin');

    await updateDose(services, dose, { ...(await getRecord()), note: 'Before the flight' });

    expect(getTakenDateTime(await getRecord())).toEqual({ date: '2027-02-01', time: '08:05' });
  });
});

describe('updateDose', () => {
  it('keeps the note of a dose that is set back to pending', async () => {
    const { services, dose, getRecord } = await setUp('2027-02-01T08:00');
    await logDoses(services, [dose], { status: 'taken' });

    await updateDose(services, dose, { ...(await getRecord()), status: 'pending', note: 'Not sure' });

    expect(await getRecord()).toMatchObject({ status: 'pending', takenAt: null, note: 'Not sure' });
  });

  it('refuses a note over 500 characters', async () => {
    const { services, dose } = await setUp('2027-02-01T08:00');
    const outcome = { status: 'missed', takenAt: null, note: 'x'.repeat(501) };

    await expect(updateDose(services, dose, outcome)).rejects.toThrow('exceeds 500');
  });
});

describe('undoDoseChanges', () => {
  it('returns an early dose to pending (case 13)', async () => {
    const { services, dose, getRecord } = await setUp('2027-02-01T07:00');

    await undoDoseChanges(services, await logDoses(services, [dose], { status: 'taken' }));

    expect(await getRecord()).toBeNull();
  });

  it('does not revert a later change', async () => {
    const { services, dose, getRecord } = await setUp('2027-02-01T08:00');
    const changes = await logDoses(services, [dose], { status: 'taken' });
    await updateDose(services, dose, { status: 'skipped', takenAt: null, note: '' });

    await undoDoseChanges(services, changes);

    expect((await getRecord()).status).toBe('skipped');
  });
});

describe('readDisplayedToday', () => {
  it.each([
    ['20:00', '03:59', '2027-02-01'],
    ['01:00', '00:50', '2027-02-01'],
    ['20:00', '04:00', '2027-02-02'],
    ['08:00', '00:00', '2027-02-02'],
  ])('returns, for a dose at %s, at %s on Feb 2, %s', async (doseTime, time, expected) => {
    const { services } = await setUp('2027-02-01T07:00', { times: [doseTime] });

    const now = parseLocalTime(`2027-02-02T${time}`);

    expect(await services.database.read((sql) => readDisplayedToday(sql, now))).toBe(expected);
  });
});
