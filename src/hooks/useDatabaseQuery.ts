import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Reader } from '../db/reader';
import { DATABASE_QUERY_KEY, getQueryId } from './queryKeys';
import { useAppContext } from './useAppContext';
import { useIsScreenFocused } from './useIsScreenFocused';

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
    queryKey: [DATABASE_QUERY_KEY, getQueryId(query), ...params],
    queryFn: () => database.read((reader) => query(reader, ...params)),
    placeholderData: keepPreviousData,
    subscribed: useIsScreenFocused(),
  });
}
