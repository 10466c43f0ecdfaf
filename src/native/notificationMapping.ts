import {
  SchedulableTriggerInputTypes,
  type Notification,
  type NotificationContent,
  type NotificationRequest as NativeRequest,
  type NotificationRequestInput,
  type NotificationResponse as NativeResponse,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { NotificationRequest, NotificationTrigger } from '../domain/reminder/notificationRequest';
import { isCalendarDate, type CalendarDate } from '../domain/time/calendarDate';
import { getHour, getMinute, isClockTime, type ClockTime } from '../domain/time/clockTime';
import { toInstant } from '../domain/time/instant';
import type { DeliveredNotification, NotificationResponse } from '../services/notificationScheduler';

export const CHANNEL_ID = 'reminders';
export const DOSE_CATEGORY_ID = 'dose';

const timeSchema = z.custom<ClockTime>(isClockTime);

/** The trigger is stored in `data` because each system reports it in its own shape, and iOS loses a date's instant. */
const dataSchema = z.object({
  payload: z.string(),
  trigger: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('daily'), time: timeSchema }),
    z.object({ kind: z.literal('weekly'), weekday: z.number(), time: timeSchema }),
    z.object({ kind: z.literal('once'), date: z.custom<CalendarDate>(isCalendarDate), time: timeSchema }),
    z.object({ kind: z.literal('instant'), instant: z.number() }),
  ]),
});

/** Data that this app did not write matches no planned request, so the next sync cancels its request. */
const UNKNOWN_DATA: z.infer<typeof dataSchema> = { payload: '', trigger: { kind: 'instant', instant: 0 } };

function readData(content: NotificationContent & { dataString?: string }): z.infer<typeof dataSchema> {
  // The Android task receives the native bundle, whose `dataString` the library has not parsed into `data`.
  const data: unknown = content.data ?? JSON.parse(content.dataString ?? 'null');
  return dataSchema.safeParse(data).data ?? UNKNOWN_DATA;
}

function toNativeTrigger(trigger: NotificationTrigger): SchedulableNotificationTriggerInput {
  const androidOptions = Platform.OS === 'android' ? ({ channelId: CHANNEL_ID, delivery: 'alarmClock' } as const) : {};
  if (trigger.kind === 'instant') {
    return { type: SchedulableTriggerInputTypes.DATE, date: trigger.instant, ...androidOptions };
  }
  const clockFields = { hour: getHour(trigger.time), minute: getMinute(trigger.time), ...androidOptions };
  if (trigger.kind === 'daily') return { type: SchedulableTriggerInputTypes.DAILY, ...clockFields };
  if (trigger.kind === 'weekly') {
    return { type: SchedulableTriggerInputTypes.WEEKLY, weekday: trigger.weekday + 1, ...clockFields };
  }
  // Only iOS has a one-shot trigger that follows the wall clock.
  if (Platform.OS === 'android') return toNativeTrigger({ kind: 'instant', instant: toInstant(trigger) });
  const [year, month, day] = trigger.date.split('-').map(Number);
  return { type: SchedulableTriggerInputTypes.CALENDAR, repeats: false, year, month, day, ...clockFields };
}

export function toNativeRequest(request: NotificationRequest): NotificationRequestInput {
  const { identifier, title, body, trigger, hasDoseActions, payload } = request;
  return {
    identifier,
    content: {
      title,
      body,
      data: { payload, trigger },
      sound: 'default',
      interruptionLevel: 'timeSensitive',
      ...(hasDoseActions && { categoryIdentifier: DOSE_CATEGORY_ID }),
    },
    trigger: toNativeTrigger(trigger),
  };
}

export function fromNativeRequest({ identifier, content }: NativeRequest): NotificationRequest {
  return {
    identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    hasDoseActions: content.categoryIdentifier === DOSE_CATEGORY_ID,
    ...readData(content),
  };
}

export function fromNativeNotification({ request, date }: Notification): DeliveredNotification {
  return { identifier: request.identifier, payload: readData(request.content).payload, deliveredAt: date };
}

export function fromNativeResponse({ notification, actionIdentifier }: NativeResponse): NotificationResponse {
  const action = actionIdentifier === 'taken' || actionIdentifier === 'snooze' ? actionIdentifier : 'open';
  return { ...fromNativeNotification(notification), action };
}
