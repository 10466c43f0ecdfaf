import { z } from 'zod';
import type { LineReference, ParsedLabel } from '../label/parsedLabel';
import type { RecognizedLine } from '../label/recognizedLine';
import { photoFileSchema } from '../medication/photoFile';

export const scanPhotoSchema = photoFileSchema.extend({ width: z.number().positive(), height: z.number().positive() });

export type ScanPhoto = z.infer<typeof scanPhotoSchema>;

export interface RecognizedPhoto extends ScanPhoto {
  lines: RecognizedLine[];
}

export type Frame = NonNullable<RecognizedLine['frame']>;

export interface SourcePhoto extends ScanPhoto {
  /** The bounds of the lines that fields were read from. Empty when the recognizer reports no positions. */
  highlights: Frame[];
}

function listLineReferences(label: ParsedLabel): LineReference[] {
  const { name, strength, directions, dispensedQuantity, rxNumber } = label;
  return [name, strength, directions, dispensedQuantity, rxNumber].flatMap((field) => field?.sourceLines ?? []);
}

/** Returns those `photos` that a field of `label` was read from. */
export function listSourcePhotos(label: ParsedLabel, photos: readonly RecognizedPhoto[]): SourcePhoto[] {
  const references = listLineReferences(label);
  return photos.flatMap(({ lines, ...photo }, photoIndex) => {
    const sourceLines = lines.filter((_line, lineIndex) =>
      references.some((reference) => reference.photoIndex === photoIndex && reference.lineIndex === lineIndex),
    );
    return sourceLines.length === 0 ? [] : [{ ...photo, highlights: sourceLines.flatMap(({ frame }) => frame ?? []) }];
  });
}
