import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { formatDecimal } from '../../../model/money';
import { applyKey, EMPTY_EXPRESSION } from './applyKey';
import { evaluateExpression } from './evaluateExpression';
import { formatExpression, formatFraction } from './formatExpression';
import { roundFraction } from './fraction';

function pressKeys(keys) {
  return [...keys].reduce(applyKey, EMPTY_EXPRESSION);
}

function calculateResult(keys) {
  const result = evaluateExpression(pressKeys(keys));
  return result && formatFraction(result);
}

describe('the result', () => {
  test.each([
    ['is zero before any key', '', '0'],
    ['multiplies before it adds', '2+3×4', '14'],
    ['subtracts and divides from left to right', '20−8÷4÷2−1', '18'],
    ['can be negative', '5−1200.5', '−1,195.5'],
    ['adds a percentage of the total so far', '1000+200+18%', '1,416'],
    ['subtracts a percentage', '500−10%', '450'],
    ['multiplies by a percentage', '3000×1.18%', '35.4'],
    ['ignores a trailing operator', '7+', '7'],
    ['ignores a trailing division', '7÷', '7'],
    ['stays exact across equals', '1÷3=×3000000', '10,00,000'],
    ['continues from a negative result', '2−5=+1', '−2'],
    [
      'stays exact beyond the range of a float',
      '999999999999×999999',
      '9,99,99,89,99,99,90,00,001',
    ],
    ['is null for a division by zero', '1÷0', null],
    ['is null for a division by zero in a later term', '5+1÷0.0+2', null],
  ])('%s', (_behaviour, keys, expectedResult) => {
    expect(calculateResult(keys)).toBe(expectedResult);
  });

  test('rounds half a paisa up', () => {
    expect(roundFraction(evaluateExpression(pressKeys('2.01÷2')), 2)).toBe(101n);
  });

  test('of a sum of amounts is exact to the paisa', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(), { maxLength: 12 }), (amounts) => {
        const result = evaluateExpression(pressKeys(amounts.map(formatDecimal).join('+')));
        expect(Number(roundFraction(result, 2))).toBe(
          amounts.reduce((total, amount) => total + amount, 0),
        );
      }),
    );
  });

  test('is a number or null for any sequence of keys', () => {
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(...'019.+−×÷%=⌫', '00', 'AC'), { size: 'medium' }),
        (keys) => {
          expect(String(calculateResult(keys))).toMatch(/^(null|−?[\d,]+(\.\d+)?)$/);
        },
      ),
    );
  });
});

describe('typing', () => {
  test.each([
    ['replaces an operator with the next one', '5+×2', '5 × 2'],
    ['drops leading zeros', '007', '7'],
    ['keeps one decimal point', '.0.5', '0.05'],
    ['starts from zero before an operator', '−5', '0 − 5'],
    ['multiplies a percentage by the number after it', '5%200', '5% × 200'],
    ['starts again with a digit after equals', '2+2=9', '9'],
    ['removes the last key with backspace', '1234+⌫', '1,234'],
    ['keeps a division by zero for correction', '1÷0=', '1 ÷ 0'],
  ])('%s', (_behaviour, keys, expectedText) => {
    expect(formatExpression(pressKeys(keys))).toBe(expectedText);
  });
});
