import {
  hasCellOfKind,
  hasDateAndAmount,
  measureLineGap,
  measureOverlap,
  type Cell,
  type Line,
  type StatementDocument,
} from '../lines/document';
import { isDateText, matchLeadingDate } from '../values/dateText';
import { findColumnIndex } from './column';
import { findTables } from './findTables';

/** In line heights. The lines of one item are closer than this, and two items are further apart. */
const MAX_ITEM_LINE_GAP = 1.65;
/** A column at the left of the page, which no printed cell overlaps. */
const DATE_COLUMN = { left: -2, right: -1 };

function groupLinesByGap(lines: readonly Line[]): Line[][] {
  const groups: Line[][] = [];
  for (const [index, line] of lines.entries()) {
    const lineAbove = lines[index - 1];
    if (lineAbove && measureLineGap(lineAbove, line) <= MAX_ITEM_LINE_GAP)
      groups.at(-1)?.push(line);
    else groups.push([line]);
  }
  return groups;
}

/** The cells of a date under a description, or of a month and year under their day. */
function findStackedDateCells(itemLines: readonly Line[]): Cell[] {
  const [firstCell, ...lowerCells] = itemLines.flatMap(({ cells }) => cells[0] ?? []);
  const dateCell = lowerCells.findLast(({ text }) => matchLeadingDate(text));
  if (!firstCell || !dateCell || measureOverlap(firstCell, dateCell) <= 0) return [];
  if (isDateText(`${firstCell.text} ${dateCell.text}`)) return [firstCell, dateCell];
  return firstCell.kind === 'text' ? [dateCell] : [];
}

/** Makes a table row of an item. Returns null when it has no stacked date or no amount. */
function unstackItem(itemLines: readonly Line[]): Line[] | null {
  const dateCells = findStackedDateCells(itemLines);
  if (dateCells.length === 0) return null;
  const lines = itemLines.map((line) => ({
    ...line,
    cells: line.cells.filter((cell) => !dateCells.includes(cell)),
  }));
  const amountIndex = lines.findIndex((line) => hasCellOfKind(line, 'amount'));
  const amountLine = lines[amountIndex];
  if (!amountLine) return null;

  const text = dateCells.map((cell) => cell.text).join(' ');
  const dateText = text.slice(0, text.length - (matchLeadingDate(text)?.rest.length ?? 0));
  const cells: Cell[] = [
    { text: dateText, kind: 'date', ...DATE_COLUMN },
    ...lines.slice(0, amountIndex + 1).flatMap((line) => line.cells),
  ];
  const linesBelow = lines.slice(amountIndex + 1).filter((line) => line.cells.length > 0);
  return [{ ...amountLine, cells }, ...linesBelow];
}

/** Gives a date column to a PDF that lists its items as an app does, each above its date. */
export function unstackDates(document: StatementDocument): StatementDocument {
  if (document.format !== 'pdf') return document;
  const groups = groupLinesByGap(document.lines).map((lines) => ({
    lines,
    unstackedLines: unstackItem(lines),
  }));
  const stackedCount = groups.filter(({ unstackedLines }) => unstackedLines).length;
  const otherRowCount = groups
    .flatMap(({ lines, unstackedLines }) => (unstackedLines ? [] : lines))
    .filter(hasDateAndAmount).length;
  if (stackedCount <= otherRowCount) return document;
  const hasDateColumn = findTables(document.lines).some(
    ({ columns }) => findColumnIndex(columns, 'date') >= 0,
  );
  if (hasDateColumn) return document;
  return { ...document, lines: groups.flatMap((group) => group.unstackedLines ?? group.lines) };
}
