import { useEffect } from 'react';
import { updateSettings } from '../../actions/updateSettings';
import { useSettings } from '../../queries/useSettings';
import { useServices } from '../../services/ServicesContext';
import { useNotificationResponses } from './useNotificationResponses';
import { useReminderSync } from './useReminderSync';

/** Stores the first time zone, with which later ones are compared. */
function useInitialTimeZone(): void {
  const services = useServices();
  const { acknowledgedTimeZone, disclaimerAcceptedAt } = useSettings();
  const isMissing = acknowledgedTimeZone === null && disclaimerAcceptedAt !== null;
  useEffect(() => {
    if (!isMissing) return;
    // The user asked for nothing, so a failure is not shown; the next start tries again.
    updateSettings(services, { acknowledgedTimeZone: services.clock.getTimeZone() }).catch(() => undefined);
  }, [isMissing, services]);
}

/** Mount it once, inside the navigator. */
export function ReminderEffects(): null {
  useReminderSync();
  useNotificationResponses();
  useInitialTimeZone();
  return null;
}
