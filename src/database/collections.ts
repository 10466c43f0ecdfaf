import { COLLECTION_NAMES, type EntryCounts } from '../domain/backup/backupFormat';
import type { CollectionName, Entries } from '../domain/backup/entrySchemas';
import type { SqlExecutor, SqlValue } from '../services/sqlStorage';
import { doseRecordTable } from './doseRecordRepository';
import { medicationTable } from './medicationRepository';
import { personTable } from './personRepository';
import { photoTable } from './photoRepository';
import { slotTable } from './slotRepository';
import { supplyEventTable } from './supplyRepository';
import type { Table } from './table';

interface Collection<Entry> {
  table: Table<Entry>;
  tableName: string;
  sortColumn: 'rowid' | 'id';
}

/** The tables that a backup holds. Row order is data: it orders people and photos, and counts against refills. */
const COLLECTIONS: { [Name in CollectionName]: Collection<Entries[Name]> } = {
  people: { table: personTable, tableName: 'person', sortColumn: 'rowid' },
  medications: { table: medicationTable, tableName: 'medication', sortColumn: 'rowid' },
  slotVersions: { table: slotTable, tableName: 'schedule_slot', sortColumn: 'rowid' },
  doses: { table: doseRecordTable, tableName: 'dose_record', sortColumn: 'id' },
  supplyEvents: { table: supplyEventTable, tableName: 'supply_event', sortColumn: 'rowid' },
  photos: { table: photoTable, tableName: 'photo', sortColumn: 'rowid' },
};

export async function countEntries(sql: SqlExecutor): Promise<EntryCounts> {
  const columns = COLLECTION_NAMES.map((name) => `(SELECT count(*) FROM ${COLLECTIONS[name].tableName}) AS ${name}`);
  const [row] = await sql.execute(`SELECT ${columns.join(', ')}`);
  return row as EntryCounts;
}

/** Calls `handlePage` with up to `pageSize` entries at a time. Each page seeks by key, so the total time is linear. */
export async function forEachPage<Name extends CollectionName>(
  sql: SqlExecutor,
  collectionName: Name,
  pageSize: number,
  handlePage: (entries: Entries[Name][]) => Promise<void>,
): Promise<void> {
  const { table, tableName, sortColumn }: Collection<Entries[Name]> = COLLECTIONS[collectionName];
  const clause = `WHERE ${sortColumn} > ? ORDER BY ${sortColumn} LIMIT ?`;
  let lastKey: SqlValue = sortColumn === 'id' ? '' : 0;
  while (lastKey !== null) {
    await handlePage(await table.select(sql, clause, [lastKey, pageSize]));
    const [lastRow] = await sql.execute(`SELECT ${sortColumn} AS last_key FROM ${tableName} ${clause} OFFSET ?`, [
      lastKey,
      1,
      pageSize - 1,
    ]);
    lastKey = lastRow?.last_key ?? null;
  }
}

export function insertEntries<Name extends CollectionName>(
  sql: SqlExecutor,
  collectionName: Name,
  entries: readonly Entries[Name][],
): Promise<void> {
  const { table }: Collection<Entries[Name]> = COLLECTIONS[collectionName];
  return table.insert(sql, entries);
}

/** Empties every table except `setting`. The tables of a medication cascade from `person`. */
export async function deleteHousehold(sql: SqlExecutor): Promise<void> {
  await sql.execute('DELETE FROM person');
  await sql.execute('DELETE FROM notification_response');
}
