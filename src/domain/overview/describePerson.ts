import { getDayProgress } from '../dose/dayProgress';
import { isOutstanding, type Dose } from '../dose/dose';
import { formatMedicationTitle, formatQuantity } from '../medication/quantity';
import { formatCount } from '../text/phrases';
import type { DateFormatter } from '../time/dateFormatter';
import type { Instant } from '../time/instant';
import type { PersonOverview } from './overview';

export function describeMedicationCount({ currentMedications: { length } }: PersonOverview): string {
  return length === 0 ? 'No current medications' : formatCount(length, 'current medication');
}

/** Returns the unlogged doses whose time has come. */
export function listDosesToLog(doses: readonly Dose[], now: Instant): Dose[] {
  return doses.filter((dose) => isOutstanding(dose) && dose.scheduledAt <= now);
}

/** Says what the rest of the day holds. `doses` are the displayed day's, in chronological order. */
export function describeRestOfDay(doses: readonly Dose[], now: Instant, { formatTime }: DateFormatter): string {
  const upcomingDoses = doses.filter((dose) => isOutstanding(dose) && dose.scheduledAt > now);
  const [nextDose] = upcomingDoses;
  if (nextDose === undefined) {
    const { loggedCount, doseCount } = getDayProgress(doses);
    if (doseCount === 0) return 'Nothing scheduled today';
    return loggedCount === doseCount ? 'All logged for today' : 'Nothing later today';
  }
  const nextCount = upcomingDoses.filter(({ scheduledAt }) => scheduledAt === nextDose.scheduledAt).length;
  const subject =
    nextCount === 1
      ? `${formatMedicationTitle(nextDose)}, ${formatQuantity(nextDose.quantity, nextDose.unit)}`
      : formatCount(nextCount, 'dose');
  return `Next: ${subject} at ${formatTime(nextDose.time)}`;
}
