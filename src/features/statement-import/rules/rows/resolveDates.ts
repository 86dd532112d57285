import { groupBy, memoize } from 'es-toolkit';

import { addDays, isInRange, type IsoDate } from '../../../../model/dates';
import { mapInChunks, type WorkOptions } from '../../../../model/progress';
import type { StatementSummary } from '../summary/readSummary';
import { resolveDate, type DateOrder, type DateParts } from '../values/dateText';
import { createFailedRow, type Entry, type FailedRow, type UndirectedRow } from './entry';

interface ResolutionContext {
  order: DateOrder;
  summary: StatementSummary;
  latestDate: IsoDate | null;
  /** The pages on which the header of the transaction table is printed. */
  headerPages: readonly number[];
}

/** How long before its statement a card transaction can be dated. */
const MAX_ROW_AGE_DAYS = 62;

function formatParts(parts: DateParts): string {
  return Object.values(parts).filter(Boolean).join('/');
}

/** Finds the pages of a card's terms: they lack the header, and no date on them is in the cycle. */
function findExamplePages(
  entries: readonly Entry[],
  { summary: { statementDate, dueDate }, headerPages }: ResolutionContext,
  getDate: (parts: DateParts) => IsoDate | null,
): number[] {
  if (!statementDate || !dueDate) return [];
  const cycle = { start: addDays(statementDate, -MAX_ROW_AGE_DAYS), end: statementDate };
  const isInCycle = ({ dateParts }: Entry) => isInRange(getDate(dateParts) ?? statementDate, cycle);
  const pages = Object.entries(groupBy(entries, ({ line }) => line.page))
    .filter(([, pageEntries]) => !pageEntries.some(isInCycle))
    .map(([page]) => Number(page));
  const coversSeveralCycles = pages.some((page) => headerPages.includes(page));
  return coversSeveralCycles ? [] : pages;
}

export function resolveDates(
  entries: readonly Entry[],
  context: ResolutionContext,
  options: WorkOptions,
): Promise<(UndirectedRow | FailedRow)[]> {
  const { order, latestDate } = context;
  const getDate = memoize((parts: DateParts) => resolveDate(parts, { order, latestDate }), {
    getCacheKey: formatParts,
  });

  function resolveEntry(entry: Entry): UndirectedRow | FailedRow {
    const { line, dateParts, amount, details, sectionDirection } = entry;
    const date = getDate(dateParts);
    const { magnitude, sign, marker } = amount;
    if (date) return { date, amount: magnitude, sign, marker, sectionDirection, ...details };
    const problem = (dateParts.year ?? latestDate) ? 'is not a date' : 'has no year';
    return createFailedRow(line, `“${formatParts(dateParts)}” ${problem}`);
  }

  const examplePages = findExamplePages(entries, context, getDate);
  const transactionEntries = entries.filter(({ line }) => !examplePages.includes(line.page));
  return mapInChunks(transactionEntries, resolveEntry, options);
}
