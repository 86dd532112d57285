import { sortBy } from 'es-toolkit';

import { countDaysBetween, type IsoDate } from '../../../../model/dates';
import type { Transaction, TransactionSource } from '../../../../model/records/transaction';

export function isWithinDays(first: IsoDate, second: IsoDate, dayCount: number): boolean {
  return Math.abs(countDaysBetween(first, second)) <= dayCount;
}

export function hasSharedReference(first: Transaction, second: Transaction): boolean {
  return first.sources.some(
    ({ ref }) => ref !== null && second.sources.some((source) => source.ref === ref),
  );
}

/** Whether `source` fits the transaction's account, or the one that it had before an edit. */
export function hasSharedAccount(transaction: Transaction, source: TransactionSource): boolean {
  return source.accountIds.some(
    (id) =>
      id === transaction.accountId ||
      transaction.sources.every(({ accountIds }) => accountIds.includes(id)),
  );
}

/** Ties go by id, so that the result does not depend on the order of loading. */
export function sortByProximity(
  transactions: readonly Transaction[],
  target: Transaction,
): Transaction[] {
  return sortBy(transactions, [({ occurredAt }) => Math.abs(occurredAt - target.occurredAt), 'id']);
}
