import type { Medication } from '../medication/medication';
import type { MedicationState } from '../medication/planSave';
import { formatQuantity, type DoseUnit } from '../medication/quantity';
import { isOccurrenceLogged } from '../schedule/courseEnd';
import { reviseVersions } from '../schedule/reviseVersions';
import { listOccurrences, type Occurrence } from '../schedule/slotRule';
import { NO_BREAK_SPACE } from '../text/phrases';
import type { CalendarDate } from '../time/calendarDate';
import type { DateFormatter } from '../time/dateFormatter';
import { toInstant, toLocalDateTime, type LocalDateTime } from '../time/instant';

/** Returns the first unlogged dose at or after `from`, however far away it is. */
export function findNextDose(
  { versions, records }: Pick<MedicationState, 'versions' | 'records'>,
  from: LocalDateTime,
): Occurrence | null {
  const nextDose = listOccurrences(versions, from, records.length + 1).find(
    (occurrence) => !isOccurrenceLogged(occurrence, records),
  );
  // The round trip moves a time that DST skips.
  return nextDose ? { ...nextDose, time: toLocalDateTime(toInstant(nextDose)).time } : null;
}

/** Returns "Tomorrow, 8:00 AM · 1 tablet". */
export function formatDose(
  { date, time, quantity }: LocalDateTime & { quantity: number },
  unit: DoseUnit,
  today: CalendarDate,
  { formatRelativeDate, formatTime }: DateFormatter,
): string {
  return `${formatRelativeDate(date, today)}, ${formatTime(time)}${NO_BREAK_SPACE}· ${formatQuantity(quantity, unit)}`;
}

/** Says what would come next if `changedMedication` replaced the stored one at `boundary`. */
export function describeChangeOutcome(
  state: MedicationState,
  changedMedication: Medication,
  boundary: LocalDateTime,
  formatter: DateFormatter,
): string {
  const { unit, endsAt, slots } = changedMedication.schedule;
  if (slots.length === 0) return 'No set times';
  const versions = reviseVersions(state.versions, changedMedication, boundary);
  const nextDose = findNextDose({ versions, records: state.records }, boundary);
  if (nextDose === null) return 'No doses left. It moves to Past.';
  const nextLine = `Next dose: ${formatDose(nextDose, unit, boundary.date, formatter)}`;
  return endsAt === null ? nextLine : `${nextLine}\nEnds: ${formatter.formatRelativeDate(endsAt.date, boundary.date)}`;
}
