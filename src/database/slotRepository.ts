import type { SlotVersion } from '../domain/schedule/slotVersion';
import type { CalendarDate } from '../domain/time/calendarDate';
import type { SqlExecutor } from '../services/sqlStorage';
import { getScopeCondition, type Scope } from './scope';
import { defineTable } from './table';

export const slotTable = defineTable<SlotVersion>('schedule_slot', {
  slotId: 'slot_id',
  medicationId: 'medication_id',
  personId: 'person_id',
  validFrom: 'valid_from',
  validUntil: 'valid_until',
  time: 'time',
  recurrence: { name: 'recurrence', encoding: 'json' },
  course: { name: 'course', encoding: 'json' },
  name: 'name',
  strength: 'strength',
  quantity: 'quantity',
  unit: 'unit',
});

/** Returns the versions that are in force on `from` or later. */
export function listVersionsSince(sql: SqlExecutor, from: CalendarDate, scope: Scope = {}): Promise<SlotVersion[]> {
  const { condition, parameters } = getScopeCondition(scope);
  return slotTable.select(sql, `WHERE coalesce(valid_until, '9999-12-31') >= ? AND ${condition}`, [
    from,
    ...parameters,
  ]);
}

export function listMedicationVersions(sql: SqlExecutor, medicationId: string): Promise<SlotVersion[]> {
  return slotTable.select(sql, 'WHERE medication_id = ? ORDER BY rowid', [medicationId]);
}

export async function replaceVersions(
  sql: SqlExecutor,
  medicationId: string,
  versions: readonly SlotVersion[],
): Promise<void> {
  await sql.execute('DELETE FROM schedule_slot WHERE medication_id = ?', [medicationId]);
  await slotTable.insert(sql, versions);
}
