import { createCandidateFilter } from './candidateFilter';
import { measureSpellingDistance, toSpelling } from './spellingDistance';
import type { TermTable } from './termTable';

/** Returns the terms that `key` may be a misspelling of, most likely first. */
export type SpellingCorrector = (key: string) => number[];

const MIN_KEY_LENGTH = 4;
const CANDIDATE_COUNT = 30;
const MAX_CORRECTION_COUNT = 6;
const MAX_DISTANCE = 4;
const MAX_DISTANCE_PER_LETTER = 0.36;

/** These are added to the edit distance. */
const PENALTIES = { lastCommonName: 0.25, uncommonName: 0.55, noProduct: 0.95, prefix: 1 };

/** A correction that is this much worse than the best one is not offered. */
const MAX_SCORE_SPREAD = 1.5;

export function createSpellingCorrector(table: TermTable): SpellingCorrector {
  const { keys, records, commonCount } = table;
  const findCandidates = createCandidateFilter(table);

  function getRarityPenalty(term: number): number {
    if (term < commonCount) return (PENALTIES.lastCommonName * term) / commonCount;
    return records[term]?.products === undefined ? PENALTIES.noProduct : PENALTIES.uncommonName;
  }

  return (key) => {
    if (key.length < MIN_KEY_LENGTH) return [];
    const typed = toSpelling(key);
    const maxDistance = Math.min(MAX_DISTANCE, key.length * MAX_DISTANCE_PER_LETTER);
    const corrections: { term: number; score: number }[] = [];
    let maxScore = Infinity;
    for (const term of findCandidates(key, CANDIDATE_COUNT)) {
      const penalty = getRarityPenalty(term);
      const distanceLimit = Math.min(maxDistance, maxScore - penalty);
      const { toWhole, toPrefix } = measureSpellingDistance(typed, toSpelling(keys[term] ?? ''), distanceLimit);
      const distance = Math.min(toWhole, toPrefix + PENALTIES.prefix);
      if (distance > distanceLimit) continue;
      corrections.push({ term, score: distance + penalty });
      maxScore = Math.min(maxScore, distance + penalty + MAX_SCORE_SPREAD);
    }
    return corrections
      .filter(({ score }) => score <= maxScore)
      .sort((first, second) => first.score - second.score)
      .slice(0, MAX_CORRECTION_COUNT)
      .map(({ term }) => term);
  };
}
