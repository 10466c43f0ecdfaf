import { strToU8 } from 'fflate';
import { countEntries, forEachPage } from '../../database/collections';
import { listPhotos } from '../../database/photoRepository';
import { getSettings } from '../../database/settingsRepository';
import {
  COLLECTION_NAMES,
  FORMAT_NAME,
  FORMAT_VERSION,
  formatFileNumber,
  getPagePath,
  MANIFEST_PATH,
} from '../../domain/backup/backupFormat';
import type { CollectionName } from '../../domain/backup/entrySchemas';
import { parseEntries, parseManifest } from '../../domain/backup/parseEntries';
import type { Photo } from '../../domain/medication/photo';
import { toCalendarDate, type Instant } from '../../domain/time/instant';
import type { FilePath, FileStore, FileWriter } from '../../services/fileStore';
import type { CoreServices, Services } from '../../services/services';
import type { SqlExecutor } from '../../services/sqlStorage';
import { updateSettings } from '../updateSettings';
import { createProgress, PHOTO_WORK_COUNT, type AdvanceProgress, type ProgressOptions } from './progress';
import { createZipWriter, type ZipWriter } from './zipWriter';

export interface BackupFile {
  path: FilePath;
  createdAt: Instant;
}

const PAGE_SIZE = 250;

/** Returns a function that validates and writes the collection's next page. */
function createPageWriter(
  zip: ZipWriter,
  collectionName: CollectionName,
  advanceProgress: AdvanceProgress,
): (page: readonly unknown[]) => Promise<void> {
  let pageIndex = 0;
  return async function writePage(page) {
    if (page.length === 0) return;
    await advanceProgress();
    const entries = parseEntries(collectionName, page, pageIndex * PAGE_SIZE);
    await advanceProgress(entries.length);
    await zip.addFile(getPagePath(collectionName, pageIndex++), strToU8(JSON.stringify(entries)), 1);
  };
}

async function writePhotos(
  zip: ZipWriter,
  files: FileStore,
  photos: readonly Photo[],
  advanceProgress: AdvanceProgress,
): Promise<void> {
  const entries: Photo[] = [];
  for (const [index, photo] of photos.entries()) {
    const entry: Photo = { ...photo, filePath: `photos/${formatFileNumber(index)}.jpg` };
    await zip.addFile(entry.filePath, await files.readBytes(photo.filePath), 0);
    await advanceProgress(PHOTO_WORK_COUNT);
    entries.push(entry);
  }
  const writePage = createPageWriter(zip, 'photos', advanceProgress);
  while (entries.length > 0) await writePage(entries.splice(0, PAGE_SIZE));
}

async function writeArchive(
  sql: SqlExecutor,
  files: FileStore,
  output: FileWriter,
  createdAt: Instant,
  options: ProgressOptions,
): Promise<void> {
  // A photo whose file is lost must not prevent the backup of everything else.
  const existingPaths = new Set(await files.listFiles('photos'));
  const photos = (await listPhotos(sql)).filter(({ filePath }) => existingPaths.has(filePath));
  const counts = { ...(await countEntries(sql)), photos: photos.length };
  const settings = await getSettings(sql);
  const manifest = parseManifest({ format: FORMAT_NAME, version: FORMAT_VERSION, createdAt, counts, settings });

  const advanceProgress = createProgress(counts, options);
  const zip = createZipWriter(output, createdAt, advanceProgress);
  await zip.addFile(MANIFEST_PATH, strToU8(JSON.stringify(manifest, null, 2)), 1);
  for (const name of COLLECTION_NAMES) {
    if (name === 'photos') await writePhotos(zip, files, photos, advanceProgress);
    else await forEachPage(sql, name, PAGE_SIZE, createPageWriter(zip, name, advanceProgress));
  }
  await zip.finish();
}

/** Writes the backup inside one database operation, so that no write can come between its pages. */
export function createBackup(
  { clock, database, files }: CoreServices,
  options: ProgressOptions = {},
): Promise<BackupFile> {
  return database.read(async (sql) => {
    const createdAt = clock.getNow();
    const path: FilePath = `exports/Medication-backup-${toCalendarDate(createdAt)}.zip`;
    try {
      const output = await files.openWriter(path);
      await writeArchive(sql, files, output, createdAt, options).finally(output.close);
    } catch (error) {
      await Promise.allSettled([files.deleteFile(path)]);
      throw error;
    }
    return { path, createdAt };
  });
}

/** The file stays until the next start, because the receiving app can read it after the share sheet has closed. */
export async function shareBackup(services: Services, { path, createdAt }: BackupFile): Promise<void> {
  await services.fileExchange.shareFile(path, 'zip');
  // The backup has been shared either way. After a failure, Settings shows the earlier date.
  await Promise.allSettled([updateSettings(services, { lastBackupAt: createdAt })]);
}
