import type { NotificationContent, NotificationRequest } from '../domain/reminder/notificationRequest';
import type { Instant } from '../domain/time/instant';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface NotificationPermissions {
  notifications: PermissionStatus;
  /** Android only; always true on iOS. Without exact alarms, a reminder can be an hour late. */
  canScheduleExactAlarms: boolean;
  /** Android only; always false on iOS. */
  isChannelBlocked: boolean;
}

export interface DeliveredNotification {
  identifier: string;
  payload: string;
  deliveredAt: Instant;
}

export interface NotificationResponse extends DeliveredNotification {
  action: 'open' | 'taken' | 'snooze';
}

export interface NotificationScheduler {
  platform: 'ios' | 'android';
  getPermissions: () => Promise<NotificationPermissions>;
  requestPermission: () => Promise<void>;
  requestExactAlarms: () => Promise<void>;
  listPending: () => Promise<NotificationRequest[]>;
  /** Adds a request, replacing a pending one with the same identifier. */
  schedule: (request: NotificationRequest) => Promise<void>;
  /** Shows a notification at once. It is never pending. */
  present: (identifier: string, content: NotificationContent) => Promise<void>;
  cancel: (identifier: string) => Promise<void>;
  listDelivered: () => Promise<DeliveredNotification[]>;
  dismiss: (identifier: string) => Promise<void>;
  /** Returns the response that started the app, if any, and clears it. */
  takeLaunchResponse: () => NotificationResponse | null;
  /** Returns the unsubscriber. */
  subscribeToResponses: (listener: (response: NotificationResponse) => void) => () => void;
}
