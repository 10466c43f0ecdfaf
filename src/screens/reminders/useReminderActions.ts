import { fixPermissionProblem, type PermissionProblem } from '../../actions/reminders/permissionActions';
import { updateSettings } from '../../actions/updateSettings';
import { useToast } from '../../components/ToastProvider';
import type { Settings } from '../../domain/settings/settings';
import { useServices } from '../../services/ServicesContext';

interface ReminderActions {
  fixProblem: (problem: PermissionProblem) => Promise<void>;
  saveSettings: (changes: Partial<Settings>) => void;
}

/** Returns actions that show their own failures. */
export function useReminderActions(): ReminderActions {
  const services = useServices();
  const toast = useToast();
  return {
    fixProblem: (problem) =>
      fixPermissionProblem(services, problem).catch(() =>
        toast.show({ message: 'That didn’t open. You can change it in your phone’s settings.' }),
      ),
    saveSettings: (changes) =>
      void updateSettings(services, changes).catch(() =>
        toast.show({ message: 'That change wasn’t saved. Please try again.' }),
      ),
  };
}
