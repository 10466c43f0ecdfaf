import type { DoseRecord } from '../dose/dose';
import { addDays, type CalendarDate } from '../time/calendarDate';
import type { LocalDateTime } from '../time/instant';
import { expandPattern, listDatedTaperSteps } from './expandSchedule';
import type { ScheduleInput } from './schedule';
import { listOccurrences, type Occurrence, type SlotRule } from './slotRule';

/** Where the rest of a course counted in doses begins. */
export interface DoseCountOrigin {
  from: LocalDateTime;
  /** The doses before `from` and the logged ones after it. */
  usedDoseCount: number;
  /** The records from `from` on. */
  records: readonly DoseRecord[];
}

export function isOccurrenceLogged({ slotId, date }: Occurrence, records: readonly DoseRecord[]): boolean {
  return records.some((record) => record.slotId === slotId && record.date === date && record.status !== 'pending');
}

/** Returns the occurrences from `from` on, up to the first unlogged one that exceeds `maxUnloggedCount`. */
function listCountedOccurrences(
  rules: readonly SlotRule[],
  records: readonly DoseRecord[],
  from: LocalDateTime,
  maxUnloggedCount: number,
): Occurrence[] {
  const occurrences = listOccurrences(rules, from, maxUnloggedCount + records.length);
  const firstExcess = occurrences.filter((occurrence) => !isOccurrenceLogged(occurrence, records))[maxUnloggedCount];
  return firstExcess ? occurrences.slice(0, occurrences.indexOf(firstExcess)) : occurrences;
}

function getEndOfDate(date: CalendarDate): LocalDateTime {
  return { date, time: '23:59' };
}

/** Returns the schedule's last possible dose time, or null when it is open-ended. */
export function resolveEnd(
  input: ScheduleInput,
  { from, usedDoseCount, records }: DoseCountOrigin,
): LocalDateTime | null {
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
      const lastDose = listCountedOccurrences(expandPattern(input, null), records, from, remainingCount).at(-1);
      return lastDose ? { date: lastDose.date, time: lastDose.time } : getEndOfDate(addDays(from.date, -1));
    }
  }
}

/** Returns how many doses of a course counted in doses are logged or lie before `from`, and 0 for other schedules. */
export function countUsedDoses(
  { end }: ScheduleInput,
  versions: readonly SlotRule[],
  records: readonly DoseRecord[],
  from: LocalDateTime,
): number {
  if (end.kind !== 'doses') return 0;
  const occurrences = listCountedOccurrences(versions, records, from, end.doseCount);
  return end.doseCount - occurrences.filter((occurrence) => !isOccurrenceLogged(occurrence, records)).length;
}
