import type { Medication } from '../domain/medication/medication';
import type { CalendarDate } from '../domain/time/calendarDate';
import type { SqlExecutor } from '../services/sqlStorage';
import { defineTable } from './table';

export const medicationTable = defineTable<Medication>('medication', {
  id: 'id',
  personId: 'person_id',
  name: 'name',
  catalogId: 'catalog_id',
  strength: 'strength',
  form: 'form',
  route: 'route',
  appearance: { name: 'appearance', encoding: 'json' },
  directions: 'directions',
  purpose: 'purpose',
  prescriber: 'prescriber',
  notes: 'notes',
  startDate: 'start_date',
  schedule: { name: 'schedule', encoding: 'json' },
  asNeeded: { name: 'as_needed', encoding: 'json' },
  pause: { name: 'pause', encoding: 'json' },
  markedPastOn: 'marked_past_on',
  dispensedQuantity: 'dispensed_quantity',
  rxNumber: 'rx_number',
  pharmacyPhone: 'pharmacy_phone',
  supplyNoticeDayCount: 'supply_notice_day_count',
  areRemindersOn: { name: 'are_reminders_on', encoding: 'boolean' },
  isFromScan: { name: 'is_from_scan', encoding: 'boolean' },
  isVerified: { name: 'is_verified', encoding: 'boolean' },
  createdAt: 'created_at',
  updatedAt: 'updated_at',
});

const ORDER_BY_NAME = 'ORDER BY name COLLATE NOCASE, id';

/** Returns current and past medications by name, of one person or of the household. */
export function listMedications(sql: SqlExecutor, personId?: string): Promise<Medication[]> {
  if (personId === undefined) return medicationTable.select(sql, ORDER_BY_NAME);
  return medicationTable.select(sql, `WHERE person_id = ? ${ORDER_BY_NAME}`, [personId]);
}

/** Leaves out the medications that can have no dose on or after `from`, which pile up over the years. */
export function listMedicationsSince(sql: SqlExecutor, from: CalendarDate): Promise<Medication[]> {
  return medicationTable.select(
    sql,
    `WHERE as_needed IS NOT NULL
      OR id IN (SELECT medication_id FROM schedule_slot WHERE coalesce(valid_until, '9999-12-31') >= ?1)
      OR EXISTS (SELECT 1 FROM dose_record WHERE medication_id = medication.id AND scheduled_date >= ?1)
    ${ORDER_BY_NAME}`,
    [from],
  );
}

export async function findMedication(sql: SqlExecutor, medicationId: string): Promise<Medication | null> {
  const [medication] = await medicationTable.select(sql, 'WHERE id = ?', [medicationId]);
  return medication ?? null;
}

export async function deleteMedicationRow(sql: SqlExecutor, medicationId: string): Promise<void> {
  await sql.execute('DELETE FROM medication WHERE id = ?', [medicationId]);
}
