import { DEFAULT_SETTINGS, settingsSchema, type PreviewSettings } from './settings';
import { parseInstant } from './standIns/manualClock';
import { createInitialState, type NotificationSystemState } from './standIns/notificationSystemState';
import { REAL_TIME, type ClockState } from './standIns/previewClock';
import type { UrlParameters } from './urlParameters';

/** Everything about the simulated phone that survives a reload, apart from its files. */
export interface PhoneState {
  settings: PreviewSettings;
  clock: ClockState;
  notifications: NotificationSystemState;
}

export function isFreshInstall({ reset = false, sample }: UrlParameters): boolean {
  return reset || sample !== undefined;
}

function resolveNotifications(base: NotificationSystemState, parameters: UrlParameters): NotificationSystemState {
  const hasSample = parameters.sample !== undefined;
  return {
    ...base,
    permissionAnswer: parameters.permissionAnswer ?? base.permissionAnswer,
    permissions: {
      notifications: parameters.permission ?? (hasSample ? 'granted' : base.permissions.notifications),
      canScheduleExactAlarms: parameters.exactAlarms ?? (hasSample || base.permissions.canScheduleExactAlarms),
      isChannelBlocked: parameters.channelBlocked ?? base.permissions.isChannelBlocked,
    },
  };
}

/** Applies `parameters` to the stored state. `reset` discards all of it; `sample` keeps the settings and the clock. */
export function resolvePhoneState(storedState: PhoneState | null, parameters: UrlParameters): PhoneState {
  const base = parameters.reset ? null : storedState;
  const settings = settingsSchema.parse({ ...DEFAULT_SETTINGS, ...base?.settings, ...parameters });
  const keepsNotifications = base?.settings.os === settings.os && !isFreshInstall(parameters);
  const { now } = parameters;
  return {
    settings,
    clock: now === undefined ? (base?.clock ?? REAL_TIME) : { isRunning: false, now: parseInstant(now) },
    notifications: resolveNotifications(
      keepsNotifications ? base.notifications : createInitialState(settings.os),
      parameters,
    ),
  };
}
