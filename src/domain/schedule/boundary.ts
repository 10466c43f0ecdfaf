import { addDays, type CalendarDate } from '../time/calendarDate';
import { toLocalDateTime, type Instant, type LocalDateTime } from '../time/instant';
import { getDisplayDayStart, isAfterMidnight } from '../time/period';

export type EditStart = 'today' | 'tomorrow';

export function getStartOfDate(date: CalendarDate): LocalDateTime {
  return { date, time: '00:00' };
}

/**
 * Returns where a change that begins on today's calendar date takes effect. From 04:00 on, that date's doses before
 * 04:00 are part of yesterday on screen, so they are left alone.
 */
export function getTodayBoundary(now: Instant): LocalDateTime {
  const { date, time } = toLocalDateTime(now);
  return isAfterMidnight(time) ? getStartOfDate(date) : getDisplayDayStart(date);
}

/** Returns where an edit takes effect, relative to the day that Today displays. */
export function getEditBoundary(now: Instant, displayedToday: CalendarDate, editStart: EditStart): LocalDateTime {
  if (editStart === 'tomorrow') return getDisplayDayStart(addDays(displayedToday, 1));
  const todayBoundary = getTodayBoundary(now);
  return displayedToday < todayBoundary.date ? getDisplayDayStart(displayedToday) : todayBoundary;
}
