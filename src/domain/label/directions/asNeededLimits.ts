import { minutesInDay } from 'date-fns/constants';
import type { StatedEnd } from '../parsedDirections';
import { filterPhrases, hasFrequency, hasPhrase, type Dose, type Phrase } from './phrase';
import { isPillUnit } from './units';

/** A larger limit with no unit may be in milligrams. */
const MAX_BARE_LIMIT = 8;

/** Returns the strictest stated number of doses in 24 hours, or null. */
export function getMaxDoseCount(phrases: readonly Phrase[], dose: Dose | null): number | null {
  const counts = filterPhrases(phrases, 'timesPerDay').map(({ count }) => count.max);
  const limits = filterPhrases(phrases, 'dailyLimit').flatMap(({ amount, unit }) => {
    if (unit === 'dose') return [amount];
    if (!dose) return [];
    const isInDoseUnit = unit === null ? isPillUnit(dose.unit) && amount <= MAX_BARE_LIMIT : unit === dose.unit;
    // With a range, the larger dose gives the count that stays within the limit.
    return isInDoseUnit ? [amount / dose.amount.max] : [];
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
    if (phrase.kind === 'timesPerWeek' && phrase.count === 1) return [7 * minutesInDay];
    return phrase.kind === 'dayInterval' && phrase.dayCount > 1 ? [phrase.dayCount * minutesInDay] : [];
  });
  return Math.round(Math.max(0, ...minutes)) || null;
}

/** Returns the stated duration, unless it may belong to a condition ("if fever lasts for 3 days") or to a rate. */
export function getAsNeededEnd(phrases: readonly Phrase[]): StatedEnd {
  const [duration, ...otherDurations] = filterPhrases(phrases, 'duration');
  if (!duration || otherDurations.length > 0) return { kind: 'none' };
  const index = phrases.indexOf(duration);
  const { min, max } = duration.dayCount;
  const isCourse =
    !hasPhrase(phrases.slice(0, index), 'blocker', 'negation', 'advice', 'number', 'then') &&
    !hasFrequency(phrases.slice(index + 1, index + 2)) &&
    !hasPhrase(phrases, 'start');
  return isCourse && min === max && Number.isInteger(min) && min >= 1
    ? { kind: 'days', dayCount: min }
    : { kind: 'none' };
}
