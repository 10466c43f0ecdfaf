import type { DoseUnit } from '../medication/quantity';
import type { CalendarDate } from '../time/calendarDate';
import type { ClockTime } from '../time/clockTime';
import type { WeekdayMask } from '../time/weekdays';

export type Recurrence =
  | { kind: 'weekdays'; weekdayMask: WeekdayMask }
  | { kind: 'interval'; anchorDate: CalendarDate; intervalDayCount: number }
  | { kind: 'cycle'; anchorDate: CalendarDate; onDayCount: number; offDayCount: number }
  /** A month shorter than `dayOfMonth` uses its last day. */
  | { kind: 'monthly'; dayOfMonth: number };

/** The span that "Day 4 of 10" refers to. */
export interface Course {
  firstDate: CalendarDate;
  dayCount: number;
}

/**
 * What a slot prescribed between two dates. An edit closes one version and opens the next, a pause is a gap, and a
 * taper is a series. Versions of one slot never have a dose on the same date.
 */
export interface SlotVersion {
  slotId: string;
  medicationId: string;
  personId: string;
  validFrom: CalendarDate;
  /** Inclusive. Null when the version is open-ended. */
  validUntil: CalendarDate | null;
  time: ClockTime;
  recurrence: Recurrence;
  course: Course | null;
  name: string;
  strength: string;
  quantity: number;
  unit: DoseUnit;
}
