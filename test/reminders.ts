import { syncReminders } from '../src/actions/reminders/syncReminders';
import { toLocalDateTime } from '../src/domain/time/instant';
import { acceptDisclaimer, addPerson } from './builders';
import { createTestServices } from './createTestServices';

/** Returns services with every notification permission granted, and the id of a person named Mom. */
export async function createReminderServices(options = {}) {
  const services = createTestServices({ now: '2027-01-14T07:00', ...options });
  services.notificationSystem.setPermissions({ notifications: 'granted', canScheduleExactAlarms: true });
  await acceptDisclaimer(services);
  return { services, personId: await addPerson(services) };
}

const replaceNoBreakSpaces = (text) => text.replaceAll('\u00A0', ' ');

/** Moves the clock without running the app, and returns each delivery with its local time as `at`. */
export function collectDeliveries({ clock, notificationSystem }, until) {
  const deliveries = [];
  const unsubscribe = notificationSystem.subscribeToDeliveries(({ deliveredAt, title, body, ...rest }) => {
    const { date, time } = toLocalDateTime(deliveredAt);
    deliveries.push({
      ...rest,
      at: `${date}T${time}`,
      title: replaceNoBreakSpaces(title),
      body: replaceNoBreakSpaces(body),
    });
  });
  clock.setNow(until);
  unsubscribe();
  return deliveries;
}

/** Syncs, and then does as `collectDeliveries`. */
export async function syncAndCollect(services, until) {
  const { error } = await syncReminders(services);
  if (error) throw error;
  return collectDeliveries(services, until);
}

/** Returns the times of the deliveries that announce a dose. */
export const listDoseTimes = (deliveries) =>
  deliveries.filter(({ title }) => title.startsWith('Time for')).map(({ at }) => at);

/** Taps the oldest delivered notification or one of its buttons. */
export function respondToOldest({ notificationSystem }, action) {
  notificationSystem.respond(notificationSystem.listDelivered()[0].identifier, action);
}

/** Does as `respondToOldest` while no listener is subscribed, and returns the response. */
export function takeResponse(services, action) {
  respondToOldest(services, action);
  return services.notifications.takeLaunchResponse();
}

/** Returns `count` clock times, 15 minutes apart from 08:00 on. */
export const listQuarterHours = (count) =>
  Array.from({ length: count }, (_, index) => new Date((32 + index) * 15 * 60_000).toISOString().slice(11, 16));
