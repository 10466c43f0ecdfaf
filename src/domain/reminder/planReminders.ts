import { isOutstanding, type Dose, type DoseRecord } from '../dose/dose';
import { listDoses } from '../dose/listDoses';
import type { Medication } from '../medication/medication';
import type { Person } from '../person/person';
import type { SlotVersion } from '../schedule/slotVersion';
import type { Settings } from '../settings/settings';
import { addDays, getEarlierDate, getWeekday, type DateRange } from '../time/calendarDate';
import type { ClockTime } from '../time/clockTime';
import type { DateFormatter } from '../time/dateFormatter';
import { toCalendarDate, type Instant } from '../time/instant';
import { allocateRequests, type Allocation } from './allocateRequests';
import { groupBy } from '../collections';
import {
  createCheckRequest,
  createCoverageRequest,
  createDoseRequests,
  createLaterRequest,
  createSupplyRequest,
  createTestRequest,
} from './createRequests';
import { listLaterReminders, type Snooze } from './followUps';
import { countReminders, groupReminders } from './groupReminders';
import { lookBeyondHorizon } from './horizon';
import type { TextContext } from './notificationContent';
import type { NotificationRequest } from './notificationRequest';
import { findRepeats, getHorizonEnd, type UpcomingDose } from './repeats';
import { getNoticeInstant, type Shortage, type SupplyNotice } from './supplyNotices';

/** iOS keeps 64 requests and Android rejects the 501st alarm. */
export const REQUEST_LIMITS = { ios: 60, android: 400 };

/** Kept for the coverage notice, snoozes, the next low-supply notice and the next follow-ups, in that order. */
const RESERVED_REQUEST_COUNT = 8;

export interface PlanInput {
  people: readonly Pick<Person, 'id' | 'name' | 'areRemindersOn'>[];
  medications: readonly Pick<Medication, 'id' | 'personId' | 'areRemindersOn'>[];
  /** `slotVersions` and `records` must cover `getPlanRange(snoozes, now)`. */
  slotVersions: readonly SlotVersion[];
  records: readonly DoseRecord[];
  snoozes: readonly Snooze[];
  /** The shortages that the user has not yet been told about. */
  shortages: readonly Shortage[];
  settings: Pick<Settings, 'areRemindersOn' | 'followUpMinutes' | 'areNamesHidden'>;
  testReminderAt: Instant | null;
  formatter: DateFormatter;
  now: Instant;
  requestLimit: number;
}

export interface ReminderPlan {
  requests: NotificationRequest[];
  /** Whether any future dose should get a reminder. */
  hasDoses: boolean;
  /** The times at which some doses have only a repeat that names no medication, ascending. */
  checkTimes: ClockTime[];
  /** The time of the first dose without a request, or null when every dose has one. */
  coverageEndsAt: Instant | null;
  /** The next dose of each slot whose time did not fit in the limit at all. */
  uncoveredDoses: Dose[];
  supplyNotices: SupplyNotice[];
}

/** It begins yesterday, because a late evening's follow-up can still be ahead. */
export function getPlanRange(snoozes: readonly Snooze[], now: Instant): DateRange {
  const from = snoozes.map(({ dose }) => dose.date).reduce(getEarlierDate, addDays(toCalendarDate(now), -1));
  return { from, to: getHorizonEnd(now) };
}

export function getEnabledMedicationIds({
  people,
  medications,
  settings,
}: Pick<PlanInput, 'people' | 'medications' | 'settings'>): Set<string> {
  const personIds = new Set(people.filter((person) => person.areRemindersOn).map(({ id }) => id));
  const enabledMedications = medications.filter(
    ({ areRemindersOn, personId }) => settings.areRemindersOn && areRemindersOn && personIds.has(personId),
  );
  return new Set(enabledMedications.map(({ id }) => id));
}

