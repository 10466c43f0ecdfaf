import { saveMedication } from '../../src/actions/saveMedication';
import { updateSettings } from '../../src/actions/updateSettings';
import { listMedications } from '../../src/database/medicationRepository';
import { listPeople } from '../../src/database/personRepository';
import { getSupplyBalances, supplyEventTable } from '../../src/database/supplyRepository';
import { PERSON_COLORS } from '../../src/domain/person/person';
import { createWeekdayMask, EVERY_DAY } from '../../src/domain/time/weekdays';
import type { CoreServices } from '../../src/services/services';
import { addHistory } from './addHistory';
import { addHousehold, backdateServices, createMedicationInput } from './addHousehold';
import type { SampleMedication } from './referenceHousehold';

export const WEEK_DAY_COUNT = 7;
/** One week plus whole 28-day cycles, so that both households have the same doses in their last week. */
export const DECADE_DAY_COUNT = WEEK_DAY_COUNT + 131 * 28;

export const BENCHMARK_PERSON_NAMES = ['Ada', 'Ben', 'Cleo', 'Dev', 'Eli', 'Fay'] as const;

const EDIT_INTERVAL_DAY_COUNT = 182;
const COURSE_INTERVAL_DAY_COUNT = 365;
const REFILL_INTERVAL_DAY_COUNT = 30;
const SUPPLY_COUNT = 90;
const MONDAY_WEDNESDAY_FRIDAY = createWeekdayMask([1, 3, 5]);

function defineTablet(
  name: string,
  slots: SampleMedication['slots'],
  {
    details,
    ...options
  }: Partial<Omit<SampleMedication, 'details'>> & { details?: Partial<SampleMedication['details']> },
): SampleMedication {
  return { details: { name, strength: '10 mg', form: 'tablet', ...details }, slots, ageDayCount: 0, ...options };
}

/** Ten doses a day on average, in every kind of schedule. It is not clinical advice. */
const REGIMEN = [
  defineTablet('Gabapentin', [{ time: '08:00' }, { time: '14:00' }, { time: '01:00' }], { supplyCount: SUPPLY_COUNT }),
  defineTablet('Metformin', [{ time: '08:00' }, { time: '18:00' }], { supplyCount: SUPPLY_COUNT }),
  defineTablet('Levothyroxine', [{ time: '08:00', alternateQuantity: 0.5 }], {
    schedule: { pattern: { kind: 'alternating' } },
    supplyCount: SUPPLY_COUNT,
  }),
  defineTablet(
    'Warfarin',
    [
      { time: '18:00', weekdayMask: MONDAY_WEDNESDAY_FRIDAY },
      { time: '18:00', weekdayMask: EVERY_DAY & ~MONDAY_WEDNESDAY_FRIDAY, quantity: 0.5 },
    ],
    { schedule: { pattern: { kind: 'weekdays' } } },
  ),
  defineTablet('Folic acid', [{ time: '12:00', weekdayMask: createWeekdayMask([1, 2, 3, 4, 5]) }], {
    schedule: { pattern: { kind: 'weekdays' } },
  }),
  defineTablet('Prednisone', [{ time: '08:00' }], {
    schedule: {
      pattern: {
        kind: 'taper',
        steps: [
          { quantity: 2, dayCount: 3 },
          { quantity: 1, dayCount: null },
        ],
      },
    },
  }),
  defineTablet('Estradiol', [{ time: '21:00' }], {
    schedule: { pattern: { kind: 'cycle', onDayCount: 21, offDayCount: 7 } },
  }),
  defineTablet('Furosemide', [{ time: '12:00' }], {
    schedule: { pattern: { kind: 'interval', intervalCount: 2, intervalUnit: 'day' } },
  }),
  defineTablet('Ibandronate', [{ time: '09:00' }], { schedule: { pattern: { kind: 'monthly', dayOfMonth: 31 } } }),
  defineTablet('Ibuprofen', [], {
    details: { asNeeded: { quantity: 1, maxDosesPer24Hours: 4, minIntervalMinutes: 240 } },
    schedule: { pattern: { kind: 'asNeeded' } },
  }),
];

const COURSE = defineTablet('Cephalexin', [{ time: '08:00' }, { time: '20:00' }], {
  schedule: { end: { kind: 'doses', doseCount: 14 } },
});

/** Returns the services as they were every `intervalDayCount` days within the last `dayCount`, oldest first. */
function listPastServices(services: CoreServices, dayCount: number, intervalDayCount: number): CoreServices[] {
  const count = Math.floor(dayCount / intervalDayCount);
  return Array.from({ length: count }, (_, index) => backdateServices(services, (count - index) * intervalDayCount));
}

/** Changes the strength of each medication that tracks its supply, twice a year. */
async function addEdits(services: CoreServices, dayCount: number): Promise<void> {
  const balances = await services.database.read(getSupplyBalances);
  const medications = (await services.database.read(listMedications)).filter(({ id }) => balances.has(id));
  for (const [index, pastServices] of listPastServices(services, dayCount, EDIT_INTERVAL_DAY_COUNT).entries()) {
    for (const medication of medications) {
      const { id, personId, schedule } = medication;
      const details = { ...medication, strength: index % 2 === 0 ? '20 mg' : '10 mg' };
      await saveMedication(pastServices, { id, personId, details, schedule, shouldFillEarlierDays: false });
    }
  }
}

/** Gives each person a finished course a year. */
async function addCourses(services: CoreServices, dayCount: number): Promise<void> {
  for (const pastServices of listPastServices(services, dayCount, COURSE_INTERVAL_DAY_COUNT)) {
    for (const { id } of await services.database.read(listPeople)) {
      await saveMedication(pastServices, createMedicationInput(pastServices, id, COURSE));
    }
  }
}

/** Adds monthly refills that replace what was taken. The first count stays the only one, which is the slowest case. */
async function addRefills(services: CoreServices, dayCount: number): Promise<void> {
  const refillTimes = [...listPastServices(services, dayCount, REFILL_INTERVAL_DAY_COUNT), services].map(({ clock }) =>
    clock.getNow(),
  );
  await services.database.write(async (sql) => {
    for (const [medicationId, balance] of await getSupplyBalances(sql)) {
      const quantity = (SUPPLY_COUNT - balance) / refillTimes.length;
      const refill = { medicationId, kind: 'refill', quantity } as const;
      await supplyEventTable.insert(
        sql,
        refillTimes.map((occurredAt) => ({ ...refill, id: services.device.createId(), occurredAt })),
      );
    }
  });
}

/** Adds 6 people with 60 doses a day between them, and `dayCount` days of history. */
export async function loadBenchmarkHousehold(services: CoreServices, dayCount: number): Promise<void> {
  const people = BENCHMARK_PERSON_NAMES.map((name, index) => ({
    details: { name, color: (PERSON_COLORS[index] ?? PERSON_COLORS[0]).value, birthYear: 1950, allergies: '' },
    medications: REGIMEN,
  }));
  await addHousehold(backdateServices(services, dayCount), people);
  await addEdits(services, dayCount);
  await addCourses(services, dayCount);
  await addHistory(services, dayCount);
  await addRefills(services, dayCount);
  await updateSettings(services, { acknowledgedTimeZone: services.clock.getTimeZone() });
}
