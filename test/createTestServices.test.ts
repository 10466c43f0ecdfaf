import { createTestServices, restartServices } from './createTestServices';

const createTable = ({ database }) => database.write((sql) => sql.execute('CREATE TABLE item (name TEXT)'));
const insertItem = ({ database }) => database.write((sql) => sql.execute("INSERT INTO item VALUES ('first')"));
const listItems = ({ database }) => database.read((sql) => sql.execute('SELECT name FROM item'));

it('keeps the database over a restart', async () => {
  const services = createTestServices();
  await createTable(services);
  await insertItem(services);

  expect(await listItems(restartServices(services))).toEqual([{ name: 'first' }]);
});

it.each([
  [1, 'BEGIN'],
  [2, 'INSERT'],
  [3, 'COMMIT'],
])('writes nothing when statement %d, %s, fails', async (ordinal) => {
  const services = createTestServices();
  await createTable(services);
  services.failures.failSqlStatement(ordinal);

  await expect(insertItem(services)).rejects.toThrow('Injected failure');

  expect(await listItems(services)).toEqual([]);
});

it('fails only the chosen file operation', async () => {
  const { files, failures } = createTestServices();
  failures.failFileOperation(2);

  await Promise.allSettled(['a', 'b', 'c'].map((name) => files.writeFile(`photos/${name}`, name)));

  expect(await files.listFiles('photos')).toEqual(['photos/a', 'photos/c']);
});

it('changes the zone of Date with that of the clock', () => {
  const { clock } = createTestServices({ now: '2027-01-14T08:04' });

  clock.setTimeZone('Europe/London');

  expect(new Date(clock.getNow()).getHours()).toBe(13);
});
