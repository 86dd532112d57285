import { describe, expect, it } from 'vitest';

import { buildTransaction } from '../../test/support/records';
import { getRecordSchema } from './collections';

describe.each([1, 10_000])('the validator for %i transactions', (recordCount) => {
  const schema = getRecordSchema('transactions', recordCount);

  it('accepts a valid transaction', () => {
    expect(schema.allows(buildTransaction())).toBe(true);
  });

  it.each([
    ['an impossible date', { date: '2026-02-30' }],
    ['a fraction of a paisa', { amount: 10.5 }],
    ['no amount in any currency', { amount: null, foreign: null }],
    ['an undeclared field', { body: 'text' }],
  ])('rejects %s', (_name, changes) => {
    expect(schema.allows({ ...buildTransaction(), ...changes })).toBe(false);
  });
});
