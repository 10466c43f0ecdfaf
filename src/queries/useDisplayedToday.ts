import type { UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { readDisplayedToday } from '../database/readDoses';
import type { CalendarDate } from '../domain/time/calendarDate';
import { toLocalDateTime } from '../domain/time/instant';
import { isAfterMidnight } from '../domain/time/period';
import { useServices } from '../services/ServicesContext';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the day that Today shows, which can change at midnight, at 04:00 and after a commit. */
export function useDisplayedToday(): UseQueryResult<CalendarDate> {
  const { clock } = useServices();
  const dayPhase = useSyncExternalStore(clock.subscribe, () => {
    const { date, time } = toLocalDateTime(clock.getNow());
    return isAfterMidnight(time) ? `${date} night` : date;
  });
  return useDatabaseQuery(['displayedToday', dayPhase], (sql) => readDisplayedToday(sql, clock.getNow()), {
    shouldKeepPreviousData: true,
  });
}
