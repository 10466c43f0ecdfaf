import type { Dose } from '../dose/dose';
import type { Recurrence, SlotVersion } from '../schedule/slotVersion';
import { addDays, getWeekday, listDates, type CalendarDate } from '../time/calendarDate';
import { toCalendarDate, toInstant, type Instant } from '../time/instant';
import { createWeekdayMask, EVERY_DAY, hasWeekday, listWeekdays, type WeekdayMask } from '../time/weekdays';
import { groupBy } from '../collections';

const HORIZON_WEEK_COUNT = 5;

export type Frequency = 'daily' | 'weekly' | 'once';

/** An unlogged future dose. The first firing of a repeat on each weekday stands for the later ones. */
export interface UpcomingDose {
  dose: Dose;
  weekday: number;
  frequency: Frequency;
}

export interface Repeats {
  /** In chronological order. */
  upcomingDoses: UpcomingDose[];
  /** The weekdays on which a slot version is covered with no end. */
  masks: Map<SlotVersion, WeekdayMask>;
}

/** Returns the last date on which every dose gets a request. */
export function getHorizonEnd(now: Instant): CalendarDate {
  return addDays(toCalendarDate(now), 7 * HORIZON_WEEK_COUNT);
}

/** Returns the weekdays on which `recurrence` has a dose in every week. */
function getWeeklyMask(recurrence: Recurrence): WeekdayMask {
  switch (recurrence.kind) {
    case 'weekdays':
      return recurrence.weekdayMask;
    case 'interval':
      if (recurrence.intervalDayCount === 1) return EVERY_DAY;
      return recurrence.intervalDayCount === 7 ? createWeekdayMask([getWeekday(recurrence.anchorDate)]) : 0;
    case 'cycle': {
      const { anchorDate, onDayCount, offDayCount } = recurrence;
      if ((onDayCount + offDayCount) % 7 !== 0 || offDayCount >= 7) return 0;
      return createWeekdayMask(listWeekdays(EVERY_DAY, getWeekday(anchorDate)).slice(0, 7 - offDayCount));
    }
    case 'monthly':
      return 0;
  }
}

function matchesVersion(dose: Dose, { time, name, strength, quantity, unit }: SlotVersion): boolean {
  const hasSameText =
    dose.name === name && dose.strength === strength && dose.quantity === quantity && dose.unit === unit;
  // On a date when DST skips `time`, the dose has a later time and is still the same firing.
  return hasSameText && (dose.time === time || dose.scheduledAt === toInstant({ date: dose.date, time }));
}

/**
 * Finds which of `futureDoses` can use a repeating trigger. A repeat has no start, end or exception, so a weekday
 * qualifies only when each of its firings up to the horizon is an unlogged dose with the same text, and the slot
 * version then goes on unchanged.
 */
export function findRepeats(slotVersions: readonly SlotVersion[], futureDoses: readonly Dose[], now: Instant): Repeats {
  const today = toCalendarDate(now);
  const horizonEnd = getHorizonEnd(now);
  const lastWeekStart = addDays(horizonEnd, -6);
  const todayWeekday = getWeekday(today);
  const weekdaysByDate = new Map(listDates({ from: today, to: horizonEnd }).map((date) => [date, getWeekday(date)]));
  const items = futureDoses.map((dose): UpcomingDose => ({
    dose,
    weekday: weekdaysByDate.get(dose.date) ?? getWeekday(dose.date),
    frequency: 'once',
  }));
  const itemsBySlotId = groupBy(items, ({ dose }) => dose.slotId);
  const masks = new Map<SlotVersion, WeekdayMask>();
  const firstFirings = new Set<UpcomingDose>();

  for (const version of slotVersions) {
    const weeklyMask = getWeeklyMask(version.recurrence);
    if (weeklyMask === 0 || version.validUntil !== null || version.validFrom > lastWeekStart) continue;
    const matches = itemsBySlotId.get(version.slotId)?.filter(({ dose }) => matchesVersion(dose, version)) ?? [];
    const matchesByWeekday = groupBy(matches, ({ weekday }) => weekday);
    const firesToday = toInstant({ date: today, time: version.time }) > now;
    const isComplete = (weekday: number): boolean =>
      matchesByWeekday.get(weekday)?.length === HORIZON_WEEK_COUNT + Number(firesToday && weekday === todayWeekday);
    const repeatWeekdays = listWeekdays(weeklyMask, 0).filter(isComplete);
    const mask = createWeekdayMask(repeatWeekdays);
    masks.set(version, mask);

    const repeatDoses = matches.filter(({ weekday }) => hasWeekday(mask, weekday));
    for (const item of repeatDoses) item.frequency = mask === EVERY_DAY ? 'daily' : 'weekly';
    for (const item of repeatDoses.slice(0, repeatWeekdays.length)) {
      if (item.dose.time !== version.time) item.dose = { ...item.dose, time: version.time };
      firstFirings.add(item);
    }
  }
  return { upcomingDoses: items.filter((item) => item.frequency === 'once' || firstFirings.has(item)), masks };
}
