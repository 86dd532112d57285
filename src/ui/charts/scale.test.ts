import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createAmountScale, formatCompactAmount } from './scale';

test.each([
  [7_340_00, ['0', '2K', '4K', '6K', '8K']],
  [1_23_456_00, ['0', '50K', '1L', '1.5L']],
  [4_00_000_00, ['0', '1L', '2L', '3L', '4L']],
  [0, ['0', '1']],
])('a maximum of %i paise gets the ticks %j', (maxAmount, expectedLabels) => {
  expect(createAmountScale([maxAmount]).ticks.map(formatCompactAmount)).toEqual(expectedLabels);
});

test('every amount lies inside the plot', () => {
  fc.assert(
    fc.property(fc.array(fc.integer(), { minLength: 1 }), (amounts) => {
      const fractions = amounts.map(createAmountScale(amounts).getFraction);
      return fractions.every((fraction) => fraction >= 0 && fraction <= 1);
    }),
  );
});

test.each([
  [950_00, '950'],
  [999_60, '1K'],
  [8_549_00, '8.5K'],
  [99_900_00, '1L'],
  [2_50_00_000_00, '2.5Cr'],
  [-1_200_00, '−1.2K'],
])('%i paise is abbreviated as %s', (amount, expectedText) => {
  expect(formatCompactAmount(amount)).toBe(expectedText);
});
