import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { readReportSource } from '../database/readReportSource';
import type { ReportSource } from '../domain/report/report';
import type { DateRange } from '../domain/time/calendarDate';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Reads only while its screen is in front. The previous person's or range's data stays until the next has loaded. */
export function useReportSource(personId: string, range: DateRange): UseQueryResult<ReportSource> {
  return useDatabaseQuery(['reportSource', personId, range], (sql) => readReportSource(sql, personId, range), {
    isSubscribed: useIsFocused(),
    shouldKeepPreviousData: true,
  });
}
