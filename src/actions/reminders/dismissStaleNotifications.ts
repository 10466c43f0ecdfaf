import { listDoses } from '../../domain/dose/listDoses';
import { COVERAGE_IDENTIFIER } from '../../domain/reminder/createRequests';
import { getPayloadDate, listCheckedDoses, matchPayloadDoses, parsePayload } from '../../domain/reminder/payload';
import { addDays } from '../../domain/time/calendarDate';
import { toCalendarDate } from '../../domain/time/instant';
import type { DeliveredNotification, NotificationScheduler } from '../../services/notificationScheduler';
import type { ReminderData } from './readReminderData';

/**
 * Removes delivered notifications that are no longer true or that show names which are now hidden. A reminder from
 * before yesterday goes too, so that nobody takes an old dose because of it; Today still lists that dose.
 */
export async function dismissStaleNotifications(
  notifications: NotificationScheduler,
  data: ReminderData,
): Promise<void> {
  const { settings, spentNotices, slotVersions, records, now } = data;
  const today = toCalendarDate(now);
  const recentDoses = listDoses(slotVersions, records, { from: addDays(today, -1), to: addDays(today, 1) });

  function isStale(notification: DeliveredNotification): boolean {
    const payload = parsePayload(notification.payload);
    if (payload.kind === 'message') return notification.identifier === COVERAGE_IDENTIFIER;
    if (payload.hasNames && settings.areNamesHidden) return true;
    if (payload.kind === 'supply') {
      return !payload.medicationIds.every((id) => spentNotices.some(({ medicationId }) => medicationId === id));
    }
    const date = getPayloadDate(payload, notification.deliveredAt);
    if (payload.kind === 'check') return listCheckedDoses(payload, date, recentDoses).length === 0;
    return matchPayloadDoses(payload, date, recentDoses).current.length < payload.slots.length;
  }

  for (const { identifier } of (await notifications.listDelivered()).filter(isStale)) {
    await notifications.dismiss(identifier);
  }
}
