import { useNavigation } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { undoDoseChanges } from '../../actions/doseActions';
import { describeShortfall, RESPONSE_FAILURE_MESSAGE } from '../../actions/reminders/describeOutcome';
import { handleBackgroundResponse } from '../../actions/reminders/handleBackgroundResponse';
import { handleResponse, type ResponseOutcome } from '../../actions/reminders/handleResponse';
import { listWaitingResponses, reloadForTimeZone } from '../../actions/reminders/reloadForTimeZone';
import { useToast } from '../../components/ToastProvider';
import { formatCount } from '../../domain/text/phrases';
import type { NotificationResponse } from '../../services/notificationScheduler';
import { useServices } from '../../services/ServicesContext';
import { IsLockedContext } from '../privacy/IsLockedContext';

function describeOutcome(outcome: ResponseOutcome): string | null {
  const shortfall = describeShortfall(outcome);
  if (outcome.kind === 'snoozed') return `Snoozed for ${formatCount(outcome.snoozeMinutes, 'minute')}`;
  if (outcome.kind !== 'logged') return shortfall;
  const [first, ...others] = outcome.changes.flatMap(({ record }) => record ?? []);
  const subject = first && others.length === 0 ? first.name : formatCount(outcome.changes.length, 'dose');
  const message = `${subject} logged as ${first?.status ?? 'taken'}`;
  return shortfall === null ? message : `${message}. ${shortfall}`;
}

/** Answers taps on notifications and their buttons, including the one that started the app. Mount it once. */
export function useNotificationResponses(): void {
  const services = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const isLocked = use(IsLockedContext);
  const deferredFeedback = useRef<(() => void)[]>([]);

  function showOutcome(outcome: ResponseOutcome): void {
    if (outcome.kind === 'supply') {
      const [medicationId, ...otherIds] = outcome.medicationIds;
      if (medicationId !== undefined && otherIds.length === 0)
        navigation.navigate('MedicationDetail', { medicationId });
      else navigation.navigate('Tabs', { screen: 'People' }, { pop: true });
    } else if (outcome.kind !== 'ignored' && outcome.kind !== 'snoozed') {
      navigation.navigate('Tabs', { screen: 'Today', params: { focus: outcome.focus } }, { pop: true });
    }
    const message = describeOutcome(outcome);
    if (outcome.kind === 'logged' && message !== null) {
      const undo = (): void =>
        void undoDoseChanges(services, outcome.changes).catch(() => toast.show({ message: RESPONSE_FAILURE_MESSAGE }));
      services.device.playHaptic('success');
      toast.show({ message, action: { label: 'Undo', onPress: undo } });
    } else if (message !== null) {
      toast.show({ message });
    }
  }

  // Behind the lock screen, a toast would expire unseen, and a screen reader would announce its medication name.
  const showWhenUnlocked = useEffectEvent((showFeedback: () => void) => {
    if (isLocked) deferredFeedback.current.push(showFeedback);
    else showFeedback();
  });
  useEffect(() => {
    if (!isLocked) for (const showFeedback of deferredFeedback.current.splice(0)) showFeedback();
  }, [isLocked]);

  const showFailure = useEffectEvent(() => showWhenUnlocked(() => toast.show({ message: RESPONSE_FAILURE_MESSAGE })));

  const respond = useEffectEvent(async (response: NotificationResponse, isForeground: boolean): Promise<void> => {
    // An Android button does not open the app, so a toast would go unseen.
    const isUnseen = !isForeground && services.notifications.platform === 'android' && response.action !== 'open';
    if (isUnseen) return handleBackgroundResponse(services, response);
    if (services.device.isTimeZoneStale()) return reloadForTimeZone(services, response);
    const outcome = await handleResponse(services, response);
    showWhenUnlocked(() => showOutcome(outcome));
  });

  useEffect(() => {
    let isForeground = true;

    async function respondToWaiting(): Promise<void> {
      for (const response of await listWaitingResponses(services)) await respond(response, true);
    }
    const unsubscribeFromForeground = services.device.subscribeToForeground((value) => (isForeground = value));
    const unsubscribeFromResponses = services.notifications.subscribeToResponses((response) => {
      respond(response, isForeground).catch(() => showFailure());
    });
    respondToWaiting().catch(() => showFailure());
    return () => {
      unsubscribeFromForeground();
      unsubscribeFromResponses();
    };
  }, [services]);
}
