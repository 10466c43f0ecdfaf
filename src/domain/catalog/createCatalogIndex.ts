import { parseCatalogAsset } from './catalogAsset';
import { createCatalogEntry } from './catalogEntry';
import type { CatalogEntry, CatalogIndex, CatalogMatch } from './catalogMatch';
import { createDirectSearch } from './directSearch';
import { listQueryVariants } from './queryVariants';
import { splitWords } from './searchKey';
import { createSpellingCorrector, type SpellingCorrector } from './spellingCorrector';
import { createTermTable } from './termTable';
import { isUnlistedName } from './unlistedNames';

const MAX_RESULT_COUNT = 20;
/** The longest names in RxNorm, which list the antigens of a vaccine, have over 2,000 characters. */
const MAX_NAME_LENGTH = 4000;
/** A longer query is matched only as an exact name. */
const MAX_QUERY_LENGTH = 100;

interface FoundTerms {
  direct: number[];
  corrected: number[];
}

/** Throws when `asset` does not have the shape of a catalog asset. */
export function createCatalogIndex(asset: unknown): CatalogIndex {
  const table = createTermTable(parseCatalogAsset(asset));
  const { findExact, findPrefix, findPartial } = createDirectSearch(table);
  let corrector: SpellingCorrector | undefined;

  function findCorrections(words: readonly string[]): number[] {
    corrector ??= createSpellingCorrector(table);
    return corrector(words.join(''));
  }

  /** A name can equal another's alias, or differ from it in punctuation alone, so the literal name comes first. */
  function findName(text: string): number[] {
    if (text.length > MAX_NAME_LENGTH) return [];
    const terms = findExact(splitWords(text));
    const literalText = text.trim().toLowerCase();
    return [...terms.filter((term) => table.records[term]?.name.toLowerCase() === literalText), ...terms];
  }

  function findTerms(query: string): FoundTerms {
    const typedWords = splitWords(query);
    if (isUnlistedName(typedWords)) return { direct: findPrefix(typedWords, MAX_RESULT_COUNT), corrected: [] };
    const variants = listQueryVariants(typedWords);
    // An exact name plus qualifiers wins over a literal prefix: "metformin er" is not metformin / ertugliflozin.
    const exactWords = variants.find((words) => findExact(words).length > 0);
    if (exactWords) {
      const partial = [variants[0] ?? [], exactWords].flatMap((words) => findPartial(words, MAX_RESULT_COUNT));
      return { direct: [...findExact(exactWords), ...partial], corrected: [] };
    }
    for (const words of variants) {
      const direct = findPartial(words, MAX_RESULT_COUNT);
      if (direct.length === 0) continue;
      // A misspelling of a common name can happen to start a rare one.
      const isDoubtful = direct.every((term) => term >= table.commonCount);
      return { direct, corrected: isDoubtful ? findCorrections(words) : [] };
    }
    const nameWords = variants[variants.length - 1] ?? [];
    const corrected = findCorrections(nameWords);
    if (corrected.length > 0 || nameWords.length < 2) return { direct: [], corrected };
    const firstWord = nameWords.slice(0, 1);
    return { direct: [], corrected: [...findExact(firstWord), ...findCorrections(firstWord)] };
  }

  function toEntry(term: number): CatalogEntry | null {
    const record = table.records[term];
    return record ? createCatalogEntry(record, table.texts[term] ?? '') : null;
  }

  function search(query: string): CatalogMatch[] {
    const found = query.length > MAX_QUERY_LENGTH ? { direct: [], corrected: [] } : findTerms(query);
    const directTerms = [...findName(query), ...found.direct];
    const matchesById = new Map<string, CatalogMatch>();
    for (const term of new Set([...directTerms, ...found.corrected])) {
      if (matchesById.size === MAX_RESULT_COUNT) break;
      const entry = toEntry(term);
      if (!entry || matchesById.has(entry.catalogId)) continue;
      const matchedAlias = table.records[term]?.aliases?.find((alias) => alias === table.texts[term]);
      matchesById.set(entry.catalogId, { ...entry, isCorrection: !directTerms.includes(term), matchedAlias });
    }
    return [...matchesById.values()];
  }

  return {
    search,
    findByName: (name) => {
      const [term] = findName(name);
      return term === undefined ? null : toEntry(term);
    },
  };
}
