import type { Dose } from '../dose/dose';
import { getUnloggedState } from '../dose/doseState';
import { NO_BREAK_SPACE } from '../text/phrases';
import type { Instant } from '../time/instant';

/** `due` is an unlogged dose that can still be taken on time. */
export const SCHEDULED_OUTCOMES = ['taken', 'late', 'missed', 'skipped', 'notLogged', 'due'] as const;
export type ScheduledOutcome = (typeof SCHEDULED_OUTCOMES)[number];
export type Outcome = ScheduledOutcome | 'asNeeded';
export type OutcomeCounts = Record<Outcome, number>;

export interface ReportedDose {
  dose: Dose;
  outcome: Outcome;
}

export interface Adherence {
  /** Taken and late doses. */
  takenCount: number;
  /** Taken, late, missed and unlogged doses, including those that are due now. */
  dueCount: number;
  /** A whole number that is 100 only when every dose was taken, and 0 only when none was. */
  percent: number;
}

/** Shown beside every figure that `getAdherence` yields. */
export const ADHERENCE_DEFINITION =
  'Counts doses taken on time or late, out of scheduled doses that have come due. Skipped doses are left out.';

export const OUTCOME_LABELS: Record<Outcome, string> = {
  taken: 'On time',
  late: 'Late',
  missed: 'Missed',
  skipped: 'Skipped',
  notLogged: 'Not logged',
  due: 'Due now',
  asNeeded: 'As needed',
};

/** Returns null for an unlogged dose that is still ahead or that an edit removed. A dose logged early counts. */
function getOutcome(dose: Dose, now: Instant, lateThresholdMinutes: number): Outcome | null {
  const { slotId, record, isScheduled, scheduledAt } = dose;
  if (slotId === null) return 'asNeeded';
  if (record !== null && record.status !== 'pending') return record.status;
  if (!isScheduled || scheduledAt > now) return null;
  return getUnloggedState(scheduledAt, now, lateThresholdMinutes) === 'due' ? 'due' : 'notLogged';
}

/** Returns the doses that are history at `now`, in the order of `doses`. */
export function listReportedDoses(doses: readonly Dose[], now: Instant, lateThresholdMinutes: number): ReportedDose[] {
  const reportedDoses: ReportedDose[] = [];
  for (const dose of doses) {
    const outcome = getOutcome(dose, now, lateThresholdMinutes);
    if (outcome !== null) reportedDoses.push({ dose, outcome });
  }
  return reportedDoses;
}

export function countOutcomes(doses: readonly ReportedDose[]): OutcomeCounts {
  const counts = { taken: 0, late: 0, missed: 0, skipped: 0, notLogged: 0, due: 0, asNeeded: 0 };
  for (const { outcome } of doses) counts[outcome] += 1;
  return counts;
}

/** Returns null when no dose has come due. */
export function getAdherence({ taken, late, missed, notLogged, due }: OutcomeCounts): Adherence | null {
  const takenCount = taken + late;
  const dueCount = takenCount + missed + notLogged + due;
  if (dueCount === 0) return null;
  const minPercent = takenCount > 0 ? 1 : 0;
  const maxPercent = takenCount < dueCount ? 99 : 100;
  const percent = Math.min(Math.max(Math.round((100 * takenCount) / dueCount), minPercent), maxPercent);
  return { takenCount, dueCount, percent };
}

/** Returns "169 of 180 doses taken". */
export function describeAdherence({ takenCount, dueCount }: Adherence): string {
  return `${takenCount} of ${dueCount} ${dueCount === 1 ? 'dose' : 'doses'} taken`;
}

/** Returns the outcomes that occurred, in display order. */
export function listCountedOutcomes(counts: OutcomeCounts): Outcome[] {
  return [...SCHEDULED_OUTCOMES, 'asNeeded' as const].filter((outcome) => counts[outcome] > 0);
}

/** Returns "9 late". */
export function formatOutcomeCount(counts: OutcomeCounts, outcome: Outcome): string {
  return `${counts[outcome]}${NO_BREAK_SPACE}${OUTCOME_LABELS[outcome].toLowerCase()}`;
}

/** Returns "160 on time, 9 late, 7 missed". */
export function describeOutcomes(counts: OutcomeCounts): string {
  return listCountedOutcomes(counts)
    .map((outcome) => formatOutcomeCount(counts, outcome))
    .join(', ');
}
