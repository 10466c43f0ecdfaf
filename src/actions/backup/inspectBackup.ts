import { COLLECTION_NAMES } from '../../domain/backup/backupFormat';
import type { CollectionName, Entries } from '../../domain/backup/entrySchemas';
import { createEntryError, parseEntries } from '../../domain/backup/parseEntries';
import { createReferenceChecks } from '../../domain/backup/referenceChecks';
import type { Photo } from '../../domain/medication/photo';
import type { Person } from '../../domain/person/person';
import type { PickedFile } from '../../services/fileExchange';
import { openArchive, readPages, type BackupArchive } from './backupArchive';
import { createProgress, PHOTO_WORK_COUNT, type ProgressOptions } from './progress';

/** A backup whose every entry and photo has been validated. */
export interface InspectedBackup {
  archive: BackupArchive;
  people: Person[];
  photos: Photo[];
}

/** Validates the whole file and changes nothing. Rejects with a `BackupError` that names the first problem. */
export async function inspectBackup(file: PickedFile, options: ProgressOptions = {}): Promise<InspectedBackup> {
  const archive = await openArchive(file);
  const advanceProgress = createProgress(archive.manifest.counts, options);
  const referenceChecks = createReferenceChecks(archive.hasFile);
  const keptEntries: { [Name in CollectionName]?: Entries[Name][] } = { people: [], photos: [] };

  function checkEntries<Name extends CollectionName>(name: Name, entries: Entries[Name][], firstIndex: number): void {
    entries.forEach((entry, index) => {
      const problem = referenceChecks[name](entry);
      if (problem !== null) throw createEntryError(name, firstIndex + index, entry, problem);
      keptEntries[name]?.push(entry);
    });
  }

  for (const name of COLLECTION_NAMES) {
    await readPages(archive, name, advanceProgress, (page, firstIndex) =>
      checkEntries(name, parseEntries(name, page, firstIndex), firstIndex),
    );
  }
  const { people = [], photos = [] } = keptEntries;
  for (const { filePath } of photos) {
    await archive.readFile(filePath, advanceProgress);
    await advanceProgress(PHOTO_WORK_COUNT);
  }
  return { archive, people, photos };
}
