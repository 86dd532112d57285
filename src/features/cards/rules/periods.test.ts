import fc from 'fast-check';
import { expect, it } from 'vitest';

import { addDays, isInRange } from '../../../model/dates';
import { getCardYear, getPeriodRange, getStatementCycle } from './periods';

const EXPECTED_RANGES = [
  ['month', '2026-06-01', '2026-06-30'],
  ['cycle', '2026-06-16', '2026-07-15'],
  ['quarter', '2026-04-01', '2026-06-30'],
  ['statementQuarter', '2026-06-16', '2026-09-15'],
  ['halfYear', '2026-01-01', '2026-06-30'],
  ['year', '2026-01-01', '2026-12-31'],
  ['cardYear', '2025-08-09', '2026-08-08'],
] as const;

it.each(EXPECTED_RANGES)('the %s of 20 June runs from %s to %s', (period, start, end) => {
  const card = { statementDay: 15, anniversary: '2021-08-09' };
  expect(getPeriodRange(period, '2026-06-20', card)).toEqual({ start, end });
});

it.each([
  ['2027-02-28', '2027-02-28'],
  ['2028-02-28', '2028-02-29'],
])('statement day 31 closes the cycle of %s on %s', (date, expectedEnd) => {
  expect(getStatementCycle(date, 31).end).toBe(expectedEnd);
});

it('starts the card year on 28 February for a card issued on a leap day', () => {
  expect(getCardYear('2027-03-01', '2024-02-29')).toEqual({
    start: '2027-02-28',
    end: '2028-02-28',
  });
});

it('uses the calendar month while the statement day is unknown', () => {
  const range = getPeriodRange('cycle', '2026-06-20', { statementDay: null, anniversary: null });
  expect(range).toEqual({ start: '2026-06-01', end: '2026-06-30' });
});

it('covers every date with no gap or overlap', () => {
  const anyDate = fc.nat(3000).map((dayCount) => addDays('2023-12-01', dayCount));
  const anyCard = fc.record({
    statementDay: fc.integer({ min: 1, max: 31 }),
    anniversary: anyDate,
  });
  const anyPeriod = fc.constantFrom(...EXPECTED_RANGES.map(([period]) => period));
  fc.assert(
    fc.property(anyPeriod, anyDate, anyCard, (period, date, card) => {
      const range = getPeriodRange(period, date, card);
      const nextDate = addDays(range.end, 1);
      expect(isInRange(date, range)).toBe(true);
      expect(getPeriodRange(period, nextDate, card).start).toBe(nextDate);
    }),
    { numRuns: 2000 },
  );
});
