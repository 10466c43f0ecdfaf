import type { NotificationContent } from '../../src/domain/reminder/notificationRequest';

export type ReminderKind = 'dose' | 'snooze' | 'followUp';

type Reading =
  | { kind: ReminderKind; personName: string; lines: string[] }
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
  const allLines = body.replaceAll('\u00A0', ' ').split('\n');
  const lines = allLines.filter((line) => !line.startsWith('Due at'));
  if (isFollowUp(notification)) return { kind: 'followUp', personName, lines };
  return { kind: lines.length < allLines.length ? 'snooze' : 'dose', personName, lines };
}
