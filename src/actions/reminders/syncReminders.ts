import { replaceSupplyNotices } from '../../database/supplyNoticeRepository';
import { getSupplyIdentifier } from '../../domain/reminder/createRequests';
import { planReminders, REQUEST_LIMITS } from '../../domain/reminder/planReminders';
import type { SupplyNotice } from '../../domain/reminder/supplyNotices';
import { createDateFormatter } from '../../domain/time/dateFormatter';
import type { CoreServices } from '../../services/services';
import { applyRequests } from './applyRequests';
import { dismissStaleNotifications } from './dismissStaleNotifications';
import { readReminderData, type ReminderData } from './readReminderData';
import { getReminderState, type ReminderState, type ReminderStatus } from './reminderState';
import { resolveLateRequests } from './resolveLateRequests';

const TEST_REMINDER_DELAY_MS = 5000;

function getNoticesKey(notices: readonly SupplyNotice[]): string {
  return notices
    .map(({ medicationId, remindAt }) => `${medicationId}/${remindAt}`)
    .sort()
    .join();
}

/** Writes only on a change, because each commit starts another sync. */
async function storeNotices({ database }: CoreServices, data: ReminderData, scheduled: SupplyNotice[]): Promise<void> {
  const notices = [...data.spentNotices, ...scheduled];
  if (getNoticesKey(notices) === getNoticesKey(data.storedNotices)) return;
  await database.write((sql) => replaceSupplyNotices(sql, notices));
}

/** Fills in `status` as it goes, so that a failure keeps what is known. */
async function planAndApply(
  services: CoreServices,
  state: ReminderState,
  status: ReminderStatus,
  createPlan: typeof planReminders,
): Promise<void> {
  const { clock, database, device, notifications } = services;
  const permissions = await notifications.getPermissions();
  status.permissions = permissions;
  const data = await database.read((sql) => readReminderData(sql, clock.getNow()));
  const plan = createPlan({
    ...data,
    testReminderAt: state.testReminderAt,
    formatter: createDateFormatter(device.getLocale()),
    requestLimit: REQUEST_LIMITS[notifications.platform],
  });
  status.plan = plan;

  // Android lists requests whose alarms are gone, inexact or set in another time zone, so a diff cannot repair them.
  const registrationKey = JSON.stringify([clock.getTimeZone(), permissions]);
  const shouldRegisterAll = notifications.platform === 'android' && registrationKey !== state.registrationKey;
  state.registrationKey = registrationKey;
  if (!permissions.canScheduleExactAlarms) await resolveLateRequests(services, data, plan.requests, shouldRegisterAll);
  const errors = await applyRequests(services, plan.requests, shouldRegisterAll);

  const isDeliverable = permissions.notifications === 'granted' && !permissions.isChannelBlocked;
  const scheduledNotices = plan.supplyNotices.filter(
    ({ remindAt }) => isDeliverable && !errors.has(getSupplyIdentifier(remindAt)),
  );
  await storeNotices(services, data, scheduledNotices);
  await dismissStaleNotifications(notifications, data);
  if (errors.size > 0) throw new Error(`${errors.size} scheduling calls were rejected`, { cause: errors });
}

async function runSync(services: CoreServices, state: ReminderState, createPlan: typeof planReminders): Promise<void> {
  // `Date` would resolve every dose in the previous zone. The app reloads, and then syncs.
  if (services.device.isTimeZoneStale()) return;
  const status: ReminderStatus = { ...state.status, error: null };
  try {
    await planAndApply(services, state, status, createPlan);
  } catch (error) {
    status.error = new Error('Reminders could not be synchronized', { cause: error });
    state.registrationKey = null;
  }
  state.status = status;
  for (const listener of state.listeners) listener();
}

/**
 * Brings the system's notifications in line with the database. Syncs run one at a time, and calls that arrive while one
 * is waiting share it. It never rejects: a failure is kept in the status, which Today shows.
 */
export function syncReminders(services: CoreServices, createPlan = planReminders): Promise<ReminderStatus> {
  const state = getReminderState(services.database);
  state.queuedSync ??= state.syncMutex.runExclusive(async () => {
    state.queuedSync = null;
    await runSync(services, state, createPlan);
    return state.status;
  });
  return state.queuedSync;
}

/** After the clock is set back, an Android repeat still waits for the instant that it computed before. */
export function registerRemindersAgain(services: CoreServices): Promise<ReminderStatus> {
  getReminderState(services.database).registrationKey = null;
  return syncReminders(services);
}

/** Schedules it as any other reminder, so that it tests the same path. */
export function sendTestReminder(services: CoreServices): Promise<ReminderStatus> {
  getReminderState(services.database).testReminderAt = services.clock.getNow() + TEST_REMINDER_DELAY_MS;
  return syncReminders(services);
}
