import { hasResponseSince } from '../../database/notificationResponseRepository';
import type { NotificationRequest } from '../../domain/reminder/notificationRequest';
import { getEnabledMedicationIds } from '../../domain/reminder/planReminders';
import { getNextFiring } from '../../domain/reminder/trigger';
import { HOUR_MS, type Instant } from '../../domain/time/instant';
import type { CoreServices } from '../../services/services';
import { isSameRequest } from './applyRequests';
import { createStalenessCheck } from './dismissStaleNotifications';
import type { ReminderData } from './readReminderData';
import { getReminderState } from './reminderState';

/** The longest documented delay of an inexact alarm outside battery restrictions. */
const MAX_ALARM_DELAY_MS = HOUR_MS;

function omitDisabledMedications(data: ReminderData): ReminderData {
  const enabledIds = getEnabledMedicationIds(data);
  const isEnabled = ({ medicationId }: { medicationId: string }): boolean => enabledIds.has(medicationId);
  return {
    ...data,
    slotVersions: data.slotVersions.filter(isEnabled),
    records: data.records.filter(isEnabled),
    spentNotices: data.spentNotices.filter(isEnabled),
  };
}

/** A repeat stays pending after it fires, so only its notification or a response shows that it did. */
async function hasFired(services: CoreServices, identifier: string, dueAt: Instant): Promise<boolean> {
  const { database, notifications } = services;
  const delivered = await notifications.listDelivered();
  if (delivered.some((item) => item.identifier === identifier && item.deliveredAt >= dueAt)) return true;
  await getReminderState(database).responseMutex.waitForUnlock();
  return database.read((sql) => hasResponseSince(sql, identifier, dueAt));
}

/**
 * Handles the inexact Android alarms that are due but may not have fired. One whose text is no longer true is canceled.
 * One that `applyRequests` is about to cancel or replace is presented now. Call it just before `applyRequests`.
 */
export async function resolveLateRequests(
  services: CoreServices,
  data: ReminderData,
  plannedRequests: readonly NotificationRequest[],
  shouldRegisterAll: boolean,
): Promise<void> {
  const { notifications } = services;
  const isStale = createStalenessCheck(omitDisabledMedications(data));
  for (const request of await notifications.listPending()) {
    const { identifier, payload, trigger } = request;
    const dueAt = getNextFiring(trigger, data.now - MAX_ALARM_DELAY_MS);
    if (dueAt === null || dueAt > data.now) continue;

    const plannedRequest = plannedRequests.find((planned) => planned.identifier === identifier);
    const isAlarmKept = !shouldRegisterAll && isSameRequest(request, plannedRequest);
    if (isStale({ identifier, payload, deliveredAt: dueAt })) await notifications.cancel(identifier);
    else if (!isAlarmKept && !(await hasFired(services, identifier, dueAt)))
      await notifications.present(identifier, request);
  }
}
