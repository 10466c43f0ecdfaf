import { useCallback, useSyncExternalStore } from 'react';
import { getReminderState, type ReminderStatus } from '../actions/reminders/reminderState';
import { useServices } from '../services/ServicesContext';

/** Returns the result of the latest reminder sync, and renders again after each one. */
export function useReminderStatus(): ReminderStatus {
  const state = getReminderState(useServices().database);
  const subscribe = useCallback(
    (listener: () => void) => {
      state.listeners.add(listener);
      return () => state.listeners.delete(listener);
    },
    [state],
  );
  return useSyncExternalStore(subscribe, () => state.status);
}
