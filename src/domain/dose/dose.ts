import type { DoseUnit } from '../medication/quantity';
import type { CalendarDate } from '../time/calendarDate';
import type { ClockTime } from '../time/clockTime';
import type { Instant } from '../time/instant';

export const DOSE_STATUSES = ['pending', 'taken', 'late', 'missed', 'skipped'] as const;
export type DoseStatus = (typeof DOSE_STATUSES)[number];

export const MAX_NOTE_LENGTH = 500;

/** What applied to a dose. For an as-needed dose, `date`, `time` and `scheduledAt` are when it was taken. */
export interface DoseFacts {
  /** `getScheduledDoseId(slotId, date)`, or a UUID for an as-needed dose. */
  id: string;
  /** Null for an as-needed dose. */
  slotId: string | null;
  medicationId: string;
  personId: string;
  date: CalendarDate;
  time: ClockTime;
  scheduledAt: Instant;
  name: string;
  strength: string;
  quantity: number;
  unit: DoseUnit;
}

/** What the user recorded. A pending record only holds a note and counts as unlogged. */
export interface DoseRecord extends DoseFacts {
  status: DoseStatus;
  /** Non-null exactly when `status` is taken or late. */
  takenAt: Instant | null;
  /** The phone's offset at `takenAt`, else at `scheduledAt`, when the dose was recorded. */
  utcOffsetMinutes: number;
  note: string;
  updatedAt: Instant;
}

export interface DayPosition {
  dayNumber: number;
  dayCount: number;
}

/** An occurrence of a slot joined with its record, or a record that has no occurrence. */
export interface Dose extends DoseFacts {
  record: DoseRecord | null;
  /** False for an as-needed dose, and for a record whose occurrence an edit removed. */
  isScheduled: boolean;
  /** The position in a course or cycle. */
  position: DayPosition | null;
}

/** Enough to look a dose up. */
export type DoseReference = Pick<DoseFacts, 'id' | 'medicationId' | 'date'>;

/** A scheduled dose is identified by its slot and date, so no edit, DST change or flight produces it twice. */
export function getScheduledDoseId(slotId: string, date: CalendarDate): string {
  return `${date}/${slotId}`;
}

export function getDoseStatus({ record }: Dose): DoseStatus {
  return record?.status ?? 'pending';
}

export function isLogged(dose: Dose): boolean {
  return getDoseStatus(dose) !== 'pending';
}

/** Returns true for a dose that the schedule calls for and the user has not logged. */
export function isOutstanding(dose: Dose): boolean {
  return dose.isScheduled && !isLogged(dose);
}

export function isIntakeStatus(status: DoseStatus): status is 'taken' | 'late' {
  return status === 'taken' || status === 'late';
}
