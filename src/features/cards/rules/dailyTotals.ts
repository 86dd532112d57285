import type { Instant, IsoDate } from '../../../model/dates';
import { sumPaise, toPaise, type Paise } from '../../../model/money';

/** The sum of a card's transactions of one type on one day. */
export interface DailyTotal {
  date: IsoDate;
  /** `credit` is every credit but a payment: refunds, reversals and cashback. */
  type: 'debit' | 'payment' | 'credit';
  amount: Paise;
  lastOccurredAt: Instant;
  /** The foreign spends that have no rupee value yet, and so are missing from `amount`. */
  unconvertedCount: number;
}

export function sumTotals(totals: readonly DailyTotal[], type: DailyTotal['type']): Paise {
  return sumPaise(totals.filter((total) => total.type === type).map(({ amount }) => amount));
}

/** One cycle in the layout of a statement's summary. */
export interface CycleSummary {
  openingBalance: Paise;
  debits: Paise;
  payments: Paise;
  credits: Paise;
  closingBalance: Paise;
  unconvertedCount: number;
}

export function summarizeCycle(openingBalance: Paise, totals: readonly DailyTotal[]): CycleSummary {
  const debits = sumTotals(totals, 'debit');
  const payments = sumTotals(totals, 'payment');
  const credits = sumTotals(totals, 'credit');
  return {
    openingBalance,
    debits,
    payments,
    credits,
    closingBalance: toPaise(openingBalance + debits - payments - credits),
    unconvertedCount: totals.reduce((count, total) => count + total.unconvertedCount, 0),
  };
}
