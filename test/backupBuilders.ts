import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createPickedFile } from '../dev/standIns/pickedFile';
import { createBackup } from '../src/actions/backup/createBackup';
import { inspectBackup } from '../src/actions/backup/inspectBackup';
import { restoreBackup } from '../src/actions/backup/restoreBackup';
import { logDoses } from '../src/actions/doseActions';
import { writeMedicationDraft } from '../src/actions/medicationDraft';
import { getSettings } from '../src/database/settingsRepository';
import { toCalendarDate } from '../src/domain/time/instant';
import { acceptDisclaimer, addMedication, addPerson, getDoses } from './builders';
import { buildNewValues } from './editorBuilders';

/** Writes a photo's file and returns the photo as `addMedication` takes it. */
export async function addPhotoFile({ device, files }, content = 'photo', kind = 'bottle') {
  const filePath = `photos/${device.createId()}.jpg`;
  await files.writeFile(filePath, content);
  return { filePath, kind };
}

/** Adds one person with one medication, which has a supply, two photos and today's dose logged. */
export async function addSmallHousehold(services, personName = 'Mom', medicationName = 'Lisinopril') {
  await acceptDisclaimer(services);
  const personId = await addPerson(services, { name: personName });
  const photos = [
    await addPhotoFile(services, `${medicationName} bottle`),
    await addPhotoFile(services, 'pill', 'pill'),
  ];
  const medication = await addMedication(services, personId, { name: medicationName, supplyCount: 30, photos });
  await logDoses(services, await getDoses(services, toCalendarDate(services.clock.getNow())), { status: 'taken' });
  return { personId, medication, photos };
}

export function addDraft({ files }, changes = {}) {
  const values = buildNewValues(changes);
  return writeMedicationDraft(files, { personId: 'person', medicationId: 'medication', isNew: true, values });
}

export async function createBackupBytes(services) {
  return services.files.readBytes((await createBackup(services)).path);
}

export async function restoreBytes(services, bytes, options) {
  await restoreBackup(services, await inspectBackup(createPickedFile(bytes)), options);
}

/** Returns the archive zipped again after `editFiles` has changed its files, of which the JSON ones are parsed. */
export function editBackup(bytes, editFiles) {
  const files = unzipSync(bytes);
  for (const path of Object.keys(files)) {
    if (path.endsWith('.json')) files[path] = JSON.parse(strFromU8(files[path]));
  }
  editFiles(files);
  const toBytes = (content) => (ArrayBuffer.isView(content) ? content : strToU8(JSON.stringify(content)));
  return zipSync(Object.fromEntries(Object.entries(files).map(([path, content]) => [path, toBytes(content)])));
}

const TRANSIENT_TABLES = ['setting', 'snooze', 'supply_notice', 'notification_response', 'intake_total'];

/**
 * Returns the settings and every column of every lasting table, found through `sqlite_master` so that a table that
 * backups omit is noticed. A photo's path is replaced by its file's content, which is null when the file is missing.
 */
export function readAllData({ database, files }) {
  return database.read(async (sql) => {
    const { lastBackupAt, ...settings } = await getSettings(sql);
    const data = { settings };
    for (const { name } of await sql.execute("SELECT name FROM sqlite_master WHERE type = 'table'")) {
      if (TRANSIENT_TABLES.includes(name)) continue;
      data[name] = await sql.execute(`SELECT * FROM ${name} ORDER BY ${name === 'dose_record' ? 'id' : 'rowid'}`);
    }
    data.photo = data.photo.map(({ file_path: path, ...row }) => ({
      ...row,
      content: files.contents.has(path) ? strFromU8(files.contents.get(path), true) : null,
    }));
    return data;
  });
}
