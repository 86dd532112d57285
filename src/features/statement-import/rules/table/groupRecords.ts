import { takeRightWhile, takeWhile } from 'es-toolkit';

import { isGrid, measureLineGap, type StatementDocument } from '../lines/document';
import { canContinue, hasFigure, hasFullDate, mergeRecords, type TableRecord } from './tableRecord';

interface SpacedRecord extends TableRecord {
  gapAbove: number;
  gapBelow: number;
}

// Gaps are in line heights. Text wraps above its amount only in a cell that is tightly set.
const MAX_GAP_BELOW = 1.9;
const MAX_TIGHT_GAP = 1.2;
/** Lines this close are side by side, in cells of different heights. */
export const MAX_OVERLAPPING_GAP = 0.8;
const GAP_TOLERANCE = 0.08;

function measureGaps(records: readonly TableRecord[]): SpacedRecord[] {
  return records.map(({ line, lines, fields, isMisaligned }, index) => {
    const above = records[index - 1]?.line;
    const below = records[index + 1]?.line;
    return {
      line,
      lines,
      fields,
      isMisaligned,
      gapAbove: above ? measureLineGap(above, line) : Infinity,
      gapBelow: below ? measureLineGap(line, below) : Infinity,
    };
  });
}

/** A date below an amount starts the next record, unless it is clearly closer to the amount. */
function startsNextRecord(record: SpacedRecord): boolean {
  const { gapAbove, gapBelow } = record;
  if (!hasFullDate(record) || gapAbove < MAX_OVERLAPPING_GAP) return false;
  return gapAbove > MAX_TIGHT_GAP || gapBelow < gapAbove + GAP_TOLERANCE;
}

/** The lines between two amounts divide at the widest gap. The table's alignment breaks a tie. */
function countLinesBelow(main: SpacedRecord, reachable: SpacedRecord[], isBottomAligned: boolean) {
  const gaps = [main, ...reachable].map(({ gapBelow }) => gapBelow);
  const widestGap = gaps.reduce((widest, gap) => Math.max(widest, gap));
  const isWidest = (gap: number) => gap >= widestGap - GAP_TOLERANCE;
  return isBottomAligned ? gaps.findIndex(isWidest) : gaps.findLastIndex(isWidest);
}

/** Merges each line that has no figure into the record whose cells it continues. */
export function groupRecords(
  lineRecords: readonly TableRecord[],
  document: StatementDocument,
): TableRecord[] {
  if (lineRecords.every(hasFigure)) return [...lineRecords];
  const spaced = measureGaps(lineRecords);
  const mainIndexes = spaced.flatMap((record, index) => (hasFigure(record) ? index : []));
  const rowStarts = spaced.filter((record) => record.fields.date && record.fields.description);
  const isBottomAligned =
    rowStarts.filter((record) => !hasFigure(record) && hasFullDate(record)).length >
    rowStarts.length / 2;
  const records: TableRecord[] = [];
  let startIndex = 0;

  for (const [position, mainIndex] of mainIndexes.entries()) {
    const main = spaced[mainIndex];
    if (!main) continue;
    if (startIndex === mainIndex && mainIndexes[position + 1] === mainIndex + 1) {
      records.push(main);
      startIndex++;
      continue;
    }
    const preceding = spaced.slice(startIndex, mainIndex);
    const canStartAbove = document.format === 'pdf' || (!isGrid(document) && !main.fields.date);
    const above = takeRightWhile(
      preceding,
      (record) => canStartAbove && record.gapBelow <= MAX_TIGHT_GAP && canContinue(main, record),
    );
    const reachable = takeWhile(
      spaced.slice(mainIndex + 1, mainIndexes[position + 1]),
      (record) =>
        record.gapAbove < MAX_GAP_BELOW &&
        !(isGrid(document) ? record.fields.date : startsNextRecord(record)) &&
        canContinue(main, record),
    );
    const below = reachable.slice(0, countLinesBelow(main, reachable, isBottomAligned));

    for (const record of preceding.slice(0, preceding.length - above.length)) records.push(record);
    records.push(mergeRecords(main, [...above, main, ...below]));
    startIndex = mainIndex + 1 + below.length;
  }
  return records.concat(spaced.slice(startIndex));
}
