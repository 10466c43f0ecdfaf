export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlExecutor {
  /** Runs one statement and returns its rows. */
  execute: (sql: string, parameters?: SqlValue[]) => Promise<SqlRow[]>;
}

export interface SqlConnection extends SqlExecutor {
  close: () => void;
}

/** The SQLite file. It sets no pragma and does not serialize calls; `createDatabase` does both. */
export interface SqlStorage {
  open: () => Promise<SqlConnection>;
  /** Removes the file and its journals, if any. No connection may be open. */
  delete: () => Promise<void>;
}
