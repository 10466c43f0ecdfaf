import { strToU8, unzipSync, zipSync } from 'fflate';
import { createPickedFile } from '../../../dev/standIns/pickedFile';
import { addSmallHousehold, createBackupBytes, editBackup } from '../../../test/backupBuilders';
import { createTestServices } from '../../../test/createTestServices';
import { inspectBackup } from './inspectBackup';

const MANIFEST = 'medication-organizer.json';
const DIRECTORY_FIELD_OFFSETS = { flags: 8, method: 10, crc: 16, byteCount: 24 };

let bytes;

beforeAll(async () => {
  const services = createTestServices();
  await addSmallHousehold(services);
  bytes = await createBackupBytes(services);
});

async function getRefusal(file) {
  const error = await inspectBackup(ArrayBuffer.isView(file) ? createPickedFile(file) : file).then(
    () => new Error('The file was accepted'),
    (reason) => reason,
  );
  return `${error.title}: ${error.userMessage ?? error.message}`;
}

/** Returns the archive with one field changed in the central directory header of each of `paths`. */
function setDirectoryField(archive, paths, fieldName, value) {
  const buffer = Buffer.from(archive);
  for (const path of paths) {
    const offset = buffer.lastIndexOf(path) - 46 + DIRECTORY_FIELD_OFFSETS[fieldName];
    buffer.writeUIntLE(value, offset, ['flags', 'method'].includes(fieldName) ? 2 : 4);
  }
  return Uint8Array.from(buffer);
}

const editFirstEntry = (collectionName, changes) =>
  editBackup(bytes, (files) => Object.assign(files[`data/${collectionName}-0001.json`][0], changes));

describe('a file that is not a whole backup', () => {
  it.each([
    ['is empty', () => new Uint8Array(0), 'is incomplete'],
    ['is cut in half', () => bytes.slice(0, bytes.length / 2), 'is incomplete'],
    ['lacks its last byte', () => bytes.slice(0, -1), 'is incomplete'],
    ['is a PDF', () => strToU8(`%PDF-1.7 ${'x'.repeat(99_000)}`), 'isn’t a backup'],
    ['is another zip', () => zipSync({ 'word/document.xml': strToU8('<w/>') }), 'isn’t a backup'],
    ['has a foreign manifest', () => zipSync({ [MANIFEST]: strToU8('[]') }), 'isn’t a backup'],
    ['holds two backups', () => zipSync({ a: unzipSync(bytes), b: unzipSync(bytes) }), 'holds several backups'],
    ['is encrypted', () => setDirectoryField(bytes, [MANIFEST], 'flags', 1), 'has a password'],
    ['uses bzip2', () => setDirectoryField(bytes, [MANIFEST], 'method', 12), 'kind of zip file can’t be opened'],
    ['has a wrong CRC', () => setDirectoryField(bytes, ['photos/0002.jpg'], 'crc', 1), '“photos/0002.jpg” in it'],
  ])('is refused with the cause when it %s', async (_, createBytes, cause) => {
    expect(await getRefusal(createBytes())).toContain(cause);
  });

  it.each([
    ['a page is missing', (files) => delete files['data/doses-0001.json'], '“data/doses-0001.json” is missing'],
    ['a page is not JSON', (files) => (files['data/doses-0001.json'] = strToU8('[{')), 'The text in “data/doses'],
    ['a page has extra entries', (files) => files['data/people-0001.json'].push({}), 'doesn’t match'],
    ['a photo is missing', (files) => delete files['photos/0002.jpg'], 'Photo 2 is missing from the backup'],
    ['a setting is invalid', (files) => (files[MANIFEST].settings.snoozeMinutes = -1), 'invalid “settings”'],
    ['a file occurs twice', (files) => (files['photos\\0001.jpg'] = strToU8('')), '“photos/0001.jpg” twice'],
  ])('is refused with the cause when %s', async (_, editFiles, cause) => {
    expect(await getRefusal(editBackup(bytes, editFiles))).toContain(cause);
  });

  it('is refused as newer whatever the rest of its manifest holds', async () => {
    const file = zipSync({ [MANIFEST]: strToU8('{"format":"medication-organizer-backup","version":2}') });

    expect(await getRefusal(file)).toContain('newer version of the app');
  });
});

