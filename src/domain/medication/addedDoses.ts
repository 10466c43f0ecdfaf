import { getCalendarRange, listDisplayDayDoses } from '../dose/displayDay';
import { isLogged, isOutstanding, type Dose } from '../dose/dose';
import { listDoses } from '../dose/listDoses';
import { reviseVersions } from '../schedule/reviseVersions';
import type { CalendarDate } from '../time/calendarDate';
import { getDisplayDate, getDisplayDayStart, isAfterMidnight } from '../time/period';
import { getMedicationStatus } from './medication';
import type { MedicationRevision, MedicationState } from './planSave';

/** A paused or past medication can be resumed on the same day, so it counts with the doses that it would then have. */
function listOutstandingDoses(
  { medication, versions }: MedicationRevision,
  { records, displayedToday }: MedicationState,
): Dose[] {
  const activeVersions =
    getMedicationStatus(medication, displayedToday) === 'active'
      ? versions
      : reviseVersions(
          versions,
          { ...medication, pause: null, markedPastOn: null },
          getDisplayDayStart(displayedToday),
        );
  const range = getCalendarRange({ from: displayedToday, to: displayedToday });
  return listDoses(activeVersions, records, range).filter(isOutstanding);
}

function listAddedDoses(state: MedicationState, revision: MedicationRevision): Dose[] {
  const previousIds = new Set(listOutstandingDoses(state, state).map(({ id }) => id));
  return listOutstandingDoses(revision, state).filter(({ id }) => !previousIds.has(id));
}

/** Returns the calendar date that has a dose logged before 04:00 and gets a later one from `revision`, or null. */
export function findRepeatedNightDate(state: MedicationState, revision: MedicationRevision): CalendarDate | null {
  const nightDates = state.records
    .filter(({ status, time }) => status !== 'pending' && isAfterMidnight(time))
    .map(({ date }) => date);
  return (
    listAddedDoses(state, revision).find(({ date, time }) => nightDates.includes(date) && !isAfterMidnight(time))
      ?.date ?? null
  );
}

/** Returns true when today has a logged dose and `revision` would add another, so the user must pick the start. */
export function addsDoseAfterLog(state: MedicationState, revision: MedicationRevision): boolean {
  const { versions, records, displayedToday } = state;
  const hasLogToday = listDisplayDayDoses(versions, records, displayedToday).some(isLogged);
  const addsDoseToday = listAddedDoses(state, revision).some((dose) => getDisplayDate(dose) === displayedToday);
  return (hasLogToday && addsDoseToday) || findRepeatedNightDate(state, revision) !== null;
}
