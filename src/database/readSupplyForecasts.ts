import type { Medication } from '../domain/medication/medication';
import { forecastSupplies, type SupplyForecast } from '../domain/supply/supply';
import { addDays } from '../domain/time/calendarDate';
import { toCalendarDate, type Instant } from '../domain/time/instant';
import type { SqlExecutor } from '../services/sqlStorage';
import { listRecords } from './doseRecordRepository';
import { listVersionsSince } from './slotRepository';
import { getSupplyBalances } from './supplyRepository';
import type { Scope } from './scope';

/** Returns a forecast for each of `medications` that tracks its supply. `scope` must include all of them. */
export async function readSupplyForecasts(
  sql: SqlExecutor,
  medications: readonly Medication[],
  now: Instant,
  scope: Scope = {},
): Promise<SupplyForecast[]> {
  const balances = await getSupplyBalances(sql, scope);
  if (balances.size === 0) return [];
  const today = toCalendarDate(now);
  const versions = await listVersionsSince(sql, today, scope);
  const records = await listRecords(sql, { from: today, to: addDays(today, 2) }, scope);

  const supplies = medications.flatMap((medication) => {
    const balance = balances.get(medication.id);
    return balance === undefined ? [] : { medication, remainingQuantity: Math.max(0, balance) };
  });
  return forecastSupplies(supplies, versions, records, now);
}
