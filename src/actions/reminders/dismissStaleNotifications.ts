import { readDoses } from '../../database/readDoses';
import type { Dose } from '../../domain/dose/dose';
import { COVERAGE_IDENTIFIER } from '../../domain/reminder/createRequests';
import { getPayloadDate, listCheckedDoses, matchPayloadDoses, parsePayload } from '../../domain/reminder/payload';
import type { CalendarDate } from '../../domain/time/calendarDate';
import type { DeliveredNotification } from '../../services/notificationScheduler';
import type { CoreServices } from '../../services/services';
import type { ReminderData } from './readReminderData';

/** Removes delivered notifications that are no longer true, or that show names which are now hidden. */
export async function dismissStaleNotifications(
  { database, notifications }: CoreServices,
  { settings, spentNotices }: ReminderData,
): Promise<void> {
  const dosesByDate = new Map<CalendarDate, Dose[]>();

  async function readDayDoses(date: CalendarDate): Promise<Dose[]> {
    const doses = dosesByDate.get(date) ?? (await database.read((sql) => readDoses(sql, { from: date, to: date })));
    dosesByDate.set(date, doses);
    return doses;
  }

  async function isStale(notification: DeliveredNotification): Promise<boolean> {
    const payload = parsePayload(notification.payload);
    if (payload.kind === 'message') return notification.identifier === COVERAGE_IDENTIFIER;
    if (payload.hasNames && settings.areNamesHidden) return true;
    if (payload.kind === 'supply') {
      return !payload.medicationIds.every((id) => spentNotices.some(({ medicationId }) => medicationId === id));
    }
    const date = getPayloadDate(payload, notification.deliveredAt);
    const doses = await readDayDoses(date);
    if (payload.kind === 'check') return listCheckedDoses(payload, date, doses).length === 0;
    return matchPayloadDoses(payload, date, doses).current.length < payload.slots.length;
  }

  for (const notification of await notifications.listDelivered()) {
    if (await isStale(notification)) await notifications.dismiss(notification.identifier);
  }
}
