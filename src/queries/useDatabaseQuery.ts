import { keepPreviousData, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';
import type { SqlExecutor } from '../services/sqlStorage';
import { runAfterPaint } from './runAfterPaint';

export const DATABASE_KEY = 'database';

interface DatabaseQueryOptions {
  /** Pass `useIsFocused()` for a costly read, so that a hidden screen reads again only when it is shown. */
  isSubscribed?: boolean;
  /** Keeps the previous key's data on screen while the next key loads. */
  shouldKeepPreviousData?: boolean;
}

/** Reads from the database, and again after each commit. `key` must hold every value that `read` depends on. */
export function useDatabaseQuery<Data>(
  key: readonly unknown[],
  read: (sql: SqlExecutor) => Promise<Data>,
  { isSubscribed = true, shouldKeepPreviousData = false }: DatabaseQueryOptions = {},
): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({
    queryKey: [DATABASE_KEY, ...key],
    queryFn: () => database.read(read),
    subscribed: isSubscribed,
    placeholderData: shouldKeepPreviousData ? keepPreviousData : undefined,
  });
}

/** Marks every database query stale after each commit or time zone change. Mount it once. */
export function useDatabaseInvalidation(): void {
  const { clock, database } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    const queryKey = [DATABASE_KEY];
    let cancelRefetch: (() => void) | null = null;

    function invalidateQueries(): void {
      // A first read that is in flight predates the commit, and invalidation alone would not restart it.
      void queryClient.cancelQueries({ queryKey });
      void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
      // Reading occupies the JavaScript thread, so the response to the tap is drawn first.
      cancelRefetch ??= runAfterPaint(() => {
        cancelRefetch = null;
        void queryClient.invalidateQueries({ queryKey });
      });
    }

    let timeZone = clock.getTimeZone();
    const unsubscribeFromClock = clock.subscribe(() => {
      if (timeZone === clock.getTimeZone()) return;
      timeZone = clock.getTimeZone();
      invalidateQueries();
    });
    const unsubscribeFromDatabase = database.subscribe(invalidateQueries);
    return () => {
      cancelRefetch?.();
      unsubscribeFromClock();
      unsubscribeFromDatabase();
    };
  }, [clock, database, queryClient]);
}
