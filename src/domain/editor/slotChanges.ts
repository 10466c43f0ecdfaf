import { listPresetTimes, type TimePreset } from '../schedule/presets';
import { addClockMinutes, type ClockTime } from '../time/clockTime';
import { compareDisplayTimes, PERIODS, type Period } from '../time/period';
import { EVERY_DAY } from '../time/weekdays';
import type { ScheduleValues, SlotValues } from './editorValues';

export interface SlotDefaults {
  defaultTimes: Record<Period, ClockTime>;
  createId: () => string;
}

const DEFAULT_SLOT = { quantity: '1', weekdayMask: 0, alternateQuantity: '' };

/**
 * Returns, for each of `times`, the slot that it continues: the one at the same time, or else the next unmatched one.
 * A slot's id identifies its doses, so a dose that was logged today does not come due again.
 */
export function matchSlots(times: readonly ClockTime[], slots: readonly SlotValues[]): (SlotValues | undefined)[] {
  const unmatchedSlots = [...slots];
  const matchesByTime = times.map((time) => {
    const index = unmatchedSlots.findIndex((slot) => slot.time === time);
    return index === -1 ? undefined : unmatchedSlots.splice(index, 1)[0];
  });
  return matchesByTime.map((slot) => slot ?? unmatchedSlots.shift());
}

export function applyPreset(
  schedule: ScheduleValues,
  preset: TimePreset,
  { defaultTimes, createId }: SlotDefaults,
  firstTime = schedule.hourly?.firstTime ?? schedule.slots[0]?.time ?? defaultTimes.morning,
): ScheduleValues {
  const times = listPresetTimes(preset, defaultTimes, firstTime);
  const matches = matchSlots(times, schedule.slots);
  const template = schedule.slots[0] ?? DEFAULT_SLOT;
  return {
    ...schedule,
    slots: times.map((time, index) => ({ ...(matches[index] ?? { ...template, id: createId() }), time })),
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
  const slot = { ...(slots.at(-1) ?? DEFAULT_SLOT), id: createId(), time: suggestTime(slots, defaultTimes) };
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
