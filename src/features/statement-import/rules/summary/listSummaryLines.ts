import { EXAMPLE_HEADING } from '../../data/wording';
import { getLineText, type Cell, type Line, type StatementDocument } from '../lines/document';
import type { Entry } from '../rows/entry';
import { findHeader } from '../table/findHeader';

/** A summary is within this many lines of the start or the end of a file, its rows aside. */
const SUMMARY_LINE_COUNT = 200;
const MAX_SUMMARY_CELL_COUNT = 24;

function listCellsBesideHeader(line: Line): Cell[] {
  const columns = findHeader([line], 0)?.columns;
  return line.cells.filter((_, index) => !columns || columns[index]?.role === 'ignored');
}

/** What can hold the summary: everything but the rows, their headers and worked examples. */
export function listSummaryLines({ lines }: StatementDocument, entries: readonly Entry[]): Line[] {
  const rowLines = entries.flatMap((entry) => entry.lines);
  const outsideCellsByLine = new Map(
    rowLines.map(({ line, outsideCells }) => [line, outsideCells]),
  );
  const lastRowIndex = lines.findLastIndex((line) => outsideCellsByLine.has(line));
  const exampleIndex = lines.findIndex(
    (line, index) => index > lastRowIndex && EXAMPLE_HEADING.test(getLineText(line)),
  );
  return lines
    .slice(0, exampleIndex < 0 ? lines.length : exampleIndex)
    .filter(
      (line) =>
        outsideCellsByLine.get(line)?.length !== 0 && line.cells.length <= MAX_SUMMARY_CELL_COUNT,
    )
    .filter((_, index, { length }) => Math.min(index, length - index) < SUMMARY_LINE_COUNT)
    .map((line) => ({
      ...line,
      cells: outsideCellsByLine.get(line) ?? listCellsBesideHeader(line),
    }));
}
