import { addMedication, addPerson, getDoses, getMedication, parseLocalTime } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { readSupplyForecasts } from '../database/readSupplyForecasts';
import { logDoses, saveAsNeededDose, undoDoseChanges } from './doseActions';
import { pauseMedication } from './medicationActions';
import { countSupply, refillSupply, undoRefill } from './supplyActions';

async function setUp(options) {
  const services = createTestServices({ now: '2027-02-01T07:00' });
  const { id } = await addMedication(services, await addPerson(services), { supplyCount: 6, ...options });
  services.clock.setNow(parseLocalTime('2027-02-01T08:30'));
  const logToday = async (log) => logDoses(services, await getDoses(services, '2027-02-01'), log);
  async function getForecast() {
    const medication = await getMedication(services, id);
    return (await services.database.read((sql) => readSupplyForecasts(sql, [medication], services.clock.getNow())))[0];
  }
  return { services, id, logToday, getForecast };
}

describe('the remaining quantity', () => {
  it.each([
    ['taken', 5],
    ['late', 5],
    ['missed', 6],
  ])('is, after a %s dose, %d', async (status, expected) => {
    const { logToday, getForecast } = await setUp();

    await logToday({ status });

    expect((await getForecast()).remainingQuantity).toBe(expected);
  });

  it('is right again after an undo that follows a refill', async () => {
    const { services, id, logToday, getForecast } = await setUp();
    const changes = await logToday({ status: 'taken' });
    await refillSupply(services, id, 30);

    await undoDoseChanges(services, changes);

    expect((await getForecast()).remainingQuantity).toBe(36);
  });

  it('ignores a dose that was taken before the count and logged after it', async () => {
    const { services, id, logToday, getForecast } = await setUp();
    await countSupply(services, id, 20);

    await logToday({ status: 'taken', takenAt: parseLocalTime('2027-02-01T08:00') });

    expect((await getForecast()).remainingQuantity).toBe(20);
  });

  it('is the refill alone after more was taken than counted', async () => {
    const { services, id, logToday, getForecast } = await setUp({ supplyCount: 0 });
    await logToday({ status: 'taken' });
    services.clock.setNow(parseLocalTime('2027-02-01T09:00'));

    await refillSupply(services, id, 30);

    expect((await getForecast()).remainingQuantity).toBe(30);
  });

  it('drops an undone refill', async () => {
    const { services, id, getForecast } = await setUp();

    await undoRefill(services, await refillSupply(services, id, 30));

    expect((await getForecast()).remainingQuantity).toBe(6);
  });
});

describe('the run-out date', () => {
  it('follows the real schedule', async () => {
    const pattern = { kind: 'interval', intervalCount: 2, intervalUnit: 'day' };
    const { getForecast } = await setUp({ slots: [{ time: '08:00', quantity: 0.5 }], schedule: { pattern } });

    expect(await getForecast()).toMatchObject({ runOutDate: '2027-02-23', isLow: false });
  });

  it('makes the supply low within the notice days', async () => {
    const { getForecast } = await setUp();

    expect(await getForecast()).toMatchObject({ runOutDate: '2027-02-06', isLow: true });
  });

  it('is absent when the supply exactly covers the course', async () => {
    const { getForecast } = await setUp({ schedule: { end: { kind: 'days', dayCount: 6 } } });

    expect(await getForecast()).toMatchObject({ runOutDate: null, isLow: false });
  });

  it('is absent for a paused medication', async () => {
    const { services, id, getForecast } = await setUp();

    await pauseMedication(services, id, { date: '2027-02-03', mode: 'keepDates' });

    expect(await getForecast()).toMatchObject({ runOutDate: null, isLow: false });
  });

  it('is today when an as-needed supply no longer covers a dose', async () => {
    const asNeeded = { quantity: 2, maxDosesPer24Hours: null, minIntervalMinutes: null };
    const { services, id, getForecast } = await setUp({
      times: [],
      schedule: { pattern: { kind: 'asNeeded' } },
      asNeeded,
    });

    await saveAsNeededDose(services, {
      id: 'dose',
      medicationId: id,
      quantity: 5,
      takenAt: services.clock.getNow(),
      note: '',
    });

    expect(await getForecast()).toMatchObject({ remainingQuantity: 1, runOutDate: '2027-02-01', isLow: true });
  });
});
