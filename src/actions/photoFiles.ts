import type { Photo } from '../domain/medication/photo';
import type { FileStore } from '../services/fileStore';

/**
 * Deletes files that no row refers to any more. A failure does not fail the action, whose transaction has committed;
 * the next start removes the file as an orphan.
 */
export async function deletePhotoFiles(files: FileStore, photos: readonly Pick<Photo, 'filePath'>[]): Promise<void> {
  await Promise.allSettled(photos.map(({ filePath }) => files.deleteFile(filePath)));
}
