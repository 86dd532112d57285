import { maxBy } from 'es-toolkit';

import type { Paise } from '../../../../model/money';
import {
  mapInChunks,
  scaleProgress,
  yieldToEventLoop,
  type WorkOptions,
} from '../../../../model/progress';
import type { ColumnMappings } from '../../../../model/settings/importSettings';
import { UserError } from '../../../../model/userError';
import { REFUSALS } from '../../data/refusals';
import { MAX_ROW_COUNT } from '../limits';
import { isGrid, type StatementDocument } from '../lines/document';
import { findTransactionTables, readTable, type Layout } from '../table/readTable';
import { createRecordClassifier, type RecordResult } from './classifyRecord';
import type { Entry, FailedRow } from './entry';

interface CollectedEntries {
  /** The layout of the table with the most entries. */
  layout: Layout;
  entries: Entry[];
  failedRows: FailedRow[];
  openingBalance: Paise | null;
  /** The pages on which the header of `layout` is printed. */
  headerPages: number[];
}

/** Whether a delimited file stops in the middle of a row. */
function isTruncated({ lines, isUnterminated }: StatementDocument, entries: readonly Entry[]) {
  const lastLine = lines.at(-1);
  const rowLines = entries.map(({ line }) => line).filter((line) => line !== lastLine);
  const lineAbove = rowLines.at(-1);
  if (!isUnterminated || !lastLine || !lineAbove || lineAbove !== lines.at(-2)) return false;
  const [start = '', startAbove = ''] = [lastLine, lineAbove].map((line) =>
    line.cells[0]?.text.slice(0, 2).replace(/\d/g, '0'),
  );
  return (
    startAbove.startsWith(start) &&
    rowLines.every(({ fieldCount = 0 }) => fieldCount > (lastLine.fieldCount ?? 0))
  );
}

/** Reads every transaction table of `document`. Throws UserError when the file is refused. */
export async function collectEntries(
  document: StatementDocument,
  mappings: ColumnMappings,
  options: WorkOptions,
): Promise<CollectedEntries> {
  const tables = findTransactionTables(document);
  const classifyRecord = createRecordClassifier({ isGrid: isGrid(document) });
  const readings: { layout: Layout; page: number; results: RecordResult[] }[] = [];
  for (const [index, table] of tables.entries()) {
    const tableOptions = scaleProgress(options, index / tables.length, (index + 1) / tables.length);
    await yieldToEventLoop(tableOptions, 0);
    const { layout, records } = await readTable(
      table,
      document,
      mappings,
      scaleProgress(tableOptions, 0, 0.5),
    );
    const results = await mapInChunks(records, classifyRecord, scaleProgress(tableOptions, 0.5, 1));
    readings.push({ layout, page: table.lines[0]?.page ?? 1, results });
  }

  const countEntries = ({ results }: (typeof readings)[number]) =>
    results.filter(({ type }) => type === 'entry').length;
  const main = maxBy(readings, countEntries);
  if (!main) throw new UserError(REFUSALS.noTransactions);
  // Beside a table that has entries, one that has none is a table of something else.
  const results = readings
    .filter((reading) => reading.layout.id === main.layout.id || countEntries(reading) > 0)
    .flatMap((reading) => reading.results);

  const entries = results.filter((result) => result.type === 'entry').map(({ entry }) => entry);
  const failedRows = results
    .filter((result) => result.type === 'failed')
    .map(({ failedRow }) => failedRow);
  if (entries.length + failedRows.length > MAX_ROW_COUNT) throw new UserError(REFUSALS.tooManyRows);
  if (isTruncated(document, entries)) throw new UserError(REFUSALS.damaged);
  const openingBalance =
    results.find((result) => result.type === 'openingBalance')?.balance ?? null;
  const headerPages = readings
    .filter(({ layout }) => layout.id === main.layout.id)
    .map(({ page }) => page);
  return { layout: main.layout, entries, failedRows, openingBalance, headerPages };
}
