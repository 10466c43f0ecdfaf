import type { ClockTime } from '../time/clockTime';
import { EVERY_DAY, hasWeekday, listWeekdays, type WeekdayMask } from '../time/weekdays';
import { groupBy } from '../collections';
import { countReminders, type DoseReminder, type ReminderGroup } from './groupReminders';

/** A group is named in full when it needs at most this many requests for each firing in the coming week. */
const MAX_REQUESTS_PER_FIRING = 2;

const WEEKDAYS_BY_MASK = Array.from({ length: EVERY_DAY + 1 }, (_, mask) => listWeekdays(mask, 0));
const getWeekdays = (mask: WeekdayMask): number[] => WEEKDAYS_BY_MASK[mask] ?? [];

/** The requests at one clock time. Doses outside `namedGroups` and `namedWeekdays` share one check repeat. */
interface TimeAllocation {
  time: ClockTime;
  namedGroups: ReminderGroup[];
  otherGroups: ReminderGroup[];
  namedWeekdays: WeekdayMask;
}

/** A repeat that names no medication. */
export interface CheckReminder {
  time: ClockTime;
  /** Null for a daily repeat. */
  weekday: number | null;
  personIds: string[];
}

export interface Allocation {
  named: DoseReminder[];
  checks: CheckReminder[];
  /** Groups at the times for which not even a check repeat fits. */
  uncovered: ReminderGroup[];
}

function listCheckWeekdays({ otherGroups, namedWeekdays }: TimeAllocation): (number | null)[] {
  const mask = otherGroups.reduce((union, group) => union | group.weekdayMask, 0) & ~namedWeekdays;
  const weekdays = getWeekdays(mask);
  // A daily repeat cannot skip the weekdays that are named.
  return weekdays.length > 1 && namedWeekdays === 0 ? [null] : weekdays;
}

function listNamedReminders({ namedGroups, otherGroups, namedWeekdays }: TimeAllocation): DoseReminder[] {
  const weekdays = getWeekdays(namedWeekdays);
  return [
    ...namedGroups.flatMap((group) => group.reminders),
    ...otherGroups.flatMap((group) => weekdays.flatMap((weekday) => group.remindersByWeekday.get(weekday) ?? [])),
  ];
}

function listChecks(allocation: TimeAllocation): CheckReminder[] {
  return listCheckWeekdays(allocation).map((weekday) => {
    const groups = allocation.otherGroups.filter((group) => weekday === null || hasWeekday(group.weekdayMask, weekday));
    return { time: allocation.time, weekday, personIds: [...new Set(groups.map((group) => group.personId))].sort() };
  });
}

function countRequests(allocation: TimeAllocation): number {
  let count = countReminders(allocation.namedGroups) + listCheckWeekdays(allocation).length;
  for (const weekday of getWeekdays(allocation.namedWeekdays)) {
    for (const group of allocation.otherGroups) count += group.remindersByWeekday.get(weekday)?.length ?? 0;
  }
  return count;
}

const getRequestsPerFiring = (group: ReminderGroup): number => group.reminders.length / group.firingCountInWeek;

/**
 * Shares `requestBudget` among `groups`, which are ordered by their first dose. When they do not all fit, each time
 * gets a check repeat, earliest first; then the groups that are cheap to name are named; and the rest of the budget
 * names the weekdays of the soonest doses. Every log plans again, so that last part moves along with the user.
 */
export function allocateRequests(groups: readonly ReminderGroup[], requestBudget: number): Allocation {
  if (countReminders(groups) <= requestBudget) {
    return { named: groups.flatMap((group) => group.reminders), checks: [], uncovered: [] };
  }
  const allocations = new Map<ClockTime, TimeAllocation>();
  for (const [time, otherGroups] of [...groupBy(groups, (group) => group.time)].slice(0, requestBudget)) {
    allocations.set(time, { time, namedGroups: [], otherGroups, namedWeekdays: 0 });
  }
  let freeCount = requestBudget - allocations.size;

  function changeIfAffordable(time: ClockTime, getChange: (current: TimeAllocation) => Partial<TimeAllocation>): void {
    const current = allocations.get(time);
    if (current === undefined) return;
    const changed = { ...current, ...getChange(current) };
    const addedCount = countRequests(changed) - countRequests(current);
    if (addedCount > freeCount) return;
    freeCount -= addedCount;
    allocations.set(time, changed);
  }

  const cheapGroups = groups
    .filter((group) => getRequestsPerFiring(group) <= MAX_REQUESTS_PER_FIRING)
    .sort((first, second) => getRequestsPerFiring(first) - getRequestsPerFiring(second));
  for (const group of cheapGroups) {
    changeIfAffordable(group.time, ({ namedGroups, otherGroups }) => ({
      namedGroups: [...namedGroups, group],
      otherGroups: otherGroups.filter((other) => other !== group),
    }));
  }

  const soonestReminders = [...allocations.values()]
    .flatMap(({ otherGroups }) => otherGroups.flatMap((group) => [...group.remindersByWeekday.values()]))
    .map((reminders) => reminders[0])
    .sort((first, second) => first.doses[0].scheduledAt - second.doses[0].scheduledAt);
  for (const { weekday, doses } of soonestReminders) {
    if (freeCount === 0) break;
    changeIfAffordable(doses[0].time, ({ namedWeekdays }) => ({ namedWeekdays: namedWeekdays | (1 << weekday) }));
  }

  return {
    named: [...allocations.values()].flatMap(listNamedReminders),
    checks: [...allocations.values()].flatMap(listChecks),
    uncovered: groups.filter((group) => !allocations.has(group.time)),
  };
}
