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

/** Orders by distance in time from `target`. Ties go by id, not by the order of loading. */
export function compareProximity(
  first: Transaction,
  second: Transaction,
  target: Transaction,
): number {
  const difference =
    Math.abs(first.occurredAt - target.occurredAt) -
    Math.abs(second.occurredAt - target.occurredAt);
  return difference || (first.id < second.id ? -1 : 1);
}

export function sortByProximity(
  transactions: readonly Transaction[],
  target: Transaction,
): Transaction[] {
  return [...transactions].sort((first, second) => compareProximity(first, second, target));
}
