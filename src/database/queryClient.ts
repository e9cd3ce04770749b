import { QueryClient } from '@tanstack/react-query';

import type { Database, Topic } from './database';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: Topic[] };
  }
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
      const filter = { queryKey: query.queryKey, exact: true };
      if (query.getObserversCount() === 0) {
        // A cached result would otherwise flash when its screen next opens, even for another account.
        queryClient.removeQueries(filter);
      } else {
        // invalidateQueries alone reuses a first read in flight, which may predate the commit.
        void queryClient.cancelQueries(filter).then(() => queryClient.invalidateQueries(filter));
      }
    }
  });

  return queryClient;
}
