import { QueryClient, type Query, type QueryFilters } from '@tanstack/react-query';

import type { Database, Topic } from './database';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: Topic[] };
  }
}

function selectQuery(query: Query): QueryFilters {
  return { queryKey: query.queryKey, exact: true };
}

/**
 * A read in flight may predate the commit, so another follows it. Cancelling it instead would let
 * a stream of commits, as in an upload or a download, keep a long read from ever finishing.
 */
async function rereadQuery(queryClient: QueryClient, query: Query): Promise<void> {
  if (query.state.fetchStatus === 'fetching') await query.promise?.catch(() => undefined);
  // All commits that waited for the same read share the one that the first of them starts.
  await queryClient.invalidateQueries(selectQuery(query), { cancelRefetch: false });
}

/** A result from before an account change must never reach a screen. */
async function rereadQueryForNewAccount(queryClient: QueryClient, query: Query): Promise<void> {
  const filter = selectQuery(query);
  // A disabled query belongs to a hidden tab, which would show its old result on return.
  if (!query.isActive()) return queryClient.resetQueries(filter);
  await queryClient.cancelQueries(filter);
  await queryClient.invalidateQueries(filter);
}

/** The only code that invalidates queries, so writes from outside React reach the screens too. */
export function createQueryClient(database: Database): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });

  database.watchChanges((changedTopics) => {
    // An account change alters what every visible_* view returns.
    const isEveryQueryAffected = changedTopics.includes('account');
    const affectedQueries = queryClient.getQueryCache().findAll({
      predicate: (query) =>
        query.meta?.topics.some((topic) => isEveryQueryAffected || changedTopics.includes(topic)) ??
        false,
    });
    for (const query of affectedQueries) {
      if (query.getObserversCount() === 0) {
        // A cached result would otherwise flash when its screen next opens, even for another account.
        queryClient.removeQueries(selectQuery(query));
      } else if (isEveryQueryAffected) {
        void rereadQueryForNewAccount(queryClient, query);
      } else {
        void rereadQuery(queryClient, query);
      }
    }
  });

  return queryClient;
}
