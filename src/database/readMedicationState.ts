import type { MedicationState } from '../domain/medication/planSave';
import { addDays } from '../domain/time/calendarDate';
import type { Instant } from '../domain/time/instant';
import type { SqlExecutor } from '../services/sqlStorage';
import { listRecords } from './doseRecordRepository';
import { findMedication } from './medicationRepository';
import { readDisplayedToday } from './readDoses';
import { listMedicationVersions } from './slotRepository';

export async function readMedicationState(
  sql: SqlExecutor,
  medicationId: string,
  now: Instant,
): Promise<MedicationState | null> {
  const medication = await findMedication(sql, medicationId);
  if (medication === null) return null;
  const displayedToday = await readDisplayedToday(sql, now);
  return {
    medication,
    displayedToday,
    versions: await listMedicationVersions(sql, medicationId),
    records: await listRecords(sql, { from: displayedToday, to: addDays(displayedToday, 2) }, { medicationId }),
  };
}
