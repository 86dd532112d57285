import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatDecimal, formatRupees, MAX_AMOUNT, toPaise } from '../../../../model/money';
import { findForeignAmount, parseAmount } from './amountText';

test.each([
  ['1,23,456.70', 12345670, null, null],
  ['INR 450', 45000, null, null],
  ['-₹ 99.5', 9950, '-', null],
  ['(99.00)', 9900, '-', null],
  ['99.00-', 9900, '-', null],
  ['+ C 30.00', 3000, '+', null],
  ['`1,200.00 Cr.', 120000, null, 'credit'],
  ['500.00(Dr)', 50000, null, 'debit'],
  ['1.234,56', 123456, null, null],
  ['1 234.56', 123456, null, null],
  ['8.200000000000001', 820, null, null],
])('parses %s', (text, magnitude, sign, marker) => {
  expect(parseAmount(text)).toEqual({ magnitude, sign, marker });
});

test.each(['1.234', '$71.88', '15.00 USD', '1,2,3', '41%', 'about 30'])('rejects %s', (text) => {
  expect(parseAmount(text)).toBeNull();
});

test('parses any amount in each common spelling to the paisa', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_AMOUNT }), (paise) => {
      const decimal = formatDecimal(paise);
      const spellings = [
        decimal,
        decimal.replace('.', ','),
        formatRupees(toPaise(paise)),
        String(paise * 0.01),
      ];
      for (const text of spellings) expect(parseAmount(text)?.magnitude).toBe(paise);
    }),
  );
});

test.each(['FIGMA.COM USD12.50', 'FIGMA.COM 12.50 USD'])(
  'finds the foreign amount in %s',
  (text) => {
    expect(findForeignAmount(text)).toEqual({ currency: 'USD', amount: 1250 });
  },
);
