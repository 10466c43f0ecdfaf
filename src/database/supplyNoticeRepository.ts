import type { SupplyNotice } from '../domain/reminder/supplyNotices';
import type { Instant } from '../domain/time/instant';
import type { SqlExecutor } from '../services/sqlStorage';
import { defineTable } from './table';

const supplyNoticeTable = defineTable<SupplyNotice>('supply_notice', {
  medicationId: 'medication_id',
  remindAt: 'remind_at',
});

export function listSupplyNotices(sql: SqlExecutor): Promise<SupplyNotice[]> {
  return supplyNoticeTable.select(sql);
}

/** Skips a notice whose medication was deleted after the notice was planned. */
export async function replaceSupplyNotices(sql: SqlExecutor, notices: readonly SupplyNotice[]): Promise<void> {
  await sql.execute('DELETE FROM supply_notice');
  for (const { medicationId, remindAt } of notices) {
    await sql.execute(
      'INSERT INTO supply_notice (medication_id, remind_at) SELECT id, ? FROM medication WHERE id = ?',
      [remindAt, medicationId],
    );
  }
}

/** Returns the time of the latest count or refill, by medication id. */
export async function getRestockTimes(sql: SqlExecutor): Promise<Map<string, Instant>> {
  const rows = await sql.execute(
    'SELECT medication_id, max(occurred_at) AS restocked_at FROM supply_event GROUP BY medication_id',
  );
  return new Map(rows.map((row) => [String(row.medication_id), Number(row.restocked_at)]));
}
