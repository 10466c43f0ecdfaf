import type { Dose } from '../dose/dose';
import type { ClockTime } from '../time/clockTime';
import { HOUR_MS, type Instant } from '../time/instant';
import { createWeekdayMask, hasWeekday, type WeekdayMask } from '../time/weekdays';
import { groupBy, sumBy, type NonEmptyArray } from '../collections';
import type { Frequency, UpcomingDose } from './repeats';

const WEEK_MS = 7 * 24 * HOUR_MS;

/** One request that names its doses. A repeat holds the doses of its first firing. */
export interface DoseReminder {
  frequency: Frequency;
  weekday: number;
  doses: NonEmptyArray<Dose>;
  /** Whether the person can have further doses at a firing, which another request covers. */
  isPartial: boolean;
}

/** Requests of one frequency for one person and one time. */
export interface ReminderGroup {
  personId: string;
  time: ClockTime;
  firstDoseAt: Instant;
  reminders: DoseReminder[];
  /** The requests that name one weekday alone. */
  remindersByWeekday: Map<number, NonEmptyArray<DoseReminder>>;
  weekdayMask: WeekdayMask;
  /** The doses in the coming week plus the days on which a check repeat would fire for nothing. */
  firingCountInWeek: number;
}

/** Returns a request for each date of `upcoming`, which is in chronological order. */
function listFirings(frequency: Frequency, upcoming: readonly UpcomingDose[], otherMask: WeekdayMask): DoseReminder[] {
  const firings: DoseReminder[] = [];
  let lastFiring: DoseReminder | undefined;
  for (const { dose, weekday } of upcoming) {
    if (lastFiring?.doses[0].date === dose.date) {
      lastFiring.doses.push(dose);
    } else {
      lastFiring = { frequency, weekday, doses: [dose], isPartial: hasWeekday(otherMask, weekday) };
      firings.push(lastFiring);
    }
  }
  return firings;
}

function getMask(upcoming: readonly UpcomingDose[]): WeekdayMask {
  return upcoming.reduce((mask, { weekday }) => mask | (1 << weekday), 0);
}

/** `otherMask` holds the weekdays on which the person has doses at this time outside `upcoming`. */
function createGroup(
  frequency: Frequency,
  upcoming: UpcomingDose[],
  otherMask: WeekdayMask,
  now: Instant,
): ReminderGroup[] {
  const firings = listFirings(frequency === 'once' ? 'once' : 'weekly', upcoming, otherMask);
  const [firstFiring] = firings;
  if (firstFiring === undefined) return [];
  const [{ personId, time, scheduledAt }] = firstFiring.doses;
  const remindersByWeekday = groupBy(firings, ({ weekday }) => weekday);
  const firingsInWeek = firings.filter(({ doses }) => doses[0].scheduledAt <= now + WEEK_MS);
  return [
    {
      personId,
      time,
      firstDoseAt: scheduledAt,
      reminders: frequency === 'daily' ? [{ ...firstFiring, frequency, isPartial: otherMask !== 0 }] : firings,
      remindersByWeekday,
      weekdayMask: createWeekdayMask([...remindersByWeekday.keys()]),
      firingCountInWeek: 7 + sumBy(firingsInWeek, ({ doses }) => doses.length - 1),
    },
  ];
}

interface Groupings {
  /** One repeat names all of a person's repeating doses at a time. */
  merged: ReminderGroup[];
  /** Daily doses have a repeat of their own where that takes fewer requests. */
  compact: ReminderGroup[];
}

/**
 * Groups `upcomingDoses`, which are in chronological order, by person, time and frequency. Doses that cannot repeat get
 * one-shots beside the repeat, which therefore goes on when they run out. Groups are ordered by their first dose.
 */
export function groupReminders(upcomingDoses: readonly UpcomingDose[], now: Instant): Groupings {
  const groupings: Groupings = { merged: [], compact: [] };
  const dosesByPersonAndTime = [...groupBy(upcomingDoses, ({ dose }) => dose.personId).values()].flatMap(
    (personDoses) => [...groupBy(personDoses, ({ dose }) => dose.time).values()],
  );

  for (const upcoming of dosesByPersonAndTime) {
    const oneShots = upcoming.filter(({ frequency }) => frequency === 'once');
    const dailyRepeats = upcoming.filter(({ frequency }) => frequency === 'daily');
    const weeklyRepeats = upcoming.filter(({ frequency }) => frequency === 'weekly');
    const allRepeats = upcoming.filter(({ frequency }) => frequency !== 'once');
    const oneShotMask = getMask(oneShots);
    const split = [
      ...createGroup('daily', dailyRepeats, oneShotMask | getMask(weeklyRepeats), now),
      ...createGroup('weekly', weeklyRepeats, oneShotMask | getMask(dailyRepeats), now),
    ];
    const merged = split.length > 1 ? createGroup('weekly', allRepeats, oneShotMask, now) : split;
    const isSplitCheaper = countReminders(split) < countReminders(merged);
    const once = createGroup('once', oneShots, getMask(allRepeats), now);
    groupings.merged.push(...merged, ...once);
    groupings.compact.push(...(isSplitCheaper ? split : merged), ...once);
  }

  groupings.compact.sort((first, second) => first.firstDoseAt - second.firstDoseAt);
  return groupings;
}

export function countReminders(groups: readonly ReminderGroup[]): number {
  return sumBy(groups, (group) => group.reminders.length);
}
