import type { DoseUnit } from '../medication/quantity';
import type { CalendarDate } from '../time/calendarDate';
import type { ClockTime } from '../time/clockTime';
import type { LocalDateTime } from '../time/instant';
import type { WeekdayMask } from '../time/weekdays';

export interface TaperStep {
  /** The quantity at each of the schedule's times. */
  quantity: number;
  /** Null, on the last step only, continues that step with no end. */
  dayCount: number | null;
}

/** Which dates have doses. `interval`, `alternating`, `cycle` and `taper` count from the schedule's `anchorDate`. */
export type Pattern =
  | { kind: 'daily' }
  | { kind: 'weekdays' }
  | { kind: 'interval'; intervalCount: number; intervalUnit: 'day' | 'week' }
  | { kind: 'alternating' }
  | { kind: 'cycle'; onDayCount: number; offDayCount: number }
  | { kind: 'monthly'; dayOfMonth: number }
  | { kind: 'taper'; steps: TaperStep[] }
  /** No scheduled doses; the schedule has no slots. */
  | { kind: 'asNeeded' };

export interface Slot {
  /** Stable across edits, so that a logged dose does not come due again when its time moves. */
  id: string;
  time: ClockTime;
  /** Unused by the `taper` pattern, whose steps hold the quantities. */
  quantity: number;
  /** Used by the `weekdays` pattern only. */
  weekdayMask: WeekdayMask;
  /** Used by the `alternating` pattern only: the quantity on days 2, 4, 6 and so on. */
  alternateQuantity: number | null;
}

/** `days` and `doses` count from the schedule's `anchorDate`. A taper ends with its last step and uses `none`. */
export type CourseEnd =
  | { kind: 'none' }
  | { kind: 'date'; date: CalendarDate }
  | { kind: 'days'; dayCount: number }
  | { kind: 'doses'; doseCount: number };

/** A schedule as the user states it. */
export interface ScheduleInput {
  pattern: Pattern;
  slots: Slot[];
  unit: DoseUnit;
  /** Day 1 of an interval, cycle, taper or course. Edits carry it over. There are no doses before it. */
  anchorDate: CalendarDate;
  /** The time of the first dose on `anchorDate`, or null for all of that date's slots. */
  firstDoseTime: ClockTime | null;
  end: CourseEnd;
}

/** A stored schedule, with its bounds resolved. */
export interface Schedule extends ScheduleInput {
  /** No dose is earlier than this. */
  startsAt: LocalDateTime;
  /** No dose is later than this. Null when the schedule is open-ended. */
  endsAt: LocalDateTime | null;
}

/** Limits are the user's own; the app has none built in. */
export interface AsNeededRule {
  quantity: number;
  maxDosesPer24Hours: number | null;
  minIntervalMinutes: number | null;
}

/** `keepDates` leaves the calendar as it was; `continue` moves it so that the schedule goes on where it stopped. */
export type ResumeMode = 'keepDates' | 'continue';

export interface Pause {
  /** The first displayed day without doses. */
  startDate: CalendarDate;
  /** The schedule's position when it stopped: doses from here on had not been logged. */
  stoppedAt: LocalDateTime;
  /** For a course counted in doses, how many it had used by then; otherwise 0. */
  usedDoseCount: number;
  /** The planned resumption, or null until the user resumes. */
  resumption: { date: CalendarDate; mode: ResumeMode } | null;
}
