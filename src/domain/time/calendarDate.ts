/** A date with no time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = `${number}-${number}-${number}`;

/** Both ends are inclusive. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export const MILLISECONDS_PER_UTC_DAY = 86_400_000;
const EPOCH_WEEKDAY = 4;

/** Returns the number of days since 1970-01-01. UTC has no DST, so arithmetic on the result is exact. */
export function toEpochDay(date: CalendarDate): number {
  return Date.parse(date) / MILLISECONDS_PER_UTC_DAY;
}

export function fromEpochDay(epochDay: number): CalendarDate {
  return new Date(epochDay * MILLISECONDS_PER_UTC_DAY).toISOString().slice(0, 10) as CalendarDate;
}

export function isCalendarDate(value: unknown): value is CalendarDate {
  if (typeof value !== 'string' || !/^\d{4}-\d{2}-\d{2}$/.test(value)) return false;
  const epochDay = toEpochDay(value as CalendarDate);
  return !Number.isNaN(epochDay) && fromEpochDay(epochDay) === value;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns `to` minus `from` in days: 0 for the same date, negative when `to` is earlier. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getEpochDayWeekday(epochDay: number): number {
  return (((epochDay + EPOCH_WEEKDAY) % 7) + 7) % 7;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return getEpochDayWeekday(toEpochDay(date));
}

export function listDates({ from, to }: DateRange): CalendarDate[] {
  const firstEpochDay = toEpochDay(from);
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => fromEpochDay(firstEpochDay + index));
}

/** Returns the range of `dayCount` days that ends on `to`. */
export function getTrailingRange(to: CalendarDate, dayCount: number): DateRange {
  return { from: addDays(to, 1 - dayCount), to };
}

export function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}

export function getEarlierDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first < second ? first : second;
}
