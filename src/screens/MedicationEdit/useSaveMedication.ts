import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { saveMedication } from '../../actions/saveMedication';
import { useDialog } from '../../components/DialogProvider';
import { useToast } from '../../components/ToastProvider';
import type { Submission } from '../../domain/editor/validateValues';
import { getUserMessage } from '../../domain/errors';
import { useServices } from '../../services/ServicesContext';
import { useReminderPermissionPrompt } from '../reminders/useReminderPermissionPrompt';
import type { DraftAutosave } from './useDraftAutosave';

interface SaveRequest extends Submission {
  shouldMarkPast?: boolean;
}

const RETRY_MESSAGE = 'Everything you entered is still here. Try again.';

const EDIT_START_QUESTION = {
  title: 'When does this change start?',
  message: 'A dose is already logged today. Starting today adds another dose to today’s list.',
  cancelLabel: 'Keep editing',
  options: [
    { value: 'tomorrow', label: 'Start tomorrow' },
    { value: 'today', label: 'Start today', isDestructive: true },
  ],
} as const;

/** Saves the medication and leaves the editor. The editor stays open when the user cancels the start question. */
export function useSaveMedication(
  isNew: boolean,
  draft: DraftAutosave,
  allowLeaving: () => void,
): UseMutationResult<void, Error, SaveRequest> {
  const services = useServices();
  const navigation = useNavigation();
  const dialog = useDialog();
  const toast = useToast();
  const promptForReminders = useReminderPermissionPrompt();

  async function saveWithStart({ input, supplyCount, photos, shouldMarkPast }: SaveRequest): Promise<boolean> {
    const options = { supplyCount, photos, shouldMarkPast };
    if ((await saveMedication(services, input, options)) === 'saved') return true;
    const editStart = shouldMarkPast ? 'tomorrow' : await dialog.choose(EDIT_START_QUESTION);
    if (editStart === null) return false;
    await saveMedication(services, input, { ...options, editStart });
    return true;
  }

  return useMutation({
    // A double tap queues a second save, which finds the draft closed.
    scope: { id: 'saveMedication' },
    async mutationFn(request: SaveRequest) {
      if (!draft.isOpen() || !(await saveWithStart(request))) return;
      const { details, schedule } = request.input;
      allowLeaving();
      await draft.close();
      services.device.playHaptic('success');
      if (!request.shouldMarkPast && details.areRemindersOn && schedule.slots.length > 0) await promptForReminders();
      navigation.dispatch(isNew ? StackActions.popToTop() : StackActions.pop());
      toast.show({ message: `${details.name} ${request.shouldMarkPast ? 'moved to Past' : 'saved'}` });
    },
    // A banner would leave no room for the form at large text sizes, since the summary is pinned too.
    onError: (error) =>
      void dialog.inform({ title: 'This wasn’t saved', message: getUserMessage(error, RETRY_MESSAGE) }),
  });
}
