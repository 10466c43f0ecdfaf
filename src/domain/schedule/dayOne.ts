import { addDays, countDaysBetween, type CalendarDate } from '../time/calendarDate';
import type { LocalDateTime } from '../time/instant';
import { isAfterMidnight } from '../time/period';
import { getStartOfDate } from './boundary';
import { countsFromAnchor } from './expandSchedule';
import type { Pattern, ScheduleInput } from './schedule';

/** Returns true when `input` counts from a day 1 that `previous` did not count from. */
export function beginsNewCount(input: ScheduleInput, previous: ScheduleInput): boolean {
  return countsFromAnchor(input) && (!countsFromAnchor(previous) || previous.anchorDate !== input.anchorDate);
}

/** Returns the start of the next date when all times are before 04:00 and `position` is past them. */
export function skipElapsedNight({ slots }: ScheduleInput, position: LocalDateTime): LocalDateTime {
  const hasOnlyNightSlots = slots.length > 0 && slots.every(({ time }) => isAfterMidnight(time));
  return hasOnlyNightSlots && !isAfterMidnight(position.time) ? getStartOfDate(addDays(position.date, 1)) : position;
}

/** When every time of day 1 is before `boundary`, day 1 becomes the next date, so that the count loses no dose. */
export function moveEmptyFirstDay(input: ScheduleInput, boundary: LocalDateTime): ScheduleInput {
  return countsFromAnchor(input) && input.anchorDate === boundary.date
    ? { ...input, anchorDate: skipElapsedNight(input, boundary).date }
    : input;
}

/** Moves a day 1 that lies between `today` and a later `boundary`. An interval keeps its stated dates. */
export function postponeFirstDay(input: ScheduleInput, today: CalendarDate, boundary: LocalDateTime): ScheduleInput {
  if (input.pattern.kind === 'interval') return input;
  const isBeforeBoundary = input.anchorDate >= today && input.anchorDate < boundary.date;
  const postponed = isBeforeBoundary ? { ...input, anchorDate: boundary.date, firstDoseTime: null } : input;
  return moveEmptyFirstDay(postponed, boundary);
}

/** Returns the number of days after which an interval or cycle repeats, and null for other patterns. */
function getRepeatDayCount(pattern: Pattern): number | null {
  if (pattern.kind === 'cycle') return pattern.onDayCount + pattern.offDayCount;
  return pattern.kind === 'interval' ? pattern.intervalCount * (pattern.intervalUnit === 'week' ? 7 : 1) : null;
}

/**
 * When the length of an interval or cycle changes, day 1 becomes the start of the repetition that contains `date`.
 * Counted from the original day 1, the next dose could fall on the day after the last one. Day 1 stays when a course
 * counts from it, or when a weekly interval would get another weekday than its sentence names.
 */
export function moveFirstDayToRepetition(
  input: ScheduleInput,
  previous: ScheduleInput,
  date: CalendarDate,
): ScheduleInput {
  const { pattern, end, anchorDate } = input;
  const previousDayCount = pattern.kind === previous.pattern.kind ? getRepeatDayCount(previous.pattern) : null;
  if (previousDayCount === null || previousDayCount === getRepeatDayCount(pattern)) return input;

  const shiftDayCount = Math.floor(countDaysBetween(anchorDate, date) / previousDayCount) * previousDayCount;
  const isCourse = end.kind === 'days' || end.kind === 'doses';
  const changesWeekday = pattern.kind === 'interval' && pattern.intervalUnit === 'week' && shiftDayCount % 7 !== 0;
  const isPastEnd = end.kind === 'date' && end.date < addDays(anchorDate, shiftDayCount);
  if (shiftDayCount <= 0 || isCourse || changesWeekday || isPastEnd) return input;
  return { ...input, anchorDate: addDays(anchorDate, shiftDayCount), firstDoseTime: null };
}
