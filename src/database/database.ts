import { Mutex } from 'async-mutex';
import type { SqlConnection, SqlExecutor, SqlStorage } from '../services/sqlStorage';
import { migrate } from './migrate';
import { runInTransaction } from './transaction';

type Operation<Result> = (sql: SqlExecutor) => Promise<Result>;

/**
 * The single connection, opened and migrated on first use. Operations run one at a time, so an operation that awaits
 * another `read` or `write` deadlocks: pass `sql` down instead.
 */
export interface Database {
  read: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Runs `operation` in one transaction, which rolls back if it rejects. */
  write: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Deletes the file. The next operation creates an empty database. */
  erase: () => Promise<void>;
  /** Calls `listener` after each commit and after `erase`. Returns the unsubscriber. */
  subscribe: (listener: () => void) => () => void;
}

async function openConnection(storage: SqlStorage): Promise<SqlConnection> {
  const connection = await storage.open();
  try {
    await connection.execute('PRAGMA foreign_keys = ON');
    await connection.execute('PRAGMA secure_delete = ON');
    await connection.execute('PRAGMA busy_timeout = 5000');
    const [row] = await connection.execute('PRAGMA foreign_keys');
    if (row?.foreign_keys !== 1) throw new Error(`PRAGMA foreign_keys must be 1, got ${String(row?.foreign_keys)}`);
    await migrate(connection);
    return connection;
  } catch (error) {
    connection.close();
    throw error;
  }
}

export function createDatabase(storage: SqlStorage): Database {
  const mutex = new Mutex();
  const listeners = new Set<() => void>();
  let connection: SqlConnection | null = null;

  function read<Result>(operation: Operation<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      connection ??= await openConnection(storage);
      return operation(connection);
    });
  }

  function notifyListeners(): void {
    for (const listener of listeners) listener();
  }

  return {
    read,
    async write(operation) {
      const result = await read((sql) => runInTransaction(sql, operation));
      notifyListeners();
      return result;
    },
    async erase() {
      await mutex.runExclusive(async () => {
        connection?.close();
        connection = null;
        await storage.delete();
      });
      notifyListeners();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
