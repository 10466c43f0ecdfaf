import { minutesInDay } from 'date-fns/constants';
import type { DailyTiming, DoseTime } from '../parsedDirections';
import { isRefinedBy, listDoseTimes } from './doseTimes';
import { filterPhrases, hasPhrase, type Phrase } from './phrase';

const MEALS: DoseTime[] = ['breakfast', 'lunch', 'dinner'];
const MAX_TIMES_PER_DAY = 24;

/** Returns each stated number of doses a day. A range is NaN. */
function listStatedCounts(phrases: readonly Phrase[]): number[] {
  const counts = phrases.flatMap((phrase) => {
    if (phrase.kind === 'timesPerDay') return [phrase.count.min === phrase.count.max ? phrase.count.min : NaN];
    if (phrase.kind !== 'minuteInterval') return [];
    const { min, max } = phrase.minutes;
    if (min !== max) return [NaN];
    return [min > 0 && min % minutesInDay === 0 ? 1 : minutesInDay / min];
  });
  return [...new Set(counts)];
}

function isMealsAndBedtime(phrases: readonly Phrase[]): boolean {
  const kinds = phrases.map(({ kind }) => kind).filter((kind) => ['meals', 'and', 'time'].includes(kind));
  return /meals and time|time and meals/.test(kinds.join(' '));
}

function resolveNamedTimes(phrases: readonly Phrase[], count: number | undefined): DoseTime[] | null {
  const { times, isCertain } = listDoseTimes(phrases);
  if (isMealsAndBedtime(phrases)) {
    // "3 times daily with meals and at bedtime" counts the meals only.
    const isConsistent = times.length === 1 && ['bedtime', 'night'].includes(times[0] ?? '');
    return isConsistent && [undefined, 3, 4].includes(count) ? [...MEALS, ...times] : null;
  }
  if (count === undefined) return isCertain ? times : null;
  const preciseTimes = times.filter((time) => !times.some((other) => isRefinedBy(time, other)));
  return [times, preciseTimes].find(({ length }) => length === count) ?? null;
}

/** Returns when doses fall within a day, or null when `phrases` state a range or contradict each other. */
export function resolveDailyTiming(phrases: readonly Phrase[], hasRecurrence: boolean): DailyTiming | null {
  const [count, ...otherCounts] = listStatedCounts(phrases);
  const isCountValid = count === undefined || (Number.isInteger(count) && count >= 1 && count <= MAX_TIMES_PER_DAY);
  if (otherCounts.length > 0 || !isCountValid) return null;

  if (hasPhrase(phrases, 'time')) {
    const times = resolveNamedTimes(phrases, count);
    return times && { kind: 'times', times };
  }
  if (count !== undefined && count > 1 && filterPhrases(phrases, 'minuteInterval').length > 0) {
    const isPartOfDay = hasPhrase(phrases, 'whileAwake') || (count > 4 && hasPhrase(phrases, 'shortSpan'));
    return isPartOfDay ? null : { kind: 'hours', hourCount: 24 / count };
  }
  if (hasPhrase(phrases, 'meals') && (count === 3 || (count === undefined && !hasRecurrence))) {
    return { kind: 'times', times: MEALS };
  }
  if (count === undefined && (!hasRecurrence || hasPhrase(phrases, 'spacing'))) return null;
  return { kind: 'count', timesPerDay: count ?? 1 };
}
