import { sumPaise, toPaise, type Paise } from '../../../model/money';
import type { TransactionKind } from '../../../model/records/transaction';

/** A transaction, or the sum of a group of transactions of one kind. */
export interface SpendItem {
  kind: TransactionKind;
  amount: number | null;
}

const SPEND_SIGNS: Record<TransactionKind, 1 | 0 | -1> = {
  purchase: 1,
  fee: 1,
  refund: -1,
  cardPayment: 0,
  transfer: 0,
  investment: 0,
  income: 0,
  cashback: 0,
  emiPrincipal: 0,
};

export function isSpendKind(kind: TransactionKind): boolean {
  return SPEND_SIGNS[kind] !== 0;
}

const ALL_KINDS = Object.keys(SPEND_SIGNS) as TransactionKind[];

/** For the `kinds` of a filter that opens the rows behind a spend figure. */
export const SPEND_KINDS = ALL_KINDS.filter(isSpendKind);
export const NON_SPEND_KINDS = ALL_KINDS.filter((kind) => !isSpendKind(kind));

/** The signed spend of `item`. The caller excludes discarded transactions. */
export function calculateSpend({ kind, amount }: SpendItem): Paise {
  return toPaise(SPEND_SIGNS[kind] * (amount ?? 0));
}

export function sumSpend(items: readonly SpendItem[]): Paise {
  return sumPaise(items.map(calculateSpend));
}
