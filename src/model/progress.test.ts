import { expect, it, onTestFinished, vi } from 'vitest';

import { mapInChunks } from './progress';

it('ends a chunk early when its items are slow', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const onProgress = vi.fn();
  function doubleSlowly(value: number) {
    vi.advanceTimersByTime(30);
    return value * 2;
  }

  const results = await mapInChunks([1, 2, 3, 4], doubleSlowly, { onProgress });

  expect(results).toEqual([2, 4, 6, 8]);
  expect(onProgress.mock.calls).toEqual([[0.5]]);
});
