import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationScheduler, PermissionStatus } from '../services/notificationScheduler';
import {
  CHANNEL_ID,
  DOSE_CATEGORY_ID,
  fromNativeNotification,
  fromNativeRequest,
  fromNativeResponse,
  toImmediateNativeRequest,
  toNativeRequest,
} from './notificationMapping';

async function registerChannelAndActions(isAndroid: boolean): Promise<void> {
  if (isAndroid) {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
  // iOS does not deliver a background action to a killed app, so its actions open the app.
  const options = { opensAppToForeground: !isAndroid };
  await Notifications.setNotificationCategoryAsync(DOSE_CATEGORY_ID, [
    { identifier: 'taken', buttonTitle: 'Taken', options },
    { identifier: 'snooze', buttonTitle: 'Snooze', options },
  ]);
}

/** `undetermined` means that the system dialog can still be shown; Android reports `denied` before the first request. */
function toPermissionStatus(permission: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (permission.status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // `granted` with another status means that Android has the runtime permission but the app's switch is off.
  return permission.canAskAgain && !permission.granted ? 'undetermined' : 'denied';
}

export function createNotificationScheduler(): NotificationScheduler {
  const isAndroid = Platform.OS === 'android';
  let isRegistered = false;

  async function ensureRegistered(): Promise<void> {
    if (!isRegistered) await registerChannelAndActions(isAndroid);
    isRegistered = true;
  }

  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });

  return {
    platform: isAndroid ? 'android' : 'ios',
    async getPermissions() {
      const [permission, exactAlarmPermission, channel] = await Promise.all([
        Notifications.getPermissionsAsync(),
        Notifications.getExactAlarmPermissionsAsync(),
        isAndroid ? Notifications.getNotificationChannelAsync(CHANNEL_ID) : null,
      ]);
      return {
        notifications: toPermissionStatus(permission),
        canScheduleExactAlarms: exactAlarmPermission.granted,
        isChannelBlocked: channel?.importance === Notifications.AndroidImportance.NONE,
      };
    },
    async requestPermission() {
      await ensureRegistered();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    async requestExactAlarms() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },
    listPending: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(fromNativeRequest),
    async schedule(request) {
      await ensureRegistered();
      await Notifications.scheduleNotificationAsync(toNativeRequest(request));
    },
    async present(identifier, content) {
      await ensureRegistered();
      await Notifications.scheduleNotificationAsync(toImmediateNativeRequest(identifier, content));
    },
    cancel: (identifier) => Notifications.cancelScheduledNotificationAsync(identifier),
    listDelivered: async () => (await Notifications.getPresentedNotificationsAsync()).map(fromNativeNotification),
    dismiss: (identifier) => Notifications.dismissNotificationAsync(identifier),
    takeLaunchResponse() {
      const response = Notifications.getLastNotificationResponse();
      if (response === null) return null;
      Notifications.clearLastNotificationResponse();
      return fromNativeResponse(response);
    },
    subscribeToResponses(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        // The library also keeps a live response as the last one, which would replay it after a JavaScript reload.
        Notifications.clearLastNotificationResponse();
        listener(fromNativeResponse(response));
      });
      return () => subscription.remove();
    },
  };
}
