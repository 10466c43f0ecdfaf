import { joinWithAnd, NO_BREAK_SPACE } from '../text/phrases';
import type { EntryCounts } from './backupFormat';

const NOUNS = [
  { collectionName: 'people', singular: 'person', plural: 'people' },
  { collectionName: 'medications', singular: 'medication', plural: 'medications' },
  { collectionName: 'doses', singular: 'logged dose', plural: 'logged doses' },
  { collectionName: 'photos', singular: 'photo', plural: 'photos' },
] as const;

interface ContentItem {
  collectionName: (typeof NOUNS)[number]['collectionName'];
  /** With thousands separators. */
  amount: string;
  noun: string;
}

/** Returns the counts that mean something to the user. */
export function listContents(counts: EntryCounts): ContentItem[] {
  return NOUNS.map(({ collectionName, singular, plural }) => ({
    collectionName,
    amount: counts[collectionName].toLocaleString('en-US'),
    noun: counts[collectionName] === 1 ? singular : plural,
  }));
}

/** Returns "3 people, 14 medications and 1,204 logged doses", without the counts that are 0. */
export function describeContents(counts: EntryCounts): string {
  return joinWithAnd(
    listContents(counts)
      .filter(({ collectionName }) => counts[collectionName] > 0)
      .map(({ amount, noun }) => `${amount}${NO_BREAK_SPACE}${noun}`),
  );
}
