import type { UseQueryResult } from '@tanstack/react-query';
import { countEntries } from '../database/collections';
import type { EntryCounts } from '../domain/backup/backupFormat';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useEntryCounts(isSubscribed = true): UseQueryResult<EntryCounts> {
  return useDatabaseQuery(['entryCounts'], countEntries, { isSubscribed });
}
