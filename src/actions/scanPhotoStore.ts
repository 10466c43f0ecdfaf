import type { PhotoFile } from '../domain/medication/photoFile';
import type { ScanPhoto } from '../domain/scan/scanPhoto';
import type { PhotoSource } from '../services/photoPicker';
import type { Services } from '../services/services';
import { deleteUnsavedPhotos } from './medicationDraft';
import { deletePhotoFiles } from './photoFiles';
import { deleteScanDraft, readScanDraft, writeScanDraft } from './scanDraft';

/** Owns the photo files of one scan and the draft that lists them. Only `pickPhoto` rejects. */
export interface ScanPhotoStore {
  /** The source of the latest photo. */
  getSource: () => PhotoSource;
  /** Takes over the photos of an interrupted scan for the same person, and returns them. */
  restorePhotos: () => Promise<ScanPhoto[]>;
  /** Resolves with null when the user cancels or the store has been closed. */
  pickPhoto: (source: PhotoSource) => Promise<ScanPhoto | null>;
  /** Deletes every file except those of `keptPhotos`. */
  retainPhotos: (keptPhotos: readonly PhotoFile[]) => Promise<void>;
  /** Deletes the draft and every file except those of `keptPhotos`, which the caller then owns. Acts once. */
  close: (keptPhotos: readonly PhotoFile[]) => Promise<void>;
}

export function createScanPhotoStore(services: Services, personId: string): ScanPhotoStore {
  const { device, files, photoPicker } = services;
  let photos: ScanPhoto[] = [];
  let source: PhotoSource = 'camera';
  let isClosed = false;

  /** The draft only guards against a restart, so a failure does not stop the scan. */
  async function updateDraft(pendingPhoto: PhotoFile | null): Promise<void> {
    if (isClosed) return;
    const isEmpty = photos.length === 0 && pendingPhoto === null;
    await Promise.allSettled([
      isEmpty ? deleteScanDraft(files) : writeScanDraft(files, { personId, source, photos, pendingPhoto }),
    ]);
  }

  async function deleteOtherPhotos(keptPhotos: readonly PhotoFile[]): Promise<void> {
    const isKept = (photo: ScanPhoto): boolean => keptPhotos.some(({ filePath }) => filePath === photo.filePath);
    const otherPhotos = photos.filter((photo) => !isKept(photo));
    photos = photos.filter(isKept);
    // A file that cannot be deleted now is removed as an orphan at the next start.
    await Promise.allSettled([deleteUnsavedPhotos(services, otherPhotos)]);
  }

  return {
    getSource: () => source,
    async restorePhotos() {
      const draft = await readScanDraft(files);
      if (draft?.personId !== personId) return [];
      ({ photos, source } = draft);
      return photos;
    },
    async pickPhoto(nextSource) {
      source = nextSource;
      const file: PhotoFile = { filePath: `photos/${device.createId()}.jpg`, kind: 'bottle' };
      let photo: ScanPhoto | null = null;
      await updateDraft(file);
      try {
        const size = await photoPicker.pickPhoto(source, file.filePath);
        if (size !== null && !isClosed) photo = { ...file, ...size };
        return photo;
      } finally {
        if (photo === null) await deletePhotoFiles(files, [file]);
        else photos = [...photos, photo];
        await updateDraft(null);
      }
    },
    async retainPhotos(keptPhotos) {
      if (isClosed) return;
      await deleteOtherPhotos(keptPhotos);
      await updateDraft(null);
    },
    async close(keptPhotos) {
      if (isClosed) return;
      isClosed = true;
      await Promise.allSettled([deleteScanDraft(files), deleteOtherPhotos(keptPhotos)]);
    },
  };
}
