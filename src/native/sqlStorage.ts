import { open } from '@op-engineering/op-sqlite';
import type { SqlConnection, SqlRow, SqlStorage } from '../services/sqlStorage';
import { toAsync } from './toAsync';

const DATABASE_NAME = 'medication-organizer.sqlite';

function openConnection(): SqlConnection {
  const database = open({ name: DATABASE_NAME });
  return {
    async execute(sql, parameters) {
      const { rows } = await database.execute(sql, parameters);
      // op-sqlite's row type also allows blobs, which the schema does not have.
      return rows as SqlRow[];
    },
    close: () => database.close(),
  };
}

function deleteDatabase(): void {
  // Opening creates a missing file and reads no page, so this also deletes a corrupt database.
  open({ name: DATABASE_NAME }).delete();
}

export const sqlStorage: SqlStorage = {
  open: toAsync(openConnection),
  delete: toAsync(deleteDatabase),
};
