import { type } from 'arktype';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  amountInput,
  createIntegerInput,
  createTextInput,
  dateInput,
  formatAmountInput,
  optionalAmountInput,
  optionalEmailInput,
  optionalPercentInput,
} from './inputs';
import { MAX_AMOUNT } from './money';

const RULE_CASES = [
  {
    name: 'amount',
    rule: amountInput,
    accepted: { '1,23,456.50': 1_23_456_50, '₹ 450': 450_00, '1,00,00,000': MAX_AMOUNT },
    refused: {
      ' ': 'Enter an amount',
      '0.00': 'Enter an amount above ₹0',
      '10000000.01': 'Enter an amount up to ₹1 crore',
      '1÷0': 'Enter an amount like 450 or 1,250.50',
      '-5': 'Enter an amount like 450 or 1,250.50',
    },
  },
  {
    name: 'optional amount',
    rule: optionalAmountInput,
    accepted: { '': null, '0': 0 },
    refused: { free: 'Enter an amount like 450 or 1,250.50' },
  },
  {
    name: 'date',
    rule: dateInput,
    accepted: { '8/1/27': '2027-01-08' },
    refused: {
      '30/02/2027': 'Enter a real date as DD/MM/YYYY',
      '08/01/2207': 'Enter a real date as DD/MM/YYYY',
    },
  },
  {
    name: 'integer',
    rule: createIntegerInput({ min: 1, max: 5000 }),
    accepted: { ' 1 ': 1, '5,000': 5000 },
    refused: {
      '': 'Enter a whole number from 1 to 5,000',
      '1.5': 'Enter a whole number from 1 to 5,000',
      '1,5': 'Enter a whole number from 1 to 5,000',
      '5001': 'Enter a whole number from 1 to 5,000',
    },
  },
  {
    name: 'optional percent',
    rule: optionalPercentInput,
    accepted: { '': null, '3.5%': 3.5, '.5': 0.5 },
    refused: { '101': 'Enter a number from 0 to 100', '1e1': 'Enter a number from 0 to 100' },
  },
  {
    name: 'optional email',
    rule: optionalEmailInput,
    accepted: { '': null, ' care@bank.example ': 'care@bank.example' },
    refused: { 'care@bank': 'Enter an email address like name@bank.com' },
  },
  {
    name: 'text',
    rule: createTextInput({ requiredMessage: 'Enter a name', maxLength: 4 }),
    accepted: { ' Cash ': 'Cash' },
    refused: { ' ': 'Enter a name', Wallet: 'Use at most 4 characters' },
  },
];

describe.each(RULE_CASES)('the $name rule', ({ rule, accepted, refused }) => {
  test.each(Object.entries(accepted))('converts "%s" to %s', (text, expectedValue) => {
    expect(rule(text)).toBe(expectedValue);
  });

  test.each(Object.entries(refused))('refuses "%s" with "%s"', (text, expectedMessage) => {
    expect(rule(text).summary).toBe(expectedMessage);
  });
});

test('a form reports every invalid field at once, without field paths in the messages', () => {
  const errors = type({ amount: amountInput, date: dateInput })({ amount: '', date: '' });
  expect(errors.flatByPath).toMatchObject({
    amount: [{ message: 'Enter an amount' }],
    date: [{ message: 'Enter a real date as DD/MM/YYYY' }],
  });
});

test('an amount field reads back every amount that it is filled with', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_AMOUNT }), (amount) => {
      expect(amountInput(formatAmountInput(amount))).toBe(amount);
    }),
  );
});
