import { getTodayBoundary } from '../schedule/boundary';
import { countsFromAnchor } from '../schedule/expandSchedule';
import type { CourseEnd, Schedule } from '../schedule/schedule';
import { getLaterDate, type CalendarDate } from '../time/calendarDate';
import type { ClockTime } from '../time/clockTime';
import { isEarlier, type Instant } from '../time/instant';
import type { EditorContext, EditorValues, ScheduleValues, SlotValues } from './editorValues';

export type StartValues = Pick<EditorValues, 'schedule' | 'startDate' | 'shouldFillEarlierDays'>;

/** A taper ends with its last step, and as-needed doses cannot be counted ahead. */
export function getEndKind({ pattern, end }: ScheduleValues): CourseEnd['kind'] {
  return pattern.kind === 'taper' || (pattern.kind === 'asNeeded' && end.kind === 'doses') ? 'none' : end.kind;
}

export function hasDayOne(schedule: ScheduleValues): boolean {
  return countsFromAnchor({ pattern: { kind: schedule.pattern.kind ?? 'daily' }, end: { kind: getEndKind(schedule) } });
}

/** Returns true when `schedule` counts the same pattern as `stored`, or both count towards an end. */
function continuesCount(schedule: ScheduleValues, stored: Schedule): boolean {
  const continuesPattern =
    schedule.pattern.kind === stored.pattern.kind && countsFromAnchor({ ...stored, end: { kind: 'none' } });
  const continuesCourse = [getEndKind(schedule), stored.end.kind].every((kind) => kind === 'days' || kind === 'doses');
  return continuesPattern || continuesCourse;
}

/**
 * Returns day 1. Until the user chooses it, it is the start date of a new medication. An edit carries it over, except
 * that a count which the stored schedule did not have begins today.
 */
export function getAnchorDate({ schedule, startDate }: StartValues, { stored, today }: EditorContext): CalendarDate {
  if (!hasDayOne(schedule)) return startDate;
  if (schedule.anchorDate !== null) return schedule.anchorDate;
  if (stored === null) return startDate;
  if (!continuesCount(schedule, stored.schedule)) return getLaterDate(today, startDate);
  const { anchorDate } = stored.schedule;
  if (anchorDate < today) return anchorDate;
  // A course that had not begun before today moves with its start date, or it would lose or gain days.
  return anchorDate === stored.startDate ? startDate : getLaterDate(anchorDate, startDate);
}

/** Until the user chooses a first dose, the stored one holds for as long as day 1 does, and moves with its slot. */
export function getFirstDoseTime(values: StartValues, context: EditorContext): ClockTime | null {
  const { slots, firstSlotId, pattern } = values.schedule;
  if (pattern.kind === 'asNeeded') return null;
  const stored = context.stored?.schedule;
  const storedTime = stored?.anchorDate === getAnchorDate(values, context) ? stored.firstDoseTime : null;
  const chosenSlot = slots.find(({ id }) => id === firstSlotId);
  const storedSlotId = stored?.slots.find(({ time }) => time === storedTime)?.id;
  const firstSlot = chosenSlot ?? slots.find(({ id, time }) => id === storedSlotId && time !== storedTime);
  if (firstSlot === undefined) return storedTime;
  return slots.some(({ time }) => time < firstSlot.time) ? firstSlot.time : null;
}

/** Returns one slot for each time at which the first dose can be. Empty when day 1 has no doses in the app. */
export function listFirstDoseSlots(values: StartValues, context: EditorContext, now: Instant): SlotValues[] {
  const { schedule, shouldFillEarlierDays } = values;
  const date = getAnchorDate(values, context);
  const isPastCourse = date < context.today && (hasDayOne(schedule) || shouldFillEarlierDays);
  return schedule.slots
    .filter(({ time }) => isPastCourse || !isEarlier({ date, time }, getTodayBoundary(now)))
    .filter((slot, index, slots) => slots.findIndex(({ time }) => time === slot.time) === index)
    .sort((first, second) => first.time.localeCompare(second.time));
}
