import { omit, omitBy, union } from 'es-toolkit';

import { countDaysBetween, DAY_MS } from '../../../model/dates';
import type { EditedField, Transaction } from '../../../model/records/transaction';

export type Edits = Partial<Pick<Transaction, EditedField>>;

/** Sets the fields of `edits` as the user's decisions, and adjusts the fields that follow them. */
export function applyEdits(transaction: Transaction, edits: Edits): Transaction {
  const edited = { ...transaction, ...edits };
  const isMoved = edited.accountId !== transaction.accountId || edited.date !== transaction.date;
  const isAmountChanged = edited.amount !== transaction.amount;
  return {
    ...edited,
    editedFields: union(transaction.editedFields, Object.keys(edits) as EditedField[]),
    occurredAt: transaction.occurredAt + countDaysBetween(transaction.date, edited.date) * DAY_MS,
    sourceDate: transaction.sourceDate ?? (isMoved || isAmountChanged ? transaction.date : null),
    reportedBalance: isMoved ? null : transaction.reportedBalance,
    includedSurcharge: isAmountChanged ? null : transaction.includedSurcharge,
    chargeType: edited.kind === 'fee' || edited.kind === 'refund' ? transaction.chargeType : null,
    accountCandidates: edits.accountId === undefined ? transaction.accountCandidates : [],
  };
}

/** Sets the fields of `changes` that the user has not decided. */
export function applyUnlessEdited(
  transaction: Transaction,
  changes: Partial<Transaction>,
): Transaction {
  return { ...transaction, ...omit(changes, transaction.editedFields) };
}

/** A form submits every field, and only those that differ are the user's decisions. */
export function omitUnchanged(transaction: Transaction, edits: Edits): Edits {
  return omitBy(edits, (value, field) => value === undefined || value === transaction[field]);
}

export function markReviewed(transaction: Transaction): Transaction {
  return transaction.status === 'pending' ? { ...transaction, status: 'saved' } : transaction;
}
