import { QueryClient } from '@tanstack/react-query';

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

/** Refetches the queries on screen, and marks the others as stale. */
export async function refreshQueries(queryClient: QueryClient): Promise<void> {
  // invalidateQueries reuses a first fetch that is in flight, whose result may predate the commit.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}
