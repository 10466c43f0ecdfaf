import { useMemo } from 'react';
import { undoDoseChanges, type DoseChange } from '../../actions/doseActions';
import { useDialog } from '../../components/DialogProvider';
import { useToast } from '../../components/ToastProvider';
import { DOSE_STATE_LABELS, isLoggedEarly } from '../../domain/dose/doseState';
import { getUserMessage } from '../../domain/errors';
import { formatCount, formatDuration } from '../../domain/text/phrases';
import { MINUTE_MS, type Instant } from '../../domain/time/instant';
import { useServices } from '../../services/ServicesContext';
import { SAVE_FAILED_MESSAGE } from './doseText';

interface DoseFeedback {
  /** Resolves with true unless the dose is more than 2 hours after `loggedAt` and the user declines. */
  confirmIfEarly: (scheduledAt: Instant, loggedAt: Instant) => Promise<boolean>;
  /** Confirms a write with a haptic and a toast that offers Undo. */
  showUndo: (changes: readonly DoseChange[]) => void;
  showFailure: (error: unknown) => void;
}

function describeChanges(changes: readonly DoseChange[], { previousRecord, record }: DoseChange): string {
  const subject =
    changes.length > 1 ? formatCount(changes.length, 'dose') : ((record ?? previousRecord)?.name ?? 'Dose');
  if (record === null && previousRecord?.slotId === null) return `${subject} dose deleted`;
  const status = record?.status ?? 'pending';
  if (status === (previousRecord?.status ?? 'pending')) return `${subject} saved`;
  return status === 'pending'
    ? `${subject} set back to pending`
    : `${subject} marked ${DOSE_STATE_LABELS[status].toLowerCase()}`;
}

export function useDoseFeedback(): DoseFeedback {
  const services = useServices();
  const dialog = useDialog();
  const toast = useToast();

  return useMemo(() => {
    function showFailure(error: unknown): void {
      services.device.playHaptic('warning');
      void dialog.inform({ title: 'Not saved', message: getUserMessage(error, SAVE_FAILED_MESSAGE) });
    }
    return {
      showFailure,
      async confirmIfEarly(scheduledAt, loggedAt) {
        if (!isLoggedEarly(scheduledAt, loggedAt)) return true;
        const duration = formatDuration(Math.ceil((scheduledAt - loggedAt) / MINUTE_MS));
        return dialog.confirm({
          title: 'Log this dose early?',
          message: `That is ${duration} before its scheduled time.`,
          confirmLabel: 'Log it',
        });
      },
      showUndo(changes) {
        const [firstChange] = changes;
        if (firstChange === undefined) return;
        services.device.playHaptic('success');
        toast.show({
          message: describeChanges(changes, firstChange),
          action: { label: 'Undo', onPress: () => void undoDoseChanges(services, changes).catch(showFailure) },
        });
      },
    };
  }, [dialog, services, toast]);
}
