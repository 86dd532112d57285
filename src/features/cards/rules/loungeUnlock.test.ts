import { expect, it } from 'vitest';

import { getUnlockPeriod, getUpcomingUnlockPeriod } from './loungeUnlock';

it.each([
  ['previousMonth', '2026-10-01', '2026-10-31'],
  ['previousThreeMonths', '2026-08-01', '2026-10-31'],
  ['previousQuarter', '2026-07-01', '2026-09-30'],
  ['previousOffsetQuarter', '2026-06-26', '2026-09-25'],
  ['currentQuarter', '2026-10-01', '2026-12-31'],
] as const)('%s unlocks 18 November by the spend from %s to %s', (unlockWindow, start, end) => {
  expect(getUnlockPeriod(unlockWindow, '2026-11-18').spendRange).toEqual({ start, end });
});

it.each([
  ['2026-09-25', '2026-10-01'],
  ['2026-09-26', '2027-01-01'],
])('a purchase on %s counts toward the offset quarter from %s', (today, expectedStart) => {
  const { accessRange } = getUpcomingUnlockPeriod('previousOffsetQuarter', today);
  expect(accessRange.start).toBe(expectedStart);
});
