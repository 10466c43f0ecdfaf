import { addTally, createTally, PLATFORMS, type Failure, type SimulationResult, type Tally } from './tally';

function getUnnamedShare({ unnamedReminderCount, doseCount }: Tally): number {
  return doseCount === 0 ? 0 : Number((unnamedReminderCount / doseCount).toFixed(4));
}

export function formatJsonReport({ tallies, failures }: SimulationResult): string {
  const total = createTally();
  for (const platform of PLATFORMS) addTally(total, tallies[platform]);
  return JSON.stringify({
    ...total,
    maxPendingCount: { ios: tallies.ios.maxPendingCount, android: tallies.android.maxPendingCount },
    unnamedShare: { ios: getUnnamedShare(tallies.ios), android: getUnnamedShare(tallies.android) },
    failedSeeds: [...new Set(failures.map(({ seed }) => seed))],
    systems: tallies,
  });
}

export function formatTextReport({ tallies: { ios, android } }: SimulationResult): string {
  const formatShare = (tally: Tally): string => `${(getUnnamedShare(tally) * 100).toFixed(1)}%`;
  const rows = [
    ['', 'iOS', 'Android'],
    ...(Object.keys(ios) as (keyof Tally)[]).map((key) => [key, String(ios[key]), String(android[key])]),
    ['unnamedShare', formatShare(ios), formatShare(android)],
  ];
  return rows
    .map((row) => row.map((cell, index) => (index === 0 ? cell.padEnd(26) : cell.padStart(10))).join(''))
    .join('\n');
}

export function formatFailure({ seed, platform, events }: Failure): string {
  return [`Seed ${seed} failed on ${platform}. Repeat it with --seed ${seed} --household-count 1.`, ...events].join(
    '\n  ',
  );
}
