import { MAX_PHOTO_COUNT } from '../medication/photo';
import { createUnsafePathError } from './backupErrors';
import type { CollectionName, Entries } from './entrySchemas';
import { normalizePath } from './locateFiles';

/** Each check returns the entry's problem, as `createEntryError` takes it, or null. */
type ReferenceChecks = { [Name in CollectionName]: (entry: Entries[Name]) => string | null };

/** Returns checks for duplicates and dangling references. Call them on every entry, in the order of the backup. */
export function createReferenceChecks(hasFile: (path: string) => boolean): ReferenceChecks {
  const seenKeys = new Set<string>();
  const personIdsByMedicationId = new Map<string, string>();
  const photoCountsByMedicationId = new Map<string, number>();
  let previousDoseId = '';

  function checkUnique(key: string): string | null {
    if (seenKeys.has(key)) return 'appears twice';
    seenKeys.add(key);
    return null;
  }

  function checkOwner({ medicationId, personId }: { medicationId: string; personId?: string }): string | null {
    const ownerId = personIdsByMedicationId.get(medicationId);
    if (ownerId === undefined) return 'belongs to a medication that isn’t in the backup';
    return personId === undefined || personId === ownerId ? null : 'names a different person than its medication';
  }

  return {
    people: ({ id }) => checkUnique(`person/${id}`),
    medications({ id, personId }) {
      if (!seenKeys.has(`person/${personId}`)) return 'belongs to a person who isn’t in the backup';
      personIdsByMedicationId.set(id, personId);
      return checkUnique(`medication/${id}`);
    },
    slotVersions: (version) => checkOwner(version) ?? checkUnique(`slotVersion/${JSON.stringify(version)}`),
    // Doses are sorted by id, so finding a duplicate needs no memory per dose.
    doses(dose) {
      if (dose.id <= previousDoseId) return 'appears twice or is out of order';
      previousDoseId = dose.id;
      return checkOwner(dose);
    },
    supplyEvents: (event) => checkOwner(event) ?? checkUnique(`supplyEvent/${event.id}`),
    photos(photo) {
      if (normalizePath(photo.filePath) !== photo.filePath) throw createUnsafePathError(photo.filePath);
      if (!hasFile(photo.filePath)) return 'is missing from the backup';
      const photoCount = (photoCountsByMedicationId.get(photo.medicationId) ?? 0) + 1;
      photoCountsByMedicationId.set(photo.medicationId, photoCount);
      if (photoCount > MAX_PHOTO_COUNT) return `is more than the ${MAX_PHOTO_COUNT} that a medication can have`;
      return checkOwner(photo) ?? checkUnique(`photo/${photo.id}`) ?? checkUnique(`file/${photo.filePath}`);
    },
  };
}
