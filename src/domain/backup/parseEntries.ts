import { z } from 'zod';
import { BackupError, createDamagedFileError, createForeignFileError, quoteText } from './backupErrors';
import { FORMAT_VERSION, manifestHeaderSchema, manifestSchema, type Manifest } from './backupFormat';
import { ENTRY_SCHEMAS, type CollectionName, type Entries } from './entrySchemas';
import { checkEntryCounts } from './limits';

const ENTRY_LABELS: Record<CollectionName, string> = {
  people: 'Person',
  medications: 'Medication',
  slotVersions: 'Schedule entry',
  doses: 'Dose',
  supplyEvents: 'Supply entry',
  photos: 'Photo',
};

const namedEntrySchema = z.object({ name: z.string().min(1) });

/** `problem` completes a sentence whose subject is the entry: "Medication 3, “Folic acid”, appears twice." */
export function createEntryError(
  collectionName: CollectionName,
  index: number,
  entry: unknown,
  problem: string,
): BackupError {
  const name = namedEntrySchema.safeParse(entry).data?.name;
  const subject = `${ENTRY_LABELS[collectionName]} ${index + 1}${name === undefined ? '' : `, ${quoteText(name)},`}`;
  return createDamagedFileError(`${collectionName}[${index}] ${problem}`, `${subject} ${problem}.`);
}

/** Returns "has a missing or invalid start date" for an issue at `startDate`. */
function describeIssue({ issues }: z.ZodError): string {
  const fieldName = issues[0]?.path[0];
  if (fieldName === undefined) return 'can’t be read';
  return `has a missing or invalid ${quoteText(String(fieldName).replace(/[A-Z]/g, ' $&').toLowerCase())}`;
}

/** Returns the entries with the format's fields only. `firstIndex` is the page's position in its collection. */
export function parseEntries<Name extends CollectionName>(
  collectionName: Name,
  page: readonly unknown[],
  firstIndex: number,
): Entries[Name][] {
  const schema: z.ZodType<Entries[Name]> = ENTRY_SCHEMAS[collectionName];
  return page.map((entry, index) => {
    const result = schema.safeParse(entry);
    if (result.success) return result.data;
    throw createEntryError(collectionName, firstIndex + index, entry, describeIssue(result.error));
  });
}

export function parseManifest(json: unknown): Manifest {
  const header = manifestHeaderSchema.safeParse(json);
  if (!header.success) throw createForeignFileError(`The manifest header is invalid: ${header.error.message}`);
  if (header.data.version > FORMAT_VERSION) {
    throw new BackupError(
      `Backup version ${header.data.version} exceeds the supported version ${FORMAT_VERSION}`,
      'This backup is from a newer version of the app',
      'Update the app, then restore it again.',
    );
  }
  const manifest = manifestSchema.safeParse(json);
  if (!manifest.success) {
    throw createDamagedFileError(
      `The manifest is invalid: ${manifest.error.message}`,
      `Its list of contents ${describeIssue(manifest.error)}.`,
    );
  }
  checkEntryCounts(manifest.data.counts);
  return manifest.data;
}
