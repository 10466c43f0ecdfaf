import type { UseQueryResult } from '@tanstack/react-query';
import { listIntakeTimes } from '../database/doseRecordRepository';
import { getStartOfDate } from '../domain/schedule/boundary';
import { addDays, type CalendarDate } from '../domain/time/calendarDate';
import { toInstant, type Instant } from '../domain/time/instant';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Covers the longest minimum interval, 7 days, and with it the 24-hour window. */
const LOOKBACK_DAY_COUNT = 8;

export function getLookbackStart(date: CalendarDate): Instant {
  return toInstant(getStartOfDate(addDays(date, -LOOKBACK_DAY_COUNT)));
}

/** Returns the times at which the medication was taken that bear on its limits from `date` on. */
export function useIntakeTimes(medicationId: string, date: CalendarDate): UseQueryResult<Instant[]> {
  const since = getLookbackStart(date);
  return useDatabaseQuery(['intakeTimes', medicationId, since], (sql) => listIntakeTimes(sql, medicationId, since));
}
