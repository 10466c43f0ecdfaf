import type { DoseRecord } from '../dose/dose';
import { getTodayBoundary, type EditStart } from '../schedule/boundary';
import { resolveNewSchedule } from '../schedule/resolveSchedule';
import { reviseVersions } from '../schedule/reviseVersions';
import type { ScheduleInput } from '../schedule/schedule';
import type { SlotVersion } from '../schedule/slotVersion';
import type { CalendarDate } from '../time/calendarDate';
import type { Instant } from '../time/instant';
import type { Medication, MedicationDetails } from './medication';
import { planEdit } from './planEdit';

export interface MedicationInput {
  id: string;
  personId: string;
  details: MedicationDetails;
  schedule: ScheduleInput;
  /** For a new medication that started earlier: list its doses from the start date instead of from today. */
  shouldFillEarlierDays: boolean;
}

/** A medication with all of its slot versions. */
export interface MedicationRevision {
  medication: Medication;
  versions: SlotVersion[];
}

/** The stored state that a change to a medication depends on. */
export interface MedicationState extends MedicationRevision {
  /** The medication's records from `displayedToday` on. */
  records: DoseRecord[];
  displayedToday: CalendarDate;
}

function planCreation(input: MedicationInput, now: Instant): MedicationRevision {
  const { id, personId, details, shouldFillEarlierDays } = input;
  const start = { startDate: details.startDate, todayBoundary: getTodayBoundary(now) };
  const schedule = resolveNewSchedule(input.schedule, start, shouldFillEarlierDays);
  const medication = {
    ...details,
    id,
    personId,
    schedule,
    pause: null,
    markedPastOn: null,
    createdAt: now,
    updatedAt: now,
  };
  return { medication, versions: reviseVersions([], medication, schedule.startsAt) };
}

/** Returns what saving valid `input` would store. `state` is null for a new medication. */
export function planMedicationSave(
  input: MedicationInput,
  state: MedicationState | null,
  now: Instant,
  editStart: EditStart,
): MedicationRevision {
  return state === null ? planCreation(input, now) : planEdit(input, state, now, editStart);
}
