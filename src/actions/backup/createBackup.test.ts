import { strFromU8, unzipSync } from 'fflate';
import { addHistory } from '../../../dev/samples/addHistory';
import { addSmallHousehold, createBackupBytes, readAllData, restoreBytes } from '../../../test/backupBuilders';
import { addMedication, addPerson, parseLocalTime } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { getSettings } from '../../database/settingsRepository';
import { deletePerson } from '../personActions';
import { updateSettings } from '../updateSettings';
import { createBackup, shareBackup } from './createBackup';

const readJson = (bytes, path) => JSON.parse(strFromU8(unzipSync(bytes)[path]));

let services;
let household;

beforeEach(async () => {
  services = createTestServices();
  household = await addSmallHousehold(services);
});

describe('createBackup', () => {
  it('writes the manifest, a page for each collection, and the photos', async () => {
    expect(Object.keys(unzipSync(await createBackupBytes(services)))).toEqual([
      'medication-organizer.json',
      'data/people-0001.json',
      'data/medications-0001.json',
      'data/slotVersions-0001.json',
      'data/doses-0001.json',
      'data/supplyEvents-0001.json',
      'photos/0001.jpg',
      'photos/0002.jpg',
      'data/photos-0001.json',
    ]);
  });

  it('leaves out the settings that describe this phone', async () => {
    await updateSettings(services, { isAppLockOn: true, acknowledgedTimeZone: 'Europe/Berlin', lastBackupAt: 1 });

    const { settings } = readJson(await createBackupBytes(services), 'medication-organizer.json');

    expect(JSON.stringify(settings)).not.toMatch(/isAppLockOn|acknowledgedTimeZone|lastBackupAt/);
  });

  it.each([249, 250, 251, 500])('keeps each of %i doses across page boundaries', async (doseCount) => {
    const phone = createTestServices();
    await addMedication(phone, await addPerson(phone), { ageDayCount: 600 });
    await addHistory(phone, 600);
    await phone.database.write((sql) => sql.execute('DELETE FROM dose_record WHERE rowid > ?', [doseCount]));

    await restoreBytes(services, await createBackupBytes(phone));

    expect((await readAllData(services)).dose_record).toHaveLength(doseCount);
  });

  it('holds the data as it was when a deletion is requested during the backup', async () => {
    const data = await readAllData(services);
    let deletion;
    const onProgress = () => (deletion ??= deletePerson(services, household.personId));

    const { path } = await createBackup(services, { onProgress });
    await deletion;
    await restoreBytes(services, await services.files.readBytes(path));

    expect(await readAllData(services)).toEqual(data);
  });

  it('leaves out a photo whose file is lost', async () => {
    await services.files.deleteFile(household.photos[0].filePath);

    await restoreBytes(services, await createBackupBytes(services));

    expect((await readAllData(services)).photo).toMatchObject([{ kind: 'pill', content: 'pill' }]);
  });

  it('refuses to write an entry that could not be restored', async () => {
    await services.database.write((sql) => sql.execute("UPDATE medication SET form = 'unknown'"));

    await expect(createBackup(services)).rejects.toThrow('medications[0]');
  });

  it('leaves no partial file when a write fails', async () => {
    services.failures.failFileOperation(5);

    await expect(createBackup(services)).rejects.toThrow('Injected failure');

    expect(await services.files.listFiles('exports')).toEqual([]);
  });

  it('leaves no partial file when it is aborted', async () => {
    const controller = new AbortController();

    const backup = createBackup(services, { signal: controller.signal, onProgress: () => controller.abort() });

    await expect(backup).rejects.toThrow('aborted');
    expect(await services.files.listFiles('exports')).toEqual([]);
  });
});

describe('shareBackup', () => {
  it('shares a zip file that is named for the date', async () => {
    await shareBackup(services, await createBackup(services));

    expect(services.recorded.shares).toMatchObject([
      { path: 'exports/Medication-backup-2027-01-14.zip', fileType: 'zip' },
    ]);
  });

  it('records when the backup was made', async () => {
    await shareBackup(services, await createBackup(services));

    expect((await services.database.read(getSettings)).lastBackupAt).toBe(parseLocalTime('2027-01-14T08:04'));
  });

  it('records no backup when the share sheet fails', async () => {
    services.fileExchange.shareFile = () => Promise.reject(new Error('No share sheet'));

    await expect(shareBackup(services, await createBackup(services))).rejects.toThrow('No share sheet');

    expect((await services.database.read(getSettings)).lastBackupAt).toBeNull();
  });
});
