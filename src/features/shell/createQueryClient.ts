import { MutationCache, QueryCache, QueryClient, type Query } from '@tanstack/react-query';

import type { Logger } from '@/ports/Logger';
import type { DataTopic } from '@/services/ChangeNotifier';

declare module '@tanstack/react-query' {
  interface Register {
    /** A query is reloaded when a service publishes a change to one of its `dataTopics`. */
    queryMeta: { dataTopics: readonly DataTopic[] };
  }
}

/** All data is local: it needs no network, and is stale only after a service publishes a change. */
export function createQueryClient(logger: Logger): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => logger.logError(`Query failed: queryHash=${query.queryHash}`, error),
    }),
    mutationCache: new MutationCache({ onError: (error) => logger.logError('Mutation failed', error) }),
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export async function invalidateTopics(
  queryClient: QueryClient,
  topics: readonly DataTopic[],
): Promise<void> {
  const filters = {
    predicate: (query: Query) => query.meta?.dataTopics.some((topic) => topics.includes(topic)) ?? false,
  };
  // invalidateQueries does not restart a first load that is in flight, which may have read the old rows.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
