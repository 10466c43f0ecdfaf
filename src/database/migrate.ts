import { NewerDatabaseError } from '../domain/errors';
import type { SqlExecutor } from '../services/sqlStorage';
import { MIGRATIONS } from './migrations';
import { runInTransaction } from './transaction';

/** Applies the missing migrations in one transaction. A database from a newer app is left untouched. */
export async function migrate(sql: SqlExecutor, migrations = MIGRATIONS): Promise<void> {
  const [row] = await sql.execute('PRAGMA user_version');
  const storedVersion = Number(row?.user_version);
  if (storedVersion > migrations.length) throw new NewerDatabaseError(storedVersion, migrations.length);
  if (storedVersion === migrations.length) return;

  await runInTransaction(sql, async () => {
    for (const statement of migrations.slice(storedVersion).flat()) await sql.execute(statement);
    await sql.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
