import { getStartOfDate } from '../schedule/boundary';
import { resolveNewSchedule } from '../schedule/resolveSchedule';
import type { CalendarDate } from '../time/calendarDate';
import { getLaterDateTime, type LocalDateTime } from '../time/instant';
import type { Medication } from './medication';

export function applyMarkPast(medication: Medication, today: CalendarDate): Medication {
  return { ...medication, markedPastOn: today, pause: null };
}

/**
 * Resumes a past medication from `boundary`. A course whose end is still ahead keeps its dates. A finished course of
 * a given length starts again at day 1, and an end date that has passed is removed.
 */
export function applyMarkCurrent(medication: Medication, boundary: LocalDateTime): Medication {
  const { schedule, startDate } = medication;
  const current = { ...medication, markedPastOn: null, pause: null };
  const startsAt = getLaterDateTime(getStartOfDate(startDate), boundary);

  if (schedule.endsAt === null || schedule.endsAt.date >= boundary.date) {
    return { ...current, schedule: { ...schedule, startsAt } };
  }
  if (schedule.end.kind === 'date') {
    return { ...current, schedule: { ...schedule, startsAt, end: { kind: 'none' }, endsAt: null } };
  }
  const restartedInput = { ...schedule, anchorDate: boundary.date, firstDoseTime: null };
  return { ...current, schedule: resolveNewSchedule(restartedInput, { startDate, todayBoundary: boundary }, false) };
}
