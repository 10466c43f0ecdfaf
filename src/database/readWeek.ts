import type { DisplayDay } from '../domain/dose/displayDay';
import type { Medication } from '../domain/medication/medication';
import type { DateRange } from '../domain/time/calendarDate';
import type { SqlExecutor } from '../services/sqlStorage';
import { listMedicationsSince } from './medicationRepository';
import { readDisplayDays } from './readDoses';

export interface Week {
  days: DisplayDay[];
  /** Those that can have a dose in this week or later. */
  medications: Medication[];
}

export async function readWeek(sql: SqlExecutor, range: DateRange): Promise<Week> {
  return { days: await readDisplayDays(sql, range), medications: await listMedicationsSince(sql, range.from) };
}
