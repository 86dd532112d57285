import { createCell, hasDateAndAmount, type Cell, type Line } from '../lines/document';
import { isAmountRole, isMoneyRole, type Column, type Table } from './column';

function getLastColumnIndex(line: Line): number {
  return line.cells.at(-1)?.left ?? 0;
}

function fitsColumns(cells: readonly Cell[], columns: readonly Column[]): boolean {
  const getKind = (column: Column) => cells.find((cell) => cell.left === column.left)?.kind;
  return (
    columns.some((column) => isAmountRole(column.role) && getKind(column) === 'amount') &&
    columns.every(
      (column) => !isMoneyRole(column.role) || (getKind(column) ?? 'amount') === 'amount',
    )
  );
}

/** Whether two adjacent cells are the halves of an amount, such as 1 and 200.00. */
function hasSplitAmount(cells: readonly Cell[]): boolean {
  return cells.some((cell, index) => {
    const next = cells[index + 1];
    return (
      next?.left === cell.right && /^-?\d{1,3},\d{2,3}(\.\d+)?$/.test(`${cell.text},${next.text}`)
    );
  });
}

/** Returns null when the extra fields may be parts of an amount. */
function rejoinLine(line: Line, extraCount: number, columns: readonly Column[]): Line | null {
  const description = columns.find((column) => column.role === 'description');
  if (!description) return line;
  const before = line.cells.filter((cell) => cell.left < description.left);
  const rest = line.cells.slice(before.length);
  if (hasSplitAmount(rest)) return null;

  const parts = rest.filter((cell) => cell.left <= description.left + extraCount);
  const text = parts.map((cell) => cell.text).join(', ');
  const after = rest
    .slice(parts.length)
    .map((cell) => ({ ...cell, left: cell.left - extraCount, right: cell.right - extraCount }));
  const joined = createCell(text, description.left, description.right);
  const cells = joined ? [...before, joined, ...after] : [];
  const hasTextPart = parts
    .slice(1)
    .some((cell) => cell.kind === 'text' || /^\d{4,}$/.test(cell.text));
  return hasTextPart && fitsColumns(cells, columns) ? { ...line, cells } : line;
}

/**
 * An unquoted comma in a description shifts the rest of its line to the right. Returns a function
 * that shifts such a line back, and that returns null where the comma may be inside an amount.
 */
export function createDescriptionRejoiner({ columns, lines }: Table): (line: Line) => Line | null {
  const rowLines = lines.filter(hasDateAndAmount);
  const getSmallest = (measure: (line: Line) => number) =>
    rowLines.reduce((smallest, line) => Math.min(smallest, measure(line)), Infinity);
  const lastTitleIndex = columns.at(-1)?.left ?? 0;
  const fieldCount = Math.max(
    lastTitleIndex + 1,
    getSmallest((line) => line.fieldCount ?? 0),
  );
  const lastIndex = Math.max(lastTitleIndex, getSmallest(getLastColumnIndex));

  return (line) => {
    // A spreadsheet pads all lines to one length, after which only the last cell shows the shift.
    const extraCount = Math.max(
      (line.fieldCount ?? 0) - fieldCount,
      getLastColumnIndex(line) - lastIndex,
    );
    return extraCount > 0 && hasDateAndAmount(line) ? rejoinLine(line, extraCount, columns) : line;
  };
}
