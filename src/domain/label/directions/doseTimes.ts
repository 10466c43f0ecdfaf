import { isClockTime } from '../../time/clockTime';
import { getPeriod, type Period } from '../../time/period';
import type { DoseTime, NamedTime } from '../parsedDirections';
import { filterPhrases, type Phrase } from './phrase';

const NAMED_TIME_PERIODS: Record<NamedTime, Period> = {
  morning: 'morning',
  breakfast: 'morning',
  noon: 'afternoon',
  lunch: 'afternoon',
  afternoon: 'afternoon',
  dinner: 'evening',
  evening: 'evening',
  night: 'evening',
  bedtime: 'evening',
};

function getDoseTimePeriod(time: DoseTime): Period {
  return isClockTime(time) ? getPeriod(time) : NAMED_TIME_PERIODS[time];
}

function getPrecision(time: DoseTime): number {
  if (isClockTime(time)) return 2;
  return ['breakfast', 'lunch', 'dinner', 'bedtime'].includes(time) ? 1 : 0;
}

/** Returns true when `second` can be a more precise name for `first`, as "breakfast" is for "morning". */
export function isRefinedBy(first: DoseTime, second: DoseTime): boolean {
  return getDoseTimePeriod(first) === getDoseTimePeriod(second) && getPrecision(first) < getPrecision(second);
}

interface DoseTimeList {
  times: DoseTime[];
  /** False when the wording leaves open whether two of `times` name the same dose. */
  isCertain: boolean;
}

/** Lists the times in `phrases`. "Every morning before breakfast" is one time; "morning and at 11 am" is two. */
export function listDoseTimes(phrases: readonly Phrase[]): DoseTimeList {
  const isLongList = filterPhrases(phrases, 'time').length > 2;
  const times: DoseTime[] = [];
  let separator: 'none' | 'comma' | 'and' = 'none';
  let hasSeparator = false;
  let isCertain = true;
  for (const phrase of phrases) {
    if (phrase.kind === 'and' || (phrase.kind === 'comma' && separator === 'none')) separator = phrase.kind;
    if (phrase.kind !== 'time') continue;
    const { time, isReference } = phrase;
    const previous = times.at(-1);
    const isNewItem = separator === 'and' || (separator === 'comma' && isLongList);
    if (previous === undefined) {
      times.push(time);
    } else if (!isNewItem && isRefinedBy(previous, time)) {
      times[times.length - 1] = time;
    } else if (!times.includes(time) && (isNewItem || !(isReference || isRefinedBy(time, previous)))) {
      if (times.slice(0, -1).some((other) => isRefinedBy(other, time) || isRefinedBy(time, other))) isCertain = false;
      hasSeparator ||= separator !== 'none';
      times.push(time);
    }
    separator = 'none';
  }
  return { times, isCertain: isCertain && (times.length < 2 || hasSeparator) };
}
