import type { Instant } from '../time/instant';
import type { NotificationRequest } from './notificationRequest';
import { getNextFiring } from './trigger';

/** Returns the requests that will fire after `now`, soonest first, without follow-ups, which a log cancels. */
export function listNextReminders(
  requests: readonly NotificationRequest[],
  now: Instant,
): { request: NotificationRequest; firesAt: Instant }[] {
  return requests
    .flatMap((request) => {
      const firesAt = request.identifier.startsWith('followUp/') ? null : getNextFiring(request.trigger, now);
      return firesAt === null ? [] : { request, firesAt };
    })
    .sort((first, second) => first.firesAt - second.firesAt);
}
