import type { AsNeededRule, Pause, Schedule } from '../schedule/schedule';
import type { CalendarDate } from '../time/calendarDate';
import type { Instant } from '../time/instant';
import type { MedicationAppearance, MedicationForm, MedicationRoute } from './forms';

/** The fields that the user edits, apart from the schedule. Optional text is the empty string when absent. */
export interface MedicationDetails {
  name: string;
  catalogId: string | null;
  strength: string;
  form: MedicationForm;
  route: MedicationRoute;
  appearance: MedicationAppearance;
  directions: string;
  purpose: string;
  prescriber: string;
  notes: string;
  startDate: CalendarDate;
  asNeeded: AsNeededRule | null;
  /** The count in one fill, never a dose. */
  dispensedQuantity: number | null;
  rxNumber: string;
  pharmacyPhone: string;
  /** How many days before the run-out date the low-supply notice comes. */
  supplyNoticeDayCount: number;
  areRemindersOn: boolean;
  isFromScan: boolean;
  isVerified: boolean;
}

export interface Medication extends MedicationDetails {
  id: string;
  personId: string;
  schedule: Schedule;
  pause: Pause | null;
  /** The date on which the user marked the medication as past, or null. */
  markedPastOn: CalendarDate | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export type MedicationStatus = 'active' | 'paused' | 'past';

export const DEFAULT_SUPPLY_NOTICE_DAY_COUNT = 7;

export function getEndDate({ markedPastOn, schedule }: Medication): CalendarDate | null {
  return markedPastOn ?? schedule.endsAt?.date ?? null;
}

/** `active` and `paused` medications are both listed as current. */
export function getMedicationStatus(medication: Medication, today: CalendarDate): MedicationStatus {
  const { markedPastOn, pause, schedule } = medication;
  if (markedPastOn !== null || (schedule.end.kind === 'date' && schedule.end.date < today)) return 'past';
  // A paused course of a given length can still be continued after its original end, so it does not lapse.
  if (pause !== null && (pause.resumption === null || today < pause.resumption.date)) return 'paused';
  return schedule.endsAt !== null && schedule.endsAt.date < today ? 'past' : 'active';
}

export function needsVerification({ isFromScan, isVerified }: MedicationDetails): boolean {
  return isFromScan && !isVerified;
}
