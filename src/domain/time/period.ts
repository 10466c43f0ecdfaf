import { addDays, type CalendarDate } from './calendarDate';
import type { ClockTime } from './clockTime';
import type { LocalDateTime } from './instant';

export const PERIODS = ['morning', 'afternoon', 'evening'] as const;
export type Period = (typeof PERIODS)[number];

export const PERIOD_LABELS: Record<Period, string> = { morning: 'Morning', afternoon: 'Afternoon', evening: 'Evening' };

/** Inclusive bounds. The evening wraps past midnight. */
export const PERIOD_BOUNDS: Record<Period, { first: ClockTime; last: ClockTime }> = {
  morning: { first: '04:00', last: '11:59' },
  afternoon: { first: '12:00', last: '16:59' },
  evening: { first: '17:00', last: '03:59' },
};

/** Returns true for 00:00 to 03:59, which Today shows at the end of the previous evening. */
export function isAfterMidnight(time: ClockTime): boolean {
  return time < PERIOD_BOUNDS.morning.first;
}

export function getPeriod(time: ClockTime): Period {
  if (isAfterMidnight(time) || time >= PERIOD_BOUNDS.evening.first) return 'evening';
  return time >= PERIOD_BOUNDS.afternoon.first ? 'afternoon' : 'morning';
}

/** Returns the date under which Today lists a wall-clock reading. */
export function getDisplayDate({ date, time }: LocalDateTime): CalendarDate {
  return isAfterMidnight(time) ? addDays(date, -1) : date;
}

export function getDisplayDayStart(date: CalendarDate): LocalDateTime {
  return { date, time: PERIOD_BOUNDS.morning.first };
}

/** Orders times as Today does: 04:00 first, 03:59 last. */
export function compareDisplayTimes(first: ClockTime, second: ClockTime): number {
  if (isAfterMidnight(first) !== isAfterMidnight(second)) return isAfterMidnight(first) ? 1 : -1;
  return first === second ? 0 : first < second ? -1 : 1;
}
