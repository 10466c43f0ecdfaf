import { deferResponse, listDeferredResponses } from '../../database/notificationResponseRepository';
import type { NotificationResponse } from '../../services/notificationScheduler';
import type { CoreServices } from '../../services/services';

/** Restarts the runtime, so that `Date` uses the new time zone. `response` is kept for `listWaitingResponses`. */
export async function reloadForTimeZone(
  { clock, database, device }: CoreServices,
  response: NotificationResponse | null,
): Promise<void> {
  try {
    // With no response, this still waits for the writes that are queued.
    await database.write(async (sql) => {
      if (response !== null) await deferResponse(sql, response, clock.getNow());
    });
  } finally {
    await device.reloadApp();
  }
}

/** Returns the responses that arrived before the screens were mounted. */
export async function listWaitingResponses({ database, notifications }: CoreServices): Promise<NotificationResponse[]> {
  const deferredResponses = await database.read(listDeferredResponses);
  const launchResponse = notifications.takeLaunchResponse();
  return launchResponse === null ? deferredResponses : [...deferredResponses, launchResponse];
}
