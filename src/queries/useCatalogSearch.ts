import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { CatalogMatch } from '../domain/catalog/catalogMatch';
import { useServices } from '../services/ServicesContext';
import { useDebouncedValue } from './useDebouncedValue';

const MIN_TERM_LENGTH = 3;
const DEBOUNCE_MS = 400;

export type CatalogSearch =
  | { status: 'tooShort' }
  | { status: 'loading' }
  | { status: 'error'; retry: () => void }
  /** `term` is the text that `matches` belong to, which lags behind the typed text. */
  | { status: 'success'; term: string; matches: CatalogMatch[] };

export function useCatalogSearch(text: string): CatalogSearch {
  const { catalog } = useServices();
  const term = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  const isEnabled = term.length >= MIN_TERM_LENGTH;
  const { data, isError, refetch } = useQuery({
    queryKey: ['catalogSearch', term],
    queryFn: async () => ({ term, matches: await catalog.search(term) }),
    enabled: isEnabled,
    placeholderData: isEnabled ? keepPreviousData : undefined,
  });

  if (text.trim().length < MIN_TERM_LENGTH) return { status: 'tooShort' };
  if (isError) return { status: 'error', retry: () => void refetch() };
  return data === undefined ? { status: 'loading' } : { status: 'success', ...data };
}
