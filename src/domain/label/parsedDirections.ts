import type { DoseUnit } from '../medication/quantity';
import type { CourseEnd, TaperStep } from '../schedule/schedule';
import type { ClockTime } from '../time/clockTime';
import type { WeekdayMask } from '../time/weekdays';
import type { TextTooLong } from './textLimit';

/** `other` is a measure that the app has no unit for, such as a scoop. */
export type DirectionsUnit = DoseUnit | 'inhalation' | 'other';

export type NamedTime =
  'morning' | 'breakfast' | 'noon' | 'lunch' | 'afternoon' | 'dinner' | 'evening' | 'night' | 'bedtime';

export type DoseTime = NamedTime | ClockTime;

export type DailyTiming =
  { kind: 'count'; timesPerDay: number } | { kind: 'hours'; hourCount: number } | { kind: 'times'; times: DoseTime[] };

/** One quantity and when it is taken. */
export interface Dosage {
  /** Null when the directions state no dose, as in "apply a small amount". */
  quantity: number | null;
  timing: DailyTiming;
  weekdayMask: WeekdayMask;
}

export type Recurrence =
  | { kind: 'interval'; dayCount: number }
  | { kind: 'weekdays' }
  | { kind: 'monthly' }
  | { kind: 'cycle'; onDayCount: number; offDayCount: number }
  | { kind: 'taper'; steps: TaperStep[] };

export type StatedEnd = Exclude<CourseEnd, { kind: 'date' }>;

export interface ScheduledDirections {
  kind: 'scheduled';
  /** Null for a bare count ("take 1 daily") and for an unstated dose. */
  unit: DirectionsUnit | null;
  dosages: Dosage[];
  recurrence: Recurrence;
  end: StatedEnd;
  /** Days from today to the first dose. Null when the start depends on an event, such as surgery. */
  startDayOffset: number | null;
}

export interface AsNeededDirections {
  kind: 'asNeeded';
  /** The lower bound of a range. Null when the directions state no dose. */
  quantity: number | null;
  unit: DirectionsUnit | null;
  maxDosesPer24Hours: number | null;
  minIntervalMinutes: number | null;
  end: StatedEnd;
}

export type ParsedDirections = ScheduledDirections | AsNeededDirections | { kind: 'unsupported' } | TextTooLong;

export function countTimesPerDay(timing: DailyTiming): number {
  if (timing.kind === 'count') return timing.timesPerDay;
  return timing.kind === 'hours' ? 24 / timing.hourCount : timing.times.length;
}
