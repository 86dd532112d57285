import { clamp } from 'es-toolkit';

import { toPaise, ZERO_PAISE, type Paise } from '../../../model/money';
import { sumTotals, type DailyTotal } from './dailyTotals';
import { isAmountOwed, isEstimateCovered, type ClosedStatement, type Estimate } from './settlement';

/** How much a holder may add to round a payment up. */
export const MAX_PAYMENT_ROUNDING = toPaise(100_00);

const EMPTY_ESTIMATE: Estimate = { closingBalance: ZERO_PAISE, debits: ZERO_PAISE };

/**
 * The payment that settles an estimate shows what the bill really was. Carrying the difference
 * would skew every later estimate, so it is dropped unless the payment was for newer spend too.
 */
function reviseEstimate(estimate: Estimate, nextCycleTotals: readonly DailyTotal[]): Paise {
  const total = estimate.closingBalance;
  const sums = { debit: 0, payment: 0, credit: 0 };
  for (const { type, amount } of nextCycleTotals) {
    sums[type] += amount;
    const creditedAmount = sums.payment + sums.credit;
    if (type !== 'payment' || !isEstimateCovered(estimate, creditedAmount)) continue;
    const balance = toPaise(total + sums.debit - creditedAmount);
    const exceedsKnownSpend = balance + MAX_PAYMENT_ROUNDING < 0;
    const paysNewerSpend = !isAmountOwed(total) || !isAmountOwed(balance);
    if (paysNewerSpend && !exceedsKnownSpend) return total;
    return toPaise(clamp(total, sums.payment, creditedAmount));
  }
  return total;
}

/** The balance that `statement` carries into the next cycle. The first cycle has no `statement`. */
export function getCarriedBalance(
  statement: ClosedStatement | undefined,
  nextCycleTotals: readonly DailyTotal[],
): Paise {
  if (!statement) return reviseEstimate(EMPTY_ESTIMATE, nextCycleTotals);
  const payments = sumTotals(nextCycleTotals, 'payment');
  if (statement.total === null) return payments;
  const total = statement.isEstimate
    ? reviseEstimate(statement.summary, nextCycleTotals)
    : statement.total;
  // The payment of a marked statement may be missing from the ledger.
  return statement.isMarkedPaid ? toPaise(Math.min(total, payments)) : total;
}
