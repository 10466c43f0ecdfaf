import type { NotificationRequest } from '../../src/domain/reminder/notificationRequest';
import type { Instant } from '../../src/domain/time/instant';
import type {
  NotificationPermissions,
  NotificationResponse,
  NotificationScheduler,
} from '../../src/services/notificationScheduler';

export interface PendingNotification extends NotificationRequest {
  /** Null when the request is listed but will not fire, as after a force stop on Android. */
  firesAt: Instant | null;
}

export interface PresentedNotification extends NotificationRequest {
  deliveredAt: Instant;
}

export interface NotificationSystemState {
  pending: PendingNotification[];
  delivered: PresentedNotification[];
  permissions: NotificationPermissions;
  /** What the user answers to a permission request. */
  permissionAnswer: 'granted' | 'denied';
  isFailing: boolean;
  isPoweredOn: boolean;
  launchResponse: NotificationResponse | null;
}

export interface NotificationSystem {
  scheduler: NotificationScheduler;
  /** Soonest first. */
  listPending: () => PendingNotification[];
  /** Oldest first. */
  listDelivered: () => PresentedNotification[];
  /** Taps a delivered notification or its button. With no listener, the response becomes the launch response. */
  respond: (identifier: string, action: NotificationResponse['action']) => void;
  setPermissions: (permissions: Partial<NotificationPermissions>) => void;
  setPermissionAnswer: (answer: NotificationSystemState['permissionAnswer']) => void;
  /** While true, `schedule` rejects. */
  setFailing: (isFailing: boolean) => void;
  /** Notifications that fall due before `powerOn` are lost. */
  powerOff: () => void;
  powerOn: () => void;
  /** On Android, removes the alarms and leaves the requests listed. On iOS, changes nothing. */
  forceStop: () => void;
  /** The number of `schedule` and `cancel` calls so far. */
  getSchedulingCallCount: () => number;
  /** The result is JSON-serializable and can be passed back as `initialState`. */
  getState: () => NotificationSystemState;
  /** Calls `listener` after each change of state. Returns the unsubscriber. */
  subscribe: (listener: () => void) => () => void;
  /** Calls `listener` for each firing that the user sees, for observers outside the app. Returns the unsubscriber. */
  subscribeToDeliveries: (listener: (notification: PresentedNotification) => void) => () => void;
}

/** Returns the state of a fresh install. Android 14 and later deny exact alarms by default. */
export function createInitialState(platform: NotificationScheduler['platform']): NotificationSystemState {
  return {
    pending: [],
    delivered: [],
    permissions: { notifications: 'undetermined', canScheduleExactAlarms: platform === 'ios', isChannelBlocked: false },
    permissionAnswer: 'granted',
    isFailing: false,
    isPoweredOn: true,
    launchResponse: null,
  };
}
