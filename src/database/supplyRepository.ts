import { roundQuantity } from '../domain/medication/quantity';
import type { SupplyEvent } from '../domain/supply/supply';
import type { SqlExecutor } from '../services/sqlStorage';
import { INTAKE_PERIOD_MS } from './migrations';
import { getScopeCondition, type Scope } from './scope';
import { defineTable } from './table';

export const supplyEventTable = defineTable<SupplyEvent>('supply_event', {
  id: 'id',
  medicationId: 'medication_id',
  kind: 'kind',
  quantity: 'quantity',
  occurredAt: 'occurred_at',
});

/** The records are summed only until this period begins. From there, `intake_total` has one row a period. */
const NEXT_PERIOD_INDEX = `(last_count.occurred_at / ${INTAKE_PERIOD_MS} + 1)`;

/**
 * Returns, by medication id, the last count plus later refills minus the doses taken since that count. The balance is
 * negative when more was taken than counted. A medication without a count does not track its supply and is absent.
 */
export async function getSupplyBalances(sql: SqlExecutor, scope: Scope = {}): Promise<Map<string, number>> {
  const { condition, parameters } = getScopeCondition(scope);
  const rows = await sql.execute(
    `SELECT last_count.medication_id, last_count.quantity
      + (SELECT total(quantity) FROM supply_event
          WHERE medication_id = last_count.medication_id AND kind = 'refill' AND rowid > last_count.rowid)
      - (SELECT total(quantity) FROM dose_record
          WHERE medication_id = last_count.medication_id
            AND taken_at >= last_count.occurred_at AND taken_at < ${NEXT_PERIOD_INDEX} * ${INTAKE_PERIOD_MS})
      - (SELECT total(quantity) FROM intake_total
          WHERE medication_id = last_count.medication_id AND period_index >= ${NEXT_PERIOD_INDEX}) AS balance
    FROM supply_event AS last_count
    WHERE rowid IN (SELECT max(rowid) FROM supply_event WHERE kind = 'count' AND ${condition} GROUP BY medication_id)`,
    parameters,
  );
  return new Map(rows.map((row) => [String(row.medication_id), roundQuantity(Number(row.balance))]));
}

export async function deleteSupplyEvents(sql: SqlExecutor, medicationId: string): Promise<void> {
  await sql.execute('DELETE FROM supply_event WHERE medication_id = ?', [medicationId]);
}

export async function deleteSupplyEvent(sql: SqlExecutor, eventId: string): Promise<void> {
  await sql.execute('DELETE FROM supply_event WHERE id = ?', [eventId]);
}
