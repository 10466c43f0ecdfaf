import {
  SchedulableTriggerInputTypes,
  type Notification,
  type NotificationContent as NativeContent,
  type NotificationContentInput,
  type NotificationRequest as NativeRequest,
  type NotificationRequestInput,
  type NotificationResponse as NativeResponse,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import type {
  NotificationContent,
  NotificationRequest,
  NotificationTrigger,
} from '../domain/reminder/notificationRequest';
import { dateSchema, timeSchema } from '../domain/reminder/payload';
import { getHour, getMinute } from '../domain/time/clockTime';
import { toInstant } from '../domain/time/instant';
import type { DeliveredNotification, NotificationResponse } from '../services/notificationScheduler';

export const CHANNEL_ID = 'reminders';
export const DOSE_CATEGORY_ID = 'dose';

const PAST_TRIGGER: NotificationTrigger = { kind: 'instant', instant: 0 };

/** The trigger is stored in `data` because each system reports it in its own shape, and iOS loses a date's instant. */
const dataSchema = z.object({
  payload: z.string(),
  trigger: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('daily'), time: timeSchema }),
    z.object({ kind: z.literal('weekly'), weekday: z.number(), time: timeSchema }),
    z.object({ kind: z.literal('once'), date: dateSchema, time: timeSchema }),
    z.object({ kind: z.literal('instant'), instant: z.number() }),
  ]),
});

/** Data that this app did not write matches no planned request, so the next sync cancels its request. */
const UNKNOWN_DATA: z.infer<typeof dataSchema> = { payload: '', trigger: PAST_TRIGGER };

function readData(content: NativeContent & { dataString?: string }): z.infer<typeof dataSchema> {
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

function toNativeContent(content: NotificationContent, trigger: NotificationTrigger): NotificationContentInput {
  return {
    title: content.title,
    body: content.body,
    data: { payload: content.payload, trigger },
    sound: 'default',
    interruptionLevel: 'timeSensitive',
    ...(content.hasDoseActions && { categoryIdentifier: DOSE_CATEGORY_ID }),
  };
}

export function toNativeRequest(request: NotificationRequest): NotificationRequestInput {
  const { identifier, trigger } = request;
  return { identifier, content: toNativeContent(request, trigger), trigger: toNativeTrigger(trigger) };
}

export function toImmediateNativeRequest(identifier: string, content: NotificationContent): NotificationRequestInput {
  const trigger = Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null;
  return { identifier, content: toNativeContent(content, PAST_TRIGGER), trigger };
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
