import { QueryObserver } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';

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
