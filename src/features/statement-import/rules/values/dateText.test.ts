import { expect, test } from 'vitest';

import { parseDateCell, resolveDate } from './dateText';

function readDate(text, latestDate = null) {
  const parts = parseDateCell(text);
  return parts && resolveDate(parts, { order: 'dayFirst', latestDate });
}

test.each([
  '09/03/2026',
  '9.3.26',
  '2026-03-09',
  '09-MAR-26',
  '09Mar2026',
  "09 Mar '26",
  '9th March, 2026',
  'Mon, Mar 9, 2026',
  '09/03/2026 / 20:14',
  '2026-03-08T20:00:00Z',
  '20260309',
  '090326',
  '46090',
])('reads %s', (text) => {
  expect(readDate(text)).toBe('2026-03-09');
});

test('gives a December date with no year the year before a January statement', () => {
  expect(readDate('December 28', '2027-01-14')).toBe('2026-12-28');
});

test('does not take the hour after a date for its year', () => {
  expect(readDate('09 Mar 20:14', '2026-04-01')).toBe('2026-03-09');
});

test.each(['31/04/2026', '29/02/2027', '9 Market Road', 'March 9'])('rejects %s', (text) => {
  expect(readDate(text)).toBeNull();
});
