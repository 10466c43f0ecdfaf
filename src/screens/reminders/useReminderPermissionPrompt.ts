import { claimPermissionPrompt } from '../../actions/reminders/permissionActions';
import { useDialog } from '../../components/DialogProvider';
import { useServices } from '../../services/ServicesContext';
import { PERMISSION_TEXTS } from './permissionTexts';
import { useReminderActions } from './useReminderActions';

/** Returns a function that says why reminders need each missing permission and then asks for it. It never rejects. */
export function useReminderPermissionPrompt(): () => Promise<void> {
  const services = useServices();
  const dialog = useDialog();
  const { fixProblem } = useReminderActions();

  async function askForNotifications(): Promise<void> {
    if ((await services.notifications.getPermissions()).notifications !== 'undetermined') return;
    const isConfirmed = await dialog.confirm({
      title: 'Get a reminder for each dose?',
      message:
        'Your phone will ask to allow notifications. Reminders are made on this phone, and nothing is sent anywhere.',
      confirmLabel: PERMISSION_TEXTS.notAsked.actionLabel,
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await fixProblem('notAsked');
  }

  async function askForExactAlarms(): Promise<void> {
    const { notifications, canScheduleExactAlarms } = await services.notifications.getPermissions();
    if (notifications !== 'granted' || canScheduleExactAlarms) return;
    const isConfirmed = await dialog.confirm({
      title: 'Get reminders on time?',
      message: `${PERMISSION_TEXTS.inexactAlarms.text} Turn it on in the next screen.`,
      confirmLabel: PERMISSION_TEXTS.inexactAlarms.actionLabel,
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await fixProblem('inexactAlarms');
  }

  return async () => {
    try {
      if (!(await claimPermissionPrompt(services))) return;
      await askForNotifications();
      await askForExactAlarms();
    } catch {
      // The medication is already saved. The sync meets the same failure, and Today shows it.
    }
  };
}
