import { type } from 'arktype';

import type { IsoDate } from '../../../model/dates';
import {
  amountInput,
  balanceInput,
  createTextInput,
  dateInput,
  optionalDigitsInput,
  optionalAmountInput,
} from '../../../model/inputs';
import { accountSchema } from '../../../model/records/account';
import { transactionKindSchema, type Transaction } from '../../../model/records/transaction';
import type { ManualEntry } from './reconcile/planEntry';
import { isSpendKind } from './spend';

const MAX_NAME_LENGTH = 40;
const MAX_MERCHANT_LENGTH = 200;
const MAX_NOTE_LENGTH = 500;

const nameInput = createTextInput({ requiredMessage: 'Enter a name', maxLength: MAX_NAME_LENGTH });

function createTransactionFields(latestDate: IsoDate) {
  return {
    accountId: createTextInput({ requiredMessage: 'Choose an account' }),
    merchant: createTextInput({ maxLength: MAX_MERCHANT_LENGTH }),
    category: type('string'),
    date: dateInput.narrow(
      (date, context) =>
        date <= latestDate || context.reject({ message: 'Enter today or an earlier date' }),
    ),
    note: createTextInput({ maxLength: MAX_NOTE_LENGTH }),
  };
}

export function createEntryFormSchema(today: IsoDate) {
  return type({
    ...createTransactionFields(today),
    type: "'expense' | 'income' | 'transfer'",
    amount: amountInput,
    incomeKind: "'income' | 'refund' | 'cashback'",
    toAccountId: 'string',
  }).narrow((values, context) => {
    if (values.type !== 'transfer') return true;
    const isDistinctAccount = values.toAccountId !== '' && values.toAccountId !== values.accountId;
    return (
      isDistinctAccount ||
      context.reject({ path: ['toAccountId'], message: 'Choose the other account' })
    );
  });
}

type EntryFormOutput = ReturnType<typeof createEntryFormSchema>['infer'];

/** Drops the values of the fields that the chosen type hides. */
export function toManualEntry(values: EntryFormOutput): ManualEntry {
  const { type: entryType, incomeKind, toAccountId, merchant, category, ...shared } = values;
  if (entryType === 'transfer') return { ...shared, type: entryType, toAccountId };
  const kind = entryType === 'income' ? incomeKind : 'purchase';
  return {
    ...shared,
    type: entryType,
    kind,
    merchant,
    category: category && isSpendKind(kind) ? category : null,
  };
}

export function createEditFormSchema(transaction: Transaction, today: IsoDate) {
  return type({
    // A bank may date a transaction ahead, and that date must stay valid.
    ...createTransactionFields(transaction.date > today ? transaction.date : today),
    amount: transaction.amount === null ? optionalAmountInput : amountInput,
    kind: transactionKindSchema,
  });
}

export const accountFormSchema = type({
  type: accountSchema.get('type'),
  issuerId: 'string',
  digits: optionalDigitsInput,
  name: createTextInput({ maxLength: MAX_NAME_LENGTH }),
  balance: optionalAmountInput,
});

export const renameFormSchema = type({ name: nameInput });

export const balanceFormSchema = type({ balance: balanceInput });

export const categoryFormSchema = type({ name: nameInput, icon: 'string' });
