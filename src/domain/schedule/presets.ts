import { addClockMinutes, type ClockTime } from '../time/clockTime';
import { compareDisplayTimes, type Period } from '../time/period';

export type TimePreset =
  { kind: 'timesPerDay'; doseCount: 1 | 2 | 3 | 4 } | { kind: 'everyHours'; hourCount: 4 | 6 | 8 | 12 };

const FOUR_TIMES_A_DAY: ClockTime[] = ['08:00', '12:00', '16:00', '20:00'];

/**
 * Returns the clock times that a preset fills in, in display order. An hourly preset counts on the clock face from
 * `firstTime`, so its times do not drift at a DST change.
 */
export function listPresetTimes(
  preset: TimePreset,
  defaultTimes: Record<Period, ClockTime>,
  firstTime = defaultTimes.morning,
): ClockTime[] {
  if (preset.kind === 'everyHours') {
    const times = Array.from({ length: 24 / preset.hourCount }, (_, index) =>
      addClockMinutes(firstTime, index * preset.hourCount * 60),
    );
    return times.sort(compareDisplayTimes);
  }
  const { morning, afternoon, evening } = defaultTimes;
  const timesByDoseCount = {
    1: [morning],
    2: [morning, evening],
    3: [morning, afternoon, evening],
    4: [...FOUR_TIMES_A_DAY],
  };
  return timesByDoseCount[preset.doseCount];
}
