import type { TermTable } from './termTable';

/** Returns up to `limit` terms that may be spelled like `key`, most promising first. */
type CandidateFilter = (key: string, limit: number) => number[];

/** Longer names are chemicals, vaccines and rare combinations, and indexing them would double the build time. */
const MAX_KEY_LENGTH = { common: 48, uncommon: 22 };
/** In shared letter pairs. */
const COMMON_NAME_BONUS = 1;
const LENGTH_DIFFERENCE_PENALTY = 0.35;

/** Letters that misspellings exchange share a class. Class 0 marks both ends of a key, and digits share the last. */
const LETTER_CLASSES = [
  '',
  'a',
  'e',
  'iy',
  'ou',
  'ckq',
  'sz',
  'gj',
  ...'b d f h l m n p r t v w x'.split(' '),
  '0123456789',
];
const CLASS_COUNT = LETTER_CLASSES.length;
const CLASS_BY_CODE = Array.from({ length: 128 }, (_, code) =>
  LETTER_CLASSES.findIndex((letters) => letters.includes(String.fromCharCode(code))),
);

/** Returns an identifier for each pair of adjacent letter classes. Pairs are unordered, so a swap keeps its pair. */
function listPairs(key: string): number[] {
  const text = key.replaceAll('ph', 'f');
  const pairs: number[] = [];
  let previous = 0;
  for (let index = 0; index <= text.length; index++) {
    const current = index < text.length ? (CLASS_BY_CODE[text.charCodeAt(index)] ?? 0) : 0;
    pairs[index] = previous < current ? previous * CLASS_COUNT + current : current * CLASS_COUNT + previous;
    previous = current;
  }
  return pairs;
}

function indexPairs({ keys, commonCount }: TermTable): number[][] {
  const termsByPair = Array.from({ length: CLASS_COUNT * CLASS_COUNT }, (): number[] => []);
  keys.forEach((key, term) => {
    if (key.length > (term < commonCount ? MAX_KEY_LENGTH.common : MAX_KEY_LENGTH.uncommon)) return;
    const pairs = listPairs(key);
    for (let index = 0; index < pairs.length; index++) {
      const terms = termsByPair[pairs[index] ?? 0] ?? [];
      if (terms[terms.length - 1] !== term) terms[terms.length] = term;
    }
  });
  return termsByPair;
}

/** Builds an inverted index of letter pairs. The loops are indexed because iterators are slow without a JIT. */
export function createCandidateFilter(table: TermTable): CandidateFilter {
  const { keys, commonCount } = table;
  const termsByPair = indexPairs(table);

  return (key, limit) => {
    const pairs = new Set(listPairs(key));
    const minSharedCount = Math.max(2, Math.ceil(pairs.size * 0.45));
    const sharedCounts = new Uint8Array(keys.length);
    const candidates: number[] = [];
    for (const pair of pairs) {
      const terms = termsByPair[pair] ?? [];
      for (let index = 0; index < terms.length; index++) {
        const term = terms[index] ?? 0;
        if ((sharedCounts[term] = (sharedCounts[term] ?? 0) + 1) === minSharedCount) candidates.push(term);
      }
    }

    // Packs the score above the term index, so that a native numeric sort ranks by score and then by rank.
    const sortKeys = Int32Array.from(candidates, (term) => {
      const lengthDifference = Math.abs((keys[term]?.length ?? 0) - key.length);
      const score =
        (sharedCounts[term] ?? 0) +
        (term < commonCount ? COMMON_NAME_BONUS : 0) -
        lengthDifference * LENGTH_DIFFERENCE_PENALTY;
      return (Math.round(-score * 10) << 20) | term;
    });
    return Array.from(sortKeys.sort().subarray(0, limit), (sortKey) => sortKey & 0xfffff);
  };
}
