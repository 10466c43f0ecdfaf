import { getSettings } from '../../database/settingsRepository';
import type { NotificationPermissions } from '../../services/notificationScheduler';
import type { CoreServices } from '../../services/services';
import { getReminderState } from './reminderState';
import { syncReminders } from './syncReminders';

export type PermissionProblem = 'notAsked' | 'denied' | 'channelBlocked' | 'inexactAlarms';

/** Returns the problems, the most serious first. */
export function listPermissionProblems(permissions: NotificationPermissions): PermissionProblem[] {
  const problems: PermissionProblem[] = [];
  if (permissions.notifications === 'undetermined') problems.push('notAsked');
  if (permissions.notifications === 'denied') problems.push('denied');
  if (permissions.isChannelBlocked) problems.push('channelBlocked');
  if (!permissions.canScheduleExactAlarms) problems.push('inexactAlarms');
  return problems;
}

/** Opens the system dialog or settings page in which the user can fix `problem`. */
export async function fixPermissionProblem(services: CoreServices, problem: PermissionProblem): Promise<void> {
  const { device, notifications } = services;
  if (problem === 'notAsked') await notifications.requestPermission();
  else if (problem === 'inexactAlarms') await notifications.requestExactAlarms();
  else await device.openAppSettings();
  void syncReminders(services);
}

/** Returns true at most once per start of the app, and only while reminders are on. Today's banner asks after that. */
export async function claimPermissionPrompt({ database }: CoreServices): Promise<boolean> {
  const state = getReminderState(database);
  if (!(await database.read(getSettings)).areRemindersOn || state.hasPrompted) return false;
  state.hasPrompted = true;
  return true;
}
