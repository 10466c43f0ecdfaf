import type { NotificationRequest } from '../../domain/reminder/notificationRequest';
import { getNextFiring, getTriggerKey } from '../../domain/reminder/trigger';
import type { CoreServices } from '../../services/services';

export function isSameRequest(first: NotificationRequest, second: NotificationRequest | undefined): boolean {
  return (
    first.title === second?.title &&
    first.body === second.body &&
    first.payload === second.payload &&
    first.hasDoseActions === second.hasDoseActions &&
    getTriggerKey(first.trigger) === getTriggerKey(second.trigger)
  );
}

/**
 * Makes `requests` the pending ones, one call at a time. It cancels first, so that the limit is never exceeded, and
 * adds the soonest first. A rejected call does not stop the others. Returns the errors by request identifier.
 */
export async function applyRequests(
  { clock, notifications }: CoreServices,
  requests: readonly NotificationRequest[],
  shouldRegisterAll: boolean,
): Promise<Map<string, unknown>> {
  const errors = new Map<string, unknown>();
  const pending = new Map((await notifications.listPending()).map((request) => [request.identifier, request]));
  const plannedIdentifiers = new Set(requests.map(({ identifier }) => identifier));
  const cancel = (identifier: string): Promise<unknown> =>
    notifications.cancel(identifier).catch((error: unknown) => errors.set(identifier, error));
  for (const identifier of pending.keys()) {
    if (!plannedIdentifiers.has(identifier)) await cancel(identifier);
  }

  const now = clock.getNow();
  const additions = requests
    .filter((request) => shouldRegisterAll || !isSameRequest(request, pending.get(request.identifier)))
    .map((request) => ({ request, firesAt: getNextFiring(request.trigger, now) ?? now }))
    .sort((first, second) => first.firesAt - second.firesAt);
  for (const { request, firesAt } of additions) {
    const isOneShot = request.trigger.kind === 'once' || request.trigger.kind === 'instant';
    // iOS rejects a one-shot whose time has passed since it was planned.
    if (isOneShot && firesAt <= clock.getNow()) continue;
    try {
      await notifications.schedule(request);
    } catch (error) {
      errors.set(request.identifier, error);
      // The request that was to be replaced may state a quantity that no longer applies.
      const previous = pending.get(request.identifier);
      if (previous !== undefined && !isSameRequest(request, previous)) await cancel(request.identifier);
    }
  }
  return errors;
}
