import type { NotificationContent } from '../../src/domain/reminder/notificationRequest';

export type ReminderKind = 'dose' | 'snooze' | 'followUp';

type Reading =
  /** `dueTime` is empty for a notification that comes at the dose's own time. */
  | { kind: ReminderKind; personName: string; dueTime: string; lines: string[] }
  | { kind: 'check'; personNames: string[] }
  | { kind: 'supply'; medicationNames: string[] }
  | { kind: 'other' };

export const isFollowUp = ({ title }: NotificationContent): boolean => title.startsWith('Not logged yet');

/** Reads a notification as a person would: from its text, never from its payload or identifier. */
export function readNotification(notification: NotificationContent): Reading {
  const { title, body } = notification;
  if (title.startsWith('Check ')) return { kind: 'check', personNames: title.match(/Person\d/g) ?? [] };
  if (title.includes('running low')) {
    return { kind: 'supply', medicationNames: `${title}\n${body}`.match(/Drug\d+/g) ?? [] };
  }
  const personName = title.split(' — ')[1];
  if (personName === undefined) return { kind: 'other' };
  const [doseText = '', dueTime = ''] = body.replaceAll('\u00A0', ' ').split('\nDue at ');
  const laterKind = isFollowUp(notification) ? 'followUp' : 'snooze';
  return {
    kind: dueTime === '' ? 'dose' : laterKind,
    personName,
    dueTime,
    lines: doseText.split('\n').filter((line) => line.startsWith('Drug')),
  };
}

export function formatDueTime(instant: number): string {
  const date = new Date(instant);
  const hour = date.getHours();
  return `${hour % 12 || 12}:${String(date.getMinutes()).padStart(2, '0')} ${hour < 12 ? 'AM' : 'PM'}`;
}
