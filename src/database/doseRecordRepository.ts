import type { DoseRecord } from '../domain/dose/dose';
import type { DateRange } from '../domain/time/calendarDate';
import type { Instant } from '../domain/time/instant';
import type { SqlExecutor } from '../services/sqlStorage';
import { getScopeCondition, type Scope } from './scope';
import { defineTable } from './table';

export const doseRecordTable = defineTable<DoseRecord>('dose_record', {
  id: 'id',
  slotId: 'slot_id',
  medicationId: 'medication_id',
  personId: 'person_id',
  date: 'scheduled_date',
  time: 'scheduled_time',
  scheduledAt: 'scheduled_at',
  name: 'name',
  strength: 'strength',
  quantity: 'quantity',
  unit: 'unit',
  status: 'status',
  takenAt: 'taken_at',
  utcOffsetMinutes: 'utc_offset_minutes',
  note: 'note',
  updatedAt: 'updated_at',
});

export function listRecords(sql: SqlExecutor, { from, to }: DateRange, scope: Scope = {}): Promise<DoseRecord[]> {
  const { condition, parameters } = getScopeCondition(scope);
  return doseRecordTable.select(sql, `WHERE scheduled_date BETWEEN ? AND ? AND ${condition}`, [
    from,
    to,
    ...parameters,
  ]);
}

/** Returns the medication's latest records, newest first. */
export function listLatestRecords(sql: SqlExecutor, medicationId: string, maxCount: number): Promise<DoseRecord[]> {
  return doseRecordTable.select(
    sql,
    'WHERE medication_id = ? ORDER BY scheduled_date DESC, scheduled_time DESC LIMIT ?',
    [medicationId, maxCount],
  );
}

export async function findRecord(sql: SqlExecutor, doseId: string): Promise<DoseRecord | null> {
  const [record] = await doseRecordTable.select(sql, 'WHERE id = ?', [doseId]);
  return record ?? null;
}

/** Returns the times at which the medication was taken from `since` on, or else the latest one before. */
export async function listIntakeTimes(sql: SqlExecutor, medicationId: string, since: Instant): Promise<Instant[]> {
  const rows = await sql.execute(
    `SELECT taken_at FROM dose_record WHERE medication_id = ?1 AND taken_at >= min(?2, (
      SELECT max(taken_at) FROM dose_record WHERE medication_id = ?1 AND taken_at IS NOT NULL
    ))`,
    [medicationId, since],
  );
  return rows.map((row) => Number(row.taken_at));
}

export async function countRecords(sql: SqlExecutor, scope: Scope): Promise<number> {
  const { condition, parameters } = getScopeCondition(scope);
  const [row] = await sql.execute(`SELECT count(*) AS record_count FROM dose_record WHERE ${condition}`, parameters);
  return Number(row?.record_count);
}

export async function deleteRecord(sql: SqlExecutor, doseId: string): Promise<void> {
  await sql.execute('DELETE FROM dose_record WHERE id = ?', [doseId]);
}
