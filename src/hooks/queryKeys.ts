/** The first element of every `useDatabaseQuery` key. */
export const DATABASE_QUERY_KEY = 'database';

const queryIds = new Map<unknown, number>();

/** A cache key for `query`. Its name cannot serve, since release builds minify names. */
export function getQueryId(query: unknown): number {
  const id = queryIds.get(query) ?? queryIds.size;
  queryIds.set(query, id);
  return id;
}