describe('an invalid entry', () => {
  it.each([
    ['people', { name: '' }, 'Person 1 has a missing or invalid “name”.'],
    ['medications', { startDate: '2027-02-30' }, 'Medication 1, “Lisinopril”, has a missing or invalid “start date”.'],
    ['medications', { personId: 'nobody' }, 'belongs to a person who isn’t in the backup'],
    ['slotVersions', { validUntil: '2000-01-01' }, 'invalid “valid until”'],
    ['slotVersions', { recurrence: { kind: 'interval', anchorDate: '2027-01-14', intervalDayCount: 0 } }, 'recurrence'],
    ['slotVersions', { personId: 'nobody' }, 'names a different person than its medication'],
    ['doses', { quantity: '1' }, 'Dose 1, “Lisinopril”, has a missing or invalid “quantity”.'],
    ['doses', { takenAt: null }, 'invalid “taken at”'],
    ['doses', { takenAt: 9e15 }, 'invalid “taken at”'],
    ['doses', { date: '2027-01-13' }, 'invalid “id”'],
    ['doses', { medicationId: 'nothing' }, 'belongs to a medication that isn’t in the backup'],
    ['supplyEvents', { medicationId: 'nothing' }, 'Supply entry 1 belongs to a medication'],
    ['photos', { filePath: 'photos/0002.jpg' }, 'Photo 2 appears twice'],
  ])('of %s with %j is named', async (collectionName, changes, message) => {
    expect(await getRefusal(editFirstEntry(collectionName, changes))).toContain(message);
  });

  it.each(['people', 'medications', 'slotVersions', 'doses', 'supplyEvents', 'photos'])(
    'of %s that repeats one on an earlier page is named',
    async (collectionName) => {
      const file = editBackup(bytes, (files) => {
        files[`data/${collectionName}-0002.json`] = files[`data/${collectionName}-0001.json`].slice(-1);
        files[MANIFEST].counts[collectionName] += 1;
      });

      expect(await getRefusal(file)).toContain('appears twice');
    },
  );
});

describe('a path that leaves its directory', () => {
  it.each(['../a.jpg', 'photos/../../a.jpg', 'photos\\..\\a.jpg', '/etc/a', '\\a', 'C:\\a'])(
    'is refused in the archive: %s',
    async (path) => {
      const file = editBackup(bytes, (files) => (files[path] = strToU8('x')));

      expect(await getRefusal(file)).toContain(`isn’t safe to restore: It points to “${path}”`);
    },
  );

  it('is refused in a photo entry', async () => {
    const file = editFirstEntry('photos', { filePath: 'photos/../data/people-0001.json' });

    expect(await getRefusal(file)).toContain('isn’t safe to restore');
  });
});

describe('an oversized file', () => {
  it('is refused without being read', async () => {
    const readRange = jest.fn();

    expect(await getRefusal({ byteCount: 2_000_000_001, readRange })).toContain('at most 2 GB');
    expect(readRange).not.toHaveBeenCalled();
  });

  it.each([
    ['doses', 1_000_001, 'at most 1,000,000'],
    ['photos', 4001, 'at most 4,000 photos'],
  ])('is refused for its count of %s', async (collectionName, count, limit) => {
    const file = editBackup(bytes, (files) => (files[MANIFEST].counts[collectionName] = count));

    expect(await getRefusal(file)).toContain(limit);
  });

  it('is refused for its total unzipped size', async () => {
    const file = setDirectoryField(bytes, ['photos/0001.jpg', 'photos/0002.jpg'], 'byteCount', 1_500_000_000);

    expect(await getRefusal(file)).toContain('at most 2 GB');
  });

  it('is refused for the unzipped size of one file', async () => {
    const file = setDirectoryField(bytes, ['photos/0001.jpg'], 'byteCount', 16_000_001);

    expect(await getRefusal(file)).toContain('at most 16 MB');
  });

  it('is refused when a file inflates beyond its declared size', async () => {
    const bomb = editBackup(bytes, (files) => (files['photos/0001.jpg'] = new Uint8Array(1_000_000)));

    expect(await getRefusal(setDirectoryField(bomb, ['photos/0001.jpg'], 'byteCount', 100))).toContain('is damaged');
  });
});
