import { strToU8, unzipSync, Zip, ZipPassThrough, zipSync } from 'fflate';
import {
  addDraft,
  addSmallHousehold,
  createBackupBytes,
  editBackup,
  readAllData,
  restoreBytes,
} from '../../../test/backupBuilders';
import { acceptDisclaimer, addMedication, addPerson, parseLocalTime } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { getSettings } from '../../database/settingsRepository';
import { removeStaleFiles } from '../removeStaleFiles';
import { writeScanDraft } from '../scanDraft';
import { updateSettings } from '../updateSettings';

let bytes;
let data;
let services;

beforeAll(async () => {
  const oldPhone = createTestServices();
  await addSmallHousehold(oldPhone, 'Leo', 'Amoxicillin');
  await updateSettings(oldPhone, { lateThresholdMinutes: 15 });
  bytes = await createBackupBytes(oldPhone);
  data = await readAllData(oldPhone);
});

beforeEach(() => {
  services = createTestServices();
});

describe('restoreBackup', () => {
  it('replaces the existing data', async () => {
    await addSmallHousehold(services);

    await restoreBytes(services, bytes);

    expect(await readAllData(services)).toEqual(data);
  });

  it('deletes the replaced photos and the drafts', async () => {
    const { photos } = await addSmallHousehold(services);
    await addDraft(services);
    await writeScanDraft(services.files, { personId: 'person', source: 'camera', photos: [], pendingPhoto: null });

    await restoreBytes(services, bytes);

    expect([...services.files.contents.keys()]).toEqual(Array(2).fill(expect.stringMatching(/^photos\//)));
    expect(services.files.contents.has(photos[0].filePath)).toBe(false);
  });

  it("keeps this phone's app lock, time zone and acceptance", async () => {
    const phoneSettings = { isAppLockOn: true, acknowledgedTimeZone: 'Asia/Tokyo', disclaimerAcceptedAt: 5 };
    await updateSettings(services, phoneSettings);

    await restoreBytes(services, bytes);

    expect(await services.database.read(getSettings)).toMatchObject({ ...phoneSettings, lateThresholdMinutes: 15 });
  });

  it("sets the last backup to the backup's own date", async () => {
    services.clock.setNow('2027-06-01T10:00');

    await restoreBytes(services, bytes);

    expect((await services.database.read(getSettings)).lastBackupAt).toBe(parseLocalTime('2027-01-14T08:04'));
  });

  it('changes nothing when it is aborted inside the transaction', async () => {
    await addSmallHousehold(services);
    const [oldData, oldFiles] = [await readAllData(services), new Map(services.files.contents)];
    const initialCount = services.failures.getSqlStatementCount();
    const signal = {
      get aborted() {
        return services.failures.getSqlStatementCount() > initialCount + 5;
      },
    };

    await expect(restoreBytes(services, bytes, { signal })).rejects.toThrow('aborted');

    expect([await readAllData(services), services.files.contents]).toEqual([oldData, oldFiles]);
  });

  it('keeps its photos when the cleanup runs before their rows exist', async () => {
    const { writeFile } = services.files;
    const cleanups = [];
    services.files.writeFile = async (path, content) => {
      await writeFile(path, content);
      cleanups.push(removeStaleFiles(services));
    };

    await restoreBytes(services, bytes);
    await Promise.all(cleanups);

    expect(await readAllData(services)).toEqual(data);
  });

  it('case 19: names the malformed third of 13 medications and leaves the database unchanged', async () => {
    await acceptDisclaimer(services);
    const personId = await addPerson(services);
    for (let number = 1; number <= 13; number++) await addMedication(services, personId, { name: `Drug ${number}` });
    const file = editBackup(await createBackupBytes(services), (files) => {
      files['data/medications-0001.json'][2].schedule.slots[0].time = '25:00';
    });
    await addPerson(services, { name: 'Added after the backup' });
    const oldData = await readAllData(services);

    await expect(restoreBytes(services, file)).rejects.toMatchObject({
      userMessage: expect.stringContaining('Medication 3, “Drug 3”, has a missing or invalid “schedule”.'),
    });

    expect(await readAllData(services)).toEqual(oldData);
  });
});

describe('a backup that was unzipped and zipped again', () => {
  const renameFiles = (rename) =>
    Object.fromEntries(Object.entries(unzipSync(bytes)).map(([path, content]) => [rename(path), content]));

  function zipWithDataDescriptors(files) {
    const chunks = [];
    const zip = new Zip((_, chunk) => chunks.push(chunk));
    for (const [path, content] of Object.entries(files)) {
      const file = new ZipPassThrough(path);
      zip.add(file);
      file.push(content, true);
    }
    zip.end();
    return Uint8Array.from(Buffer.concat(chunks));
  }

  it.each([
    ['without compression', () => zipSync(unzipSync(bytes), { level: 0 })],
    ['with data descriptors', () => zipWithDataDescriptors(unzipSync(bytes))],
    ['in reverse order', () => zipSync(Object.fromEntries(Object.entries(unzipSync(bytes)).reverse()))],
    ['with ./ prefixes', () => zipSync(renameFiles((path) => `./${path}`))],
    ['with directory entries', () => zipSync({ Desktop: { 'Sauvegarde é (1)': unzipSync(bytes) } })],
    [
      'by macOS',
      () =>
        zipSync({
          ...renameFiles((path) => `__MACOSX/Backup/${path.replace(/[^/]+$/, '._$&')}`),
          ...renameFiles((path) => `Backup/${path}`),
          'Backup/.DS_Store': strToU8('x'),
        }),
    ],
    [
      'by Windows',
      () =>
        zipSync({
          ...renameFiles((path) => `Backup\\${path.replaceAll('/', '\\')}`),
          'Backup\\photos\\': strToU8(''),
          'Backup\\photos\\Thumbs.db': strToU8('x'),
        }),
    ],
    [
      'after an editor added byte order marks',
      () =>
        zipSync({
          ...unzipSync(bytes),
          'medication-organizer.json': Uint8Array.of(
            0xef,
            0xbb,
            0xbf,
            ...unzipSync(bytes)['medication-organizer.json'],
          ),
        }),
    ],
  ])('restores the same %s', async (_, createBytes) => {
    await restoreBytes(services, createBytes());

    expect(await readAllData(services)).toEqual(data);
  });
});
