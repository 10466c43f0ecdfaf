import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CalendarDate } from '../domain/time/calendarDate';
import { useServices } from '../services/ServicesContext';

/** Loads the catalog if nothing has yet. */
export function useCatalogReleaseDate(): UseQueryResult<CalendarDate | null> {
  const { catalog } = useServices();
  return useQuery({ queryKey: ['catalogReleaseDate'], queryFn: () => catalog.getReleaseDate() });
}
