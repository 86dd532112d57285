import { QueryClient } from '@tanstack/react-query';

import { DATABASE_QUERY_KEY } from '../hooks/queryKeys';

/** The database is local and reports its commits, so results need no network, retry or expiry. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Refetches the queries on screen. The others are fetched when their screen next has focus. */
export async function refreshQueries(queryClient: QueryClient): Promise<void> {
  // A form takes its defaults from its first result, which therefore must not be a stale one.
  queryClient.removeQueries({ queryKey: [DATABASE_QUERY_KEY], type: 'inactive' });
  // invalidateQueries reuses a first fetch that is in flight, whose result may predate the commit.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}
