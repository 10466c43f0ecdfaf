import { listPeople } from '../database/personRepository';
import type { ScanPhoto } from '../domain/scan/scanPhoto';
import type { Services } from '../services/services';
import { deleteUnsavedPhotos, readMedicationDraft } from './medicationDraft';
import { deleteScanDraft, readScanDraft, writeScanDraft, type ScanDraft } from './scanDraft';

async function recoverPhotos({ photoPicker }: Services, { photos, pendingPhoto }: ScanDraft): Promise<ScanPhoto[]> {
  if (pendingPhoto === null) return photos;
  // A photo that cannot be recovered must not cost the earlier ones.
  const size = await photoPicker.recoverPendingPhoto(pendingPhoto.filePath).catch(() => null);
  return size === null ? photos : [...photos, { ...pendingPhoto, ...size }];
}

/**
 * Returns the scan that a restart interrupted, with the photo that was being taken. A medication draft takes
 * precedence: the editor opens after a scan, so the picker's pending result is then the editor's.
 */
export async function recoverScanDraft(services: Services): Promise<ScanDraft | null> {
  const { database, files } = services;
  const draft = await readScanDraft(files);
  if (draft === null) return null;
  if ((await readMedicationDraft(files)) !== null) {
    await deleteScanDraft(files);
    return null;
  }
  const photos = await recoverPhotos(services, draft);
  const hasPerson = (await database.read(listPeople)).some(({ id }) => id === draft.personId);
  if (photos.length === 0 || !hasPerson) {
    await deleteScanDraft(files);
    await deleteUnsavedPhotos(services, photos);
    return null;
  }
  const recoveredDraft = { ...draft, photos, pendingPhoto: null };
  await writeScanDraft(files, recoveredDraft);
  return recoveredDraft;
}
