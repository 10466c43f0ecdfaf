import type { ClockTime } from '../time/clockTime';
import type { Instant, LocalDateTime } from '../time/instant';

export type NotificationTrigger =
  | { kind: 'daily'; time: ClockTime }
  /** `weekday` is 0 for Sunday through 6 for Saturday. */
  | { kind: 'weekly'; weekday: number; time: ClockTime }
  /** Fires once at a wall-clock reading. */
  | ({ kind: 'once' } & LocalDateTime)
  /** Fires once at an absolute time, whatever the time zone. */
  | { kind: 'instant'; instant: Instant };

export interface NotificationContent {
  title: string;
  body: string;
  /** Whether the notification offers Taken and Snooze. */
  hasDoseActions: boolean;
  /** Versioned text that comes back with a response. It is the same for every firing of a repeat. */
  payload: string;
}

export interface NotificationRequest extends NotificationContent {
  identifier: string;
  trigger: NotificationTrigger;
}
