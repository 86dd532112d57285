import { groupBy, maxBy, sortBy, takeRightWhile } from 'es-toolkit';

import {
  getLineText,
  hasCellOfKind,
  hasDateAndAmount,
  isGrid,
  measureOverlap,
  type Line,
  type StatementDocument,
} from '../lines/document';
import type { Column, Table } from './column';
import { findTables } from './findTables';

/** The largest group of lines with a date, a text and an amount whose dates line up. */
function findRowLines(lines: readonly Line[]): Line[] {
  const candidates = lines.filter((line) => hasDateAndAmount(line) && hasCellOfKind(line, 'text'));
  const linesByDateLeft = groupBy(candidates, ({ cells }) =>
    Math.round(cells.find(({ kind }) => kind === 'date')?.left ?? 0),
  );
  return maxBy(Object.values(linesByDateLeft), (group) => group.length) ?? [];
}

function findColumns(rowLines: readonly Line[], lineAbove: Line | undefined): Column[] {
  const columns: Column[] = [];
  const cells = rowLines.flatMap((line) => line.cells);
  for (const { left, right } of sortBy(cells, ['left'])) {
    const last = columns.at(-1);
    if (last && left < last.right) last.right = Math.max(last.right, right);
    else columns.push({ title: '', left, right, role: 'ignored' });
  }
  const titles = lineAbove?.cells ?? [];
  if (titles.length < columns.length) return columns;
  return columns.map((column) => ({
    ...column,
    title: titles.find((title) => measureOverlap(title, column) > 0)?.text ?? '',
  }));
}

/** For a file with no known header: makes a column wherever the cells of its rows line up. */
export function findUntitledTables(document: StatementDocument): Table[] {
  const { lines } = document;
  const rowLines = findRowLines(lines);
  if (!rowLines[0]) return [];
  const firstRowIndex = lines.indexOf(rowLines[0]);
  const lineAbove = lines[firstRowIndex - 1];
  const columns = findColumns(rowLines, lineAbove);
  // The lines just above the first row of a grid may be malformed rows, which must be reported.
  const malformedLines = takeRightWhile(
    lines.slice(0, firstRowIndex),
    ({ cells }) => isGrid(document) && cells.some(({ kind }) => kind !== 'text'),
  );
  const tableLines = lines.slice(firstRowIndex - malformedLines.length);
  const caption = lineAbove && getLineText(lineAbove);
  return findTables(tableLines, { columns, lines: [], hasHeader: false, caption });
}
