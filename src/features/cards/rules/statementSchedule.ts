import { sortBy } from 'es-toolkit';

import {
  addDays,
  addMonths,
  countDaysBetween,
  getDateInMonth,
  getMonth,
  isInRange,
  toLedgerDate,
  type DateRange,
  type IsoDate,
} from '../../../model/dates';
import { inferStatementDate, type StatementNotice } from './inferCycle';
import { getStatementCycle } from './periods';
import type { ResolvedCard } from './resolveCard';
import { getPreviousStatementDate, isSameStatement, SAME_STATEMENT_DAYS } from './statementDates';

/** How far an inferred closing date may be from the card's statement day and still move to it. */
const MAX_INFERENCE_ERROR_DAYS = 7;

export interface ScheduledStatement {
  date: IsoDate;
  /** The notices about this statement, the most authoritative first. */
  notices: StatementNotice[];
}

/**
 * A date before which nothing affects today's dues. A total from the bank includes all that
 * preceded it, so this is just before the latest such statement whose grace has ended.
 */
export function findHistoryCutoff(
  card: ResolvedCard,
  notices: readonly StatementNotice[],
  today: IsoDate,
): IsoDate | null {
  const earliestDueDateInGrace = addDays(today, -card.graceDays);
  const notice = notices.find(
    ({ isReminder, totalDue, dueDate }) =>
      !isReminder && totalDue !== null && dueDate !== null && dueDate < earliestDueDateInGrace,
  );
  const statementDate = notice ? getClosingDate(notice, card) : null;
  return statementDate && addDays(statementDate, -SAME_STATEMENT_DAYS);
}

function getClosingDate(notice: StatementNotice, card: ResolvedCard): IsoDate | null {
  const inferredDate = inferStatementDate(notice, card.dueOffsetDays);
  if (notice.statementDate || card.statementDay === null) return inferredDate;
  const arrivalDate = toLedgerDate(notice.observedAt);
  if (!inferredDate) return getPreviousStatementDate(arrivalDate, card.statementDay);
  const { end } = getStatementCycle(
    addDays(inferredDate, -MAX_INFERENCE_ERROR_DAYS),
    card.statementDay,
  );
  const isNear = countDaysBetween(inferredDate, end) <= MAX_INFERENCE_ERROR_DAYS;
  return isNear && end <= arrivalDate ? end : inferredDate;
}

/** A reminder ranks last, since its total may be only the rest after a part payment. */
function getAuthorityRank(notice: StatementNotice): number {
  if (notice.isReminder) return 2;
  return notice.origin === 'user' ? 1 : 0;
}

function listMonthlyDates(statementDay: number, range: DateRange): IsoDate[] {
  const dates: IsoDate[] = [];
  for (let month = getMonth(range.start); month <= range.end; month = addMonths(month, 1)) {
    dates.push(getDateInMonth(month, statementDay));
  }
  return dates;
}

/** The statements that closed in `range`, oldest first: as reported, else on the statement day. */
export function listScheduledStatements(
  card: ResolvedCard,
  notices: readonly StatementNotice[],
  range: DateRange,
): ScheduledStatement[] {
  const reportedStatements: ScheduledStatement[] = [];
  const findReportedStatement = (date: IsoDate) =>
    reportedStatements.find((statement) => isSameStatement(statement.date, date));
  for (const notice of sortBy(notices, [getAuthorityRank, 'observedAt'])) {
    const date = getClosingDate(notice, card);
    if (!date) continue;
    const statement = findReportedStatement(date);
    if (statement) statement.notices.push(notice);
    else reportedStatements.push({ date, notices: [notice] });
  }
  const monthlyDates = card.statementDay === null ? [] : listMonthlyDates(card.statementDay, range);
  const unreportedStatements = monthlyDates
    .filter((date) => !findReportedStatement(date))
    .map((date) => ({ date, notices: [] }));
  return sortBy(
    [...reportedStatements, ...unreportedStatements].filter(({ date }) => isInRange(date, range)),
    ['date'],
  );
}
