import { HOUR_MS, MINUTE_MS, type Instant } from '../time/instant';
import type { DayPosition, Dose } from './dose';

/** `removed` is an unlogged dose that an edit took off the schedule and that is listed only for its note. */
export type DoseState =
  'upcoming' | 'due' | 'overdue' | 'notLogged' | 'taken' | 'late' | 'missed' | 'skipped' | 'removed';

export const DOSE_STATE_LABELS: Record<DoseState, string> = {
  upcoming: 'Upcoming',
  due: 'Due',
  overdue: 'Overdue',
  notLogged: 'Not logged',
  taken: 'Taken',
  late: 'Late',
  missed: 'Missed',
  skipped: 'Skipped',
  removed: 'Removed',
};

const NOT_LOGGED_AFTER_MS = 24 * HOUR_MS;
const EARLY_CONFIRMATION_MS = 2 * HOUR_MS;
const SUGGESTED_DELAY_MINUTES = 30;

/** Returns `late` when `takenAt` is more than `lateThresholdMinutes` whole minutes after `scheduledAt`. */
export function getIntakeStatus(
  scheduledAt: Instant,
  takenAt: Instant,
  lateThresholdMinutes: number,
): 'taken' | 'late' {
  return Math.floor((takenAt - scheduledAt) / MINUTE_MS) > lateThresholdMinutes ? 'late' : 'taken';
}

export function getUnloggedState(scheduledAt: Instant, now: Instant, lateThresholdMinutes: number): DoseState {
  if (now < scheduledAt) return 'upcoming';
  if (now - scheduledAt > NOT_LOGGED_AFTER_MS) return 'notLogged';
  return getIntakeStatus(scheduledAt, now, lateThresholdMinutes) === 'late' ? 'overdue' : 'due';
}

export function getDoseState(dose: Dose, now: Instant, lateThresholdMinutes: number): DoseState {
  if (dose.record !== null && dose.record.status !== 'pending') return dose.record.status;
  return dose.isScheduled ? getUnloggedState(dose.scheduledAt, now, lateThresholdMinutes) : 'removed';
}

/** Returns true when logging at `loggedAt` is more than 2 hours ahead of the dose and needs a confirmation. */
export function isLoggedEarly(scheduledAt: Instant, loggedAt: Instant): boolean {
  return scheduledAt - loggedAt > EARLY_CONFIRMATION_MS;
}

export function formatPosition({ dayNumber, dayCount }: DayPosition): string {
  return `Day ${dayNumber} of ${dayCount}`;
}

/** Returns the time to start from when the user says when a dose of an earlier day was taken. */
export function suggestTakenAt(
  scheduledAt: Instant,
  status: 'taken' | 'late',
  lateThresholdMinutes: number,
  now: Instant,
): Instant {
  const delayMinutes = status === 'late' ? lateThresholdMinutes + SUGGESTED_DELAY_MINUTES : 0;
  return Math.min(now, scheduledAt + delayMinutes * MINUTE_MS);
}
