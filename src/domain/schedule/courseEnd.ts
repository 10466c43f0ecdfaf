import { addDays, type CalendarDate } from '../time/calendarDate';
import type { LocalDateTime } from '../time/instant';
import { expandPattern, listDatedTaperSteps } from './expandSchedule';
import type { Schedule, ScheduleInput } from './schedule';
import { listOccurrences, type Occurrence } from './slotRule';

/** Where a count of doses begins, and how many of the course's doses lie before that. */
export interface DoseCountOrigin {
  from: LocalDateTime;
  usedDoseCount: number;
}

function getEndOfDate(date: CalendarDate): LocalDateTime {
  return { date, time: '23:59' };
}

/** Returns the schedule's last possible dose time, or null when it is open-ended. */
export function resolveEnd(input: ScheduleInput, { from, usedDoseCount }: DoseCountOrigin): LocalDateTime | null {
  const { pattern, end, anchorDate } = input;
  if (pattern.kind === 'taper') {
    const lastDate = listDatedTaperSteps(pattern.steps, anchorDate).at(-1)?.lastDate ?? null;
    return lastDate === null ? null : getEndOfDate(lastDate);
  }
  switch (end.kind) {
    case 'none':
      return null;
    case 'date':
      return getEndOfDate(end.date);
    case 'days':
      return getEndOfDate(addDays(anchorDate, end.dayCount - 1));
    case 'doses': {
      const remainingCount = Math.max(0, end.doseCount - usedDoseCount);
      const lastDose = listOccurrences(expandPattern(input, null), from, remainingCount).at(-1);
      return lastDose ? { date: lastDose.date, time: lastDose.time } : getEndOfDate(addDays(from.date, -1));
    }
  }
}

/** Returns the doses of a course counted in doses that lie at or after `from`. Empty for any other schedule. */
export function listRemainingCountedDoses(schedule: Schedule, from: LocalDateTime): Occurrence[] {
  if (schedule.end.kind !== 'doses') return [];
  return listOccurrences(expandPattern(schedule, schedule.endsAt), from, schedule.end.doseCount);
}

export function countUsedDoses(schedule: Schedule, from: LocalDateTime): number {
  return schedule.end.kind === 'doses' ? schedule.end.doseCount - listRemainingCountedDoses(schedule, from).length : 0;
}
