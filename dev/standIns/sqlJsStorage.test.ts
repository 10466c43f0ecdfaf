import { createSqlJsStorage } from './sqlJsStorage';

async function openWithTable(storage) {
  const connection = await storage.open();
  await connection.execute('CREATE TABLE item (name TEXT UNIQUE, amount REAL)');
  return connection;
}

it('returns rows with their bound values', async () => {
  const connection = await openWithTable(createSqlJsStorage());

  await connection.execute('INSERT INTO item VALUES (?, ?), (?, ?)', ["O'Neil 李", 0.5, null, 1799931840000]);

  expect(await connection.execute('SELECT * FROM item')).toEqual([
    { name: "O'Neil 李", amount: 0.5 },
    { name: null, amount: 1799931840000 },
  ]);
});

it('reuses a statement after it has failed', async () => {
  const connection = await openWithTable(createSqlJsStorage());
  const insertItem = (name) => connection.execute('INSERT INTO item (name) VALUES (?) RETURNING name', [name]);
  await insertItem('first');
  await expect(insertItem('first')).rejects.toThrow('UNIQUE');

  expect(await insertItem('second')).toEqual([{ name: 'second' }]);
});

it('keeps foreign keys on after an export', async () => {
  const storage = createSqlJsStorage();
  const connection = await storage.open();
  await connection.execute('PRAGMA foreign_keys = ON');

  storage.exportBytes();

  expect(await connection.execute('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

it('runs a cached statement after an export', async () => {
  const storage = createSqlJsStorage();
  const connection = await openWithTable(storage);
  await connection.execute('SELECT * FROM item');

  storage.exportBytes();

  expect(await connection.execute('SELECT * FROM item')).toEqual([]);
});

it('keeps the content when it is closed and opened again', async () => {
  const storage = createSqlJsStorage();
  (await openWithTable(storage)).close();

  const connection = await storage.open();

  expect(await connection.execute("SELECT name FROM sqlite_schema WHERE type = 'table'")).toEqual([{ name: 'item' }]);
});

it('opens an empty database after delete', async () => {
  const storage = createSqlJsStorage();
  (await openWithTable(storage)).close();

  await storage.delete();

  expect(await (await storage.open()).execute('SELECT name FROM sqlite_schema')).toEqual([]);
});
