import { QueryObserver } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';

import { DATABASE_QUERY_KEY } from '../hooks/queryKeys';
import { createQueryClient, refreshQueries } from './queryClient';

test("a commit during a query's first fetch makes it fetch again", async () => {
  const queryClient = createQueryClient();
  let storedValue = 'before the commit';
  async function readSlowly() {
    const value = storedValue;
    await delay(5);
    return value;
  }
  const observer = new QueryObserver(queryClient, { queryKey: ['value'], queryFn: readSlowly });
  onTestFinished(observer.subscribe(() => {}));

  storedValue = 'after the commit';
  await refreshQueries(queryClient);

  expect(observer.getCurrentResult().data).toBe('after the commit');
});

test('a commit drops the cached result of a closed screen', async () => {
  const queryClient = createQueryClient();
  const queryKey = [DATABASE_QUERY_KEY, 0];
  queryClient.setQueryData(queryKey, 'before the commit');

  await refreshQueries(queryClient);

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});
