import { expect, it } from 'vitest';

import { buildTransaction } from '../../../test/support/records';
import { MAX_AMOUNT } from '../money';
import { transactionSchema } from './transaction';

it.each([1, MAX_AMOUNT])('accepts an amount of %i paise', (amount) => {
  expect(transactionSchema.allows(buildTransaction({ amount }))).toBe(true);
});

it.each([
  { amount: 0 },
  { amount: -1 },
  { amount: MAX_AMOUNT + 1 },
  { amount: null, foreign: null },
  { includedSurcharge: -1 },
  { sources: [] },
])('rejects a transaction with %j', (fields) => {
  expect(transactionSchema.allows({ ...buildTransaction(), ...fields })).toBe(false);
});
