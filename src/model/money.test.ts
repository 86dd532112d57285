import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  calculatePercent,
  formatDecimal,
  formatForeignMoney,
  formatRupees,
  formatWholeRupees,
  MAX_AMOUNT,
  parseRupees,
  toPaise,
} from './money';

const amount = fc.integer({ min: 0, max: MAX_AMOUNT });

describe('parseRupees', () => {
  it.each([
    ['1,23,456.50', 12345650],
    ['123,456.5', 12345650],
    ['₹ 450', 45000],
    [' Rs.450/- ', 45000],
    ['.5', 50],
    ['19.99', 1999],
  ])('parses %j as %i paise', (text, expected) => {
    expect(parseRupees(text)).toBe(expected);
  });

  it.each(['', '.', '₹', '-5', '12,50', '1.234', '1e3', '4 5', '9'.repeat(30)])(
    'rejects %j',
    (text) => {
      expect(parseRupees(text)).toBeNull();
    },
  );

  it.each([formatRupees, formatDecimal])('inverts %o', (format) => {
    fc.assert(fc.property(amount, (paise) => parseRupees(format(paise)) === paise));
  });
});

describe('formatting', () => {
  it.each([
    [45000, '₹450'],
    [5, '₹0.05'],
    [999999900, '₹99,99,999'],
    [-12345650, '−₹1,23,456.50'],
  ])('formats %i paise as %s', (paise, expected) => {
    expect(formatRupees(paise)).toBe(expected);
  });

  it.each([
    [12345650, '₹1,23,457'],
    [-40, '₹0'],
  ])('rounds %i paise to %s in a summary', (paise, expected) => {
    expect(formatWholeRupees(paise)).toBe(expected);
  });

  it.each([
    [{ currency: 'USD', amount: 2000 }, 'US$20'],
    [{ currency: 'AED', amount: 1250 }, 'AED 12.50'],
  ])('formats %j as %s', (money, expected) => {
    expect(formatForeignMoney(money)).toBe(expected);
  });
});

describe('arithmetic', () => {
  it('calculates a percentage as integer arithmetic does', () => {
    fc.assert(
      fc.property(amount, fc.integer({ min: 0, max: 10_000 }), (paise, basisPoints) => {
        const expected = (BigInt(paise) * BigInt(basisPoints) + 5000n) / 10_000n;
        expect(calculatePercent(paise, basisPoints / 100)).toBe(Number(expected));
      }),
    );
  });

  it('rounds a negative half away from zero, so that a refund mirrors its purchase', () => {
    expect(toPaise(-2.5)).toBe(-toPaise(2.5));
  });

  it('rejects a value that is not finite', () => {
    expect(() => toPaise(1 / 0)).toThrow(RangeError);
  });
});
