import { listPresetTimes } from '../schedule/presets';
import { addClockMinutes, createClockTime, isClockTime, type ClockTime } from '../time/clockTime';
import { compareDisplayTimes, type Period } from '../time/period';
import type { DailyTiming, DoseTime, NamedTime } from './parsedDirections';

type DefaultTimes = Record<Period, ClockTime>;

const NOON = createClockTime(12, 0);
const DINNER_TIME = createClockTime(18, 0);
const BEDTIME = createClockTime(22, 0);
const FIVE_TIMES_A_DAY = [7, 11, 15, 19, 23].map((hour) => createClockTime(hour, 0));

function getClockTime(time: DoseTime, { morning, afternoon, evening }: DefaultTimes): ClockTime {
  if (isClockTime(time)) return time;
  const clockTimes: Record<NamedTime, ClockTime> = {
    morning,
    breakfast: morning,
    noon: NOON,
    lunch: NOON,
    afternoon,
    dinner: DINNER_TIME,
    evening,
    night: evening,
    bedtime: compareDisplayTimes(evening, BEDTIME) > 0 ? evening : BEDTIME,
  };
  return clockTimes[time];
}

/** Returns null for a frequency that has no customary times, such as 7 times a day. */
export function listClockTimes(timing: DailyTiming, defaultTimes: DefaultTimes): ClockTime[] | null {
  if (timing.kind === 'times') return timing.times.map((time) => getClockTime(time, defaultTimes));
  if (timing.kind === 'hours') {
    const { hourCount } = timing;
    const isPreset = hourCount === 4 || hourCount === 6 || hourCount === 8 || hourCount === 12;
    if (isPreset) return listPresetTimes({ kind: 'everyHours', hourCount }, defaultTimes);
    return Array.from({ length: 24 / hourCount }, (_, index) =>
      addClockMinutes(defaultTimes.morning, Math.round(index * hourCount * 60)),
    );
  }
  const doseCount = timing.timesPerDay;
  const isPreset = doseCount === 1 || doseCount === 2 || doseCount === 3 || doseCount === 4;
  if (isPreset) return listPresetTimes({ kind: 'timesPerDay', doseCount }, defaultTimes);
  return doseCount === FIVE_TIMES_A_DAY.length ? FIVE_TIMES_A_DAY : null;
}
