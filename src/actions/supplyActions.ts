import {
  deleteSupplyEvent,
  deleteSupplyEvents,
  getSupplyBalances,
  supplyEventTable,
} from '../database/supplyRepository';
import { refillQuantitySchema, supplyQuantitySchema } from '../domain/medication/medicationSchema';
import type { SupplyEvent } from '../domain/supply/supply';
import type { CoreServices } from '../services/services';
import type { SqlExecutor } from '../services/sqlStorage';

async function addSupplyEvent(
  sql: SqlExecutor,
  { clock, device }: CoreServices,
  event: Pick<SupplyEvent, 'medicationId' | 'kind' | 'quantity'>,
): Promise<string> {
  const id = device.createId();
  await supplyEventTable.insert(sql, [{ ...event, id, occurredAt: clock.getNow() }]);
  return id;
}

/** Records a count inside an open transaction. A null `quantity` stops tracking the supply. */
export async function writeSupplyCount(
  sql: SqlExecutor,
  services: CoreServices,
  medicationId: string,
  quantity: number | null,
): Promise<void> {
  if (quantity === null) await deleteSupplyEvents(sql, medicationId);
  else
    await addSupplyEvent(sql, services, {
      medicationId,
      kind: 'count',
      quantity: supplyQuantitySchema.parse(quantity),
    });
}

export function countSupply(services: CoreServices, medicationId: string, quantity: number | null): Promise<void> {
  return services.database.write((sql) => writeSupplyCount(sql, services, medicationId, quantity));
}

/** Adds `quantity` to the supply. Returns the event's id, for `undoRefill`. */
export function refillSupply(services: CoreServices, medicationId: string, quantity: number): Promise<string> {
  return services.database.write(async (sql) => {
    const balance = (await getSupplyBalances(sql, { medicationId })).get(medicationId);
    // A negative balance is shown as an empty bottle, so the refill must not be used to settle it.
    const kind = balance === undefined || balance < 0 ? 'count' : 'refill';
    return addSupplyEvent(sql, services, { medicationId, kind, quantity: refillQuantitySchema.parse(quantity) });
  });
}

export function undoRefill({ database }: CoreServices, eventId: string): Promise<void> {
  return database.write((sql) => deleteSupplyEvent(sql, eventId));
}
