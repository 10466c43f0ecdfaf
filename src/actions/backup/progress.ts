import type { EntryCounts } from '../../domain/backup/backupFormat';
import { sumEntryCounts } from '../../domain/backup/limits';

export interface ProgressOptions {
  /** Receives a value from 0 to 1. */
  onProgress?: (progress: number) => void;
  /** Aborting rejects the operation, which then leaves nothing behind. */
  signal?: AbortSignal;
}

/** Adds finished work, in entries, and yields to the event loop when it is due. Rejects after an abort. */
export type AdvanceProgress = (workCount?: number) => Promise<void>;

/** A photo takes about as long as this many entries. */
export const PHOTO_WORK_COUNT = 200;
const TIME_SLICE_MS = 25;

export function createProgress(counts: EntryCounts, { onProgress, signal }: ProgressOptions): AdvanceProgress {
  const totalWorkCount = Math.max(1, sumEntryCounts(counts) + counts.photos * PHOTO_WORK_COUNT);
  let finishedWorkCount = 0;
  let sliceStartTime = -Infinity;

  return async function advanceProgress(workCount = 0) {
    finishedWorkCount += workCount;
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      onProgress?.(finishedWorkCount / totalWorkCount);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = performance.now();
    }
    if (signal?.aborted) throw new Error('The operation was aborted');
  };
}
