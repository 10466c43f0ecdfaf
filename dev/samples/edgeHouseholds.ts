import { logDoses } from '../../src/actions/doseActions';
import { readDoses } from '../../src/database/readDoses';
import { toCalendarDate } from '../../src/domain/time/instant';
import type { CoreServices } from '../../src/services/services';
import { addHistory } from './addHistory';
import { addHousehold } from './addHousehold';
import { REFERENCE_HOUSEHOLD, type SampleMedication, type SamplePerson } from './referenceHousehold';

const HISTORY_DAY_COUNT = 7;
const MOM: SamplePerson['details'] = { name: 'Mom', color: '#7C5CC4', birthYear: 1951, allergies: '' };

/** The names have the maximum length: 40 characters for the person and 80 for the medication. */
export async function loadLongNames(services: CoreServices): Promise<void> {
  const details = { ...MOM, name: 'Great-grandmother on my father’s side Jo', allergies: 'Sulfonamides, latex' };
  const medication: SampleMedication = {
    details: {
      name: 'Hydrochlorothiazide, amlodipine and olmesartan medoxomil film-coated combination',
      strength: '12.5-10-40 mg',
      form: 'tablet',
      directions: 'Take one and a half tablets by mouth every morning with a full glass of water, before breakfast',
      isFromScan: true,
    },
    slots: [{ time: '08:00', quantity: 1.5 }],
    ageDayCount: HISTORY_DAY_COUNT,
    supplyCount: 4.5,
  };
  await addHousehold(services, [{ details, medications: [medication] }, ...REFERENCE_HOUSEHOLD.slice(1)]);
  await addHistory(services, HISTORY_DAY_COUNT);
}

export async function loadBusyDay(services: CoreServices): Promise<void> {
  const slots = (['08:00', '12:00', '16:00', '20:00'] as const).map((time) => ({ time }));
  const medications = REFERENCE_HOUSEHOLD.flatMap((person) => person.medications)
    .slice(0, 10)
    .map(({ details }) => ({ details, slots, ageDayCount: HISTORY_DAY_COUNT }));
  await addHousehold(services, [{ details: MOM, medications }]);
  await addHistory(services, HISTORY_DAY_COUNT);
}

export async function loadCompleteDay(services: CoreServices): Promise<void> {
  const medications = REFERENCE_HOUSEHOLD.flatMap((person) => person.medications)
    .slice(2, 5)
    .map(({ details }): SampleMedication => ({ details, slots: [{ time: '08:00' }], ageDayCount: HISTORY_DAY_COUNT }));
  await addHousehold(services, [{ details: MOM, medications }]);
  await addHistory(services, HISTORY_DAY_COUNT);
  const today = toCalendarDate(services.clock.getNow());
  const doses = await services.database.read((sql) => readDoses(sql, { from: today, to: today }));
  await logDoses(services, doses, { status: 'taken' });
}

export function loadNoMedications(services: CoreServices): Promise<void> {
  return addHousehold(services, [{ details: MOM, medications: [] }]);
}
