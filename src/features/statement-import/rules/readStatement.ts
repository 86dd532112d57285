import { memoize, sortBy } from 'es-toolkit';

import { isInRange } from '../../../model/dates';
import {
  mapInChunks,
  scaleProgress,
  yieldToEventLoop,
  type WorkOptions,
} from '../../../model/progress';
import type { ColumnMappings } from '../../../model/settings/importSettings';
import { EXAMPLE_HEADING } from '../data/wording';
import { getLineText, type Line, type StatementDocument } from './lines/document';
import {
  checkBalances,
  negateOwedBalances,
  sortOldestFirst,
  type BalanceCheck,
} from './rows/checkBalances';
import { collectEntries } from './rows/collectEntries';
import { createFailedRow, type Entry, type FailedRow, type StatementRow } from './rows/entry';
import { settleDateOrder, type DateOrderDecision } from './rows/settleDateOrder';
import { reverseRows, settleDirections, type UndirectedRow } from './rows/settleDirections';
import { detectAccount, type DetectedAccount } from './summary/detectAccount';
import {
  findWrittenSummary,
  listSummaryDates,
  readBankBalances,
  readCardBalances,
  readSummary,
  type StatementSummary,
} from './summary/readSummary';
import { findHeader } from './table/findHeader';
import type { Layout } from './table/readTable';
import { resolveDate, type DateContext, type DateOrder, type DateParts } from './values/dateText';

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

/** A summary is within this many lines of the start or the end of a file, its rows aside. */
const SUMMARY_LINE_COUNT = 200;

function listSummaryLines({ lines }: StatementDocument, entries: readonly Entry[]): Line[] {
  const rowLines = new Set(entries.map(({ line }) => line));
  const lastRowIndex = lines.findLastIndex((line) => rowLines.has(line));
  const exampleIndex = lines.findIndex(
    (line, index) => index > lastRowIndex && EXAMPLE_HEADING.test(getLineText(line)),
  );
  return lines
    .slice(0, exampleIndex < 0 ? lines.length : exampleIndex)
    .filter((line, index) => !rowLines.has(line) && !findHeader(lines, index))
    .filter((_, index, { length }) => Math.min(index, length - index) < SUMMARY_LINE_COUNT);
}

function createRowResolver(context: DateContext): (entry: Entry) => UndirectedRow | FailedRow {
  const formatParts = (parts: DateParts) => Object.values(parts).filter(Boolean).join('/');
  const resolve = memoize((parts: DateParts) => resolveDate(parts, context), {
    getCacheKey: formatParts,
  });
  return ({ line, dateParts, amount: { magnitude, sign, marker }, details }) => {
    const date = resolve(dateParts);
    if (date) return { date, amount: magnitude, sign, marker, ...details };
    const problem = (dateParts.year ?? context.latestDate) ? 'is not a date' : 'has no year';
    return createFailedRow(line, `“${formatParts(dateParts)}” ${problem}`);
  };
}

/** Reads the rows and the summary of any bank's statement. Throws UserError to refuse it. */
export async function readStatement(
  document: StatementDocument,
  choices: ReadingChoices = {},
  options: WorkOptions = {},
): Promise<Statement> {
  const { layout, entries, failedRows, openingBalance } = await collectEntries(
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
  const latestDate = summary.dueDate ?? summary.statementDate ?? summary.period?.end ?? null;
  const resolveRow = createRowResolver({ order, latestDate });
  const resolved = await mapInChunks(entries, resolveRow, scaleProgress(options, 0.7, 0.8));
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
