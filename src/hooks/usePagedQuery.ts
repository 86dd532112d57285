import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import type { Reader } from '../db/reader';
import { getQueryId } from './queryKeys';
import { useAppContext } from './useAppContext';
import { useIsScreenFocused } from './useIsScreenFocused';

interface PagedQuery<Page> {
  /** The loaded pages, or undefined until the first one. */
  data: Page[] | undefined;
  error: Error | null;
  refetch: () => unknown;
  /** For a list's `onEndReached`. */
  loadNextPage: () => void;
}

/** Like `useDatabaseQuery`, for `getPage(reader, params, cursor)`. The first cursor is null. */
export function usePagedQuery<Params, Page extends { nextCursor: unknown }>(
  getPage: (reader: Reader, params: Params, cursor: Page['nextCursor'] | null) => Promise<Page>,
  params: Params,
): PagedQuery<Page> {
  const { database } = useAppContext();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [getQueryId(getPage), 'pages', params],
    queryFn: ({ pageParam }: { pageParam: Page['nextCursor'] | null }) =>
      database.read((reader) => getPage(reader, params, pageParam)),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    subscribed: useIsScreenFocused(),
  });

  function loadNextPage() {
    // Cancelling a refetch would leave the loaded pages stale.
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { data: data?.pages, error, refetch, loadNextPage };
}
