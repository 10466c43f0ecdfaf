import { addDraft, addSmallHousehold, readAllData } from '../../test/backupBuilders';
import { createTestServices } from '../../test/createTestServices';
import { eraseAllData } from './eraseAllData';
import { sendTestReminder, syncReminders } from './reminders/syncReminders';

let services;

beforeEach(async () => {
  services = createTestServices();
  services.notificationSystem.setPermissions({ notifications: 'granted' });
  await addSmallHousehold(services);
});

it('leaves the data of a first launch', async () => {
  await eraseAllData(services);

  expect(await readAllData(services)).toEqual(await readAllData(createTestServices()));
});

it('removes photos, the draft and exports', async () => {
  await addDraft(services);
  await services.files.writeFile('exports/report.pdf', 'x');

  await eraseAllData(services);

  expect(services.files.contents.size).toBe(0);
});

it('removes pending and delivered notifications', async () => {
  await syncReminders(services);
  services.clock.setNow('2027-01-15T08:01');
  await sendTestReminder(services);
  expect(services.notificationSystem.listDelivered()).not.toEqual([]);

  await eraseAllData(services);

  expect([services.notificationSystem.listPending(), services.notificationSystem.listDelivered()]).toEqual([[], []]);
});

it('removes the notifications of a sync that was in progress', async () => {
  await Promise.all([syncReminders(services), Promise.resolve().then(() => eraseAllData(services))]);

  expect(services.notificationSystem.listPending()).toEqual([]);
});

it('says that something is left when a file cannot be deleted', async () => {
  services.failures.failFileOperation(2);

  await expect(eraseAllData(services)).rejects.toMatchObject({
    userMessage: expect.stringContaining('still on this phone'),
  });
});

it('keeps the photos when the database cannot be deleted', async () => {
  const data = await readAllData(services);
  services.sqlStorage.delete = () => Promise.reject(new Error('Cannot delete'));

  await expect(eraseAllData(services)).rejects.toThrow('Cannot delete');

  expect(await readAllData(services)).toEqual(data);
});
