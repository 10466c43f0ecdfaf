import { strFromU8 } from 'fflate';
import { createDamagedFileError, quoteText } from '../../domain/backup/backupErrors';
import { getPagePath, MANIFEST_PATH, type Manifest } from '../../domain/backup/backupFormat';
import type { CollectionName } from '../../domain/backup/entrySchemas';
import { checkLimit } from '../../domain/backup/limits';
import { locateFiles } from '../../domain/backup/locateFiles';
import { parseManifest } from '../../domain/backup/parseEntries';
import { sumBy } from '../../domain/collections';
import type { PickedFile } from '../../services/fileExchange';
import type { AdvanceProgress } from './progress';
import { readZipDirectory } from './zipDirectory';
import { extractZipEntry } from './zipExtraction';

/** Reads from the picked file on demand, so that file must stay open. */
export interface BackupArchive {
  manifest: Manifest;
  hasFile: (path: string) => boolean;
  readFile: (path: string, advanceProgress: AdvanceProgress) => Promise<Uint8Array>;
}

function parseJson(path: string, bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch (error) {
    throw createDamagedFileError(`${path}: ${String(error)}`, `The text in ${quoteText(path)} can’t be read.`);
  }
}

/** Reads only the archive's directory and its manifest. */
export async function openArchive(file: PickedFile): Promise<BackupArchive> {
  const zipEntries = await readZipDirectory(file);
  const entriesByPath = locateFiles(zipEntries);
  checkLimit(
    'archiveByteCount',
    sumBy(zipEntries, ({ byteCount }) => byteCount),
  );

  async function readFile(path: string, advanceProgress?: AdvanceProgress): Promise<Uint8Array> {
    const entry = entriesByPath.get(path);
    if (entry !== undefined) return extractZipEntry(file, entry, advanceProgress);
    throw createDamagedFileError(`The archive has no ${path}`, `The file ${quoteText(path)} is missing from it.`);
  }

  const manifest = parseManifest(parseJson(MANIFEST_PATH, await readFile(MANIFEST_PATH)));
  return { manifest, readFile, hasFile: (path) => entriesByPath.has(path) };
}

/** Calls `handlePage` with each page's unvalidated entries and the index of its first entry. */
export async function readPages(
  { manifest, readFile }: BackupArchive,
  collectionName: CollectionName,
  advanceProgress: AdvanceProgress,
  handlePage: (page: unknown[], firstIndex: number) => Promise<void> | void,
): Promise<void> {
  const entryCount = manifest.counts[collectionName];
  for (let pageIndex = 0, firstIndex = 0; firstIndex < entryCount; pageIndex++) {
    const path = getPagePath(collectionName, pageIndex);
    const page = parseJson(path, await readFile(path, advanceProgress));
    if (!Array.isArray(page) || firstIndex + page.length > entryCount) {
      throw createDamagedFileError(
        `${path} is not an array of at most ${entryCount - firstIndex} entries`,
        `The file ${quoteText(path)} doesn’t match the backup’s list of contents.`,
      );
    }
    await advanceProgress(page.length);
    await handlePage(page, firstIndex);
    firstIndex += page.length;
  }
}
