import { computeDigest } from '../../../../model/identifiers';
import { mapInChunks, type WorkOptions } from '../../../../model/progress';
import type { ColumnMappings, ColumnRole } from '../../../../model/settings/importSettings';
import {
  hasCellOfKind,
  isGrid,
  isRowCandidate,
  type Line,
  type StatementDocument,
} from '../lines/document';
import { alignBalances } from './alignBalances';
import { addDateColumn, alignCells, splitJoinedCell, widenColumns } from './alignCells';
import { findColumnIndex, type Column, type Table } from './column';
import { findTables } from './findTables';
import { findUntitledTables } from './findUntitledTables';
import { groupRecords } from './groupRecords';
import { inferRoles } from './inferRoles';
import { createDescriptionRejoiner } from './rejoinDescriptions';
import type { Fields, TableRecord } from './tableRecord';
import { unwrapAmounts } from './unwrapAmounts';

/** The columns of a table, as the user sees and maps them. */
export interface Layout {
  /** The same for every file with these column titles. */
  id: string;
  source: 'header' | 'content' | 'user';
  columns: { title: string; example: string; role: ColumnRole }[];
}

interface ParsedTable {
  layout: Layout;
  records: TableRecord[];
}

const SAMPLE_LINE_COUNT = 200;

function sampleRowLines(table: Table): Line[] {
  const amountLines = table.lines
    .slice(0, SAMPLE_LINE_COUNT)
    .filter((line) => hasCellOfKind(line, 'amount'));
  const datedLines = amountLines.filter(isRowCandidate);
  // A date that wraps may never share a line with its amount.
  return datedLines.length > 0 ? datedLines : amountLines;
}

/** Extra tabs that line the titles up on a screen put them beyond the fields of their rows. */
function removeTitlePadding(columns: Column[], rowLines: readonly Line[]): Column[] {
  const hasTitleForEachField =
    rowLines.length > 0 && rowLines.every(({ fieldCount }) => fieldCount === columns.length);
  if (!hasTitleForEachField) return columns;
  return columns.map((column, index) => ({ ...column, left: index, right: index + 1 }));
}

function fitColumns(table: Table, mappings: ColumnMappings): { columns: Column[]; layout: Layout } {
  const rowLines = sampleRowLines(table);
  const titled = removeTitlePadding(table.columns, rowLines);
  const fitted = widenColumns(addDateColumn(titled, rowLines), rowLines);
  const sample = rowLines.map((line) => alignCells(line, fitted));
  const inferredRoles = inferRoles(fitted, sample);
  const columnKeys = fitted.map(({ title }, index) => title.toLowerCase() || inferredRoles[index]);
  const id = computeDigest(columnKeys.join('|'));
  const roles = mappings[id] ?? inferredRoles;
  const columns = fitted.map((column, index) => ({ ...column, role: roles[index] ?? 'ignored' }));
  const detectedSource = table.hasHeader ? 'header' : 'content';
  const layoutColumns = columns.map(({ title, role }, index) => {
    const example = sample.find(({ texts }) => texts[index])?.texts[index] ?? '';
    return { title, role, example };
  });
  return {
    columns,
    layout: { id, source: mappings[id] ? 'user' : detectedSource, columns: layoutColumns },
  };
}

function createLineReader(table: Table, document: StatementDocument): (line: Line) => TableRecord {
  const { columns } = table;
  const repairLine = isGrid(document)
    ? createDescriptionRejoiner(table)
    : (line: Line) => ({
        ...line,
        cells: line.cells.flatMap((cell) => splitJoinedCell(cell, columns)),
      });

  return (line) => {
    const repairedLine = repairLine(line);
    const { texts, outsideCells } = alignCells(repairedLine ?? line, columns);
    const fields: Fields = {};
    columns.forEach(({ role }, index) => {
      if (texts[index])
        fields[role] = fields[role] ? `${fields[role]} ${texts[index]}` : texts[index];
    });
    return { line, lines: [{ line, outsideCells }], fields, isMisaligned: repairedLine === null };
  };
}

export function findTransactionTables(document: StatementDocument): Table[] {
  const titledTables = findTables(document.lines).filter((table) =>
    findColumnIndex(table.columns, 'date') < 0
      ? table.lines.some(isRowCandidate)
      : table.lines.some((line) => hasCellOfKind(line, 'amount') || hasCellOfKind(line, 'date')),
  );
  return titledTables.length > 0 ? titledTables : findUntitledTables(document);
}

export async function readTable(
  table: Table,
  document: StatementDocument,
  mappings: ColumnMappings,
  options: WorkOptions,
): Promise<ParsedTable> {
  const { columns, layout } = fitColumns(table, mappings);
  const readLine = createLineReader({ ...table, columns }, document);
  const lineRecords = await mapInChunks(table.lines, readLine, options);
  const inTable = lineRecords.filter(({ fields }) => Object.keys(fields).length > 0);
  const unwrapped = isGrid(document) ? inTable : alignBalances(unwrapAmounts(inTable));
  return { layout, records: groupRecords(unwrapped, document) };
}
