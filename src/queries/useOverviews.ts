import type { UseQueryResult } from '@tanstack/react-query';
import { readMedicationDetail, readPersonOverviews } from '../database/readOverviews';
import type { MedicationDetail } from '../domain/overview/medicationDetail';
import type { PersonOverview } from '../domain/overview/overview';
import { getTodayBoundary } from '../domain/schedule/boundary';
import { useServices } from '../services/ServicesContext';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useNow } from './useNow';

// Today's boundary changes at midnight and at 04:00, the only times at which the clock alone changes these reads.

export function usePersonOverviews(isSubscribed: boolean): UseQueryResult<PersonOverview[]> {
  const { clock } = useServices();
  return useDatabaseQuery(
    ['personOverviews', getTodayBoundary(useNow())],
    (sql) => readPersonOverviews(sql, clock.getNow()),
    { isSubscribed, shouldKeepPreviousData: true },
  );
}

/** The data is null when the medication no longer exists. */
export function useMedicationDetail(
  medicationId: string,
  isSubscribed: boolean,
): UseQueryResult<MedicationDetail | null> {
  const { clock } = useServices();
  return useDatabaseQuery(
    ['medicationDetail', medicationId, getTodayBoundary(useNow())],
    (sql) => readMedicationDetail(sql, medicationId, clock.getNow()),
    { isSubscribed, shouldKeepPreviousData: true },
  );
}
