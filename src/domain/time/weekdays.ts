/** Bit 0 is Sunday and bit 6 is Saturday. */
export type WeekdayMask = number;

export const EVERY_DAY: WeekdayMask = 0b111_1111;

const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export function getWeekdayName(weekday: number): string {
  const name = WEEKDAY_NAMES[weekday];
  if (name === undefined) throw new RangeError(`weekday must be an integer from 0 to 6, got ${weekday}`);
  return name;
}

export function getShortWeekdayName(weekday: number): string {
  return getWeekdayName(weekday).slice(0, 3);
}

export function createWeekdayMask(weekdays: readonly number[]): WeekdayMask {
  return weekdays.reduce((mask, weekday) => mask | (1 << weekday), 0);
}

export function hasWeekday(mask: WeekdayMask, weekday: number): boolean {
  return (mask & (1 << weekday)) !== 0;
}

/** Returns the weekdays in `mask`, in the order of a week that begins on `firstWeekday`. */
export function listWeekdays(mask: WeekdayMask, firstWeekday: number): number[] {
  return WEEKDAY_NAMES.map((_, index) => (firstWeekday + index) % 7).filter((weekday) => hasWeekday(mask, weekday));
}
