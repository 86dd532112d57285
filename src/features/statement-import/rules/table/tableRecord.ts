import { MONTH_PATTERN } from '../../../../model/data/monthNames';
import type { ColumnRole } from '../../../../model/settings/importSettings';
import { NOTE_LINE, PAYING_ACCOUNT_LINE, REFERENCE_LINE, TABLE_HEADING } from '../../data/wording';
import { MAX_CELL_LENGTH } from '../limits';
import type { Cell, Line } from '../lines/document';
import { parseDirection } from '../values/amountText';
import { isDateText } from '../values/dateText';
import { joinWrappedText } from '../values/joinWrappedText';

import { parseSectionHeading } from '../values/sectionHeading';

export type Fields = Partial<Record<ColumnRole, string>>;

export interface TableLine {
  line: Line;
  /** The cells that are in no column, such as those of a side panel. */
  outsideCells: Cell[];
}

/** One item of a table, which may be a transaction, a total or a heading. */
export interface TableRecord {
  /** The line that holds the amount. */
  line: Line;
  /** Every line of the record, `line` included. */
  lines: TableLine[];
  fields: Fields;
  /** Whether the line has more cells than the table has columns. */
  isMisaligned: boolean;
}

export const MONEY_ROLES = ['amount', 'debit', 'credit', 'balance'] as const;
/** A line of a wrapped date cell: a day, a month, a year, a time or a value date in brackets. */
const DATE_FRAGMENT = new RegExp(
  String.raw`^(?:\(.*\)|[\d\s:,./'-]{0,14}(?:${MONTH_PATTERN}|[ap]m|ist)?[\d\s,'-]{0,6})$`,
  'i',
);

export function hasFigure({ fields }: TableRecord): boolean {
  return MONEY_ROLES.some((role) => /\d/.test(fields[role] ?? ''));
}

export function hasFullDate({ fields }: TableRecord): boolean {
  return fields.date !== undefined && isDateText(fields.date);
}

export function getRecordText({ fields }: TableRecord): string {
  return Object.values(fields).join(' ');
}

function isHeading(record: TableRecord): boolean {
  const text = getRecordText(record);
  // A single word, such as "CHARGES", is more often the end of a wrapped description.
  return TABLE_HEADING.test(text) || (/\W/.test(text) && parseSectionHeading(text) !== null);
}

/** A narrow cell wraps a date anywhere, even inside its year. */
function joinWrappedDate(upperText: string, lowerText: string): string {
  const spacedText = `${upperText} ${lowerText}`.trim();
  return [spacedText, upperText + lowerText].find(isDateText) ?? spacedText;
}

function canContinueDate(main: TableRecord, part: TableRecord): boolean {
  if (hasFullDate(part)) return !hasFullDate(main);
  const { date = '' } = part.fields;
  return DATE_FRAGMENT.test(date) || isDateText(joinWrappedDate(main.fields.date ?? '', date));
}

/** Whether the cells of `part` can be wrapped lines of the cells of `main`. */
export function canContinue(main: TableRecord, part: TableRecord): boolean {
  const { fields } = part;
  return (
    !isHeading(part) &&
    canContinueDate(main, part) &&
    MONEY_ROLES.every((role) => !fields[role] || parseDirection(fields[role]))
  );
}

/** Takes a labelled detail out of the description, and moves it to its own field if it has one. */
function separateDetail(fields: Fields): Fields {
  const { description = '', ...otherFields } = fields;
  if (NOTE_LINE.test(description)) return otherFields;
  if (PAYING_ACCOUNT_LINE.test(description)) return { ...otherFields, account: description };
  const reference = REFERENCE_LINE.exec(description)?.[1];
  if (!reference) return fields;
  // An app's own id has letters, and appears in no bank alert.
  return /^\d+$/.test(reference) ? { ...otherFields, reference } : otherFields;
}

function joinFieldTexts(role: ColumnRole, upperText: string, lowerText: string): string {
  if (role === 'description') return joinWrappedText(upperText, lowerText);
  if (role === 'date') return joinWrappedDate(upperText, lowerText);
  return `${upperText} ${lowerText}`.trim();
}

/** `parts` are from top to bottom, and include `main`. */
export function mergeRecords(main: TableRecord, parts: readonly TableRecord[]): TableRecord {
  if (parts.length === 1) return main;
  const fields: Fields = {};
  for (const part of parts) {
    const partFields = fields.description ? separateDetail(part.fields) : part.fields;
    for (const [role, text] of Object.entries(partFields) as [ColumnRole, string][]) {
      const above = (fields[role] ?? '').slice(0, MAX_CELL_LENGTH);
      fields[role] = joinFieldTexts(role, above, text);
    }
  }
  return { ...main, fields, lines: parts.flatMap(({ lines }) => lines) };
}
