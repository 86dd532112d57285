import { maxBy } from 'es-toolkit';

import { EMI_OFFER } from '../../data/wording';
import { createCell, measureOverlap, mergeSpans, type Cell, type Line } from '../lines/document';
import { parseDirection } from '../values/amountText';
import { matchLeadingDate } from '../values/dateText';
import { findColumnIndex, isMoneyRole, type Column } from './column';

/** The text of one line under each column, and '' where it has none. */
export interface AlignedLine {
  texts: string[];
  outsideCells: Cell[];
}

/** How far an amount can start beyond the title of the last column, in line heights. */
const MAX_AMOUNT_OFFSET = 6;
const TRAILING_AMOUNT = / [\d,]+\.\d\d(?: ?[dc]r)?$/i;

function listOverlapped(columns: readonly Column[], cell: Cell): Column[] {
  return columns.filter((column) => measureOverlap(column, cell) > 0);
}

/** A title may be narrower than its column, so each column grows to cover the cells under it. */
export function widenColumns(columns: readonly Column[], rowLines: readonly Line[]): Column[] {
  const widenedColumns = columns.map((column) => ({ ...column }));
  for (const cell of rowLines.flatMap((line) => line.cells)) {
    const [column, secondColumn] = listOverlapped(columns, cell);
    const widened = column && !secondColumn ? widenedColumns[columns.indexOf(column)] : undefined;
    if (!widened) continue;
    const isTyped = widened.role === 'date' || isMoneyRole(widened.role);
    if (!isTyped || cell.kind !== 'text') Object.assign(widened, mergeSpans(widened, cell));
  }
  return widenedColumns;
}

function findSplitIndex(cell: Cell, overlapped: readonly Column[]): number {
  const isOverDate = overlapped[0]?.role === 'date';
  const restAfterDate = isOverDate ? matchLeadingDate(cell.text)?.rest : undefined;
  if (restAfterDate?.startsWith(' ')) return cell.text.length - restAfterDate.length;
  const isOverMoney = overlapped.length > 1 && overlapped.some(({ role }) => isMoneyRole(role));
  return isOverMoney ? cell.text.search(TRAILING_AMOUNT) : -1;
}

/** Separates a date or an amount from text that is printed right beside it. */
export function splitJoinedCell(cell: Cell, columns: readonly Column[]): Cell[] {
  const index = cell.kind === 'text' ? findSplitIndex(cell, listOverlapped(columns, cell)) : -1;
  if (index <= 0) return [cell];
  const boundary = cell.left + ((cell.right - cell.left) * index) / cell.text.length;
  const first = createCell(cell.text.slice(0, index), cell.left, boundary);
  const second = createCell(cell.text.slice(index), boundary, cell.right);
  return first && second ? [...splitJoinedCell(first, columns), second] : [cell];
}

/** Chooses a column for a cell that is under no title, by what the cell holds. */
function findNeighborColumn(cell: Cell, line: Line, columns: readonly Column[]) {
  const leftColumn = columns.findLast((column) => column.right <= cell.left);
  const rightColumn = columns.find((column) => column.left >= cell.right);
  const neighbors = [leftColumn, rightColumn].filter((column) => column !== undefined);
  if (cell.kind === 'date') return maxBy(neighbors, (column) => measureOverlap(column, cell));
  if (cell.kind === 'amount' && leftColumn) {
    if (!rightColumn && cell.left - leftColumn.right > MAX_AMOUNT_OFFSET * line.height) return;
    // Amounts are right-aligned, so one that is between two titles belongs to the left one.
    if (isMoneyRole(leftColumn.role)) return leftColumn;
    const nearest = maxBy(neighbors, (column) => measureOverlap(column, cell));
    if (nearest && isMoneyRole(nearest.role) && cell.text.includes('.')) return nearest;
  }
  if (cell.text.replace(EMI_OFFER, '') === '') return;
  return neighbors.find((column) => column.role === 'description');
}

function findColumn(cell: Cell, line: Line, columns: readonly Column[]): Column | undefined {
  const sameSpanColumn = columns.find(
    ({ left, right }) => left === cell.left && right === cell.right,
  );
  if (sameSpanColumn) return sameSpanColumn;
  const overlapped = listOverlapped(columns, cell);
  if (overlapped.length === 0) return findNeighborColumn(cell, line, columns);
  // A long description runs into the column at its right.
  if (cell.kind === 'text' && overlapped[0]?.role === 'description') return overlapped[0];
  return maxBy(overlapped, (column) => measureOverlap(column, cell));
}

/** Assigns each cell of `line` to a column. */
export function alignCells(line: Line, columns: readonly Column[]): AlignedLine {
  const texts = columns.map(() => '');
  const outsideCells: Cell[] = [];
  let previousColumn: Column | undefined;
  for (const cell of line.cells) {
    let column = findColumn(cell, line, columns);
    const isUnderTitle = !!column && measureOverlap(column, cell) > 0;
    if (previousColumn && isMoneyRole(previousColumn.role)) {
      const hasOwnColumn = isUnderTitle && !!column && !isMoneyRole(column.role);
      if (parseDirection(cell.text) && !hasOwnColumn) column = previousColumn;
      else if (column === previousColumn && !isUnderTitle) column = undefined;
    }
    previousColumn = column;
    if (!column) {
      outsideCells.push(cell);
      continue;
    }
    const index = columns.indexOf(column);
    texts[index] = texts[index] ? `${texts[index]} ${cell.text}` : cell.text;
  }
  return { texts, outsideCells };
}

/** Adds a date column to a header that has no title for it, where the rows have their dates. */
export function addDateColumn(columns: readonly Column[], rowLines: readonly Line[]): Column[] {
  const dateCell = rowLines.flatMap((line) => line.cells).find((cell) => cell.kind === 'date');
  if (!dateCell || findColumnIndex(columns, 'date') >= 0) return [...columns];
  const { left, right } = dateCell;
  const unknownColumn = listOverlapped(columns, dateCell).find(({ role }) => role === 'ignored');
  const otherColumns = columns.filter((column) => column !== unknownColumn);
  return [
    ...otherColumns.filter((column) => column.right <= left),
    { title: unknownColumn?.title ?? '', left, right, role: 'date' },
    ...otherColumns
      .filter((column) => column.right > left)
      .map((column) => ({
        ...column,
        left: Math.max(column.left, right),
        right: Math.max(column.right, right),
      })),
  ];
}
