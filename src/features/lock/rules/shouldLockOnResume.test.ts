import { expect, it } from 'vitest';

import { shouldLockOnResume } from './shouldLockOnResume';

it.each([
  ['stays unlocked after 59 seconds', 59_000, 59_000, false],
  ['locks after 60 seconds', 60_000, 60_000, true],
  ['locks when the clock was set back to hide the absence', 1000, 120_000, true],
  ['locks when the clock was set to before the departure', -1000, 5000, true],
  ['locks when the monotonic clock paused in sleep', 120_000, 5000, true],
])('%s', (_name, wallTime, monotonicTime, expected) => {
  const leftAt = { wallTime: 0, monotonicTime: 0 };

  expect(shouldLockOnResume(leftAt, { wallTime, monotonicTime })).toBe(expected);
});
