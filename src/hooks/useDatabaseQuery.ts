import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Reader } from '../db/reader';
import { useAppContext } from './useAppContext';
import { useIsScreenFocused } from './useIsScreenFocused';

const queryIds = new Map<unknown, number>();

/** A cache key for `query`. Its name cannot serve, since release builds minify names. */
export function getQueryId(query: unknown): number {
  const id = queryIds.get(query) ?? queryIds.size;
  queryIds.set(query, id);
  return id;
}

/**
 * Runs `query(reader, ...params)`, and again after each commit while the screen has focus.
 * `data` is undefined until the first result. `params` must be JSON values.
 */
export function useDatabaseQuery<Params extends unknown[], Result>(
  query: (reader: Reader, ...params: Params) => Promise<Result>,
  ...params: Params
): UseQueryResult<Result> {
  const { database } = useAppContext();
  return useQuery({
    queryKey: [getQueryId(query), ...params],
    queryFn: () => database.read((reader) => query(reader, ...params)),
    placeholderData: keepPreviousData,
    subscribed: useIsScreenFocused(),
  });
}
