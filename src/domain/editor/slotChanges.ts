import { listPresetTimes, type TimePreset } from '../schedule/presets';
import { addClockMinutes, getHour, getMinute, type ClockTime } from '../time/clockTime';
import { compareDisplayTimes, PERIODS, type Period } from '../time/period';
import { EVERY_DAY } from '../time/weekdays';
import type { ScheduleValues, SlotValues } from './editorValues';
import { getDefaultQuantityText } from './numberText';

export interface SlotDefaults {
  defaultTimes: Record<Period, ClockTime>;
  createId: () => string;
}

const MINUTES_PER_DAY = 24 * 60;

function createDefaultSlot({ unit }: ScheduleValues): Omit<SlotValues, 'id' | 'time'> {
  return { quantity: getDefaultQuantityText(unit), weekdayMask: 0, alternateQuantity: '' };
}

/** Returns the shorter way around the clock face. */
function countMinutesApart(first: ClockTime, second: ClockTime): number {
  const minuteCount = Math.abs((getHour(first) - getHour(second)) * 60 + getMinute(first) - getMinute(second));
  return Math.min(minuteCount, MINUTES_PER_DAY - minuteCount);
}

/**
 * Returns, for each of `times`, the candidate that it continues, pairing the nearest times first. An evening quantity
 * thus stays in the evening, and a slot keeps its id, so a dose that was logged today does not come due again.
 */
export function matchByTime<Candidate extends { time: ClockTime }>(
  times: readonly ClockTime[],
  candidates: readonly Candidate[],
): (Candidate | undefined)[] {
  const pairs = times
    .flatMap((time, index) =>
      candidates.map((candidate) => ({ index, candidate, minuteCount: countMinutesApart(time, candidate.time) })),
    )
    .sort((first, second) => first.minuteCount - second.minuteCount);
  const matches = times.map((): Candidate | undefined => undefined);
  for (const { index, candidate } of pairs) {
    if (matches[index] === undefined && !matches.includes(candidate)) matches[index] = candidate;
  }
  return matches;
}

/** Slots that share a time on different weekdays move together, so that each day gets every time of the preset. */
export function applyPreset(
  schedule: ScheduleValues,
  preset: TimePreset,
  { defaultTimes, createId }: SlotDefaults,
  firstTime = schedule.hourly?.firstTime ?? schedule.slots[0]?.time ?? defaultTimes.morning,
): ScheduleValues {
  const times = listPresetTimes(preset, defaultTimes, firstTime);
  const groups = [...new Set(schedule.slots.map(({ time }) => time))].map((time) => ({
    time,
    slots: schedule.slots.filter((slot) => slot.time === time),
  }));
  const matches = matchByTime(times, groups);
  const templates = groups[0]?.slots ?? [createDefaultSlot(schedule)];
  return {
    ...schedule,
    slots: times.flatMap((time, index) => {
      const slots = matches[index]?.slots ?? templates.map((template) => ({ ...template, id: createId() }));
      return slots.map((slot) => ({ ...slot, time }));
    }),
    hourly: preset.kind === 'everyHours' ? { hourCount: preset.hourCount, firstTime } : null,
  };
}

export function changeSlot(schedule: ScheduleValues, slotId: string, changes: Partial<SlotValues>): ScheduleValues {
  return {
    ...schedule,
    slots: schedule.slots.map((slot) => (slot.id === slotId ? { ...slot, ...changes } : slot)),
    hourly: changes.time === undefined ? schedule.hourly : null,
  };
}

export function removeSlot(schedule: ScheduleValues, slotId: string): ScheduleValues {
  return { ...schedule, slots: schedule.slots.filter(({ id }) => id !== slotId), hourly: null };
}

/** Returns the next default time after the latest slot, or else the hour after it. */
function suggestTime(slots: readonly SlotValues[], defaultTimes: SlotDefaults['defaultTimes']): ClockTime {
  const latestTime = slots
    .map(({ time }) => time)
    .sort(compareDisplayTimes)
    .at(-1);
  if (latestTime === undefined) return defaultTimes.morning;
  const laterDefault = PERIODS.map((period) => defaultTimes[period]).find(
    (time) => compareDisplayTimes(time, latestTime) > 0,
  );
  return laterDefault ?? addClockMinutes(latestTime, 60);
}

/** Adds a later time with the quantity and days of the last slot. */
export function addSlot(schedule: ScheduleValues, { defaultTimes, createId }: SlotDefaults): ScheduleValues {
  const { slots } = schedule;
  const slot = {
    ...(slots.at(-1) ?? createDefaultSlot(schedule)),
    id: createId(),
    time: suggestTime(slots, defaultTimes),
  };
  return { ...schedule, slots: [...slots, slot], hourly: null };
}

/** Returns the last slot moved to the weekdays that have no dose at its time, or null when there is no such day. */
export function getOtherDaysSlot({ pattern, slots }: ScheduleValues): SlotValues | null {
  const lastSlot = slots.at(-1);
  if (pattern.kind !== 'weekdays' || lastSlot === undefined || lastSlot.weekdayMask === 0) return null;
  const weekdayMask = slots
    .filter(({ time }) => time === lastSlot.time)
    .reduce((mask, slot) => mask & ~slot.weekdayMask, EVERY_DAY);
  return weekdayMask === 0 ? null : { ...lastSlot, weekdayMask };
}
