import { sumBy } from '../collections';
import { BackupError } from './backupErrors';
import type { EntryCounts } from './backupFormat';

/** Writing and restoring check the same limits, so every backup that was written can be restored. */
const LIMITS = {
  archiveByteCount: { maximum: 2_000_000_000, description: 'A backup can be at most 2 GB, zipped or unzipped.' },
  fileByteCount: { maximum: 16_000_000, description: 'Each file inside a backup can be at most 16 MB.' },
  /** macOS adds a metadata file for each file that it zips. */
  fileCount: { maximum: 20_000, description: 'A backup can hold at most 20,000 files.' },
  entryCount: { maximum: 1_000_000, description: 'A backup can hold at most 1,000,000 doses and other entries.' },
  photoCount: { maximum: 4000, description: 'A backup can hold at most 4,000 photos.' },
};

export function checkLimit(limitName: keyof typeof LIMITS, value: number): void {
  const { maximum, description } = LIMITS[limitName];
  if (value <= maximum) return;
  throw new BackupError(`${limitName} ${value} exceeds ${maximum}`, 'This is too large for a backup', description);
}

export function sumEntryCounts(counts: EntryCounts): number {
  return sumBy(Object.values(counts), (count) => count);
}

export function checkEntryCounts(counts: EntryCounts): void {
  checkLimit('photoCount', counts.photos);
  checkLimit('entryCount', sumEntryCounts(counts));
}
