import { medicationTable } from '../database/medicationRepository';
import { listPhotos, replacePhotos } from '../database/photoRepository';
import { readMedicationState } from '../database/readMedicationState';
import { replaceVersions } from '../database/slotRepository';
import { addsDoseAfterLog } from '../domain/medication/addedDoses';
import { applyMarkPast } from '../domain/medication/lifecycle';
import { medicationInputSchema } from '../domain/medication/medicationSchema';
import { MAX_PHOTO_COUNT, type Photo } from '../domain/medication/photo';
import { planMedicationSave, type MedicationInput } from '../domain/medication/planSave';
import type { EditStart } from '../domain/schedule/boundary';
import type { CoreServices } from '../services/services';
import { writeChangeFromToday } from './medicationActions';
import { deletePhotoFiles } from './photoFiles';
import { writeSupplyCount } from './supplyActions';

export interface SaveOptions {
  /** The user's answer after an outcome of `needsEditStart`. */
  editStart?: EditStart;
  /** A new count on hand, or null to stop tracking the supply. Omit it to leave the supply unchanged. */
  supplyCount?: number | null;
  /** All photos, whose files must already exist. Omit it to leave the photos unchanged. */
  photos?: readonly Pick<Photo, 'filePath' | 'kind'>[];
  /** Also marks the medication as past, in the same transaction. */
  shouldMarkPast?: boolean;
}

/** `needsEditStart`: nothing was saved, because the edit would add a dose to a day that has a logged one. */
export type SaveOutcome = 'saved' | 'needsEditStart';

/** Adds the medication, or updates the one that has `input.id`. */
export async function saveMedication(
  services: CoreServices,
  unvalidatedInput: MedicationInput,
  { editStart, supplyCount, photos, shouldMarkPast = false }: SaveOptions = {},
): Promise<SaveOutcome> {
  const input = medicationInputSchema.parse(unvalidatedInput);
  if (photos && photos.length > MAX_PHOTO_COUNT) {
    throw new RangeError(`photos.length ${photos.length} exceeds ${MAX_PHOTO_COUNT}`);
  }
  const now = services.clock.getNow();
  const medicationId = input.id;
  let removedPhotos: Photo[] = [];

  const outcome = await services.database.write(async (sql): Promise<SaveOutcome> => {
    const state = await readMedicationState(sql, medicationId, now);
    const { medication, versions } = planMedicationSave(input, state, now, editStart ?? 'today');
    if (state !== null && editStart === undefined && addsDoseAfterLog(state, { medication, versions }))
      return 'needsEditStart';

    await medicationTable.upsert(sql, medication);
    await replaceVersions(sql, medicationId, versions);
    if (shouldMarkPast) await writeChangeFromToday(sql, medicationId, now, applyMarkPast);
    if (supplyCount !== undefined) await writeSupplyCount(sql, services, medicationId, supplyCount);
    if (photos !== undefined) {
      const previousPhotos = await listPhotos(sql, { medicationId });
      removedPhotos = previousPhotos.filter(({ filePath }) => !photos.some((photo) => photo.filePath === filePath));
      const rows = photos.map(({ filePath, kind }) => {
        const previousPhoto = previousPhotos.find((photo) => photo.filePath === filePath);
        const id = previousPhoto?.id ?? services.device.createId();
        return { id, medicationId, filePath, kind, createdAt: previousPhoto?.createdAt ?? now };
      });
      await replacePhotos(sql, medicationId, rows);
    }
    return 'saved';
  });
  await deletePhotoFiles(services.files, removedPhotos);
  return outcome;
}
