import type { DoseRecord } from '../dose/dose';
import type { Medication } from '../medication/medication';
import type { MedicationState } from '../medication/planSave';
import { addDays, countDaysBetween, type CalendarDate } from '../time/calendarDate';
import { getLaterDateTime, isEarlier, type LocalDateTime } from '../time/instant';
import { getStartOfDate } from './boundary';
import { countUsedDoses, isOccurrenceLogged, resolveEnd } from './courseEnd';
import { skipElapsedNight } from './dayOne';
import { countsFromAnchor, expandPattern, expandSchedule, getAnchorDateTime } from './expandSchedule';
import { continuesDoseCount } from './resolveSchedule';
import type { Pause, ResumeMode, Schedule } from './schedule';
import { listOccurrences } from './slotRule';

/** Returns the pause unless its planned resumption has arrived. */
export function getActivePause({ pause }: Medication, today: CalendarDate): Pause | null {
  return pause?.resumption && pause.resumption.date <= today ? null : pause;
}

/** Returns where the stored schedule goes on: a planned `continue` has already moved it to its resumption date. */
export function getPausedPosition({ stoppedAt, resumption }: Pause): LocalDateTime {
  return resumption?.mode === 'continue' ? getLaterDateTime(stoppedAt, getStartOfDate(resumption.date)) : stoppedAt;
}

/** Returns the position from `boundary`, advanced by one dose for each that is already logged. */
function findStopPosition(schedule: Schedule, boundary: LocalDateTime, records: readonly DoseRecord[]): LocalDateTime {
  const from = [schedule.startsAt, getAnchorDateTime(schedule)].reduce(getLaterDateTime, boundary);
  const upcomingDoses = listOccurrences(expandSchedule(schedule), from, schedule.slots.length * 2 + 1);
  const loggedDoses = upcomingDoses.filter((dose) => isOccurrenceLogged(dose, records));
  const lastUsedDose = upcomingDoses[loggedDoses.length - 1];
  if (lastUsedDose === undefined) return skipElapsedNight(schedule, from);

  const nextDose = upcomingDoses[loggedDoses.length];
  return nextDose?.date === lastUsedDose.date
    ? { date: nextDose.date, time: nextDose.time }
    : getStartOfDate(addDays(lastUsedDose.date, 1));
}

function createPause({ medication, versions, records }: MedicationState, boundary: LocalDateTime): Pause {
  return {
    startDate: boundary.date,
    stoppedAt: findStopPosition(medication.schedule, boundary, records),
    usedDoseCount: countUsedDoses(medication.schedule, versions, records, boundary),
    resumption: null,
  };
}

/** Returns the paused schedule moved so that it goes on at `from`, or with its original dates for `pause.stoppedAt`. */
function moveSchedule({ medication, records }: MedicationState, pause: Pause, from: LocalDateTime): Schedule {
  const { schedule } = medication;
  if (!countsFromAnchor(schedule)) return schedule;
  const position = isEarlier(pause.stoppedAt, from) ? skipElapsedNight(schedule, from) : pause.stoppedAt;
  const dayCount = countDaysBetween(getPausedPosition(pause).date, position.date);
  const moved = { ...schedule, anchorDate: addDays(schedule.anchorDate, dayCount) };
  return { ...moved, endsAt: resolveEnd(moved, { from, usedDoseCount: pause.usedDoseCount, records }) };
}

/** Pauses from `boundary`, or changes the resumption of an active pause. */
export function applyPause(
  state: MedicationState,
  resumption: Pause['resumption'],
  boundary: LocalDateTime,
): Medication {
  const pause = getActivePause(state.medication, boundary.date) ?? createPause(state, boundary);
  const newPause = { ...pause, resumption };
  return { ...state.medication, pause: newPause, schedule: moveSchedule(state, pause, getPausedPosition(newPause)) };
}

export function applyResume(state: MedicationState, mode: ResumeMode, boundary: LocalDateTime): Medication {
  const { medication } = state;
  const pause = getActivePause(medication, boundary.date);
  if (pause === null) return medication;
  const startsAt = getLaterDateTime(medication.schedule.startsAt, boundary);
  const skipsDays = mode === 'keepDates' && pause.startDate < boundary.date;
  const schedule = moveSchedule(state, pause, skipsDays ? pause.stoppedAt : startsAt);
  return { ...medication, pause: null, schedule: { ...schedule, startsAt } };
}

/**
 * Returns `pause` with its position and used doses restated for the edited `schedule`. `newCountBoundary` is where an
 * edit that states a new day 1 takes effect, and null for other edits.
 */
export function adaptPause(
  pause: Pause,
  schedule: Schedule,
  { medication: previous, records }: MedicationState,
  newCountBoundary: LocalDateTime | null,
): Pause {
  const countUsed = (from: LocalDateTime): number =>
    countUsedDoses(schedule, expandPattern(schedule, schedule.endsAt), records, from);

  if (newCountBoundary !== null) {
    const from = isEarlier(pause.stoppedAt, newCountBoundary) ? pause.stoppedAt : newCountBoundary;
    const stoppedAt = findStopPosition(schedule, from, records);
    // The edit states its own dates, which a planned resumption must not move.
    const resumption = pause.resumption && { ...pause.resumption, mode: 'keepDates' as const };
    return { ...pause, stoppedAt, usedDoseCount: countUsed(stoppedAt), resumption };
  }
  return continuesDoseCount(schedule, previous.schedule)
    ? pause
    : { ...pause, usedDoseCount: countUsed(getPausedPosition(pause)) };
}
