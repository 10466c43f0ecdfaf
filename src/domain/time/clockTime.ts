/** A wall-clock time with no time zone, as `HH:mm`. String order is chronological order. */
export type ClockTime = `${number}:${number}`;

const MINUTES_PER_CLOCK_DAY = 24 * 60;

export function isClockTime(value: unknown): value is ClockTime {
  return typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
}

export function getHour(time: ClockTime): number {
  return Number(time.slice(0, 2));
}

export function getMinute(time: ClockTime): number {
  return Number(time.slice(3));
}

export function createClockTime(hour: number, minute: number): ClockTime {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}` as ClockTime;
}

/** Adds a non-negative `minuteCount` on the clock face, wrapping at midnight. */
export function addClockMinutes(time: ClockTime, minuteCount: number): ClockTime {
  const minuteOfDay = (getHour(time) * 60 + getMinute(time) + minuteCount) % MINUTES_PER_CLOCK_DAY;
  return createClockTime(Math.floor(minuteOfDay / 60), minuteOfDay % 60);
}
