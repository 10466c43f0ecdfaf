import { formatCount, joinWithAnd } from '../text/phrases';

/** What is removed together with a person or a medication. */
export interface DeletionCounts {
  medicationCount: number;
  doseCount: number;
  photoCount: number;
}

export function describeDeletion({ medicationCount, doseCount, photoCount }: DeletionCounts): string {
  const parts = Object.entries({ medication: medicationCount, dose: doseCount, photo: photoCount })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  const removal = parts.length === 0 ? '' : `This also removes ${joinWithAnd(parts)}. `;
  return `${removal}You can’t undo this.`;
}
