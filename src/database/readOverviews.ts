import { listDisplayDayDoses } from '../domain/dose/displayDay';
import { HISTORY_RECORD_COUNT, type MedicationDetail } from '../domain/overview/medicationDetail';
import { createMedicationOverview, createPersonOverview, type PersonOverview } from '../domain/overview/overview';
import { toCalendarDate, type Instant } from '../domain/time/instant';
import type { SqlExecutor } from '../services/sqlStorage';
import { listLatestRecords } from './doseRecordRepository';
import { listMedications } from './medicationRepository';
import { findPerson, listPeople } from './personRepository';
import { listPhotos } from './photoRepository';
import { readDisplayDays, readDisplayedToday } from './readDoses';
import { readMedicationState } from './readMedicationState';
import { readSupplyForecasts } from './readSupplyForecasts';

export async function readPersonOverviews(sql: SqlExecutor, now: Instant): Promise<PersonOverview[]> {
  const medications = await listMedications(sql);
  const displayedToday = await readDisplayedToday(sql, now);
  const days = await readDisplayDays(sql, { from: displayedToday, to: displayedToday });
  const source = {
    forecasts: await readSupplyForecasts(sql, medications, now),
    doses: days.flatMap(({ doses }) => doses),
    today: toCalendarDate(now),
  };
  return (await listPeople(sql)).map((person) => createPersonOverview(person, medications, source));
}

/** Returns null when the medication no longer exists. */
export async function readMedicationDetail(
  sql: SqlExecutor,
  medicationId: string,
  now: Instant,
): Promise<MedicationDetail | null> {
  const state = await readMedicationState(sql, medicationId, now);
  const person = state && (await findPerson(sql, state.medication.personId));
  if (state === null || person === null) return null;
  const overview = createMedicationOverview(state.medication, {
    forecasts: await readSupplyForecasts(sql, [state.medication], now, { medicationId }),
    doses: listDisplayDayDoses(state.versions, state.records, state.displayedToday),
    today: toCalendarDate(now),
  });
  return {
    ...overview,
    state,
    person,
    photos: await listPhotos(sql, { medicationId }),
    latestRecords: await listLatestRecords(sql, medicationId, HISTORY_RECORD_COUNT),
  };
}
