import initSqlJs, { type Database as SqlJsDatabase, type Statement } from 'sql.js';
import type { SqlRow, SqlStorage, SqlValue } from '../../src/services/sqlStorage';

const MAX_CACHED_STATEMENT_COUNT = 200;
const CONNECTION_PRAGMA_PATTERN = /^PRAGMA (foreign_keys|secure_delete|busy_timeout) =/;

export interface SqlJsStorage extends SqlStorage {
  /** Returns the file's content, or null when there is no file. It rolls back an open transaction. */
  exportBytes: () => Uint8Array | null;
}

interface SqlJsStorageOptions {
  initialBytes?: Uint8Array | null;
  /** Where a browser finds the WebAssembly module. Node finds it without this. */
  wasmUrl?: string;
}

interface OpenFile {
  execute: (sql: string, parameters: SqlValue[]) => SqlRow[];
  exportBytes: () => Uint8Array;
  close: () => void;
}

function readRows(statement: Statement, parameters: SqlValue[]): SqlRow[] {
  const rows: SqlRow[] = [];
  let columnNames: string[] | undefined;
  statement.bind(parameters);
  while (statement.step()) {
    columnNames ??= statement.getColumnNames();
    const values = statement.get();
    const row: SqlRow = {};
    columnNames.forEach((columnName, index) => (row[columnName] = values[index] as SqlValue));
    rows.push(row);
  }
  return rows;
}

function wrapDatabase(database: SqlJsDatabase): OpenFile {
  const statements = new Map<string, Statement>();
  const connectionPragmas = new Set<string>();

  function execute(sql: string, parameters: SqlValue[]): SqlRow[] {
    const statement = statements.get(sql) ?? database.prepare(sql);
    // SQLite applies some pragmas when it prepares them, so a pragma is never cached.
    const isCacheable = !sql.startsWith('PRAGMA') && statements.size < MAX_CACHED_STATEMENT_COUNT;
    if (isCacheable) statements.set(sql, statement);
    if (CONNECTION_PRAGMA_PATTERN.test(sql)) connectionPragmas.add(sql);
    try {
      return readRows(statement, parameters);
    } finally {
      if (statements.has(sql)) statement.reset();
      else statement.free();
    }
  }

  return {
    execute,
    exportBytes() {
      // `export` frees every statement and reopens the connection, which resets its pragmas.
      const bytes = database.export();
      statements.clear();
      for (const pragma of connectionPragmas) database.run(pragma);
      return bytes;
    },
    close: () => database.close(),
  };
}

/** An in-memory SQLite file. Its content survives `close`, so it can be opened again as after a restart. */
export function createSqlJsStorage({ initialBytes = null, wasmUrl }: SqlJsStorageOptions = {}): SqlJsStorage {
  let closedBytes = initialBytes;
  let openFile: OpenFile | null = null;

  function closeFile(): void {
    if (openFile === null) return;
    closedBytes = openFile.exportBytes();
    openFile.close();
    openFile = null;
  }

  return {
    async open() {
      const sqlJs = await initSqlJs(wasmUrl === undefined ? {} : { locateFile: () => wasmUrl });
      closeFile();
      const file = wrapDatabase(new sqlJs.Database(closedBytes));
      openFile = file;
      return {
        execute: (sql, parameters = []) =>
          new Promise((resolve) => {
            if (openFile !== file) throw new Error(`The connection is closed; cannot execute: ${sql}`);
            resolve(file.execute(sql, parameters));
          }),
        close() {
          if (openFile === file) closeFile();
        },
      };
    },
    delete() {
      if (openFile !== null) return Promise.reject(new Error('Cannot delete the database while a connection is open'));
      closedBytes = null;
      return Promise.resolve();
    },
    exportBytes: () => openFile?.exportBytes() ?? closedBytes,
  };
}
