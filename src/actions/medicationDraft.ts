import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { findMedication } from '../database/medicationRepository';
import { listPeople } from '../database/personRepository';
import { listPhotos } from '../database/photoRepository';
import { editorValuesSchema, type EditorValues } from '../domain/editor/editorValues';
import type { PhotoPath } from '../domain/medication/photo';
import type { PhotoFile } from '../domain/medication/photoFile';
import type { FileStore } from '../services/fileStore';
import type { CoreServices, Services } from '../services/services';
import { deletePhotoFiles } from './photoFiles';

const DRAFT_PATH = 'drafts/medication.json';

const draftSchema = z.object({
  personId: z.string(),
  medicationId: z.string(),
  isNew: z.boolean(),
  values: editorValuesSchema,
});

export type MedicationDraft = z.infer<typeof draftSchema>;

/** Keeps a write that is in flight from recreating a draft that was deleted after it began. */
const draftMutex = new Mutex();

export function writeMedicationDraft(files: FileStore, draft: MedicationDraft): Promise<void> {
  return draftMutex.runExclusive(() => files.writeFile(DRAFT_PATH, JSON.stringify(draft)));
}

export function deleteMedicationDraft(files: FileStore): Promise<void> {
  return draftMutex.runExclusive(() => files.deleteFile(DRAFT_PATH));
}

/** Resolves with null when there is no draft or it is unreadable. */
export async function readMedicationDraft(files: FileStore): Promise<MedicationDraft | null> {
  try {
    return draftSchema.parse(JSON.parse(await draftMutex.runExclusive(() => files.readText(DRAFT_PATH))));
  } catch {
    return null;
  }
}

function listDraftPhotos({ photos, pendingPhoto }: EditorValues): PhotoFile[] {
  return pendingPhoto === null ? photos : [...photos, pendingPhoto];
}

/** Returns the files that the draft refers to, which are not orphans although they may have no row. */
export async function listDraftPhotoPaths(files: FileStore): Promise<PhotoPath[]> {
  const draft = await readMedicationDraft(files);
  return draft === null ? [] : listDraftPhotos(draft.values).map(({ filePath }) => filePath);
}

/** Deletes the files of those `photos` that no row refers to. */
export async function deleteUnsavedPhotos({ database, files }: CoreServices, photos: PhotoFile[]): Promise<void> {
  if (photos.length === 0) return;
  const savedPaths = (await database.read(listPhotos)).map(({ filePath }) => filePath);
  await deletePhotoFiles(
    files,
    photos.filter(({ filePath }) => !savedPaths.includes(filePath)),
  );
}

export async function discardMedicationDraft(services: CoreServices, values: EditorValues): Promise<void> {
  await deleteMedicationDraft(services.files);
  await deleteUnsavedPhotos(services, listDraftPhotos(values));
}

function hasOwner({ database }: CoreServices, { personId, medicationId, isNew }: MedicationDraft): Promise<boolean> {
  return database.read(async (sql) =>
    isNew
      ? (await listPeople(sql)).some(({ id }) => id === personId)
      : (await findMedication(sql, medicationId)) !== null,
  );
}

async function recoverPhotos({ files, photoPicker }: Services, values: EditorValues): Promise<PhotoFile[]> {
  // A photo that cannot be recovered must not cost the rest of the draft.
  if (values.pendingPhoto) await Promise.allSettled([photoPicker.recoverPendingPhoto(values.pendingPhoto.filePath)]);
  const existingPaths = await files.listFiles('photos');
  return listDraftPhotos(values).filter(({ filePath }) => existingPaths.includes(filePath));
}

/**
 * Returns the draft that a restart interrupted, with the photo that was being taken. Deletes a draft that is
 * unreadable, or whose person or medication no longer exists.
 */
export async function recoverMedicationDraft(services: Services): Promise<MedicationDraft | null> {
  const draft = await readMedicationDraft(services.files);
  if (draft === null) {
    await deleteMedicationDraft(services.files);
    return null;
  }
  if (!(await hasOwner(services, draft))) {
    await discardMedicationDraft(services, draft.values);
    return null;
  }
  const photos = await recoverPhotos(services, draft.values);
  const recoveredDraft = { ...draft, values: { ...draft.values, photos, pendingPhoto: null } };
  await writeMedicationDraft(services.files, recoveredDraft);
  return recoveredDraft;
}
