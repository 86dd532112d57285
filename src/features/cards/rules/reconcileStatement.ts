import { toPaise, ZERO_PAISE, type Paise } from '../../../model/money';
import { ESTIMATE_SETTLEMENT_RATIO, SETTLEMENT_TOLERANCE, type Statement } from './settlement';

/**
 * How much more the stated total is than the ledger explains; negative when it is less.
 * Returns null for a statement with no stated total.
 */
export function getUnexplainedAmount({ total, isEstimate, summary }: Statement): Paise | null {
  if (total === null || isEstimate) return null;
  // A bank reports a credit balance as a total of zero.
  if (total === 0 && summary.closingBalance < 0) return ZERO_PAISE;
  const difference = total - summary.closingBalance;
  return Math.abs(difference) <= SETTLEMENT_TOLERANCE ? ZERO_PAISE : toPaise(difference);
}

/** Whether the bank's next total is too low to include what remains of `statement`. */
export function isMissingFromNextTotal(statement: Statement, nextStatement: Statement): boolean {
  const unexplainedAmount = getUnexplainedAmount(nextStatement);
  if (statement.remainingAmount === null || unexplainedAmount === null) return false;
  return -unexplainedAmount >= statement.remainingAmount * ESTIMATE_SETTLEMENT_RATIO;
}
