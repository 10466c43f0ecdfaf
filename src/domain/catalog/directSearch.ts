import { INGREDIENT_SEPARATOR } from './catalogEntry';
import { createLineSearch } from './lineSearch';
import type { TermTable } from './termTable';

/** Searches that need no spelling correction. All take normalized words and return term indexes, best first. */
interface DirectSearch {
  /** Finds the terms that equal the words, ignoring spaces and the order of a combination's ingredients. */
  findExact: (words: readonly string[]) => number[];
  /** Finds the terms that start with the words. */
  findPrefix: (words: readonly string[], limit: number) => number[];
  /** Finds the terms that start with the words, or in which each of the words starts a word. */
  findPartial: (words: readonly string[], limit: number) => number[];
}

function toUnorderedKey(words: readonly string[]): string {
  return words.filter(Boolean).sort().join(' ');
}

function indexTerms({ keys, phrases, texts }: TermTable): Map<string, number[]> {
  const termsByKey = new Map<string, number[]>();
  function addTerm(key: string, term: number): void {
    const terms = termsByKey.get(key);
    if (terms) terms.push(term);
    else termsByKey.set(key, [term]);
  }
  keys.forEach((key, term) => {
    addTerm(key, term);
    if (texts[term]?.includes(INGREDIENT_SEPARATOR)) addTerm(toUnorderedKey(phrases[term]?.split(' ') ?? []), term);
  });
  return termsByKey;
}

export function createDirectSearch(table: TermTable): DirectSearch {
  const { keys, phrases, commonCount } = table;
  const termsByKey = indexTerms(table);
  const searchKeys = createLineSearch(keys, '\n');
  const searchPhrases = createLineSearch(phrases, '\n ');

  function findPrefix(words: readonly string[], limit: number): number[] {
    return searchKeys(`\n${words.join('')}`, limit);
  }

  function findByWords(words: readonly string[], limit: number): number[] {
    const wordStarts = words.map((word) => ` ${word}`).sort((first, second) => second.length - first.length);
    return searchPhrases(wordStarts[0] ?? '', limit, (term) => {
      const phrase = ` ${phrases[term] ?? ''}`;
      return wordStarts.every((wordStart) => phrase.includes(wordStart));
    });
  }

  return {
    findExact: (words) => termsByKey.get(words.join('')) ?? termsByKey.get(toUnorderedKey(words)) ?? [],
    findPrefix,
    findPartial: (words, limit) => {
      const terms = [...findPrefix(words, limit), ...findByWords(words, limit)];
      return [...terms.filter((term) => term < commonCount), ...terms.filter((term) => term >= commonCount)];
    },
  };
}
