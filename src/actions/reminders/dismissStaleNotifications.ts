import { listDoses } from '../../domain/dose/listDoses';
import { COVERAGE_IDENTIFIER } from '../../domain/reminder/createRequests';
import { getPayloadDate, listCheckedDoses, matchPayloadDoses, parsePayload } from '../../domain/reminder/payload';
import { addDays } from '../../domain/time/calendarDate';
import { toCalendarDate } from '../../domain/time/instant';
import type { DeliveredNotification, NotificationScheduler } from '../../services/notificationScheduler';
import type { ReminderData } from './readReminderData';

/**
 * Returns a function that tells whether a notification is no longer true or shows names which are now hidden. A
 * reminder from before yesterday is stale too, so that nobody takes an old dose because of it.
 */
export function createStalenessCheck(data: ReminderData): (notification: DeliveredNotification) => boolean {
  const { settings, spentNotices, slotVersions, records, now } = data;
  const today = toCalendarDate(now);
  const yesterday = addDays(today, -1);
  const recentDoses = listDoses(slotVersions, records, { from: yesterday, to: addDays(today, 1) });

  return (notification) => {
    const payload = parsePayload(notification.payload);
    if (payload.kind === 'message') return notification.identifier === COVERAGE_IDENTIFIER;
    if (payload.hasNames && settings.areNamesHidden) return true;
    if (payload.kind === 'supply') {
      return !payload.medicationIds.every((id) => spentNotices.some(({ medicationId }) => medicationId === id));
    }
    const date = getPayloadDate(payload, notification.deliveredAt);
    if (payload.kind === 'check') return listCheckedDoses(payload, date, recentDoses).length === 0;
    const { current } = matchPayloadDoses(payload, date, recentDoses);
    if (!payload.shouldAskWhen) return current.length < payload.slots.length;
    // "When was it taken?" names no dose and can be about any date, so its age counts from its delivery.
    return date < yesterday ? toCalendarDate(notification.deliveredAt) < yesterday : current.length === 0;
  };
}

export async function dismissStaleNotifications(
  notifications: NotificationScheduler,
  data: ReminderData,
): Promise<void> {
  for (const { identifier } of (await notifications.listDelivered()).filter(createStalenessCheck(data))) {
    await notifications.dismiss(identifier);
  }
}
