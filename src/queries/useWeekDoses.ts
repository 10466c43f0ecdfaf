import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { DoseChange } from '../actions/doseActions';
import { readWeek, type Week } from '../database/readWeek';
import type { Dose } from '../domain/dose/dose';
import { joinRecord } from '../domain/dose/listDoses';
import type { DateRange } from '../domain/time/calendarDate';
import { DATABASE_KEY, useDatabaseQuery } from './useDatabaseQuery';

const WEEK_KEY = 'weekDoses';

export function useWeekDoses(range: DateRange): UseQueryResult<Week> {
  return useDatabaseQuery([WEEK_KEY, range], (sql) => readWeek(sql, range));
}

function applyLogs(week: Week, changes: readonly DoseChange[]): Week {
  const records = new Map(changes.map(({ doseId, record }) => [doseId, record]));
  function applyLog(dose: Dose): Dose {
    const record = records.get(dose.id);
    return record ? joinRecord(record, dose) : dose;
  }
  return { ...week, days: week.days.map(({ date, doses }) => ({ date, doses: doses.map(applyLog) })) };
}

/** Returns a function that shows what `logDoses` has committed, without waiting for the week to be read again. */
export function useShowLogs(): (changes: readonly DoseChange[]) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (changes) => {
      const filters = { queryKey: [DATABASE_KEY, WEEK_KEY], type: 'active' } as const;
      queryClient.setQueriesData<Week>(filters, (week) => week && applyLogs(week, changes));
    },
    [queryClient],
  );
}
