import { useSyncExternalStore } from 'react';
import type { CalendarDate } from '../domain/time/calendarDate';
import { MINUTE_MS, toCalendarDate, type Instant } from '../domain/time/instant';
import { useServices } from '../services/ServicesContext';

/** Returns the start of the current minute, and renders again each minute. Actions read the exact time themselves. */
export function useNow(): Instant {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => Math.floor(clock.getNow() / MINUTE_MS) * MINUTE_MS);
}

/** Returns today's calendar date, and renders again at midnight. */
export function useCalendarToday(): CalendarDate {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => toCalendarDate(clock.getNow()));
}
