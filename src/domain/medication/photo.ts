import type { Instant } from '../time/instant';

export const PHOTO_KINDS = ['bottle', 'pill'] as const;
export type PhotoKind = (typeof PHOTO_KINDS)[number];

export const MAX_PHOTO_COUNT = 4;
export const MAX_PHOTO_DIMENSION = 1600;

/** Relative to the app's storage, whose absolute location changes between iOS updates. */
export type PhotoPath = `photos/${string}`;

export interface Photo {
  id: string;
  medicationId: string;
  filePath: PhotoPath;
  kind: PhotoKind;
  createdAt: Instant;
}
