import type { DoseRecord } from '../dose/dose';
import type { Medication } from '../medication/medication';
import { addDays, countDaysBetween, type CalendarDate } from '../time/calendarDate';
import { getLaterDateTime, isEarlier, type LocalDateTime } from '../time/instant';
import { getStartOfDate } from './boundary';
import { countUsedDoses, resolveEnd } from './courseEnd';
import { countsFromAnchor, expandSchedule, getAnchorDateTime } from './expandSchedule';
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

/** Returns the schedule moved so that the position that fell at `from` falls at `to`. */
function moveSchedule(schedule: Schedule, from: LocalDateTime, to: LocalDateTime): Schedule {
  if (!countsFromAnchor(schedule)) return schedule;
  const moved = { ...schedule, anchorDate: addDays(schedule.anchorDate, countDaysBetween(from.date, to.date)) };
  return { ...moved, endsAt: resolveEnd(moved, { from: to, usedDoseCount: countUsedDoses(schedule, from) }) };
}

/** Returns the position from `boundary`, advanced by one dose for each that is already logged. */
function findStopPosition(schedule: Schedule, boundary: LocalDateTime, records: readonly DoseRecord[]): LocalDateTime {
  const from = [schedule.startsAt, getAnchorDateTime(schedule)].reduce(getLaterDateTime, boundary);
  const upcomingDoses = listOccurrences(expandSchedule(schedule), from, schedule.slots.length * 2 + 1);
  const loggedDoses = upcomingDoses.filter(({ slotId, date }) =>
    records.some((record) => record.slotId === slotId && record.date === date && record.status !== 'pending'),
  );
  const lastUsedDose = upcomingDoses[loggedDoses.length - 1];
  if (lastUsedDose === undefined) return from;

  const nextDose = upcomingDoses[loggedDoses.length];
  return nextDose?.date === lastUsedDose.date
    ? { date: nextDose.date, time: nextDose.time }
    : getStartOfDate(addDays(lastUsedDose.date, 1));
}

function continueFrom(schedule: Schedule, stoppedAt: LocalDateTime, resumesAt: LocalDateTime): Schedule {
  return isEarlier(stoppedAt, resumesAt) ? moveSchedule(schedule, stoppedAt, resumesAt) : schedule;
}

/** Undoes the move that a planned `continue` made. */
function restoreDates(schedule: Schedule, pause: Pause): Schedule {
  const pausedPosition = getPausedPosition(pause);
  return isEarlier(pause.stoppedAt, pausedPosition)
    ? moveSchedule(schedule, pausedPosition, pause.stoppedAt)
    : schedule;
}

/** Pauses from `boundary`, or changes the resumption of an active pause. `records` must cover `boundary` onward. */
export function applyPause(
  medication: Medication,
  resumption: Pause['resumption'],
  boundary: LocalDateTime,
  records: readonly DoseRecord[],
): Medication {
  const activePause = getActivePause(medication, boundary.date);
  const schedule = activePause ? restoreDates(medication.schedule, activePause) : medication.schedule;
  const stoppedAt = activePause?.stoppedAt ?? findStopPosition(schedule, boundary, records);
  return {
    ...medication,
    pause: { startDate: activePause?.startDate ?? boundary.date, stoppedAt, resumption },
    schedule:
      resumption?.mode === 'continue' ? continueFrom(schedule, stoppedAt, getStartOfDate(resumption.date)) : schedule,
  };
}

export function applyResume(medication: Medication, mode: ResumeMode, boundary: LocalDateTime): Medication {
  const pause = getActivePause(medication, boundary.date);
  if (pause === null) return medication;
  const restoredSchedule = restoreDates(medication.schedule, pause);
  const schedule = mode === 'continue' ? continueFrom(restoredSchedule, pause.stoppedAt, boundary) : restoredSchedule;
  const startsAt = getLaterDateTime(getStartOfDate(medication.startDate), boundary);
  return { ...medication, pause: null, schedule: { ...schedule, startsAt } };
}
