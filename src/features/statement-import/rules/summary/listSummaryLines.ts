import { EXAMPLE_HEADING } from '../../data/wording';
import { getLineText, type Line, type StatementDocument } from '../lines/document';
import type { Entry } from '../rows/entry';
import { findHeader } from '../table/findHeader';

/** A summary is within this many lines of the start or the end of a file, its rows aside. */
const SUMMARY_LINE_COUNT = 200;

/** The lines that can hold the summary: no rows, headers or worked examples. */
export function listSummaryLines({ lines }: StatementDocument, entries: readonly Entry[]): Line[] {
  const rowLines = new Set(entries.map(({ line }) => line));
  const lastRowIndex = lines.findLastIndex((line) => rowLines.has(line));
  const exampleIndex = lines.findIndex(
    (line, index) => index > lastRowIndex && EXAMPLE_HEADING.test(getLineText(line)),
  );
  return lines
    .slice(0, exampleIndex < 0 ? lines.length : exampleIndex)
    .filter((line) => !rowLines.has(line))
    .filter((_, index, { length }) => Math.min(index, length - index) < SUMMARY_LINE_COUNT)
    .filter((line) => !findHeader([line], 0));
}
