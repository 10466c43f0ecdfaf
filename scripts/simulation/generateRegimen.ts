import type { Random } from './random';
import { DAY_START_MINUTE, type Regimen, type Rhythm } from './regimen';

const HALF_HOURS = Array.from({ length: 48 }, (_, index) => index * 30);
const MAX_TIME_COUNT = 24;

export function generateTimes(random: Random, doseCount: number): number[] {
  return random.sample(HALF_HOURS, random.getInteger(1, Math.min(MAX_TIME_COUNT, doseCount)));
}

/** Half of the medications are daily with no end. The other half is spread over every other kind. */
function generateRhythm(random: Random): Rhythm {
  if (random.hasChance(0.5)) return { kind: 'daily' };
  return random.pick<Rhythm>([
    { kind: 'weekdays', weekdays: random.sample([0, 1, 2, 3, 4, 5, 6], random.getInteger(1, 6)) },
    { kind: 'interval', dayCount: random.pick([2, 3, 7, 14, 84]) },
    { kind: 'alternating' },
    { kind: 'cycle', onDayCount: random.getInteger(5, 21), offDayCount: random.getInteger(2, 7) },
    { kind: 'monthly', dayOfMonth: random.pick([1, 15, 29, 30, 31]) },
    { kind: 'taper', stepCount: random.getInteger(2, 5), stepDayCount: random.getInteger(2, 7) },
    { kind: 'dayCourse', dayCount: random.pick([5, 7, 10, 14, 30, 90]) },
    { kind: 'doseCourse', doseCount: random.getInteger(5, 40) },
  ]);
}

export function generateRegimen(random: Random, name: string, minutes: number[], today: number): Regimen {
  // A night time today already belongs to yesterday, and the reference does not model how a course then begins.
  const earliestDay = minutes.some((minute) => minute < DAY_START_MINUTE) ? today + 1 : today;
  const firstDay = earliestDay + (random.hasChance(0.1) ? random.getInteger(1, 40) : 0);
  return { name, rhythm: generateRhythm(random), firstDay, minutes, quantity: random.getInteger(1, 3) };
}
