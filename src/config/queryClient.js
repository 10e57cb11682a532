import { QueryCache, QueryClient } from '@tanstack/react-query';
import { isConnectionError } from '../services/httpClient';

const RECONNECT_INTERVAL_MS = 20_000;
// Components that mount together, or in quick succession, share one request.
const STALE_TIME_MS = 5000;

/** Spread into a query's options to keep its result on the device. Never use it for members. */
export const OFFLINE_QUERY_OPTIONS = {
  meta: { isCachedOffline: true },
  gcTime: Infinity,
  // No event tells when an unreachable server returns. This request clears the offline banner.
  refetchInterval: ({ state }) =>
    state.data !== undefined && isConnectionError(state.error) ? RECONNECT_INTERVAL_MS : false,
};

/** Returns the query client of one sign-in, which writes offline queries to `offlineCache`. */
export function createQueryClient(offlineCache) {
  const queryCache = new QueryCache();
  queryCache.subscribe(({ type, action, query }) => {
    if (type === 'updated' && action.type === 'success' && query.meta?.isCachedOffline) {
      const { data, dataUpdatedAt } = query.state;
      // If the write fails, the previous copy stays whole and keeps its own "Last updated" time.
      offlineCache
        .saveEntry({ queryKey: query.queryKey, data, updatedAt: dataUpdatedAt })
        .catch(() => {});
    }
  });

  return new QueryClient({
    queryCache,
    defaultOptions: {
      // The default network mode pauses offline, and the screen would load forever.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        staleTime: STALE_TIME_MS,
      },
    },
  });
}

export async function restoreOfflineQueries(queryClient, offlineCache) {
  for (const { queryKey, data, updatedAt } of await offlineCache.loadEntries()) {
    const options = {
      queryKey,
      initialData: data,
      initialDataUpdatedAt: updatedAt,
      ...OFFLINE_QUERY_OPTIONS,
    };
    queryClient.getQueryCache().build(queryClient, options).invalidate();
  }
}
