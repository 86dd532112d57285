import { takeRightWhile, takeWhile } from 'es-toolkit';

import type { ColumnRole } from '../../../../model/settings/importSettings';
import { TABLE_HEADING } from '../../data/wording';
import {
  getLineText,
  isGrid,
  measureLineGap,
  type Line,
  type StatementDocument,
} from '../lines/document';
import { parseDirection } from '../values/amountText';
import { isDateText } from '../values/dateText';
import { joinWrappedText } from '../values/joinWrappedText';

export type Fields = Partial<Record<ColumnRole, string>>;

/** One entry of a table, which may be a transaction, a total or a heading. */
export interface TableRecord {
  /** The line that holds the amount. */
  line: Line;
  fields: Fields;
  /** Whether the line has more cells than the table has columns. */
  isMisaligned?: boolean;
}

// In line heights. Text wraps above its amount only in a cell that is tightly set.
const MAX_GAP_BELOW = 1.9;
const MAX_GAP_ABOVE = 1.2;
const GAP_TOLERANCE = 0.08;

const MONEY_ROLES = ['amount', 'debit', 'credit', 'balance'] as const;
/** A line of a wrapped date cell: a day, a month, a year, a time or a value date in brackets. */
const DATE_FRAGMENT = /^(?:\(.*\)|[\d\s:,./'-]{0,10}(?:[a-z]{2,4}\b)?[\d\s,'-]{0,6})$/i;

function hasFigure({ fields }: TableRecord): boolean {
  return MONEY_ROLES.some((role) => /\d/.test(fields[role] ?? ''));
}

function canContinue(main: TableRecord, { line, fields }: TableRecord): boolean {
  const { date = '' } = fields;
  const isSecondDate = isDateText(date) && isDateText(main.fields.date ?? '');
  return (
    (isDateText(date) ? !isSecondDate : DATE_FRAGMENT.test(date)) &&
    MONEY_ROLES.every((role) => !fields[role] || parseDirection(fields[role])) &&
    !TABLE_HEADING.test(getLineText(line))
  );
}

/** A Cr under an amount belongs to it, even where a heading shares its line. */
export function isolateMarker(record: TableRecord): TableRecord {
  const { amount } = record.fields;
  if (!amount || !parseDirection(amount) || canContinue({ ...record, fields: {} }, record))
    return record;
  const cells = record.line.cells.filter(({ text }) => text === amount);
  return { line: { ...record.line, cells }, fields: { amount } };
}

function mergeFields(records: readonly TableRecord[]): Fields {
  const merged: Fields = {};
  for (const { fields } of records) {
    for (const [role, text] of Object.entries(fields) as [ColumnRole, string][]) {
      const above = merged[role] ?? '';
      merged[role] =
        role === 'description' ? joinWrappedText(above, text) : `${above} ${text}`.trim();
    }
  }
  return merged;
}

/** Merges each line that has no figure into the record whose cells it continues. */
export function groupRecords(
  lineRecords: readonly TableRecord[],
  format: StatementDocument['format'],
): TableRecord[] {
  const entries = lineRecords.map((record, index) => {
    const above = lineRecords[index - 1]?.line;
    const below = lineRecords[index + 1]?.line;
    return {
      record,
      gapAbove: above ? measureLineGap(above, record.line) : Infinity,
      gapBelow: below ? measureLineGap(record.line, below) : Infinity,
    };
  });
  const mainIndexes = entries.flatMap(({ record }, index) => (hasFigure(record) ? index : []));
  const records: TableRecord[] = [];
  let startIndex = 0;

  for (const [position, mainIndex] of mainIndexes.entries()) {
    const main = lineRecords[mainIndex];
    if (!main) continue;
    const isPart = (part: TableRecord) =>
      !(isGrid({ format }) && part.fields.date) && canContinue(main, part);

    const unclaimed = entries.slice(startIndex, mainIndex);
    // A record starts above its amount in a PDF's centred cell, or where its date is up there.
    const canStartAbove = format === 'pdf' || (format === 'fixedWidth' && !main.fields.date);
    const above = takeRightWhile(
      unclaimed,
      ({ record, gapBelow }) => canStartAbove && gapBelow <= MAX_GAP_ABOVE && isPart(record),
    );

    const nextIndex = mainIndexes[position + 1] ?? entries.length;
    const following = entries.slice(mainIndex + 1, nextIndex);
    const reachable = takeWhile(
      following,
      ({ record, gapAbove }) => gapAbove < MAX_GAP_BELOW && isPart(record),
    );
    // Lines that are close to both records divide at the widest gap, and at the last on a tie.
    const gaps = entries.slice(mainIndex, mainIndex + reachable.length + 1).map((e) => e.gapBelow);
    const widestGap = gaps.reduce((widest, gap) => Math.max(widest, gap));
    const belowCount = gaps.findLastIndex((gap) => gap >= widestGap - GAP_TOLERANCE);
    const start = { ...main, fields: mergeFields([...above.map((e) => e.record), main]) };
    const below = takeWhile(reachable.slice(0, belowCount), (e) => canContinue(start, e.record));

    for (const { record } of unclaimed.slice(0, unclaimed.length - above.length))
      records.push(record);
    records.push({ ...main, fields: mergeFields([start, ...below.map((e) => e.record)]) });
    startIndex = mainIndex + 1 + below.length;
  }
  return records.concat(lineRecords.slice(startIndex));
}
