import type { PermissionProblem } from '../../actions/reminders/permissionActions';

interface PermissionText {
  title: string;
  text: string;
  actionLabel: string;
  /** A word or two for a badge. */
  status: string;
}

export const PERMISSION_TEXTS: Record<PermissionProblem, PermissionText> = {
  notAsked: {
    title: 'Reminders can’t reach you yet',
    text: 'Allow notifications to be reminded at each dose time.',
    actionLabel: 'Allow notifications',
    status: 'Not allowed yet',
  },
  denied: {
    title: 'Notifications are off',
    text: 'You won’t get reminders. Logging doses still works.',
    actionLabel: 'Open settings',
    status: 'Off',
  },
  channelBlocked: {
    title: 'Reminders are blocked',
    text: 'Turn on “Reminders” in this app’s notification settings.',
    actionLabel: 'Open settings',
    status: 'Blocked',
  },
  inexactAlarms: {
    title: 'Reminders can be late',
    text: 'Without “Alarms & reminders” access, Android can delay them by an hour or more.',
    actionLabel: 'Allow exact alarms',
    status: 'Can be late',
  },
};
