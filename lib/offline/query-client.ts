import { type DataTag, hashKey, QueryClient, type QueryKey } from '@tanstack/react-query';

import { isTransient } from '@/lib/api/api-error';
import { onSignOut } from '@/lib/session/session';

export const FRESH_FOR_MS = 30_000;
const RETRIES = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: FRESH_FOR_MS,
      // What is collected also leaves the copy that the app opens with offline.
      gcTime: Infinity,
      retry: (failures, error) => failures < RETRIES && isTransient(error),
    },
    // A change fails at once and says so, instead of waiting unseen for a connection.
    mutations: { networkMode: 'always' },
  },
});

onSignOut(() => queryClient.clear());

/** Tells the listener each time that the server, rather than the app or the stored copy, fills a query. */
export function onFetched<Data>(
  queryKey: DataTag<QueryKey, Data, Error>,
  listener: (data: Data) => unknown,
): void {
  const queryHash = hashKey(queryKey);
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.query.queryHash !== queryHash) return;
    if (event.action.type === 'success' && !event.action.manual) listener(event.query.state.data);
  });
}
