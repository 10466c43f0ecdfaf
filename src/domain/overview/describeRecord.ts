import type { DoseRecord } from '../dose/dose';
import { getTakenDateTime } from '../dose/doseRecord';
import { getDoseState, type DoseState } from '../dose/doseState';
import { listDoses } from '../dose/listDoses';
import { formatMedicationTitle, formatQuantity, formatStrength } from '../medication/quantity';
import type { SlotVersion } from '../schedule/slotVersion';
import { NO_BREAK_SPACE } from '../text/phrases';
import type { DateFormatter } from '../time/dateFormatter';
import type { Instant } from '../time/instant';

/** Returns "5 mg · ½ tablet" as recorded, with the name too when it differs from `presentName`. */
export function describeRecordedAmount(record: DoseRecord, presentName: string): string {
  const subject = record.name === presentName ? formatStrength(record.strength) : formatMedicationTitle(record);
  return [subject, formatQuantity(record.quantity, record.unit)].filter(Boolean).join(`${NO_BREAK_SPACE}· `);
}

/** Returns when the dose was taken, in the time zone where it was recorded, or null when it was not taken. */
export function describeIntake(record: DoseRecord, { formatDate, formatTime }: DateFormatter): string | null {
  if (record.slotId === null) return 'Taken as needed';
  const takenAt = getTakenDateTime(record);
  if (takenAt === null) return null;
  const otherDate = takenAt.date === record.date ? '' : ` ${formatDate(takenAt.date, 'monthDay')}`;
  return `Taken${otherDate} at ${formatTime(takenAt.time)}`;
}

/** A pending record only holds a note, so its state depends on the schedule and the time. */
export function getRecordState(
  record: DoseRecord,
  versions: readonly SlotVersion[],
  now: Instant,
  lateThresholdMinutes: number,
): DoseState {
  if (record.status !== 'pending') return record.status;
  const dose = listDoses(versions, [record], { from: record.date, to: record.date }).find(({ id }) => id === record.id);
  return dose ? getDoseState(dose, now, lateThresholdMinutes) : 'removed';
}
