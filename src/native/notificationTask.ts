import { registerTaskAsync, type NotificationTaskPayload } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import type { NotificationResponse } from '../services/notificationScheduler';
import { fromNativeResponse } from './notificationMapping';

const TASK_NAME = 'notification-response';

/**
 * Runs `onResponse` for a notification button that is pressed while the Android app is in the background or killed.
 * Call it at module scope of the entry file. It does nothing on iOS, where every action opens the app.
 */
export function registerNotificationTask(onResponse: (response: NotificationResponse) => Promise<void>): void {
  if (Platform.OS !== 'android') return;
  defineTask<NotificationTaskPayload>(TASK_NAME, async ({ data }) => {
    if ('actionIdentifier' in data) await onResponse(fromNativeResponse(data));
  });
  void registerTaskAsync(TASK_NAME);
}
