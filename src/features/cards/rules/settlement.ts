import type { DateRange, IsoDate } from '../../../model/dates';
import { toPaise, ZERO_PAISE, type Paise } from '../../../model/money';
import type { CycleSummary } from './dailyTotals';

/** Banks round a total to the rupee. */
export const SETTLEMENT_TOLERANCE = toPaise(1_00);
export const ESTIMATE_SETTLEMENT_RATIO = 0.9;

export type Estimate = Pick<CycleSummary, 'closingBalance' | 'debits'>;

export interface ClosedStatement {
  /** `cycle.end` is the statement date. */
  cycle: DateRange;
  dueDate: IsoDate;
  /** Null when unknown. */
  total: Paise | null;
  minimumDue: Paise | null;
  /** `total` was computed from the ledger, not stated by the bank or the user. */
  isEstimate: boolean;
  isFromBank: boolean;
  isMarkedPaid: boolean;
  /** The cycle as the ledger has it, whatever total the bank stated. */
  summary: CycleSummary;
}

export interface Statement extends ClosedStatement {
  /** The payments, without other credits, since the statement closed. */
  paidAmount: Paise;
  /** Null when the statement is unsettled and its total is unknown. */
  remainingAmount: Paise | null;
  isSettled: boolean;
}

export function isAmountOwed(total: Paise | null): boolean {
  return total === null || total > SETTLEMENT_TOLERANCE;
}

/** The late payment of an earlier bill can reach the ratio while none of the new `debits` is paid. */
export function isEstimateCovered(
  { closingBalance, debits }: Estimate,
  creditedAmount: number,
): boolean {
  const unpaidAmount = closingBalance - creditedAmount;
  const areDebitsUnpaid = debits > 0 && unpaidAmount >= debits - SETTLEMENT_TOLERANCE;
  return !areDebitsUnpaid && creditedAmount >= closingBalance * ESTIMATE_SETTLEMENT_RATIO;
}

function isCovered(statement: ClosedStatement, payments: number, credits: number): boolean {
  const { total, isEstimate, summary } = statement;
  if (total === null) return payments > 0;
  const creditedAmount = payments + credits;
  if (total - creditedAmount <= SETTLEMENT_TOLERANCE) return true;
  return isEstimate && isEstimateCovered(summary, creditedAmount);
}

/** Applies later payments and credits to `closedStatements`. Returns them newest first. */
export function settleStatements(
  closedStatements: readonly ClosedStatement[],
  openSummary: CycleSummary,
): Statement[] {
  const statements: Statement[] = [];
  let payments: number = openSummary.payments;
  let credits: number = openSummary.credits;
  // A statement includes the unpaid rest of earlier ones, so paying it in full pays them too.
  let isLaterPaidInFull = false;
  for (const statement of [...closedStatements].reverse()) {
    const { total, isMarkedPaid, isEstimate, summary } = statement;
    const isSettled: boolean =
      isMarkedPaid || isLaterPaidInFull || isCovered(statement, payments, credits);
    const unpaidAmount = total === null ? null : toPaise(total - payments - credits);
    statements.push({
      ...statement,
      isSettled,
      paidAmount: toPaise(payments),
      remainingAmount: isSettled ? ZERO_PAISE : unpaidAmount,
    });
    isLaterPaidInFull ||= isMarkedPaid || (isSettled && !isEstimate);
    payments += summary.payments;
    credits += summary.credits;
  }
  return statements;
}
