import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { readDoses } from '../database/readDoses';
import type { Dose } from '../domain/dose/dose';
import type { DateRange } from '../domain/time/calendarDate';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useDoseHistory(medicationId: string, range: DateRange): UseQueryResult<Dose[]> {
  return useDatabaseQuery(['doseHistory', medicationId, range], (sql) => readDoses(sql, range, { medicationId }), {
    isSubscribed: useIsFocused(),
  });
}
