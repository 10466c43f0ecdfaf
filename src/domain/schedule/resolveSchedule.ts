import type { CalendarDate } from '../time/calendarDate';
import { getLaterDateTime, isEarlier, type LocalDateTime } from '../time/instant';
import { getStartOfDate } from './boundary';
import { resolveEnd, type DoseCountOrigin } from './courseEnd';
import { beginsNewCount, moveEmptyFirstDay, moveFirstDayToRepetition, postponeFirstDay } from './dayOne';
import { countsFromAnchor, getAnchorDateTime } from './expandSchedule';
import type { Schedule, ScheduleInput } from './schedule';

interface ScheduleStart {
  startDate: CalendarDate;
  todayBoundary: LocalDateTime;
}

interface ScheduleEdit extends ScheduleStart {
  previous: Schedule;
  /** Where the edit takes effect. */
  boundary: LocalDateTime;
  countOrigin: DoseCountOrigin;
}

/** A schedule that counts nothing has no day 1 of its own and follows the medication's start date. */
function alignAnchor(input: ScheduleInput, startDate: CalendarDate): ScheduleInput {
  return countsFromAnchor(input) ? input : { ...input, anchorDate: startDate };
}

function resolveEndFromAnchor(
  input: ScheduleInput,
  firstDoseAt: LocalDateTime,
  today: CalendarDate,
): LocalDateTime | null {
  // A course that began before today has used doses that the app never listed.
  const from = input.anchorDate < today ? getAnchorDateTime(input) : firstDoseAt;
  return resolveEnd(input, { from, usedDoseCount: 0, records: [] });
}

export function resolveNewSchedule(
  statedInput: ScheduleInput,
  { startDate, todayBoundary }: ScheduleStart,
  shouldFillEarlierDays: boolean,
): Schedule {
  const start = getStartOfDate(startDate);
  const startsAt = shouldFillEarlierDays ? start : getLaterDateTime(start, todayBoundary);
  const input = moveEmptyFirstDay(alignAnchor(statedInput, startDate), startsAt);
  return { ...input, startsAt, endsAt: resolveEndFromAnchor(input, startsAt, todayBoundary.date) };
}

/** Returns true when the doses that `previous` has used count toward the total of `input`. */
export function continuesDoseCount(input: ScheduleInput, previous: ScheduleInput): boolean {
  return (
    previous.end.kind === 'doses' &&
    previous.anchorDate === input.anchorDate &&
    previous.firstDoseTime === input.firstDoseTime
  );
}

export function resolveEditedSchedule(editedInput: ScheduleInput, edit: ScheduleEdit): Schedule {
  const { previous, startDate, todayBoundary, boundary, countOrigin } = edit;
  const today = todayBoundary.date;
  const trackedSince = isEarlier(previous.startsAt, todayBoundary) ? previous.startsAt : todayBoundary;
  const startsAt = getLaterDateTime(getStartOfDate(startDate), trackedSince);

  if (beginsNewCount(editedInput, previous)) {
    const input = postponeFirstDay(editedInput, today, boundary);
    return { ...input, startsAt, endsAt: resolveEndFromAnchor(input, getLaterDateTime(startsAt, boundary), today) };
  }
  const input = moveFirstDayToRepetition(alignAnchor(editedInput, startDate), previous, countOrigin.from.date);
  if (!continuesDoseCount(input, previous)) {
    return { ...input, startsAt, endsAt: resolveEndFromAnchor(input, startsAt, today) };
  }

  const from = getLaterDateTime(countOrigin.from, startsAt);
  const endsAt = resolveEnd(input, { ...countOrigin, from });
  const hasEnded = (end: LocalDateTime | null): boolean => end !== null && isEarlier(end, from);
  return { ...input, startsAt, endsAt: hasEnded(endsAt) && hasEnded(previous.endsAt) ? previous.endsAt : endsAt };
}
