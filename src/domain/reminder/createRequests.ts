import type { Instant } from '../time/instant';
import type { CheckReminder } from './allocateRequests';
import { groupBy, type NonEmptyArray } from '../collections';
import type { LaterReminder } from './followUps';
import type { DoseReminder } from './groupReminders';
import {
  createCheckContent,
  createContent,
  createDoseContent,
  createSupplyContent,
  type TextContext,
} from './notificationContent';
import type { NotificationRequest, NotificationTrigger } from './notificationRequest';
import type { Shortage } from './supplyNotices';
import { createWallClockTrigger, getTriggerKey } from './trigger';

export const COVERAGE_IDENTIFIER = 'coverage';

function getDoseTrigger({ frequency, weekday, doses: [{ date, time }] }: DoseReminder): NotificationTrigger {
  if (frequency === 'daily') return { kind: 'daily', time };
  return frequency === 'weekly' ? { kind: 'weekly', weekday, time } : { kind: 'once', date, time };
}

/** Reminders of one person that have the same trigger become one request. */
export function createDoseRequests(reminders: readonly DoseReminder[], context: TextContext): NotificationRequest[] {
  const getIdentifier = (reminder: DoseReminder): string =>
    `dose/${reminder.doses[0].personId}/${getTriggerKey(getDoseTrigger(reminder))}`;
  return [...groupBy(reminders, getIdentifier)].map(([identifier, [first, ...others]]) => ({
    identifier,
    trigger: getDoseTrigger(first),
    ...createDoseContent(
      [...first.doses, ...others.flatMap(({ doses }) => doses)],
      first.frequency === 'once' ? 'oneShot' : 'repeat',
      context,
      first.isPartial,
    ),
  }));
}

export function createCheckRequest(
  { time, weekday, personIds }: CheckReminder,
  context: TextContext,
): NotificationRequest {
  const trigger: NotificationTrigger = weekday === null ? { kind: 'daily', time } : { kind: 'weekly', weekday, time };
  return { identifier: `check/${getTriggerKey(trigger)}`, trigger, ...createCheckContent(time, personIds, context) };
}

export function createLaterRequest(
  kind: 'snooze' | 'followUp',
  { doses, remindAt, isSnoozed }: LaterReminder,
  context: TextContext,
): NotificationRequest {
  const [{ personId, date, time }] = doses;
  const trigger: NotificationTrigger = isSnoozed
    ? { kind: 'instant', instant: remindAt }
    : createWallClockTrigger(remindAt);
  const identifier = `${kind}/${personId}/${date}/${time}${isSnoozed ? `/${remindAt}` : ''}`;
  return { identifier, trigger, ...createDoseContent(doses, kind, context) };
}

export function getSupplyIdentifier(remindAt: Instant): string {
  return `supply/${remindAt}`;
}

/** The trigger is absolute, because the stored instant tells later whether the notice was delivered. */
export function createSupplyRequest(
  remindAt: Instant,
  shortages: NonEmptyArray<Shortage>,
  context: TextContext,
): NotificationRequest {
  const trigger: NotificationTrigger = { kind: 'instant', instant: remindAt };
  return { identifier: getSupplyIdentifier(remindAt), trigger, ...createSupplyContent(shortages, context) };
}

export function createCoverageRequest(coverageEndsAt: Instant): NotificationRequest {
  const content = createContent(
    'Open the app to keep reminders coming',
    'A dose may be due. Some reminders stop here.',
  );
  return { identifier: COVERAGE_IDENTIFIER, trigger: createWallClockTrigger(coverageEndsAt), ...content };
}

export function createTestRequest(remindAt: Instant): NotificationRequest {
  const content = createContent('This is a test reminder', 'Reminders can reach you on this phone.');
  return { identifier: 'test', trigger: { kind: 'instant', instant: remindAt }, ...content };
}
