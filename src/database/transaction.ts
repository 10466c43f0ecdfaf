import type { SqlExecutor } from '../services/sqlStorage';

export async function runInTransaction<Result>(
  sql: SqlExecutor,
  operation: (sql: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await sql.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation(sql);
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK itself fails.
    await sql.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
