import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { PhotoPath } from '../domain/medication/photo';
import { photoFileSchema } from '../domain/medication/photoFile';
import { scanPhotoSchema } from '../domain/scan/scanPhoto';
import type { FileStore } from '../services/fileStore';

const DRAFT_PATH = 'drafts/scan.json';

const scanDraftSchema = z.object({
  personId: z.string(),
  source: z.enum(['camera', 'library']),
  photos: z.array(scanPhotoSchema),
  /** The photo that the camera or the library is open for. */
  pendingPhoto: photoFileSchema.nullable(),
});

/** What reopens a label scan after Android has destroyed the activity. */
export type ScanDraft = z.infer<typeof scanDraftSchema>;

/** Keeps writes and deletions in the order of their calls. */
const draftMutex = new Mutex();

export function writeScanDraft(files: FileStore, draft: ScanDraft): Promise<void> {
  return draftMutex.runExclusive(() => files.writeFile(DRAFT_PATH, JSON.stringify(draft)));
}

export function deleteScanDraft(files: FileStore): Promise<void> {
  return draftMutex.runExclusive(() => files.deleteFile(DRAFT_PATH));
}

/** Resolves with null when there is no draft or it is unreadable. */
export function readScanDraft(files: FileStore): Promise<ScanDraft | null> {
  return draftMutex
    .runExclusive(async () => scanDraftSchema.parse(JSON.parse(await files.readText(DRAFT_PATH))))
    .catch(() => null);
}

/** Returns the files that the draft refers to, which are not orphans although they have no row. */
export async function listScanPhotoPaths(files: FileStore): Promise<PhotoPath[]> {
  const draft = await readScanDraft(files);
  if (draft === null) return [];
  return [...draft.photos, draft.pendingPhoto].flatMap((photo) => photo?.filePath ?? []);
}
