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
import type { RecordResult } from './classifyRecord';
import type { Entry, FailedRow } from './entry';
import { isTruncated } from './isTruncated';
import { RecordClassifier } from './recordClassifier';

interface CollectedEntries {
  /** The layout of the table with the most entries. */
  layout: Layout;
  entries: Entry[];
  failedRows: FailedRow[];
  openingBalance: Paise | null;
  /** The pages on which the header of `layout` is printed. */
  headerPages: number[];
}

interface TableReading {
  layout: Layout;
  page: number;
  results: RecordResult[];
}

function countEntries({ results }: TableReading): number {
  return results.filter(({ type }) => type === 'entry').length;
}

async function readTables(
  document: StatementDocument,
  mappings: ColumnMappings,
  options: WorkOptions,
): Promise<TableReading[]> {
  const tables = findTransactionTables(document);
  const classifier = new RecordClassifier({ isGrid: isGrid(document) });
  const readings: TableReading[] = [];
  for (const [index, table] of tables.entries()) {
    const tableOptions = scaleProgress(options, index / tables.length, (index + 1) / tables.length);
    await yieldToEventLoop(tableOptions, 0);
    const { layout, records } = await readTable(
      table,
      document,
      mappings,
      scaleProgress(tableOptions, 0, 0.5),
    );
    classifier.startTable(table);
    const results = await mapInChunks(
      records,
      (record) => classifier.classifyNext(record),
      scaleProgress(tableOptions, 0.5, 1),
    );
    readings.push({ layout, page: table.lines[0]?.page ?? 1, results });
  }
  return readings;
}

/** Reads every transaction table of `document`. Throws UserError when the file is refused. */
export async function collectEntries(
  document: StatementDocument,
  mappings: ColumnMappings,
  options: WorkOptions,
): Promise<CollectedEntries> {
  const readings = await readTables(document, mappings, options);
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
