import { getLineText, type Line, type StatementDocument } from '../lines/document';
import type { Entry } from './entry';

/** Fewer rows than this establish no format from which the last row could differ. */
const MIN_COMPARED_ROW_COUNT = 3;
const UNCLOSED_QUOTE = /(?:^| )"[^"]*$/;

function hasMissingFields(lastLine: Line, rowsAbove: readonly Entry[]): boolean {
  const getStartPattern = (line?: Line) =>
    line?.cells[0]?.text.slice(0, 2).replace(/\d/g, '0') ?? '';
  const startsLikeRow = getStartPattern(rowsAbove.at(-1)?.line).startsWith(
    getStartPattern(lastLine),
  );
  return (
    startsLikeRow &&
    rowsAbove.every(({ line }) => (line.fieldCount ?? 0) > (lastLine.fieldCount ?? 0))
  );
}

function findTrailingPaise({ line }: Entry): string | undefined {
  return /\.(\d\d)\D*$/.exec(line.cells.at(-1)?.text ?? '')?.[1];
}

/** Whether `lastRow` lacks the paise, or the Dr or Cr, that every row above it has. */
function hasIncompleteAmount(lastRow: Entry, rowsAbove: readonly Entry[]): boolean {
  if (rowsAbove.length < MIN_COMPARED_ROW_COUNT) return false;
  if (!lastRow.amount.marker && rowsAbove.every(({ amount }) => amount.marker)) return true;
  // Without a ".00" above, the file may print whole rupees with no paise.
  const paiseAbove = rowsAbove.map(findTrailingPaise);
  return !findTrailingPaise(lastRow) && paiseAbove.every(Boolean) && paiseAbove.includes('00');
}

/** Whether a delimited file stops in the middle of a row. */
export function isTruncated(document: StatementDocument, entries: readonly Entry[]): boolean {
  const [lineAbove, lastLine] = document.lines.slice(-2);
  if (!document.isUnterminated || !lastLine) return false;
  const lastRow = entries.find(({ line }) => line === lastLine);
  const rowsAbove = entries.filter((entry) => entry !== lastRow);
  if (rowsAbove.at(-1)?.line !== lineAbove) return false;
  return (
    UNCLOSED_QUOTE.test(getLineText(lastLine)) ||
    hasMissingFields(lastLine, rowsAbove) ||
    (lastRow !== undefined && hasIncompleteAmount(lastRow, rowsAbove))
  );
}
