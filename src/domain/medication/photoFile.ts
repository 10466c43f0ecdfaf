import { z } from 'zod';
import { PHOTO_KINDS, type Photo, type PhotoKind } from './photo';

/** A photo that need not have a row yet. */
export type PhotoFile = Pick<Photo, 'filePath' | 'kind'>;

export const photoFileSchema = z.object({
  filePath: z.templateLiteral(['photos/', z.string()]),
  kind: z.enum(PHOTO_KINDS),
});

export const PHOTO_KIND_LABELS: Record<PhotoKind, string> = { bottle: 'Bottle', pill: 'Pill' };

/** Returns "Bottle photo, 1 of 3". */
export function describePhoto({ kind }: PhotoFile, index: number, photoCount: number): string {
  return `${PHOTO_KIND_LABELS[kind]} photo, ${index + 1} of ${photoCount}`;
}
