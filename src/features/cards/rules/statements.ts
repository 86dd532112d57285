import { takeWhile } from 'es-toolkit';

import { addDays, toLedgerDate, type DateRange } from '../../../model/dates';
import type { Paise } from '../../../model/money';
import { summarizeCycle, type CycleSummary, type DailyTotal } from './dailyTotals';
import type { StatementNotice } from './inferCycle';
import type { ResolvedCard } from './resolveCard';
import { getCarriedBalance } from './carriedBalance';
import { isAmountOwed, type ClosedStatement } from './settlement';
import { getStatedTotal } from './statedTotal';
import { getFirstCycleStart, isSameStatement } from './statementDates';
import { listScheduledStatements, type ScheduledStatement } from './statementSchedule';

/** What the ledger holds for one card in `range`, which ends today. */
export interface CardHistory {
  card: ResolvedCard;
  range: DateRange;
  notices: readonly StatementNotice[];
  /** Oldest first. */
  dailyTotals: readonly DailyTotal[];
  /** Whether the card has any transaction, or any statement from its bank, at any date. */
  hasActivity: boolean;
}

/** A payment on the statement date, made after the bank's message, is for that statement. */
function isInStatement(total: DailyTotal, { date, notices }: ScheduledStatement): boolean {
  if (total.date !== date || total.type !== 'payment') return total.date <= date;
  return notices.every(({ observedAt }) => total.lastOccurredAt < observedAt);
}

/** Returns null when the only spend is foreign and has no rupee value yet. */
export function estimateTotal({ unconvertedCount, closingBalance }: CycleSummary): Paise | null {
  return unconvertedCount > 0 && !isAmountOwed(closingBalance) ? null : closingBalance;
}

/**
 * On a card with no activity, the total is unknown for the first statement after the card was
 * added, and for each later one that includes it unpaid.
 */
function isTotalUnknown({ card, hasActivity }: CardHistory, previous?: ClosedStatement): boolean {
  if (hasActivity) return false;
  if (!previous || previous.cycle.end < toLedgerDate(card.account.createdAt)) return true;
  return previous.total === null && !previous.isMarkedPaid;
}

function closeStatement(
  history: CardHistory,
  { date, notices }: ScheduledStatement,
  previous: ClosedStatement | undefined,
  { totals, laterTotals }: Record<'totals' | 'laterTotals', readonly DailyTotal[]>,
): ClosedStatement {
  const { card } = history;
  const summary = summarizeCycle(getCarriedBalance(previous, totals), totals);
  // A notice from the user with no total says that the bill is unpaid and its amount unknown.
  const source =
    notices.find(({ totalDue }) => totalDue !== null) ??
    notices.find(({ origin }) => origin === 'user');
  const estimatedTotal = isTotalUnknown(history, previous) ? null : estimateTotal(summary);
  return {
    cycle: {
      start: previous ? addDays(previous.cycle.end, 1) : getFirstCycleStart(card, date),
      end: date,
    },
    dueDate: notices.find(({ dueDate }) => dueDate)?.dueDate ?? addDays(date, card.dueOffsetDays),
    total: source ? getStatedTotal(source, summary.closingBalance, laterTotals) : estimatedTotal,
    minimumDue: notices.find(({ minimumDue }) => minimumDue)?.minimumDue ?? null,
    isEstimate: !source,
    isFromBank: source !== undefined && source.origin !== 'user',
    isMarkedPaid: card.paidStatementDates.some((paidDate) => isSameStatement(paidDate, date)),
    summary,
  };
}

/** Splits `history` into its closed statements, oldest first, and the cycle that is still open. */
export function closeStatements(history: CardHistory) {
  const { card, notices, range } = history;
  const addedDate = toLedgerDate(card.account.createdAt);
  const closedStatements: ClosedStatement[] = [];
  let unbilledTotals = history.dailyTotals;
  for (const scheduled of listScheduledStatements(card, notices, range)) {
    const previous = closedStatements.at(-1);
    const totals = takeWhile(unbilledTotals, (total) => isInStatement(total, scheduled));
    const hasData = previous !== undefined || totals.length > 0 || scheduled.notices.length > 0;
    if (!hasData && scheduled.date < addedDate) continue;
    const laterTotals = unbilledTotals.slice(totals.length);
    closedStatements.push(closeStatement(history, scheduled, previous, { totals, laterTotals }));
    unbilledTotals = laterTotals;
  }
  const openingBalance = getCarriedBalance(closedStatements.at(-1), unbilledTotals);
  return { closedStatements, openSummary: summarizeCycle(openingBalance, unbilledTotals) };
}
