import type { ParsedLabel } from '../domain/label/parsedLabel';
import { parseLabel } from '../domain/label/parseLabel';
import type { RecognizedPhoto, ScanPhoto } from '../domain/scan/scanPhoto';
import type { Services } from '../services/services';

export interface LabelReading {
  label: ParsedLabel;
  photos: RecognizedPhoto[];
  /** False when the catalog could not be read, so that neither the name nor the strength was compared with it. */
  isCatalogAvailable: boolean;
}

export type ReadingProblem = 'noText' | 'notLabel' | 'tooLong' | 'recognizerError';

/** Recognizes `newPhotos` and parses them as further sides of `earlierPhotos`. Never rejects. */
export async function readLabel(
  { catalog, files, textRecognizer }: Services,
  earlierPhotos: readonly RecognizedPhoto[],
  newPhotos: readonly ScanPhoto[],
): Promise<LabelReading | ReadingProblem> {
  const photos = [...earlierPhotos];
  try {
    for (const photo of newPhotos) {
      photos.push({ ...photo, lines: await textRecognizer.recognizeLines(files.getUri(photo.filePath)) });
    }
  } catch {
    return 'recognizerError';
  }
  const catalogIndex = await catalog.loadIndex().catch(() => null);
  const result = parseLabel(
    photos.map(({ lines }) => lines),
    catalogIndex,
  );
  return result.kind === 'label' ? { label: result, photos, isCatalogAvailable: catalogIndex !== null } : result.kind;
}
