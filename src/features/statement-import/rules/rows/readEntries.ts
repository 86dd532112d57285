import type { Paise } from '../../../../model/money';
import { mapInChunks, type WorkOptions } from '../../../../model/progress';
import {
  CHARGE_WORDS,
  OPENING_BALANCE_ROW,
  SUMMARY_ROW,
  SUMMARY_WORDS,
  UNSUCCESSFUL_STATUS,
} from '../../data/wording';
import { getLineText, isGrid, type StatementDocument } from '../lines/document';
import type { Fields, TableRecord } from '../table/groupRecords';
import { findForeignAmount, type WrittenAmount } from '../values/amountText';
import { isDateText, parseDateCell, type DateParts } from '../values/dateText';
import { createFailedRow, type Entry, type FailedRow } from './entry';
import { readAmount, readBalance } from './readAmounts';

export type RecordResult =
  | { type: 'entry'; entry: Entry }
  | { type: 'failed'; failedRow: FailedRow }
  | { type: 'openingBalance'; balance: Paise | null }
  | { type: 'other' };

const OTHER: RecordResult = { type: 'other' };

function fail({ line }: TableRecord, reason: string): RecordResult {
  return { type: 'failed', failedRow: createFailedRow(line, reason) };
}

/** A reference column also holds zeros, and remarks such as "TRANSFER TO 1234". */
function readReference({ reference = '' }: Fields): string | null {
  const code = reference.replace(/^[a-z]{3,4}[-/]/i, '').replace(/^0+(?=\d{12}$)/, '');
  return /^\w{6,}$/.test(code) && /[1-9]/.test(code) ? code : null;
}

function createEntry(
  record: TableRecord,
  dateParts: DateParts,
  amount: WrittenAmount,
): RecordResult {
  const { line, fields } = record;
  if (amount.magnitude === 0) return OTHER;
  const description = fields.description ?? '';
  const details = {
    description,
    ref: readReference(fields),
    balance: readBalance(fields),
    foreign: findForeignAmount(fields.foreign ?? description),
    accountDigits: /\d{2,4}$/.exec(fields.account ?? '')?.[0] ?? null,
  };
  return { type: 'entry', entry: { line, dateParts, amount, details } };
}

/** Decides whether a line with an amount and no readable date belongs to the table. */
function readUndatedRecord(
  record: TableRecord,
  amount: WrittenAmount,
  previous: RecordResult | undefined,
  document: StatementDocument,
): RecordResult {
  const { date, description, balance } = record.fields;
  if (!description || SUMMARY_WORDS.test(`${description} ${getLineText(record.line)}`))
    return OTHER;
  const isInTable = isGrid(document) && previous?.type !== 'other';
  if (date) {
    const isMalformedDate = isInTable || /^\d+[-/.]\w+[-/.]\d+$/.test(date);
    return isMalformedDate ? fail(record, `“${date}” is not a date`) : OTHER;
  }
  // Statements omit the date of a tax row, or of each row of a day but the first.
  const canOmitDate = !isGrid(document) || balance !== undefined || CHARGE_WORDS.test(description);
  if (previous?.type === 'entry' && canOmitDate) {
    const lacksMarker = previous.entry.amount.marker === 'debit' && !amount.marker;
    return lacksMarker ? OTHER : createEntry(record, previous.entry.dateParts, amount);
  }
  return isInTable ? fail(record, 'It has no date') : OTHER;
}

function readRecord(
  record: TableRecord,
  previous: RecordResult | undefined,
  document: StatementDocument,
): RecordResult {
  const { fields } = record;
  const label = fields.description ?? fields.date ?? '';
  if (OPENING_BALANCE_ROW.test(label))
    return { type: 'openingBalance', balance: readBalance(fields) };
  if (SUMMARY_ROW.test(label) || UNSUCCESSFUL_STATUS.test(fields.status ?? '')) return OTHER;
  if (record.isMisaligned)
    return fail(record, 'It has too many cells. Put quotes around amounts that have commas');

  const dateParts = parseDateCell(fields.date ?? '');
  const result = readAmount(fields);
  if ('error' in result) {
    const isRow = dateParts && fields.description && !isDateText(fields.description);
    return isRow ? fail(record, result.error) : OTHER;
  }
  if (!dateParts) return readUndatedRecord(record, result.amount, previous, document);
  // A figure of a summary under the table can look like a date that is written as a number.
  const isSummary =
    previous?.type === 'other' && record.line.cells.every(({ kind }) => kind === 'amount');
  return isSummary ? OTHER : createEntry(record, dateParts, result.amount);
}

/** Classifies each record of one table. */
export function readEntries(
  records: readonly TableRecord[],
  document: StatementDocument,
  options: WorkOptions,
): Promise<RecordResult[]> {
  let previous: RecordResult | undefined;
  return mapInChunks(
    records,
    (record) => (previous = readRecord(record, previous, document)),
    options,
  );
}
