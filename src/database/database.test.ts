import { createSqlJsStorage } from '../../dev/standIns/sqlJsStorage';
import { NewerDatabaseError } from '../domain/errors';
import { createDatabase } from './database';
import { migrate } from './migrate';
import { getSettings, writeSettings } from './settingsRepository';

const readPragma = async (sql, name) => (await sql.execute(`PRAGMA ${name}`))[0][name];

async function writeAndFail(sql) {
  await writeSettings(sql, { lateThresholdMinutes: 5 });
  throw new Error('Injected failure');
}

describe('createDatabase', () => {
  it.each(['foreign_keys', 'secure_delete'])('turns %s on', async (name) => {
    expect(await createDatabase(createSqlJsStorage()).read((sql) => readPragma(sql, name))).toBe(1);
  });

  it('rolls a failed write back, and hides it from a concurrent read', async () => {
    const database = createDatabase(createSqlJsStorage());

    const [write, read] = await Promise.allSettled([database.write(writeAndFail), database.read(getSettings)]);

    expect([write.status, read.value.lateThresholdMinutes]).toEqual(['rejected', 60]);
  });

  it('notifies listeners of commits only', async () => {
    const database = createDatabase(createSqlJsStorage());
    const listener = jest.fn();
    database.subscribe(listener);

    await Promise.allSettled([database.write(writeAndFail), database.write(getSettings), database.read(getSettings)]);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('is empty after erase', async () => {
    const database = createDatabase(createSqlJsStorage());
    await database.write((sql) => writeSettings(sql, { disclaimerAcceptedAt: 1 }));

    await database.erase();

    expect((await database.read(getSettings)).disclaimerAcceptedAt).toBeNull();
  });

  it('refuses a database from a newer app and leaves it untouched', async () => {
    const storage = createSqlJsStorage();
    const connection = await storage.open();
    await connection.execute('PRAGMA user_version = 99');
    connection.close();

    await expect(createDatabase(storage).read(getSettings)).rejects.toThrow(NewerDatabaseError);

    expect(await (await storage.open()).execute('SELECT name FROM sqlite_master')).toEqual([]);
  });
});

describe('migrate', () => {
  const FIRST_MIGRATION = ['CREATE TABLE first (value)'];

  it('applies only the missing migrations', async () => {
    const sql = await createSqlJsStorage().open();
    await migrate(sql, [FIRST_MIGRATION]);

    await migrate(sql, [FIRST_MIGRATION, ['CREATE TABLE second (value)']]);

    expect(await readPragma(sql, 'user_version')).toBe(2);
  });

  it('keeps the previous schema when a statement fails', async () => {
    const sql = await createSqlJsStorage().open();
    await migrate(sql, [FIRST_MIGRATION]);

    await expect(migrate(sql, [FIRST_MIGRATION, ['DROP TABLE first', 'INVALID']])).rejects.toThrow();

    expect(await sql.execute('SELECT name FROM sqlite_master')).toEqual([{ name: 'first' }]);
  });
});
