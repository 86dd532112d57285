import { groupBy, sortBy, sumBy, takeRightWhile } from 'es-toolkit';

import { countDaysBetween, type DateRange, type Instant, type IsoDate } from '../../../model/dates';
import { toPaise, type Paise } from '../../../model/money';

/** A transaction, or a balance that the bank or the user reported without one. */
export interface BalanceEntry {
  date: IsoDate;
  occurredAt: Instant;
  /** Negative for a debit. */
  change: number;
  /** The balance after `change`. */
  reportedBalance: number | null;
}

type Report = BalanceEntry & { reportedBalance: number };

export interface Balance {
  amount: Paise;
  /** When the figure that `amount` builds on was reported. */
  reportedAt: Instant;
}

export interface BalanceGap {
  /** Negative when more money left the account than the ledger shows. */
  amount: Paise;
  dateRange: DateRange;
}

interface Checkpoint {
  report: Report;
  /** The reported balance less the sum of all changes up to it. Constant in a complete ledger. */
  offset: number;
}

/** A difference that disappears within this time is a late posting and no missing payment. */
const MAX_POSTING_DELAY_DAYS = 4;

function isReport(entry: BalanceEntry): entry is Report {
  return entry.reportedBalance !== null;
}

function getOpeningBalance(report: Report): number {
  return report.reportedBalance - report.change;
}

/** Alerts of one date can arrive out of order, but each opens with the balance of the one before. */
function findClosingReport(reports: readonly Report[]): Report | undefined {
  // A figure without a transaction supersedes every report before it.
  const remaining = takeRightWhile(reports, ({ change }) => change !== 0);
  let closing = remaining.pop() ?? reports.at(-1);
  let earliest = closing;
  while (earliest && remaining.at(-1)?.reportedBalance === getOpeningBalance(earliest)) {
    earliest = remaining.pop();
  }

  const byOpeningBalance = new Map(remaining.map((report) => [getOpeningBalance(report), report]));
  while (closing && byOpeningBalance.has(closing.reportedBalance)) {
    const { reportedBalance } = closing;
    closing = byOpeningBalance.get(reportedBalance);
    byOpeningBalance.delete(reportedBalance);
  }
  return closing;
}

/** One checkpoint for each date that has a report, oldest first. */
function listCheckpoints(entries: readonly BalanceEntry[]): Checkpoint[] {
  const checkpoints: Checkpoint[] = [];
  const days = groupBy(sortBy(entries, ['occurredAt']), ({ date }) => date);
  let earlierChange = 0;
  for (const day of Object.values(days)) {
    const report = findClosingReport(day.filter(isReport));
    if (report) {
      const included = day.filter(
        (entry) => isReport(entry) || entry.occurredAt <= report.occurredAt,
      );
      const offset =
        report.reportedBalance - earlierChange - sumBy(included, ({ change }) => change);
      checkpoints.push({ report, offset });
    }
    earlierChange += sumBy(day, ({ change }) => change);
  }
  return checkpoints;
}

/** The latest reported figure plus what came after it. Null when no entry reports one. */
export function calculateBalance(entries: readonly BalanceEntry[]): Balance | null {
  const latest = listCheckpoints(entries).at(-1);
  if (!latest) return null;
  return {
    amount: toPaise(latest.offset + sumBy(entries, ({ change }) => change)),
    reportedAt: latest.report.occurredAt,
  };
}

/** The differences between successive reported figures that the entries do not explain. */
export function findBalanceGaps(entries: readonly BalanceEntry[]): BalanceGap[] {
  const kept: Checkpoint[] = [];
  for (const checkpoint of listCheckpoints(entries)) {
    const equalIndex = kept.findLastIndex(({ offset }) => offset === checkpoint.offset);
    const firstDifferent = equalIndex < 0 ? undefined : kept[equalIndex + 1];
    const isTemporary =
      firstDifferent &&
      countDaysBetween(firstDifferent.report.date, checkpoint.report.date) <=
        MAX_POSTING_DELAY_DAYS;
    if (isTemporary) kept.splice(equalIndex + 1);
    kept.push(checkpoint);
  }
  return kept.flatMap(({ report, offset }, index) => {
    const previous = kept[index - 1];
    if (!previous || previous.offset === offset) return [];
    const dateRange = { start: previous.report.date, end: report.date };
    return { amount: toPaise(offset - previous.offset), dateRange };
  });
}
