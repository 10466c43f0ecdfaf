import { createContent } from '../../domain/reminder/notificationContent';
import type { NotificationContent } from '../../domain/reminder/notificationRequest';
import { getPayloadDate, parsePayload, type Payload } from '../../domain/reminder/payload';
import type { NotificationResponse } from '../../services/notificationScheduler';
import type { CoreServices } from '../../services/services';
import { describeShortfall, RESPONSE_FAILURE_MESSAGE } from './describeOutcome';
import { handleResponse } from './handleResponse';
import { syncReminders } from './syncReminders';

/** Returns a payload whose tap opens the same doses. A repeat's date must be fixed, since this one is delivered later. */
function createReplyPayload(response: NotificationResponse, shouldAskWhen: boolean): Payload {
  const payload = parsePayload(response.payload);
  if (payload.kind !== 'doses') return payload;
  return { ...payload, date: getPayloadDate(payload, response.deliveredAt), hasNames: false, shouldAskWhen };
}

/** Returns what the user must be told, or null when the button did what it says. */
async function applyAndReply(
  services: CoreServices,
  response: NotificationResponse,
): Promise<NotificationContent | null> {
  if (services.device.isTimeZoneStale()) {
    return createContent('Your time zone changed', 'Nothing was saved yet. Open the app to continue.');
  }
  const outcome = await handleResponse(services, response);
  if (outcome.kind === 'askWhen') {
    return createContent(
      'When was it taken?',
      'Not logged yet. Tap to choose the time.',
      createReplyPayload(response, true),
    );
  }
  const shortfall = describeShortfall(outcome);
  if (shortfall === null) return null;
  return createContent(outcome.kind === 'logged' ? 'Some doses were not logged' : 'Nothing was changed', shortfall);
}

/** Handles a button press while no screen is visible, so whatever a toast would say comes as a notification. */
export async function handleBackgroundResponse(services: CoreServices, response: NotificationResponse): Promise<void> {
  const reply = await applyAndReply(services, response).catch(() =>
    createContent('Not saved', RESPONSE_FAILURE_MESSAGE),
  );
  if (reply !== null) await services.notifications.present(`reply/${response.identifier}`, reply);

  const { error } = await syncReminders(services);
  if (error === null) return;
  const warning = createContent('Some reminders could not be set', 'Open the app to try again.');
  await services.notifications.present('syncFailure', warning);
}
