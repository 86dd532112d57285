import { memoize, sortBy } from 'es-toolkit';

import { isInRange } from '../../../model/dates';
import { scaleProgress, yieldToEventLoop, type WorkOptions } from '../../../model/progress';
import type { ColumnMappings } from '../../../model/settings/importSettings';
import type { StatementDocument } from './lines/document';
import {
  checkBalances,
  negateOwedBalances,
  sortOldestFirst,
  type BalanceCheck,
} from './rows/checkBalances';
import { collectEntries } from './rows/collectEntries';
import type { FailedRow, StatementRow } from './rows/entry';
import { resolveDates } from './rows/resolveDates';
import { settleDateOrder, type DateOrderDecision } from './rows/settleDateOrder';
import { reverseRows, settleDirections } from './rows/settleDirections';
import { detectAccount, type DetectedAccount } from './summary/detectAccount';
import {
  readBankBalances,
  readCardBalances,
  readSummary,
  type StatementSummary,
} from './summary/readSummary';
import { findWrittenSummary, listSummaryDates } from './summary/findWrittenSummary';
import { listSummaryLines } from './summary/listSummaryLines';
import type { Layout } from './table/readTable';
import { resolveDate, type DateOrder } from './values/dateText';

/** The user's corrections to what the reader detects. */
export interface ReadingChoices {
  columnMappings?: ColumnMappings;
  dateOrder?: DateOrder;
  isDirectionReversed?: boolean;
}

export interface Statement {
  /** Oldest first. */
  rows: StatementRow[];
  failedRows: FailedRow[];
  summary: StatementSummary;
  account: DetectedAccount;
  layout: Layout;
  dateOrder: DateOrderDecision;
  isDirectionAssumed: boolean;
  balanceCheck: BalanceCheck;
}

/** Reads the rows and the summary of any bank's statement. Throws UserError to refuse it. */
export async function readStatement(
  document: StatementDocument,
  choices: ReadingChoices = {},
  options: WorkOptions = {},
): Promise<Statement> {
  const { layout, entries, failedRows, openingBalance, headerPages } = await collectEntries(
    document,
    choices.columnMappings ?? {},
    scaleProgress(options, 0, 0.7),
  );
  const written = findWrittenSummary(listSummaryLines(document, entries));
  const getSummary = memoize((order: DateOrder) => readSummary(written, order));

  const rowDates = entries.map(({ dateParts }) => dateParts);
  const detectedOrder = settleDateOrder(rowDates, listSummaryDates(written), (parts, order) => {
    const { period } = getSummary(order);
    const date = period && resolveDate(parts, { order, latestDate: period.end });
    return !!date && isInRange(date, period);
  });
  const order = choices.dateOrder ?? detectedOrder.order;
  const summary = getSummary(order);
  const resolved = await resolveDates(
    entries,
    { order, summary, headerPages },
    scaleProgress(options, 0.7, 0.8),
  );
  const undirectedRows = sortOldestFirst(resolved.filter((row) => 'date' in row));
  await yieldToEventLoop(options, 0.9);

  const hasRunningBalance = undirectedRows.some(({ balance }) => balance !== null);
  const account = detectAccount(written, { hasRunningBalance });
  const isCard = account.type === 'card';
  const stated = isCard ? readCardBalances(written) : readBankBalances(written);
  const balances = { ...stated, opening: openingBalance ?? stated.opening };
  const areColumnsInferred =
    layout.source === 'content' && layout.columns.some(({ role }) => role === 'debit');
  const settled = settleDirections(isCard ? negateOwedBalances(undirectedRows) : undirectedRows, {
    balances,
    areColumnsInferred,
  });
  const rows = choices.isDirectionReversed ? reverseRows(settled.rows) : settled.rows;

  return {
    rows,
    failedRows: sortBy(
      [...failedRows, ...resolved.filter((row) => 'reason' in row)],
      ['page', 'line'],
    ),
    summary,
    account,
    layout,
    dateOrder: { ...detectedOrder, order },
    isDirectionAssumed: settled.isAssumed,
    balanceCheck: checkBalances(rows, balances),
  };
}
