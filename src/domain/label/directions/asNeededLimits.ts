import { filterPhrases, hasPhrase, type Dose, type Phrase } from './phrase';

const MINUTES_PER_DAY = 24 * 60;

/** Returns the strictest stated number of doses in 24 hours, or null. */
export function getMaxDoseCount(phrases: readonly Phrase[], dose: Dose | null): number | null {
  const counts = filterPhrases(phrases, 'timesPerDay').map(({ count }) => count.max);
  const limits = filterPhrases(phrases, 'dailyLimit').flatMap(({ amount, unit }) => {
    if (unit === 'dose') return [amount];
    // With a range, the larger dose gives the count that stays within the limit.
    return dose && unit !== null && unit === dose.unit ? [amount / dose.amount.max] : [];
  });
  const isOnceDaily =
    counts.length + limits.length === 0 &&
    filterPhrases(phrases, 'dayInterval').some(({ dayCount }) => dayCount === 1) &&
    filterPhrases(phrases, 'time').length <= 1 &&
    !hasPhrase(phrases, 'minuteInterval', 'meals', 'blocker', 'number');
  const maxDoseCount = isOnceDaily ? 1 : Math.floor(Math.min(...counts, ...limits));
  return Number.isFinite(maxDoseCount) && maxDoseCount >= 1 ? maxDoseCount : null;
}

/** Returns the stated time between doses (the lower bound of a range), or null. */
export function getMinIntervalMinutes(phrases: readonly Phrase[]): number | null {
  const minutes = phrases.flatMap((phrase) => {
    if (phrase.kind === 'minuteInterval') return [phrase.minutes.min];
    if (phrase.kind === 'timesPerWeek' && phrase.count === 1) return [7 * MINUTES_PER_DAY];
    return phrase.kind === 'dayInterval' && phrase.dayCount > 1 ? [phrase.dayCount * MINUTES_PER_DAY] : [];
  });
  return Math.round(Math.max(0, ...minutes)) || null;
}
