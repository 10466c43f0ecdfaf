// The reference shares no code with the app. It counts days from 1970-01-01 and minutes from local midnight.

export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 24 * 60;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;
/** Today shows earlier times at the end of the previous day. */
export const DAY_START_MINUTE = 4 * 60;

export type Rhythm =
  | { kind: 'daily' }
  | { kind: 'weekdays'; weekdays: number[] }
  | { kind: 'interval'; dayCount: number }
  | { kind: 'alternating' }
  | { kind: 'cycle'; onDayCount: number; offDayCount: number }
  | { kind: 'monthly'; dayOfMonth: number }
  | { kind: 'taper'; stepCount: number; stepDayCount: number }
  | { kind: 'dayCourse'; dayCount: number }
  | { kind: 'doseCourse'; doseCount: number };

export interface Regimen {
  name: string;
  rhythm: Rhythm;
  firstDay: number;
  /** One entry for each slot. */
  minutes: number[];
  quantity: number;
}

function getWeekday(day: number): number {
  return new Date(day * DAY_MS).getUTCDay();
}

export function toInstant(day: number, minute: number): number {
  return new Date(1970, 0, 1 + day, 0, minute).getTime();
}

export function toLocalReading(instant: number): { day: number; minute: number } {
  const minuteCount = Math.floor(instant / MINUTE_MS) - new Date(instant).getTimezoneOffset();
  return { day: Math.floor(minuteCount / DAY_MINUTES), minute: minuteCount % DAY_MINUTES };
}

/** Returns the number of tablets due on `day` at `minute`, which is one of the regimen's, or 0 for no dose. */
export function getQuantity({ rhythm, firstDay, minutes, quantity }: Regimen, day: number, minute: number): number {
  const dayIndex = day - firstDay;
  const quantityIf = (isDue: boolean): number => (isDue ? quantity : 0);
  if (dayIndex < 0) return 0;
  switch (rhythm.kind) {
    case 'daily':
      return quantity;
    case 'weekdays':
      return quantityIf(rhythm.weekdays.includes(getWeekday(day)));
    case 'interval':
      return quantityIf(dayIndex % rhythm.dayCount === 0);
    case 'alternating':
      return quantity + (dayIndex % 2);
    case 'cycle':
      return quantityIf(dayIndex % (rhythm.onDayCount + rhythm.offDayCount) < rhythm.onDayCount);
    case 'monthly': {
      const dayOfMonth = new Date(day * DAY_MS).getUTCDate();
      const isLastDay = new Date((day + 1) * DAY_MS).getUTCDate() === 1;
      return quantityIf(dayOfMonth === rhythm.dayOfMonth || (isLastDay && dayOfMonth < rhythm.dayOfMonth));
    }
    case 'taper':
      return quantity * Math.max(0, rhythm.stepCount - Math.floor(dayIndex / rhythm.stepDayCount));
    case 'dayCourse':
      return quantityIf(dayIndex < rhythm.dayCount);
    case 'doseCourse':
      return quantityIf(
        dayIndex * minutes.length + minutes.filter((other) => other < minute).length < rhythm.doseCount,
      );
  }
}
