import { formatDayAndMonth } from '../../../model/dateFormats';
import type { IsoDate } from '../../../model/dates';
import { formatRupees, formatWholeRupees, toPaise } from '../../../model/money';
import { getUnexplainedAmount } from './reconcileStatement';
import { isAmountOwed, type Statement } from './settlement';

export function formatStatementTotal({ total, isEstimate }: Statement): string {
  if (total === null) return 'Not known';
  return isEstimate && total !== 0 ? `about ${formatWholeRupees(total)}` : formatRupees(total);
}

export function describeSettlement(statement: Statement, today: IsoDate): string {
  const { total, remainingAmount, dueDate } = statement;
  if (!isAmountOwed(total)) return 'Nothing to pay';
  if (statement.isSettled) return statement.isMarkedPaid ? 'Marked paid' : 'Paid';
  const dueText = `${dueDate < today ? 'was due' : 'due'} ${formatDayAndMonth(dueDate)}`;
  return remainingAmount === null || remainingAmount === total
    ? `No payment seen, ${dueText}`
    : `${formatRupees(remainingAmount)} left, ${dueText}`;
}

/** The answer to "Does this bill add up?". */
export function describeReconciliation(statement: Statement): string {
  const unexplainedAmount = getUnexplainedAmount(statement);
  if (unexplainedAmount === null) return 'The bank’s total is not known yet';
  if (unexplainedAmount === 0) return 'Yes, it matches your transactions';
  const comparison = unexplainedAmount > 0 ? 'more' : 'less';
  return `It is ${formatRupees(toPaise(Math.abs(unexplainedAmount)))} ${comparison} than your transactions explain`;
}

/** The likely causes of an unexplained amount. Empty when there is none. */
export function explainDifference(statement: Statement): string {
  const unexplainedAmount = getUnexplainedAmount(statement);
  if (!unexplainedAmount) return '';
  if (unexplainedAmount < 0) {
    return 'A payment, refund or cashback may have sent no alert, or a late purchase moved to the next bill.';
  }
  return statement.summary.unconvertedCount > 0
    ? 'A foreign spend in this cycle has no rupee amount yet.'
    : 'Fees, interest, EMIs and surcharges often send no alert.';
}
