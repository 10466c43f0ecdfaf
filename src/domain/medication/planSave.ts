import { isLogged, isOutstanding, type DoseRecord } from '../dose/dose';
import { listDisplayDayDoses } from '../dose/displayDay';
import { getEditBoundary, getTodayBoundary, type EditStart } from '../schedule/boundary';
import { countUsedDoses } from '../schedule/courseEnd';
import { getActivePause, getPausedPosition } from '../schedule/pause';
import { resolveEditedSchedule, resolveNewSchedule } from '../schedule/resolveSchedule';
import { reviseVersions } from '../schedule/reviseVersions';
import type { ScheduleInput } from '../schedule/schedule';
import { scheduleInputSchema } from '../schedule/scheduleSchema';
import type { SlotVersion } from '../schedule/slotVersion';
import type { CalendarDate } from '../time/calendarDate';
import type { Instant } from '../time/instant';
import type { Medication, MedicationDetails } from './medication';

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

/** Serializes what determines doses. Parsing drops the resolved bounds and fixes the key order. */
function getDoseKey({ name, strength, startDate }: MedicationDetails, schedule: ScheduleInput): string {
  return JSON.stringify([name, strength, startDate, scheduleInputSchema.parse(schedule)]);
}

function planEdit(
  input: MedicationInput,
  state: MedicationState,
  now: Instant,
  editStart: EditStart,
): MedicationRevision {
  const { medication: previous, versions, records, displayedToday } = state;
  const edited = { ...previous, ...input.details, updatedAt: now };
  if (getDoseKey(input.details, input.schedule) === getDoseKey(previous, previous.schedule)) {
    return { medication: edited, versions };
  }

  const todayBoundary = getTodayBoundary(now);
  const boundary = getEditBoundary(now, displayedToday, editStart);
  const activePause = getActivePause(previous, todayBoundary.date);
  const schedule = resolveEditedSchedule(input.schedule, {
    previous: previous.schedule,
    startDate: input.details.startDate,
    todayBoundary,
    countOrigin: {
      from: activePause ? getPausedPosition(activePause) : boundary,
      usedDoseCount: activePause?.usedDoseCount ?? countUsedDoses(previous.schedule, versions, records, boundary),
      records,
    },
  });
  const medication = { ...edited, schedule };
  return { medication, versions: reviseVersions(versions, medication, boundary) };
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

/** Returns true when today has a logged dose and `versions` would add another, so the user must pick the start. */
export function addsDoseAfterLog(state: MedicationState, versions: readonly SlotVersion[]): boolean {
  const previousDoses = listDisplayDayDoses(state.versions, state.records, state.displayedToday);
  if (!previousDoses.some(isLogged)) return false;
  const previousIds = new Set(previousDoses.filter(isOutstanding).map(({ id }) => id));
  return listDisplayDayDoses(versions, state.records, state.displayedToday).some(
    (dose) => isOutstanding(dose) && !previousIds.has(dose.id),
  );
}
