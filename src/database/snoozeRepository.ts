import type { DoseReference } from '../domain/dose/dose';
import type { Snooze } from '../domain/reminder/followUps';
import { HOUR_MS, type Instant } from '../domain/time/instant';
import type { SqlExecutor } from '../services/sqlStorage';
import { defineTable } from './table';

/** An elapsed snooze still determines its follow-up, which comes at most this much later. */
const RETENTION_MS = HOUR_MS;

const snoozeTable = defineTable<DoseReference & { remindAt: Instant }>('snooze', {
  id: 'dose_id',
  medicationId: 'medication_id',
  date: 'scheduled_date',
  remindAt: 'remind_at',
});

export async function listSnoozes(sql: SqlExecutor, now: Instant): Promise<Snooze[]> {
  const rows = await snoozeTable.select(sql, 'WHERE remind_at >= ?', [now - RETENTION_MS]);
  return rows.map(({ remindAt, ...dose }) => ({ dose, remindAt }));
}

/** Stores `snoozes`, replacing earlier ones of the same doses, and deletes the expired ones. */
export async function writeSnoozes(sql: SqlExecutor, snoozes: readonly Snooze[], now: Instant): Promise<void> {
  await sql.execute('DELETE FROM snooze WHERE remind_at < ?', [now - RETENTION_MS]);
  for (const { dose, remindAt } of snoozes) await snoozeTable.upsert(sql, { ...dose, remindAt });
}
