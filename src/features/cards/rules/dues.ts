import { addDays, countDaysBetween, type DateRange, type IsoDate } from '../../../model/dates';
import { toPaise, type Paise } from '../../../model/money';
import { settleStatements, type Statement } from './settlement';
import { closeStatements, estimateTotal, type CardHistory } from './statements';
import { getOpenCycle } from './statementDates';

const DUE_SOON_DAYS = 7;

export type DueStatus = 'overdue' | 'pastDue' | 'due' | 'clear';

export interface CardDues {
  status: DueStatus;
  /** The unsettled statement that gives the card its status. Null when the status is `clear`. */
  dueStatement: Statement | null;
  /** The due date of an older unpaid bill that `dueStatement` includes as an estimate. */
  unpaidSince: IsoDate | null;
  /** The newest unsettled statement. Its total includes the unpaid rest of `dueStatement`. */
  payableStatement: Statement | null;
  /** The debits less refunds and cashback since the last statement. */
  unbilledAmount: Paise;
  /** Billed and unbilled together, after payments. Null when unknown. */
  outstandingAmount: Paise | null;
  /** The statement that closes next. Null when the statement day is unknown. */
  nextStatement: { cycle: DateRange; dueDate: IsoDate } | null;
  /** Newest first. */
  statements: Statement[];
}

function getStatus(
  statements: readonly Statement[],
  graceDays: number,
  today: IsoDate,
): Pick<CardDues, 'status' | 'dueStatement'> {
  const earliestDueDateInGrace = addDays(today, -graceDays);
  const lastExpired = statements.find(({ dueDate }) => dueDate < earliestDueDateInGrace);
  if (lastExpired && !lastExpired.isSettled)
    return { status: 'overdue', dueStatement: lastExpired };
  const dueStatement = statements.findLast(
    ({ dueDate, isSettled }) => dueDate >= earliestDueDateInGrace && !isSettled,
  );
  if (!dueStatement) return { status: 'clear', dueStatement: null };
  return { status: dueStatement.dueDate < today ? 'pastDue' : 'due', dueStatement };
}

/** A newer statement of unknown amount must not hide an older one's known amount. */
function findPayableStatement(
  statements: readonly Statement[],
  dueStatement: Statement,
): Statement {
  const newerStatements = statements.slice(0, statements.indexOf(dueStatement));
  return newerStatements.find(({ remainingAmount }) => remainingAmount) ?? dueStatement;
}

function findUnpaidSince(
  statements: readonly Statement[],
  dueStatement: Statement,
): IsoDate | null {
  let oldest = dueStatement;
  for (const earlier of statements.slice(statements.indexOf(dueStatement) + 1)) {
    if (!oldest.isEstimate || earlier.isSettled) break;
    oldest = earlier;
  }
  return oldest === dueStatement ? null : oldest.dueDate;
}

export function calculateDues(history: CardHistory): CardDues {
  const { statementDay, dueOffsetDays, graceDays } = history.card;
  const today = history.range.end;
  const { closedStatements, openSummary } = closeStatements(history);
  const statements = settleStatements(closedStatements, openSummary);
  const { status, dueStatement } = getStatus(statements, graceDays, today);
  const cycle =
    statementDay === null
      ? null
      : getOpenCycle(statementDay, today, statements[0]?.cycle.end ?? null);
  return {
    status,
    dueStatement,
    unpaidSince: dueStatement && findUnpaidSince(statements, dueStatement),
    payableStatement: dueStatement && findPayableStatement(statements, dueStatement),
    unbilledAmount: toPaise(openSummary.debits - openSummary.credits),
    outstandingAmount: history.hasActivity ? estimateTotal(openSummary) : null,
    nextStatement: cycle && { cycle, dueDate: addDays(cycle.end, dueOffsetDays) },
    statements,
  };
}

/** True for a due date that has passed, too. */
export function isDueSoon({ dueDate }: Statement, today: IsoDate): boolean {
  return countDaysBetween(today, dueDate) <= DUE_SOON_DAYS;
}
