import { showText } from '../pageActions';
import type { ScreenState } from '../screenState';

type Parameters = ScreenState['parameters'];

function defineBannerState(name: string, parameters: Parameters, text: string): ScreenState {
  return { name, parameters: { sample: 'reference', ...parameters }, prepare: (page) => showText(page, text) };
}

function defineCheckState(name: string, parameters: Parameters, text: string): ScreenState {
  return {
    name,
    parameters: { sample: 'reference', ...parameters },
    async prepare(page) {
      await page.getByRole('tab', { name: 'Settings' }).click();
      await page.getByRole('button', { name: 'Reminder check' }).click();
      await showText(page, text);
    },
  };
}

export const REMINDER_STATES: ScreenState[] = [
  defineBannerState('today-notifications-denied', { permission: 'denied' }, 'Notifications are off'),
  defineBannerState('today-notifications-not-asked', { permission: 'undetermined' }, 'Reminders can’t reach you yet'),
  defineBannerState('today-inexact-alarms', { os: 'android', exactAlarms: '0' }, 'Reminders can be late'),
  defineBannerState('today-channel-blocked', { os: 'android', channelBlocked: '1' }, 'Reminders are blocked'),
  defineBannerState('today-scheduling-failed', { failure: 'notifications' }, 'Some reminders couldn’t be set'),
  defineCheckState('reminder-check', {}, 'Reminders are set'),
  defineCheckState('reminder-check-coverage', {}, 'Some reminders only ask you to check'),
  defineCheckState('reminder-check-help', { os: 'android' }, 'Open phone settings'),
  defineCheckState(
    'reminder-check-permissions',
    { os: 'android', permission: 'denied', exactAlarms: '0' },
    'Permissions',
  ),
  defineCheckState('reminder-check-failed', { failure: 'notifications' }, 'Reminders need attention'),
];
