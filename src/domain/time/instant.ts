import type { CalendarDate } from './calendarDate';
import { getHour, getMinute, type ClockTime } from './clockTime';

/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** A wall-clock reading with no time zone. */
export interface LocalDateTime {
  date: CalendarDate;
  time: ClockTime;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/**
 * Resolves a wall-clock reading in the phone's time zone. As ECMAScript specifies, a time that DST skips moves
 * forward by the length of the gap, and a repeated time resolves to its first occurrence.
 */
export function toInstant({ date, time }: LocalDateTime): Instant {
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return new Date(year, monthIndex, Number(date.slice(8)), getHour(time), getMinute(time)).getTime();
}

/** Returns the phone's offset at `instant`, positive east of UTC. */
export function getUtcOffsetMinutes(instant: Instant): number {
  // Subtraction, unlike negation, never yields -0.
  return 0 - new Date(instant).getTimezoneOffset();
}

/** Returns the wall-clock reading at `instant`, by default in the phone's time zone. */
export function toLocalDateTime(instant: Instant, utcOffsetMinutes = getUtcOffsetMinutes(instant)): LocalDateTime {
  const isoText = new Date(instant + utcOffsetMinutes * MINUTE_MS).toISOString();
  return { date: isoText.slice(0, 10) as CalendarDate, time: isoText.slice(11, 16) as ClockTime };
}

export function toCalendarDate(instant: Instant): CalendarDate {
  return toLocalDateTime(instant).date;
}

export function isEarlier(first: LocalDateTime, second: LocalDateTime): boolean {
  return first.date === second.date ? first.time < second.time : first.date < second.date;
}

export function getLaterDateTime(first: LocalDateTime, second: LocalDateTime): LocalDateTime {
  return isEarlier(first, second) ? second : first;
}
