import type { Paise } from '../../../../model/money';
import type { Direction } from '../../../../model/records/transaction';
import {
  CHARGE_WORDS,
  OPENING_BALANCE_ROW,
  SUMMARY_ROW,
  SUMMARY_WORDS,
  TABLE_HEADING,
  UNSUCCESSFUL_STATUS,
} from '../../data/wording';
import { getLineText } from '../lines/document';
import { getRecordText, type TableRecord } from '../table/tableRecord';
import { isAmountText, type ParsedAmount } from '../values/amountText';
import { findDates, isDateText, type DateParts } from '../values/dateText';
import { createEntry } from './createEntry';
import { createFailedRow, type Entry, type FailedRow } from './entry';
import { readAmount, readBalance } from './readAmounts';

export type RecordResult =
  | { type: 'entry'; entry: Entry }
  | { type: 'failed'; failedRow: FailedRow }
  | { type: 'openingBalance'; balance: Paise | null }
  | { type: 'other' };

/** What the records above tell about the next one. */
export interface RecordContext {
  isGrid: boolean;
  /** Undefined at the start of a table, and after a date that stands alone. */
  previous?: RecordResult;
  /** The last date above, and whether it stood alone on its line. */
  dateAbove?: { parts: DateParts; isHeading: boolean };
  sectionDirection: Direction | null;
}

const OTHER: RecordResult = { type: 'other' };

function failRecord({ line }: TableRecord, reason: string): RecordResult {
  return { type: 'failed', failedRow: createFailedRow(line, reason) };
}

function acceptRecord(
  record: TableRecord,
  date: DateParts,
  amount: ParsedAmount,
  { sectionDirection }: RecordContext,
): RecordResult {
  if (amount.magnitude === 0) return OTHER;
  return { type: 'entry', entry: createEntry(record, date, amount, sectionDirection) };
}

/** Statements omit the date of a tax row, or of each row of a day but the first. So do totals. */
function classifyUndatedRecord(
  record: TableRecord,
  amount: ParsedAmount,
  context: RecordContext,
): RecordResult {
  const { isGrid, previous, dateAbove } = context;
  const { date, description = '', balance } = record.fields;
  if (!/[^\d\s.,-]{3}/.test(description)) return OTHER;
  const isUnderDateHeading = dateAbove?.isHeading === true && previous?.type !== 'other';
  if (!date && dateAbove && (balance ?? isUnderDateHeading))
    return acceptRecord(record, dateAbove.parts, amount, context);
  if (SUMMARY_WORDS.test(`${description} ${getLineText(record.line)}`)) return OTHER;

  const isInTable = previous?.type !== 'other' || dateAbove?.isHeading === true;
  if (date) {
    const isExpectedDate = isInTable && (isGrid || findDates(date).length > 0);
    const isMalformedDate = isExpectedDate || /^\d+[-/.]\w+[-/.]\d+$/.test(date);
    return isMalformedDate ? failRecord(record, `“${date}” is not a date`) : OTHER;
  }
  const markerAbove = previous?.type === 'entry' ? previous.entry.amount.marker : null;
  if (!isInTable || (markerAbove === 'debit' && !amount.marker)) return OTHER;
  if (dateAbove && (!isGrid || dateAbove.isHeading || CHARGE_WORDS.test(description))) {
    return acceptRecord(record, dateAbove.parts, amount, context);
  }
  return isGrid ? failRecord(record, 'It has no date') : OTHER;
}

/** Whether a dated record with no readable amount is a row, and not a page footer or a remark. */
function isMalformedRow(record: TableRecord, { isGrid, previous }: RecordContext): boolean {
  const { description, amount, debit, credit } = record.fields;
  const hasAmountText = [amount, debit, credit].some(Boolean);
  if (!description) return isGrid && hasAmountText;
  const balance = readBalance(record.fields);
  const isBalanceUnchanged =
    balance !== null && previous?.type === 'entry' && previous.entry.details.balance === balance;
  const isRemark =
    !hasAmountText && (isBalanceUnchanged || (!isGrid && previous?.type === 'other'));
  return !isRemark && !isDateText(description) && !TABLE_HEADING.test(getRecordText(record));
}

export function classifyRecord(
  record: TableRecord,
  dateParts: DateParts | null,
  context: RecordContext,
): RecordResult {
  const { fields } = record;
  const label = fields.description ?? fields.date ?? '';
  if (OPENING_BALANCE_ROW.test(label))
    return { type: 'openingBalance', balance: readBalance(fields) };
  if (SUMMARY_ROW.test(label) || UNSUCCESSFUL_STATUS.test(fields.status ?? '')) return OTHER;
  if (record.isMisaligned) {
    return failRecord(record, 'It has too many cells. Put quotes around amounts that have commas');
  }

  const result = readAmount(fields);
  if ('error' in result) {
    return dateParts && isMalformedRow(record, context) ? failRecord(record, result.error) : OTHER;
  }
  if (!dateParts) return classifyUndatedRecord(record, result.amount, context);
  // A figure of a summary under the table can look like a date that is written as a number.
  const isSummary = context.previous?.type === 'other' && Object.values(fields).every(isAmountText);
  return isSummary ? OTHER : acceptRecord(record, dateParts, result.amount, context);
}
