import { addMedication, addPerson, editMedication, getDoses } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { logDoses } from '../actions/doseActions';
import { pauseMedication, resumeMedication } from '../actions/medicationActions';
import { describeRestOfDay } from '../domain/overview/describePerson';
import { describeIntake, describeRecordedAmount } from '../domain/overview/describeRecord';
import { describeSupply } from '../domain/overview/describeSupply';
import { listMedicationMarks } from '../domain/overview/medicationMarks';
import { findNextDose } from '../domain/overview/nextDose';
import { listTaperTimeline } from '../domain/overview/taperTimeline';
import { createDateFormatter } from '../domain/time/dateFormatter';
import { readMedicationDetail, readPersonOverviews } from './readOverviews';

const formatter = createDateFormatter({ regionCode: 'US', uses24HourClock: true, firstWeekday: 0 });
const CYCLE = { pattern: { kind: 'cycle', onDayCount: 21, offDayCount: 7 } };
const TEN_DAYS = { end: { kind: 'days', dayCount: 10 } };
const TAPER = { pattern: { kind: 'taper', steps: [3, 2, 1].map((quantity) => ({ quantity, dayCount: 3 })) } };

const normalizeSpaces = (text) => text.replaceAll('\u00A0', ' ');

/** It is Jan 14, 2027, 08:04. */
async function setUpMedication(options) {
  const services = createTestServices();
  const { id } = await addMedication(services, await addPerson(services), options);
  const readDetail = () => services.database.read((sql) => readMedicationDetail(sql, id, services.clock.getNow()));
  return { services, id, readDetail };
}

async function takeFirstDose(services, date) {
  const [dose] = await getDoses(services, date);
  await logDoses(services, [dose], { status: 'taken' });
}

it.each([
  [{}, []],
  [{ ageDayCount: 3, schedule: TEN_DAYS }, ['Day 4 of 10']],
  [{ ageDayCount: 11, schedule: CYCLE }, ['Day 12 of 21']],
  [{ ageDayCount: 21, schedule: CYCLE }, ['Off day 1 of 7']],
  [{ startDate: '2027-01-20' }, ['Starts Jan 20']],
  [{ supplyCount: 7 }, ['6 days left']],
  [{ supplyCount: 1 }, ['Runs out today']],
  [{ supplyCount: 0 }, ['None left']],
  [{ supplyCount: 30 }, []],
  [{ isFromScan: true, isVerified: false }, ['From scan — verify']],
  [{ areRemindersOn: false }, ['Reminders off']],
])('marks %j with %j', async (options, expectedLabels) => {
  const { readDetail } = await setUpMedication(options);

  const marks = listMedicationMarks(await readDetail(), formatter);

  expect(marks.map(({ label }) => normalizeSpaces(label))).toEqual(expectedLabels);
});

it.each([
  [
    { supplyCount: 6, dispensedQuantity: 30 },
    { outlook: 'Runs out Tuesday, January 19', level: 0.2 },
  ],
  [{ supplyCount: 16 }, { outlook: 'Runs out Friday, January 29', level: 0.5 }],
  [{ supplyCount: 0 }, { title: 'None left', outlook: null, level: 0 }],
  [
    { supplyCount: 10, schedule: TEN_DAYS },
    { outlook: 'Enough for the scheduled doses', level: null },
  ],
  [{ supplyCount: 500 }, { outlook: 'Enough for over a year' }],
])('describes the supply of %j', async (options, expected) => {
  const detail = await (await setUpMedication(options)).readDetail();

  expect(describeSupply(detail, detail.forecast, formatter)).toMatchObject(expected);
});

describe('next dose', () => {
  it('skips a dose that was logged early', async () => {
    const { services, readDetail } = await setUpMedication({ times: ['09:00'] });
    await takeFirstDose(services, '2027-01-14');

    expect(findNextDose((await readDetail()).state, { date: '2027-01-14', time: '08:05' }).date).toBe('2027-01-15');
  });

  it('moves a time that DST skips', async () => {
    const { readDetail } = await setUpMedication({ times: ['02:30'] });

    expect(findNextDose((await readDetail()).state, { date: '2027-03-14', time: '00:00' }).time).toBe('03:30');
  });
});

it('gives a continued taper no dates for the days before its pause', async () => {
  const { services, id, readDetail } = await setUpMedication({ ageDayCount: 4, schedule: TAPER });
  await pauseMedication(services, id, null);
  services.clock.setNow('2027-01-24T07:00');
  await resumeMedication(services, id, 'continue');

  expect(listTaperTimeline(await readDetail(), formatter)).toMatchObject([
    { phase: 'finished', dates: null },
    { phase: 'current', dates: 'Until Jan 25' },
    { phase: 'upcoming', dates: 'Jan 26 – Jan 28' },
  ]);
});

describe('history', () => {
  it('names the date of an intake on a later day', async () => {
    const { services, readDetail } = await setUpMedication({ times: ['23:30'] });
    services.clock.setNow('2027-01-15T00:20');
    await takeFirstDose(services, '2027-01-14');

    expect(describeIntake((await readDetail()).latestRecords[0], formatter)).toBe('Taken Jan 15 at 00:20');
  });

  it('keeps the recorded name after a rename', async () => {
    const { services, id, readDetail } = await setUpMedication({});
    await takeFirstDose(services, '2027-01-14');
    await editMedication(services, id, { name: 'Zestril' });

    const [record] = (await readDetail()).latestRecords;

    expect(normalizeSpaces(describeRecordedAmount(record, 'Zestril'))).toBe('Lisinopril 10 mg · 1 tablet');
  });
});

it('still offers the evening’s 01:00 dose after midnight', async () => {
  const { services } = await setUpMedication({ times: ['01:00'] });
  services.clock.setNow('2027-01-15T00:30');
  const now = services.clock.getNow();

  const [{ doses }] = await services.database.read((sql) => readPersonOverviews(sql, now));

  expect(normalizeSpaces(describeRestOfDay(doses, now, formatter))).toBe('Next: Lisinopril 10 mg, 1 tablet at 01:00');
});

it('reads the dose table only through an index', async () => {
  const { services, id } = await setUpMedication({ supplyCount: 6 });
  const planSteps = [];

  await services.database.read(async (sql) => {
    const explainingSql = {
      async execute(statement, parameters) {
        planSteps.push(...(await sql.execute(`EXPLAIN QUERY PLAN ${statement}`, parameters)).map((row) => row.detail));
        return sql.execute(statement, parameters);
      },
    };
    await readPersonOverviews(explainingSql, services.clock.getNow());
    await readMedicationDetail(explainingSql, id, services.clock.getNow());
  });

  const doseTableSteps = planSteps.filter((step) => step.includes('dose_record'));
  expect(new Set(doseTableSteps.map((step) => step.split(' ')[0]))).toEqual(new Set(['SEARCH']));
});
