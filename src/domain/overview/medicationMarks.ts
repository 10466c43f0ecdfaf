import { formatPosition } from '../dose/doseState';
import { getEndDate, needsVerification } from '../medication/medication';
import { formatCount } from '../text/phrases';
import { countDaysBetween, getLaterDate } from '../time/calendarDate';
import type { DateFormatter } from '../time/dateFormatter';
import type { MedicationOverview } from './overview';

export const UNVERIFIED_LABEL = 'From scan — verify';

export type MedicationMarkKind = 'ended' | 'paused' | 'position' | 'lowSupply' | 'unverified' | 'remindersOff';

export interface MedicationMark {
  kind: MedicationMarkKind;
  label: string;
}

/** Returns where an active medication stands in its course or cycle, or null when it has neither. */
export function describePosition(overview: MedicationOverview, { formatDate }: DateFormatter): string | null {
  const { medication, status, doses, today } = overview;
  const { pattern, anchorDate } = medication.schedule;
  if (status !== 'active') return null;
  const position = doses.find((dose) => dose.position !== null)?.position;
  if (position) return formatPosition(position);

  const firstDate = getLaterDate(medication.startDate, anchorDate);
  if (today < firstDate) return `Starts ${formatDate(firstDate, 'monthDay')}`;
  if (pattern.kind !== 'cycle') return null;
  const { onDayCount, offDayCount } = pattern;
  const offDayNumber = (countDaysBetween(anchorDate, today) % (onDayCount + offDayCount)) - onDayCount + 1;
  return offDayNumber > 0 ? `Off day ${offDayNumber} of ${offDayCount}` : null;
}

function describeLowSupply({ forecast, today }: MedicationOverview): string | null {
  if (!forecast?.isLow || forecast.runOutDate === null) return null;
  if (forecast.remainingQuantity === 0) return 'None left';
  const dayCount = countDaysBetween(today, forecast.runOutDate);
  return dayCount === 0 ? 'Runs out today' : `${formatCount(dayCount, 'day')} left`;
}

export function describePause(
  { medication, status }: MedicationOverview,
  { formatDate }: DateFormatter,
): string | null {
  if (status !== 'paused') return null;
  const resumption = medication.pause?.resumption;
  return resumption ? `Paused until ${formatDate(resumption.date, 'monthDay')}` : 'Paused';
}

export function describeEnd({ medication, status }: MedicationOverview, { formatDate }: DateFormatter): string | null {
  const endDate = getEndDate(medication);
  return status === 'past' && endDate !== null ? `Ended ${formatDate(endDate, 'withYear')}` : null;
}

/** Returns what a medication's card flags. */
export function listMedicationMarks(overview: MedicationOverview, formatter: DateFormatter): MedicationMark[] {
  const { medication, status } = overview;
  const isSilent = status === 'active' && !medication.areRemindersOn && medication.schedule.slots.length > 0;
  const marks: { kind: MedicationMarkKind; label: string | null }[] = [
    { kind: 'ended', label: describeEnd(overview, formatter) },
    { kind: 'paused', label: describePause(overview, formatter) },
    { kind: 'position', label: describePosition(overview, formatter) },
    { kind: 'lowSupply', label: describeLowSupply(overview) },
    { kind: 'unverified', label: needsVerification(medication) ? UNVERIFIED_LABEL : null },
    { kind: 'remindersOff', label: isSilent ? 'Reminders off' : null },
  ];
  return marks.flatMap(({ kind, label }) => (label === null ? [] : { kind, label }));
}
