import { getEditBoundary, getStartOfDate, getTodayBoundary, type EditStart } from '../schedule/boundary';
import { countUsedDoses, type DoseCountOrigin } from '../schedule/courseEnd';
import { beginsNewCount } from '../schedule/dayOne';
import { expandSchedule } from '../schedule/expandSchedule';
import { adaptPause, getActivePause, getPausedPosition } from '../schedule/pause';
import { resolveEditedSchedule } from '../schedule/resolveSchedule';
import { reviseVersions } from '../schedule/reviseVersions';
import type { Pause, ScheduleInput } from '../schedule/schedule';
import { scheduleInputSchema } from '../schedule/scheduleSchema';
import { addDays } from '../time/calendarDate';
import { getLaterDateTime, isEarlier, type Instant, type LocalDateTime } from '../time/instant';
import { findRepeatedNightDate } from './addedDoses';
import { getMedicationStatus, type MedicationDetails } from './medication';
import type { MedicationInput, MedicationRevision, MedicationState } from './planSave';

/** Serializes what determines doses. Parsing drops the resolved bounds and fixes the key order. */
function getDoseKey({ name, strength, startDate }: MedicationDetails, schedule: ScheduleInput): string {
  return JSON.stringify([name, strength, startDate, scheduleInputSchema.parse(schedule)]);
}

/** After midnight, an edit reaches the displayed evening only when the edited schedule can replace its doses. */
function findTodayBoundary(
  input: MedicationInput,
  { medication, displayedToday }: MedicationState,
  now: Instant,
): LocalDateTime {
  const todayBoundary = getTodayBoundary(now);
  const coversDisplayedDay =
    getMedicationStatus(medication, displayedToday) === 'active' &&
    isEarlier(medication.schedule.startsAt, todayBoundary) &&
    !beginsNewCount(input.schedule, medication.schedule);
  return coversDisplayedDay ? getEditBoundary(now, displayedToday, 'today') : todayBoundary;
}

function getCountOrigin(
  { medication, versions, records }: MedicationState,
  pause: Pause | null,
  boundary: LocalDateTime,
): DoseCountOrigin {
  if (pause !== null) return { from: getPausedPosition(pause), usedDoseCount: pause.usedDoseCount, records };
  // The versions of a medication that is marked as past omit the doses that its course has left.
  const rules = medication.markedPastOn === null ? versions : expandSchedule(medication.schedule);
  return { from: boundary, usedDoseCount: countUsedDoses(medication.schedule, rules, records, boundary), records };
}

function planEditFrom(
  input: MedicationInput,
  state: MedicationState,
  now: Instant,
  boundary: LocalDateTime,
): MedicationRevision {
  const { medication: previous, versions } = state;
  const todayBoundary = getTodayBoundary(now);
  const activePause = getActivePause(previous, todayBoundary.date);
  const schedule = resolveEditedSchedule(input.schedule, {
    previous: previous.schedule,
    startDate: input.details.startDate,
    todayBoundary,
    boundary,
    countOrigin: getCountOrigin(state, activePause, boundary),
  });
  const newCountBoundary = beginsNewCount(input.schedule, previous.schedule) ? boundary : null;
  const pause = activePause ? adaptPause(activePause, schedule, state, newCountBoundary) : previous.pause;
  const medication = { ...previous, ...input.details, schedule, pause, updatedAt: now };
  return { medication, versions: reviseVersions(versions, medication, boundary) };
}

export function planEdit(
  input: MedicationInput,
  state: MedicationState,
  now: Instant,
  editStart: EditStart,
): MedicationRevision {
  const { medication: previous, versions, displayedToday } = state;
  if (getDoseKey(input.details, input.schedule) === getDoseKey(previous, previous.schedule)) {
    return { medication: { ...previous, ...input.details, updatedAt: now }, versions };
  }
  const revisionFromToday = planEditFrom(input, state, now, findTodayBoundary(input, state, now));
  if (editStart === 'today') return revisionFromToday;

  const lastUnchangedDate = findRepeatedNightDate(state, revisionFromToday) ?? displayedToday;
  const boundary = getLaterDateTime(
    getEditBoundary(now, displayedToday, 'tomorrow'),
    getStartOfDate(addDays(lastUnchangedDate, 1)),
  );
  const revision = planEditFrom(input, state, now, boundary);
  // Storing `boundary` in `startsAt` keeps a resumption later today from applying the edit early.
  const { schedule } = revision.medication;
  const startsAt = getLaterDateTime(schedule.startsAt, boundary);
  return { ...revision, medication: { ...revision.medication, schedule: { ...schedule, startsAt } } };
}
