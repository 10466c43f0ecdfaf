import { minutesInDay } from 'date-fns/constants';
import { EVERY_DAY, listWeekdays, type WeekdayMask } from '../../time/weekdays';
import { countTimesPerDay, type DailyTiming, type Dosage, type Recurrence } from '../parsedDirections';
import type { Clause } from './clauses';
import { resolveDailyTiming } from './dailyTiming';
import { filterPhrases, hasPhrase, type Dose, type Phrase } from './phrase';
import { isTooManyPills } from './units';

const MAX_INTERVAL_DAY_COUNT = 365;

export interface ResolvedClause extends Dosage {
  recurrence: Recurrence;
}

function isValidDayCount(dayCount: number): boolean {
  return Number.isInteger(dayCount) && dayCount >= 1 && dayCount <= MAX_INTERVAL_DAY_COUNT;
}

function listDayIntervals(phrases: readonly Phrase[]): number[] {
  const dayCounts = phrases.flatMap((phrase) => {
    if (phrase.kind === 'dayInterval') return [phrase.dayCount];
    if (phrase.kind === 'timesPerWeek') return [7];
    return phrase.kind === 'minuteInterval' ? [Math.max(1, phrase.minutes.min / minutesInDay)] : [];
  });
  return [...new Set(dayCounts)];
}

function resolveCycle(phrases: readonly Phrase[]): Recurrence | null {
  const [cycle, ...otherCycles] = filterPhrases(phrases, 'cycle');
  if (!cycle || otherCycles.length > 0 || hasPhrase(phrases, 'weekdays', 'monthly', 'duration')) return null;
  const isValid = [cycle.onDayCount, cycle.offDayCount].every(isValidDayCount);
  return isValid && listDayIntervals(phrases).every((dayCount) => dayCount === 1) ? cycle : null;
}

function resolveRecurrence(phrases: readonly Phrase[], weekdayMask: WeekdayMask | null): Recurrence | null {
  if (hasPhrase(phrases, 'cycle')) return resolveCycle(phrases);
  const dayCounts = listDayIntervals(phrases);
  const weekdayCount = weekdayMask === null ? 1 : listWeekdays(weekdayMask, 0).length;
  if (filterPhrases(phrases, 'timesPerWeek').some(({ count }) => count !== weekdayCount)) return null;
  if (hasPhrase(phrases, 'monthly')) return dayCounts.length === 0 && weekdayMask === null ? { kind: 'monthly' } : null;
  if (weekdayMask !== null) {
    return weekdayMask !== 0 && dayCounts.every((count) => count === 1 || count === 7) ? { kind: 'weekdays' } : null;
  }
  const [dayCount = 1, ...otherDayCounts] = dayCounts;
  return isValidDayCount(dayCount) && otherDayCounts.length === 0 ? { kind: 'interval', dayCount } : null;
}

/** "2 tablets daily, morning and evening" may mean 2 at each time or 2 in all. */
function canBeDailyTotal(dose: Dose | null, phrases: readonly Phrase[], timing: DailyTiming): boolean {
  if (!dose || dose.amount.min === 1 || !hasPhrase(phrases, 'perDay')) return false;
  if (hasPhrase(phrases, 'timesPerDay', 'minuteInterval')) return false;
  const isCountPerMeal = hasPhrase(phrases, 'meals') && !hasPhrase(phrases, 'time') && dose.amount.min === 3;
  return countTimesPerDay(timing) > 1 || isCountPerMeal;
}

export function getNamedWeekdays(phrases: readonly Phrase[]): WeekdayMask | null {
  const masks = filterPhrases(phrases, 'weekdays').map(({ mask }) => mask);
  return masks.length === 0 ? null : masks.reduce((union, mask) => union | mask);
}

/** `otherWeekdayMask` is what "all other days" refers to, or null when no weekday is named. */
export function resolveClause({ dose, phrases }: Clause, otherWeekdayMask: WeekdayMask | null): ResolvedClause | null {
  if (dose && (dose.amount.min !== dose.amount.max || dose.amount.min <= 0 || isTooManyPills(dose))) return null;
  const isOtherWeekdays = hasPhrase(phrases, 'otherWeekdays');
  const weekdayMask = isOtherWeekdays ? (otherWeekdayMask ?? 0) : getNamedWeekdays(phrases);
  const hasRecurrence = weekdayMask !== null || listDayIntervals(phrases).length > 0 || hasPhrase(phrases, 'monthly');
  // "In the evening before surgery" is one dose, not a daily one.
  if (!hasRecurrence && hasPhrase(phrases, 'event')) return null;

  const recurrence = resolveRecurrence(phrases, weekdayMask);
  const timing = resolveDailyTiming(phrases, hasRecurrence);
  if (!recurrence || !timing || canBeDailyTotal(dose, phrases, timing)) return null;
  return { quantity: dose?.amount.min ?? null, timing, weekdayMask: weekdayMask ?? EVERY_DAY, recurrence };
}
