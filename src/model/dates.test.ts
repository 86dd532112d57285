import fc from 'fast-check';
import { expect, it, vi } from 'vitest';

import { formatRelativeDate, formatTime } from './dateFormats';
import {
  addDays,
  addMonthsToDate,
  countDaysBetween,
  createDate,
  getStartOfDay,
  isValidDate,
  toLedgerDate,
} from './dates';

it.each([
  ['2026-03-31T18:29:59Z', '2026-03-31'],
  ['2026-03-31T18:30:00Z', '2026-04-01'],
])('gives %s the Indian ledger date %s', (instant, expected) => {
  expect(toLedgerDate(Date.parse(instant))).toBe(expected);
});

it('starts a day at midnight in India', () => {
  expect(getStartOfDay('2026-04-01')).toBe(Date.parse('2026-04-01T00:00:00+05:30'));
});

it.each(['2026-02-29', '2026-13-01', '2026-04-31', '2026-4-1', ''])(
  'rejects the date %j',
  (text) => {
    expect(isValidDate(text)).toBe(false);
  },
);

it('creates a leap day', () => {
  expect(createDate(2028, 2, 29)).toBe('2028-02-29');
});

it.each([
  ['2026-01-31', 1, '2026-02-28'],
  ['2026-01-15', -13, '2024-12-15'],
])('adds to %s %i months', (date, monthCount, expected) => {
  expect(addMonthsToDate(date, monthCount)).toBe(expected);
});

it('counts the days that addDays added', () => {
  fc.assert(
    fc.property(fc.integer({ min: -5000, max: 5000 }), (dayCount) => {
      expect(countDaysBetween('2026-03-01', addDays('2026-03-01', dayCount))).toBe(dayCount);
    }),
  );
});

it.each([
  ['2026-03-01T00:05:00+05:30', '12:05 am'],
  ['2026-03-01T20:30:59+05:30', '8:30 pm'],
])('formats the time of %s as %s', (instant, expected) => {
  expect(formatTime(Date.parse(instant))).toBe(expected);
});

it.each([
  ['2026-03-11', 'tomorrow'],
  ['2026-03-07', '3 days ago'],
])('words %s on 10 March as %s', (date, expected) => {
  expect(formatRelativeDate(date, '2026-03-10')).toBe(expected);
});

it('rejects month 13 when Date.parse rolls it over, as on Hermes', ({ onTestFinished }) => {
  const parseSpy = vi.spyOn(Date, 'parse').mockReturnValue(Date.UTC(2027, 12, 1));
  onTestFinished(() => parseSpy.mockRestore());

  expect(isValidDate('2027-13-01')).toBe(false);
});
