import { open } from '@op-engineering/op-sqlite';
import { sqlStorage } from './sqlStorage';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

let database;

beforeEach(() => {
  database = { execute: jest.fn(async () => ({ rows: [{ name: 'Mom' }] })), close: jest.fn(), delete: jest.fn() };
  open.mockReset().mockReturnValue(database);
});

it('binds the parameters and returns the rows', async () => {
  const connection = await sqlStorage.open();

  const rows = await connection.execute('SELECT name FROM person WHERE id = ?', ['p1']);

  expect(database.execute).toHaveBeenCalledWith('SELECT name FROM person WHERE id = ?', ['p1']);
  expect(rows).toEqual([{ name: 'Mom' }]);
});

it('closes the connection', async () => {
  (await sqlStorage.open()).close();

  expect(database.close).toHaveBeenCalledTimes(1);
});

it('rejects when the file cannot be opened', async () => {
  open.mockImplementation(() => {
    throw new Error('unable to open database file');
  });

  await expect(sqlStorage.open()).rejects.toThrow('unable to open database file');
});

it('opens and deletes the file under the name that installed apps use', async () => {
  await sqlStorage.open();
  await sqlStorage.delete();

  expect(open.mock.calls.flat()).toEqual(Array(2).fill({ name: 'medication-organizer.sqlite' }));
  expect(database.delete).toHaveBeenCalledTimes(1);
});
