import type { CatalogEntry, CatalogIndex } from '../../catalog/catalogMatch';
import { splitWords } from '../../catalog/searchKey';
import type { NameField } from '../parsedLabel';
import { isWithinEditDistance } from '../spelling';
import { formatName, MANUFACTURER_PREFIXES, RELEASE_MARKERS, SALTS } from './nameWords';

const MIN_INEXACT_LENGTH = 6;

export interface RecognizedName {
  value: string;
  match: NameField['match'];
  entry: CatalogEntry | null;
}

function toNameKey(name: string): string {
  return splitWords(name).join('');
}

function removeManufacturer(words: string[]): string[] {
  const [prefix = '', ...rest] = words.join(' ').split(/[ -]/);
  const isPrefixed = rest.length > 0 && MANUFACTURER_PREFIXES.has(prefix.toLowerCase());
  return isPrefixed
    ? words
        .join(' ')
        .slice(prefix.length + 1)
        .trim()
        .split(' ')
    : words;
}

/** Returns `words`, then each shorter name that results from dropping a trailing salt or release marker. */
function listBaseNames(words: string[]): { base: string; qualifiers: string[] }[] {
  const names = [];
  for (let length = words.length; length > 0; length -= 1) {
    names.push({ base: words.slice(0, length).join(' '), qualifiers: words.slice(length) });
    const lastWord = words[length - 1]?.toLowerCase() ?? '';
    if (!SALTS.has(lastWord) && !RELEASE_MARKERS.has(lastWord)) break;
  }
  return names;
}

/** Makes characters that the recognizer confuses equal. */
function foldLookalikes(text: string): string {
  return toNameKey(text).replace(/rn/g, 'm').replace(/[1l]/g, 'i').replace(/[0q]/g, 'o').replace(/5/g, 's');
}

function findOnly(entries: CatalogEntry[]): CatalogEntry | null {
  return new Set(entries.map(({ catalogId }) => catalogId)).size === 1 ? (entries[0] ?? null) : null;
}

function isAbbreviationOf(printedName: string, { name }: CatalogEntry): boolean {
  const [printedWords, words] = [splitWords(printedName), splitWords(name)];
  return printedWords.length === words.length && printedWords.every((word, index) => words[index]?.startsWith(word));
}

/** Returns a match only when it is the single candidate, because similar names are different drugs. */
function findInexactMatch(base: string, catalogIndex: CatalogIndex): RecognizedName | null {
  const key = toNameKey(base);
  if (key.length < MIN_INEXACT_LENGTH) return null;
  const entries = catalogIndex.search(base.replace(/0/g, 'o').replace(/1/g, 'i').replace(/5/g, 's'));
  const abbreviatedEntries = entries.filter((entry) => isAbbreviationOf(base, entry));
  if (abbreviatedEntries.length > 0) {
    const entry = findOnly(abbreviatedEntries);
    if (!entry) return null;
    const isCutOff = toNameKey(entry.name).startsWith(key);
    return isCutOff
      ? { value: entry.name, match: 'completed', entry }
      : { value: formatName(base), match: 'exact', entry };
  }
  const isNear = ({ name }: CatalogEntry, maxEditCount: number): boolean =>
    isWithinEditDistance(foldLookalikes(name), foldLookalikes(base), maxEditCount);
  const entry = findOnly(entries.filter((candidate) => isNear(candidate, 2)));
  return entry && isNear(entry, 1) ? { value: entry.name, match: 'corrected', entry } : null;
}

function findExactMatch(base: string, catalogIndex: CatalogIndex): RecognizedName | null {
  const entry = catalogIndex.findByName(base);
  return (
    entry && {
      value: toNameKey(entry.name) === toNameKey(base) ? entry.name : formatName(base),
      match: 'exact',
      entry,
    }
  );
}

/** Looks up a printed name. Salts and release markers stay in `value`. */
export function recognizeName(
  words: string[],
  catalogIndex: CatalogIndex | null,
  isExactOnly: boolean,
): RecognizedName {
  const nameWords = removeManufacturer(words);
  const baseNames = listBaseNames(nameWords);
  const lookups = [
    ...baseNames.map((name) => ({ ...name, findMatch: findExactMatch })),
    ...(isExactOnly ? [] : baseNames.map((name) => ({ ...name, findMatch: findInexactMatch }))),
  ];
  for (const { base, qualifiers, findMatch } of lookups) {
    const name = catalogIndex && findMatch(base, catalogIndex);
    if (name) return { ...name, value: name.value + formatName(` ${qualifiers.join(' ')}`).trimEnd() };
  }
  return { value: formatName(nameWords.join(' ')), match: 'unlisted', entry: null };
}
