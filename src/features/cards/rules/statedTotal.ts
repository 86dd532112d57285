import { sumPaise, toPaise, type Paise } from '../../../model/money';
import { MAX_PAYMENT_ROUNDING } from './carriedBalance';
import type { DailyTotal } from './dailyTotals';
import type { StatementNotice } from './inferCycle';
import { SETTLEMENT_TOLERANCE } from './settlement';

const MAX_ESTIMATE_ERROR_RATIO = 0.1;

function isEstimateOf(estimate: Paise, total: number): boolean {
  return Math.abs(estimate - total) <= total * MAX_ESTIMATE_ERROR_RATIO;
}

/** Whether a reminder's `statedAmount` is what remains after `creditedAmount`, not the total. */
function isRemainder(statedAmount: Paise, creditedAmount: Paise, estimate: Paise): boolean {
  const overpayment = creditedAmount - statedAmount;
  // Few holders overpay, and to assume so wrongly would hide a due date.
  if (overpayment > MAX_PAYMENT_ROUNDING) return !isEstimateOf(estimate, statedAmount);
  // Banks also remind those who have paid in full.
  if (overpayment >= -SETTLEMENT_TOLERANCE)
    return isEstimateOf(estimate, statedAmount + creditedAmount);
  // The bill is unsettled either way, so the total nearer to `estimate` wins.
  return estimate > statedAmount + creditedAmount / 2;
}

/**
 * The total of the statement that `notice` reports. `estimate` is the ledger's total for it, and
 * `laterTotals` are the card's totals since it closed.
 */
export function getStatedTotal(
  { totalDue, isReminder, observedAt }: StatementNotice,
  estimate: Paise,
  laterTotals: readonly DailyTotal[],
): Paise | null {
  if (totalDue === null || !isReminder) return totalDue;
  const creditedAmount = sumPaise(
    laterTotals
      .filter(({ type, lastOccurredAt }) => type !== 'debit' && lastOccurredAt < observedAt)
      .map(({ amount }) => amount),
  );
  return isRemainder(totalDue, creditedAmount, estimate)
    ? toPaise(totalDue + creditedAmount)
    : totalDue;
}
