import { addDays, type CalendarDate } from '../time/calendarDate';
import { getLaterDateTime, isEarlier, type LocalDateTime } from '../time/instant';
import { isAfterMidnight } from '../time/period';
import { getStartOfDate } from './boundary';
import { resolveEnd, type DoseCountOrigin } from './courseEnd';
import { countsFromAnchor, getAnchorDateTime } from './expandSchedule';
import type { Schedule, ScheduleInput } from './schedule';

interface ScheduleStart {
  startDate: CalendarDate;
  todayBoundary: LocalDateTime;
}

interface ScheduleEdit extends ScheduleStart {
  previous: Schedule;
  countOrigin: DoseCountOrigin;
}

/** A schedule that counts nothing has no day 1 of its own and follows the medication's start date. */
function alignAnchor(input: ScheduleInput, startDate: CalendarDate): ScheduleInput {
  return countsFromAnchor(input) ? input : { ...input, anchorDate: startDate };
}

/** When every time of day 1 is already part of yesterday, day 1 becomes tonight, so that the count loses no dose. */
function moveEmptyFirstDay(input: ScheduleInput, todayBoundary: LocalDateTime): ScheduleInput {
  const isFirstDayEmpty =
    input.anchorDate === todayBoundary.date &&
    !isAfterMidnight(todayBoundary.time) &&
    input.slots.length > 0 &&
    input.slots.every(({ time }) => isAfterMidnight(time));
  return isFirstDayEmpty && countsFromAnchor(input) ? { ...input, anchorDate: addDays(input.anchorDate, 1) } : input;
}

function resolveFromAnchor(input: ScheduleInput, startsAt: LocalDateTime, today: CalendarDate): Schedule {
  // A course that began before today has used doses that the app never listed.
  const from = input.anchorDate < today ? getAnchorDateTime(input) : startsAt;
  return { ...input, startsAt, endsAt: resolveEnd(input, { from, usedDoseCount: 0, records: [] }) };
}

export function resolveNewSchedule(
  input: ScheduleInput,
  { startDate, todayBoundary }: ScheduleStart,
  shouldFillEarlierDays: boolean,
): Schedule {
  const start = getStartOfDate(startDate);
  const startsAt = shouldFillEarlierDays ? start : getLaterDateTime(start, todayBoundary);
  return resolveFromAnchor(moveEmptyFirstDay(alignAnchor(input, startDate), startsAt), startsAt, todayBoundary.date);
}

export function resolveEditedSchedule(editedInput: ScheduleInput, edit: ScheduleEdit): Schedule {
  const { previous, startDate, todayBoundary, countOrigin } = edit;
  const input = alignAnchor(editedInput, startDate);
  const trackedSince = isEarlier(previous.startsAt, todayBoundary) ? previous.startsAt : todayBoundary;
  const startsAt = getLaterDateTime(getStartOfDate(startDate), trackedSince);

  const continuesDoseCount =
    previous.end.kind === 'doses' &&
    previous.anchorDate === input.anchorDate &&
    previous.firstDoseTime === input.firstDoseTime;
  if (!continuesDoseCount) return resolveFromAnchor(input, startsAt, todayBoundary.date);

  const from = getLaterDateTime(countOrigin.from, startsAt);
  const endsAt = resolveEnd(input, { ...countOrigin, from });
  const hasEnded = (end: LocalDateTime | null): boolean => end !== null && isEarlier(end, from);
  return { ...input, startsAt, endsAt: hasEnded(endsAt) && hasEnded(previous.endsAt) ? previous.endsAt : endsAt };
}
