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
import { findSuspectedTotal } from './rows/findSuspectedTotal';
import { resolveDates } from './rows/resolveDates';
import { inferDateOrder, type DateOrderDecision } from './rows/inferDateOrder';
import { reverseRows, inferDirections } from './rows/inferDirections';
import { detectAccount, type DetectedAccount } from './summary/detectAccount';
import {
  findLatestDate,
  readBankBalances,
  readCardBalances,
  readSummary,
  type StatementSummary,
} from './summary/readSummary';
import { findRawSummary, listSummaryDates } from './summary/findRawSummary';
import { listSummaryLines } from './summary/listSummaryLines';
import type { Layout } from './table/readTable';
import { unstackDates } from './table/unstackDates';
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
  /** The description of a row with no date that may be a total, if there is one. */
  suspectedTotal: string | null;
  balanceCheck: BalanceCheck;
}

/** Reads the rows and the summary of any bank's statement. Throws UserError to refuse it. */
export async function readStatement(
  loadedDocument: StatementDocument,
  choices: ReadingChoices = {},
  options: WorkOptions = {},
): Promise<Statement> {
  const document = unstackDates(loadedDocument);
  const { layout, entries, failedRows, openingBalance, headerPages } = await collectEntries(
    document,
    choices.columnMappings ?? {},
    scaleProgress(options, 0, 0.7),
  );
  const rawSummary = findRawSummary(listSummaryLines(document, entries));
  const getSummary = memoize((order: DateOrder) => readSummary(rawSummary, order));

  const rowDates = entries.map(({ dateParts }) => dateParts);
  const detectedOrder = inferDateOrder(rowDates, listSummaryDates(rawSummary), (parts, order) => {
    const { period } = getSummary(order);
    const date = period && resolveDate(parts, { order, latestDate: period.end });
    return !!date && isInRange(date, period);
  });
  const order = choices.dateOrder ?? detectedOrder.order;
  const summary = getSummary(order);
  const resolved = await resolveDates(
    entries,
    { order, summary, latestDate: findLatestDate(rawSummary, summary), headerPages },
    scaleProgress(options, 0.7, 0.8),
  );
  const undirectedRows = sortOldestFirst(resolved.filter((row) => 'date' in row));
  await yieldToEventLoop(options, 0.9);

  const hasRunningBalance = undirectedRows.some(({ balance }) => balance !== null);
  const account = detectAccount(rawSummary, { hasRunningBalance });
  const isCard = account.type === 'card';
  const stated = isCard ? readCardBalances(rawSummary) : readBankBalances(rawSummary);
  const balances = { ...stated, opening: openingBalance ?? stated.opening };
  const areColumnsInferred =
    layout.source === 'content' && layout.columns.some(({ role }) => role === 'debit');
  const directed = inferDirections(isCard ? negateOwedBalances(undirectedRows) : undirectedRows, {
    balances,
    areColumnsInferred,
  });
  const rows = choices.isDirectionReversed ? reverseRows(directed.rows) : directed.rows;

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
    isDirectionAssumed: directed.isAssumed,
    suspectedTotal: findSuspectedTotal(entries),
    balanceCheck: checkBalances(rows, balances),
  };
}
