import { getScheduledDoseId } from '../dose/dose';
import { getMedicationStatus } from '../medication/medication';
import { planMedicationSave, type MedicationInput, type MedicationState } from '../medication/planSave';
import { getTodayBoundary } from '../schedule/boundary';
import { listOccurrences, type Occurrence } from '../schedule/slotRule';
import type { SlotVersion } from '../schedule/slotVersion';
import { NO_BREAK_SPACE } from '../text/phrases';
import { addDays, type CalendarDate } from '../time/calendarDate';
import type { DateFormatter } from '../time/dateFormatter';
import type { Instant } from '../time/instant';

const NEXT_DATE_COUNT = 3;
/** Widening windows, so that a daily course is not expanded over the year that the longest interval needs. */
const LAST_DOSE_WINDOW_DAY_COUNTS = [1, 31, 367];

function findLastDose(versions: readonly SlotVersion[], endDate: CalendarDate): Occurrence | undefined {
  for (const dayCount of LAST_DOSE_WINDOW_DAY_COUNTS) {
    const lastDose = listOccurrences(versions, { date: addDays(endDate, -dayCount), time: '00:00' }, Infinity).at(-1);
    if (lastDose) return lastDose;
  }
  return undefined;
}

/** Returns lines that say when the doses would be if `input` were saved: the next dates and a course's last dose. */
export function describeOutlook(
  input: MedicationInput,
  state: MedicationState | null,
  now: Instant,
  { formatRelativeDate, formatTime }: DateFormatter,
): string[] {
  const boundary = getTodayBoundary(now);
  const formatDate = (date: CalendarDate): string =>
    formatRelativeDate(date, boundary.date).replaceAll(' ', NO_BREAK_SPACE);
  const { medication, versions } = planMedicationSave(input, state, now, 'today');
  const { pattern, slots, endsAt } = medication.schedule;
  const status = getMedicationStatus(medication, boundary.date);
  if (status === 'past') return ['No doses ahead. It will be listed under Past.'];
  if (pattern.kind === 'asNeeded') return ['No set times. Log each dose from Today.'];

  const loggedIds = (state?.records ?? []).filter((record) => record.status !== 'pending').map(({ id }) => id);
  const nextDates = listOccurrences(versions, boundary, slots.length * NEXT_DATE_COUNT + loggedIds.length)
    .filter(({ slotId, date }) => !loggedIds.includes(getScheduledDoseId(slotId, date)))
    .map(({ date }) => date);
  if (nextDates.length === 0) return [status === 'paused' ? 'No doses while it is paused.' : 'No doses ahead.'];

  const nextLine = `Next: ${[...new Set(nextDates)].slice(0, NEXT_DATE_COUNT).map(formatDate).join(' · ')}`;
  const lastDose = endsAt === null ? undefined : findLastDose(versions, endsAt.date);
  return lastDose ? [nextLine, `Last dose: ${formatDate(lastDose.date)}, ${formatTime(lastDose.time)}`] : [nextLine];
}
