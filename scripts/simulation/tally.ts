export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

const EMPTY_TALLY = {
  /** Unlogged doses that came due while reminders could be checked. */
  doseCount: 0,
  missedReminderCount: 0,
  falseReminderCount: 0,
  unnamedReminderCount: 0,
  avoidableUnnamedCount: 0,
  snoozeCount: 0,
  followUpCount: 0,
  /** Follow-ups that the request limit or the 7-day range left no room for. */
  unscheduledFollowUpCount: 0,
  phoneOffDoseCount: 0,
  /** Doses that a change of time zone skipped, repeated or, on Android, left at the old time until the next opening. */
  travelDoseCount: 0,
  maxPendingCount: 0,
};

export type Tally = typeof EMPTY_TALLY;

export function createTally(): Tally {
  return { ...EMPTY_TALLY };
}

export function addTally(total: Tally, tally: Tally): void {
  for (const key of Object.keys(total) as (keyof Tally)[]) {
    total[key] = key === 'maxPendingCount' ? Math.max(total[key], tally[key]) : total[key] + tally[key];
  }
}

export interface Failure {
  seed: number;
  platform: Platform;
  events: string[];
}

export interface SimulationResult {
  tallies: Record<Platform, Tally>;
  failures: Failure[];
}

export function mergeResults(results: readonly SimulationResult[]): SimulationResult {
  const tallies = { ios: createTally(), android: createTally() };
  for (const result of results) {
    for (const platform of PLATFORMS) addTally(tallies[platform], result.tallies[platform]);
  }
  return { tallies, failures: results.flatMap(({ failures }) => failures) };
}
