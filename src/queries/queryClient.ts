import { notifyManager, QueryClient } from '@tanstack/react-query';

// The default, a timer, would draw a result one frame after it is known.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

/** All data is local: it is stale only after a commit, and nothing waits for a network or is worth a retry. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 60_000 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
