import type { Category } from '../../../model/categories';
import { formatForeignMoney, formatRupees, type ForeignMoney } from '../../../model/money';
import type { Account } from '../../../model/records/account';
import type { Transaction, TransactionKind } from '../../../model/records/transaction';
import { isSpendKind } from './spend';

/** The records that give a transaction's ids their names. */
export interface Lookups {
  accounts: Account[];
  categories: Category[];
}

export const KIND_LABELS: Record<TransactionKind, { name: string; icon: string }> = {
  purchase: { name: 'Purchase', icon: 'cart-outline' },
  fee: { name: 'Fee', icon: 'percent-outline' },
  refund: { name: 'Refund', icon: 'arrow-u-left-top' },
  cardPayment: { name: 'Card payment', icon: 'credit-card-check-outline' },
  transfer: { name: 'Transfer', icon: 'swap-horizontal' },
  investment: { name: 'Investment', icon: 'chart-line' },
  income: { name: 'Income', icon: 'arrow-bottom-left' },
  cashback: { name: 'Cashback', icon: 'gift-outline' },
  emiPrincipal: { name: 'EMI principal', icon: 'calendar-sync-outline' },
};

export const STATUS_LABELS: Record<Transaction['status'], string> = {
  pending: 'Not reviewed',
  saved: 'Saved',
  discarded: 'Discarded',
};

/** Spend is classified by its category, and everything else by its kind. */
export function describeTransaction(transaction: Transaction, { accounts, categories }: Lookups) {
  const { kind, merchant, direction } = transaction;
  const category = categories.find(({ id }) => id === transaction.category);
  return {
    title: merchant || (direction === 'credit' ? 'Money received' : 'Payment'),
    classification: category && isSpendKind(kind) ? category : KIND_LABELS[kind],
    accountName: accounts.find(({ id }) => id === transaction.accountId)?.name ?? '',
  };
}

/** The rupee amount, or the foreign one while the rupee amount is unknown. */
export function formatKnownAmount({
  amount,
  foreign,
}: Pick<Transaction, 'amount' | 'foreign'>): string {
  if (amount !== null) return formatRupees(amount);
  return foreign ? formatForeignMoney(foreign) : '';
}

export function formatSignedAmount(transaction: Transaction): string {
  return `${transaction.direction === 'credit' ? '+' : ''}${formatKnownAmount(transaction)}`;
}

export function describeUnconverted(amounts: readonly ForeignMoney[]): string | undefined {
  if (amounts.length === 0) return undefined;
  return `plus ${amounts.map(formatForeignMoney).join(' and ')}, not yet converted`;
}
