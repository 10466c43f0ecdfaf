import { deleteHousehold, insertEntries } from '../../database/collections';
import { listPhotos } from '../../database/photoRepository';
import { getSettings, writeSettings } from '../../database/settingsRepository';
import { COLLECTION_NAMES } from '../../domain/backup/backupFormat';
import type { CollectionName } from '../../domain/backup/entrySchemas';
import { parseEntries } from '../../domain/backup/parseEntries';
import type { DoseRecord } from '../../domain/dose/dose';
import type { Photo } from '../../domain/medication/photo';
import type { CoreServices } from '../../services/services';
import type { SqlExecutor } from '../../services/sqlStorage';
import { deleteMedicationDraft } from '../medicationDraft';
import { deletePhotoFiles } from '../photoFiles';
import { suspendPhotoCleanup } from '../removeStaleFiles';
import { deleteScanDraft } from '../scanDraft';
import { readPages, type BackupArchive } from './backupArchive';
import type { InspectedBackup } from './inspectBackup';
import { createProgress, PHOTO_WORK_COUNT, type AdvanceProgress, type ProgressOptions } from './progress';

/**
 * `inspectBackup` has validated every page, and the CRC-32 shows that it is unchanged. Doses are nearly all entries
 * and have no nested fields to strip, so they are not parsed again.
 */
function insertPage(sql: SqlExecutor, name: CollectionName, page: unknown[], firstIndex: number): Promise<void> {
  return name === 'doses'
    ? insertEntries(sql, name, page as DoseRecord[])
    : insertEntries(sql, name, parseEntries(name, page, firstIndex));
}

/** Returns the photos that were replaced. */
async function replaceRows(
  sql: SqlExecutor,
  archive: BackupArchive,
  newPhotos: readonly Photo[],
  advanceProgress: AdvanceProgress,
): Promise<Photo[]> {
  const oldPhotos = await listPhotos(sql);
  await deleteHousehold(sql);
  for (const name of COLLECTION_NAMES) {
    if (name === 'photos') await insertEntries(sql, name, newPhotos);
    else await readPages(archive, name, advanceProgress, (page, firstIndex) => insertPage(sql, name, page, firstIndex));
  }
  const { settings, createdAt } = archive.manifest;
  const disclaimerAcceptedAt = (await getSettings(sql)).disclaimerAcceptedAt ?? settings.disclaimerAcceptedAt;
  await writeSettings(sql, { ...settings, disclaimerAcceptedAt, lastBackupAt: createdAt });
  return oldPhotos;
}

/** Writes the photos under new names and then swaps the rows in one transaction. Returns the replaced photos. */
async function replaceData(
  { database, device, files }: CoreServices,
  { archive, photos }: InspectedBackup,
  advanceProgress: AdvanceProgress,
): Promise<Photo[]> {
  const newPhotos: Photo[] = [];
  try {
    for (const photo of photos) {
      const newPhoto: Photo = { ...photo, filePath: `photos/${device.createId()}.jpg` };
      newPhotos.push(newPhoto);
      await files.writeFile(newPhoto.filePath, await archive.readFile(photo.filePath, advanceProgress));
      await advanceProgress(PHOTO_WORK_COUNT);
    }
    return await database.write((sql) => replaceRows(sql, archive, newPhotos, advanceProgress));
  } catch (error) {
    await deletePhotoFiles(files, newPhotos);
    throw error;
  }
}

/** Replaces all data with the backup's, or rejects and changes nothing. */
export async function restoreBackup(
  services: CoreServices,
  backup: InspectedBackup,
  options: ProgressOptions = {},
): Promise<void> {
  const advanceProgress = createProgress(backup.archive.manifest.counts, options);
  const oldPhotos = await suspendPhotoCleanup(() => replaceData(services, backup, advanceProgress));
  // The transaction has committed, so a failed deletion does not fail the restore.
  const { files } = services;
  await Promise.allSettled([deleteMedicationDraft(files), deleteScanDraft(files), deletePhotoFiles(files, oldPhotos)]);
}
