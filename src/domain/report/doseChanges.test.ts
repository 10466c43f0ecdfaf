import { addMedication, addPerson, editMedication } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import {
  markMedicationCurrent,
  markMedicationPast,
  pauseMedication,
  resumeMedication,
} from '../../actions/medicationActions';
import { readReportSource } from '../../database/readReportSource';
import { describeSchedule } from '../schedule/describeSchedule';
import { createDateFormatter } from '../time/dateFormatter';
import { describeVersions, listDoseChanges } from './doseChanges';

const formatter = createDateFormatter({ regionCode: 'US', uses24HourClock: true, firstWeekday: 0 });
const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };
const AFTER_START = { from: '2027-02-02', to: '2027-02-28' };

/** Adds a medication on February 1, and moves the clock to February 11. */
async function setUp(options = {}) {
  const services = createTestServices({ now: '2027-02-01T07:00' });
  const personId = await addPerson(services);
  const medication = await addMedication(services, personId, options);
  services.clock.setNow('2027-02-11T07:00');

  async function readChanges(range) {
    const { medications, versions } = await services.database.read((sql) => readReportSource(sql, personId, range));
    return listDoseChanges(medications, versions, range);
  }
  async function describeChanges(range = FEBRUARY) {
    return (await readChanges(range)).map(({ date, kind, after }) =>
      `${date} ${kind} ${describeVersions(after, formatter)}`.replaceAll('\u00A0', ' ').trim(),
    );
  }
  return { services, medication, readChanges, describeChanges };
}

describe('listDoseChanges', () => {
  it('has the strength and quantity before and after an edit', async () => {
    const { services, medication, readChanges } = await setUp({ strength: '5 mg' });
    await editMedication(services, medication.id, { strength: '2 mg', slots: [{ quantity: 2 }] });

    expect(await readChanges(AFTER_START)).toMatchObject([
      { date: '2027-02-11', before: [{ strength: '5 mg', quantity: 1 }], after: [{ strength: '2 mg', quantity: 2 }] },
    ]);
  });

  it('lists nothing for an edit of the end date alone', async () => {
    const { services, medication, describeChanges } = await setUp();
    await editMedication(services, medication.id, { schedule: { end: { kind: 'date', date: '2027-06-01' } } });

    expect(await describeChanges(AFTER_START)).toEqual([]);
  });

  it('lists one change when an edit reaches a 01:00 slot a day later', async () => {
    const { services, medication, describeChanges } = await setUp({ times: ['01:00', '08:00'] });
    await editMedication(services, medication.id, { slots: [{ quantity: 2 }, { quantity: 2 }] });

    expect(await describeChanges(AFTER_START)).toEqual(['2027-02-11 changed 2 tablets every day at 01:00 and 08:00']);
  });

  it('does not list the partial first and last days of a course as changes', async () => {
    const schedule = { firstDoseTime: '14:00', end: { kind: 'doses', doseCount: 30 } };
    const { describeChanges } = await setUp({ times: ['08:00', '14:00', '20:00'], schedule });

    expect(await describeChanges()).toEqual([
      '2027-02-01 started 1 tablet every day at 08:00, 14:00 and 20:00',
      '2027-02-12 stopped',
    ]);
  });

  it('lists each step of a taper, also a step of one day', async () => {
    const steps = [3, 2, 1].map((quantity) => ({ quantity, dayCount: 1 }));
    const { describeChanges } = await setUp({ schedule: { pattern: { kind: 'taper', steps } } });

    expect(await describeChanges()).toEqual([
      '2027-02-01 started 3 tablets every day at 08:00',
      '2027-02-02 changed 2 tablets every day at 08:00',
      '2027-02-03 changed 1 tablet every day at 08:00',
      '2027-02-04 stopped',
    ]);
  });

  it('lists a pause and its planned resumption', async () => {
    const { services, medication, describeChanges } = await setUp();
    await pauseMedication(services, medication.id, { date: '2027-02-12', mode: 'keepDates' });

    expect(await describeChanges(AFTER_START)).toEqual([
      '2027-02-11 paused',
      '2027-02-12 resumed 1 tablet every day at 08:00',
    ]);
  });

  it('lists a resumption whose pause began before the range', async () => {
    const { services, medication, describeChanges } = await setUp();
    await pauseMedication(services, medication.id, null);
    services.clock.setNow('2027-02-20T07:00');
    await resumeMedication(services, medication.id, 'keepDates');

    expect(await describeChanges({ from: '2027-02-15', to: '2027-02-28' })).toEqual([
      '2027-02-20 resumed 1 tablet every day at 08:00',
    ]);
  });

  it('lists a finished pause as paused', async () => {
    const { services, medication, describeChanges } = await setUp();
    await pauseMedication(services, medication.id, null);
    services.clock.setNow('2027-02-20T07:00');
    await resumeMedication(services, medication.id, 'keepDates');

    expect((await describeChanges(AFTER_START))[0]).toBe('2027-02-11 paused');
  });

  it('lists a completed course as stopped after it is started again', async () => {
    const { services, medication, describeChanges } = await setUp({ schedule: { end: { kind: 'days', dayCount: 5 } } });
    await markMedicationCurrent(services, medication.id);

    expect((await describeChanges(AFTER_START))[0]).toBe('2027-02-06 stopped');
  });

  it('lists a medication marked as past as stopped', async () => {
    const { services, medication, describeChanges } = await setUp();
    await markMedicationPast(services, medication.id);

    expect(await describeChanges(AFTER_START)).toEqual(['2027-02-11 stopped']);
  });

  it('does not list a change to as needed as stopped', async () => {
    const { services, medication, describeChanges } = await setUp();
    const asNeeded = { quantity: 1, maxDosesPer24Hours: null, minIntervalMinutes: null };
    await editMedication(services, medication.id, { asNeeded, slots: [], schedule: { pattern: { kind: 'asNeeded' } } });

    expect(await describeChanges(AFTER_START)).toEqual(['2027-02-11 madeAsNeeded']);
  });

  it('does not list a medication taken since last year as started on the day of entry', async () => {
    const { describeChanges } = await setUp({ startDate: '2026-03-01' });

    expect(await describeChanges()).toEqual(['2027-02-01 scheduled 1 tablet every day at 08:00']);
  });
});

it.each([
  [{ kind: 'weekdays' }, { weekdayMask: 0b10 }],
  [{ kind: 'interval', intervalCount: 2, intervalUnit: 'week' }, {}],
  [{ kind: 'interval', intervalCount: 2, intervalUnit: 'day' }, {}],
  [{ kind: 'alternating' }, { alternateQuantity: 0.5 }],
  [{ kind: 'cycle', onDayCount: 21, offDayCount: 7 }, {}],
  [{ kind: 'monthly', dayOfMonth: 31 }, {}],
])('describes the versions of %j with the sentence of their schedule', async (pattern, slot) => {
  const { medication, readChanges } = await setUp({ schedule: { pattern }, slots: [{ time: '08:00', ...slot }] });

  const [{ after }] = await readChanges(FEBRUARY);

  expect(describeVersions(after, formatter)).toBe(describeSchedule(medication, formatter));
});
