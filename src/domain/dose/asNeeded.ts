import type { AsNeededRule } from '../schedule/schedule';
import { HOUR_MS, MINUTE_MS, type Instant } from '../time/instant';

const USAGE_WINDOW_MS = 24 * HOUR_MS;

export interface AsNeededUsage {
  lastTakenAt: Instant | null;
  countInLast24Hours: number;
}

export type ExceededLimit =
  | { kind: 'maxDoses'; doseCount: number; maxDoseCount: number }
  | { kind: 'minInterval'; intervalMinutes: number; minIntervalMinutes: number };

function countInWindow(intakeTimes: readonly Instant[], windowEnd: Instant): number {
  return intakeTimes.filter((takenAt) => takenAt <= windowEnd && windowEnd - takenAt < USAGE_WINDOW_MS).length;
}

/** `intakeTimes` holds every taken or late dose of the medication, scheduled ones included. */
export function getAsNeededUsage(intakeTimes: readonly Instant[], now: Instant): AsNeededUsage {
  return {
    lastTakenAt: intakeTimes.length === 0 ? null : Math.max(...intakeTimes),
    countInLast24Hours: countInWindow(intakeTimes, now),
  };
}

/** Returns the user's own limits that one more dose at `takenAt` would exceed. A backdated dose counts both ways. */
export function listExceededLimits(
  { maxDosesPer24Hours, minIntervalMinutes }: AsNeededRule,
  intakeTimes: readonly Instant[],
  takenAt: Instant,
): ExceededLimit[] {
  const exceededLimits: ExceededLimit[] = [];

  const allTimes = [...intakeTimes, takenAt];
  const windowEnds = allTimes.filter((time) => time >= takenAt && time - takenAt < USAGE_WINDOW_MS);
  const doseCount = Math.max(...windowEnds.map((windowEnd) => countInWindow(allTimes, windowEnd)));
  if (maxDosesPer24Hours !== null && doseCount > maxDosesPer24Hours) {
    exceededLimits.push({ kind: 'maxDoses', doseCount, maxDoseCount: maxDosesPer24Hours });
  }

  const intervalMinutes = Math.round(Math.min(...intakeTimes.map((time) => Math.abs(takenAt - time))) / MINUTE_MS);
  if (minIntervalMinutes !== null && intervalMinutes < minIntervalMinutes) {
    exceededLimits.push({ kind: 'minInterval', intervalMinutes, minIntervalMinutes });
  }
  return exceededLimits;
}