function allocateDoseRequests(
  doses: UpcomingDose[],
  snoozeCount: number,
  { now, requestLimit }: PlanInput,
): Allocation {
  const { merged, compact } = groupReminders(doses, now);
  const timeCount = new Set(compact.map(({ time }) => time)).size;
  // Snoozes that overflow the reserve, beside the two notices, take the requests of names but never of a dose time.
  const budget = Math.min(requestLimit - RESERVED_REQUEST_COUNT, Math.max(timeCount, requestLimit - snoozeCount - 2));
  return allocateRequests(countReminders(merged) <= budget ? merged : compact, budget);
}

function listUncoveredDoses({ uncovered }: Allocation): Dose[] {
  const doses = uncovered
    .flatMap(({ reminders }) => reminders.flatMap((reminder) => reminder.doses))
    .sort((first, second) => first.scheduledAt - second.scheduledAt);
  return [...groupBy(doses, ({ slotId }) => slotId).values()].map(([first]) => first);
}

/** Returns the requests that should be pending at `now`. docs/reminders.md states the guarantees. */
export function planReminders(input: PlanInput): ReminderPlan {
  const { people, records, snoozes, settings, testReminderAt, formatter, now, requestLimit } = input;
  const personNames = settings.areNamesHidden ? null : new Map(people.map(({ id, name }) => [id, name]));
  const context: TextContext = { formatter, personNames };
  const enabledIds = getEnabledMedicationIds(input);
  const slotVersions = input.slotVersions.filter(({ medicationId }) => enabledIds.has(medicationId));
  const range = getPlanRange(snoozes, now);
  const outstandingDoses = listDoses(slotVersions, records, range).filter(isOutstanding);

  const futureDoses = outstandingDoses.filter(({ scheduledAt }) => scheduledAt > now);
  const repeats = findRepeats(slotVersions, futureDoses, now);
  const { distantDoses, firstUncoveredAt } = lookBeyondHorizon(slotVersions, repeats, range.to);
  const upcomingDoses = repeats.upcomingDoses.concat(
    distantDoses.map((dose) => ({ dose, weekday: getWeekday(dose.date), frequency: 'once' })),
  );
  const { snoozed, followUps } = listLaterReminders(outstandingDoses, snoozes, settings.followUpMinutes, now);
  const allocation = allocateDoseRequests(upcomingDoses, snoozed.length, input);
  const uncoveredDoses = listUncoveredDoses(allocation);
  const coverageEnd = Math.min(uncoveredDoses[0]?.scheduledAt ?? Infinity, firstUncoveredAt ?? Infinity);
  const coverageEndsAt = coverageEnd === Infinity ? null : coverageEnd;

  const requests = [
    ...createDoseRequests(allocation.named, context),
    ...allocation.checks.map((check) => createCheckRequest(check, context)),
  ];
  if (coverageEndsAt !== null) requests.push(createCoverageRequest(coverageEndsAt));
  if (testReminderAt !== null && testReminderAt > now) requests.push(createTestRequest(testReminderAt));

  function addWhileFree<Item>(items: readonly Item[], createRequest: (item: Item) => NotificationRequest): Item[] {
    const addedItems = items.slice(0, requestLimit - requests.length);
    requests.push(...addedItems.map(createRequest));
    return addedItems;
  }
  const shortages = input.shortages.filter(({ medicationId }) => enabledIds.has(medicationId));
  const notices = [...groupBy(shortages, (shortage) => getNoticeInstant(shortage, now))].sort(
    ([first], [second]) => first - second,
  );
  addWhileFree(snoozed, (reminder) => createLaterRequest('snooze', reminder, context));
  const nextNotices = addWhileFree(notices.slice(0, 1), (notice) => createSupplyRequest(...notice, context));
  addWhileFree(followUps, (reminder) => createLaterRequest('followUp', reminder, context));
  const laterNotices = addWhileFree(notices.slice(1), (notice) => createSupplyRequest(...notice, context));

  const supplyNotices = [...nextNotices, ...laterNotices].flatMap(([remindAt, noticeShortages]) =>
    noticeShortages.map(({ medicationId }) => ({ medicationId, remindAt })),
  );
  const checkTimes = [...new Set(allocation.checks.map(({ time }) => time))].sort();
  return { requests, hasDoses: upcomingDoses.length > 0, checkTimes, coverageEndsAt, uncoveredDoses, supplyNotices };
}
