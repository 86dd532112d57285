import { expect, test } from 'vitest';

import { buildTransaction } from '../../../../test/support/records';
import { createEditFormSchema, createEntryFormSchema, toManualEntry } from './ledgerForms';

const TODAY = '2027-01-15';
const FORM_VALUES = {
  type: 'income',
  amount: '450',
  merchant: 'Corner Cafe',
  incomeKind: 'income',
  kind: 'purchase',
  category: 'dining',
  accountId: 'bank',
  toAccountId: '',
  date: '15/01/2027',
  note: '',
};

function submitEntry(changes) {
  return toManualEntry(createEntryFormSchema(TODAY).assert({ ...FORM_VALUES, ...changes }));
}

test('income drops a category that was chosen for an expense', () => {
  expect(submitEntry({})).toMatchObject({ kind: 'income', category: null });
});

test('a refund keeps its category', () => {
  expect(submitEntry({ incomeKind: 'refund' })).toMatchObject({
    kind: 'refund',
    category: 'dining',
  });
});

test('a transfer to the same account is refused', () => {
  expect(() => submitEntry({ type: 'transfer', toAccountId: 'bank' })).toThrow(
    'Choose the other account',
  );
});

test('a transaction that the bank dated ahead can still be edited', () => {
  const schema = createEditFormSchema(buildTransaction({ date: '2027-01-16' }), TODAY);
  expect(schema({ ...FORM_VALUES, date: '16/01/2027' })).toMatchObject({ date: '2027-01-16' });
});

test('a foreign spend can be edited without a rupee value', () => {
  const schema = createEditFormSchema(buildTransaction({ amount: null }), TODAY);
  expect(schema({ ...FORM_VALUES, amount: '' })).toMatchObject({ amount: null });
});
