import { Mutex } from 'async-mutex';
import { listPhotos } from '../database/photoRepository';
import type { CoreServices } from '../services/services';
import { listDraftPhotoPaths } from './medicationDraft';
import { listScanPhotoPaths } from './scanDraft';

const photoCleanupMutex = new Mutex();

/** Runs an operation whose photo files have neither a row nor a draft until it ends. */
export function suspendPhotoCleanup<Result>(operation: () => Promise<Result>): Promise<Result> {
  return photoCleanupMutex.runExclusive(operation);
}

/**
 * Removes the exports of earlier runs, and the photos that neither a row nor a draft refers to. Call it at start.
 * It leaves the libraries' caches alone, because the camera's pending result is there.
 */
export async function removeStaleFiles({ database, files }: CoreServices): Promise<void> {
  // The candidates are listed first, so a file that is added during the cleanup is never one of them.
  const candidatePaths = (await Promise.all([files.listFiles('exports'), files.listFiles('photos')])).flat();
  if (candidatePaths.length === 0) return;
  await photoCleanupMutex.runExclusive(async () => {
    // A photo moves from the scan's draft to the editor's and then to a row, so reading in that order misses none.
    const usedPaths = new Set<string>([...(await listScanPhotoPaths(files)), ...(await listDraftPhotoPaths(files))]);
    for (const { filePath } of await database.read(listPhotos)) usedPaths.add(filePath);
    await Promise.all(candidatePaths.filter((path) => !usedPaths.has(path)).map((path) => files.deleteFile(path)));
  });
}
