import { getStartOfDate } from '../schedule/boundary';
import { expandPattern } from '../schedule/expandSchedule';
import { applyPause, applyResume } from '../schedule/pause';
import { resolveNewSchedule } from '../schedule/resolveSchedule';
import type { Schedule } from '../schedule/schedule';
import { listOccurrences } from '../schedule/slotRule';
import { addDays, getLaterDate, type CalendarDate } from '../time/calendarDate';
import { getLaterDateTime, type LocalDateTime } from '../time/instant';
import { getMedicationStatus, type Medication } from './medication';
import type { MedicationState } from './planSave';

/** Ends the medication on the date of `boundary`, unless it has already ended. */
export function applyMarkPast(state: MedicationState, boundary: LocalDateTime): Medication {
  const { medication } = state;
  if (getMedicationStatus(medication, boundary.date) === 'past') return medication;
  // Resuming at once gives the schedule to return to: without a planned move, and with the doses that are left.
  const { schedule } = applyResume({ ...state, medication: applyPause(state, null, boundary) }, 'keepDates', boundary);
  return { ...medication, schedule, markedPastOn: boundary.date, pause: null };
}

/** Returns day 1 of a repeated course: `today`, or for an interval no sooner than one interval after its last dose. */
function getRestartDate(schedule: Schedule, endDate: CalendarDate, today: CalendarDate): CalendarDate {
  if (schedule.pattern.kind !== 'interval') return today;
  const [nextDose] = listOccurrences(expandPattern(schedule, null), getStartOfDate(addDays(endDate, 1)), 1);
  return getLaterDate(today, nextDose?.date ?? today);
}

/**
 * Resumes a past medication from `boundary`. A course whose end is still ahead keeps its dates. A finished course of
 * a given length starts again at day 1, and an end date that has passed is removed.
 */
export function applyMarkCurrent(medication: Medication, boundary: LocalDateTime): Medication {
  const { schedule, startDate } = medication;
  const current = { ...medication, markedPastOn: null, pause: null };
  const startsAt = getLaterDateTime(schedule.startsAt, boundary);

  if (schedule.endsAt === null || schedule.endsAt.date >= boundary.date) {
    return { ...current, schedule: { ...schedule, startsAt } };
  }
  if (schedule.end.kind === 'date') {
    return { ...current, schedule: { ...schedule, startsAt, end: { kind: 'none' }, endsAt: null } };
  }
  const anchorDate = getRestartDate(schedule, schedule.endsAt.date, boundary.date);
  const restartedInput = { ...schedule, anchorDate, firstDoseTime: null };
  return { ...current, schedule: resolveNewSchedule(restartedInput, { startDate, todayBoundary: boundary }, false) };
}
