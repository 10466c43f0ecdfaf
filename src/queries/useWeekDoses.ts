import type { UseQueryResult } from '@tanstack/react-query';
import { readDisplayDays } from '../database/readDoses';
import type { DisplayDay } from '../domain/dose/displayDay';
import type { DateRange } from '../domain/time/calendarDate';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useWeekDoses(week: DateRange): UseQueryResult<DisplayDay[]> {
  return useDatabaseQuery(['weekDoses', week], (sql) => readDisplayDays(sql, week));
}
