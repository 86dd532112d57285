import type { IsoDate } from '../../../../model/dates';
import type { ForeignMoney, Paise } from '../../../../model/money';
import type { Direction } from '../../../../model/records/transaction';
import type { Line } from '../lines/document';
import type { TableLine } from '../table/tableRecord';
import type { ParsedAmount } from '../values/amountText';
import type { DateParts } from '../values/dateText';

interface RowDetails {
  description: string;
  ref: string | null;
  /** The running balance after the row. Negative when it is marked Dr. */
  balance: Paise | null;
  foreign: ForeignMoney | null;
  /** The last digits of the account that paid, in a payment app's statement. */
  accountDigits: string | null;
}

/** A transaction as it is printed, before the file's date order and signs are inferred. */
export interface Entry {
  line: Line;
  lines: TableLine[];
  dateParts: DateParts;
  /** False when `dateParts` are those of a line above. */
  hasOwnDate: boolean;
  amount: ParsedAmount;
  details: RowDetails;
  /** The direction that the heading of the entry's section states. */
  sectionDirection: Direction | null;
}

export interface StatementRow extends RowDetails {
  date: IsoDate;
  amount: Paise;
  direction: Direction;
}

/** A row with the evidence for its direction. */
export type UndirectedRow = Omit<StatementRow, 'direction'> &
  Pick<ParsedAmount, 'sign' | 'marker'> &
  Pick<Entry, 'sectionDirection'>;

export interface FailedRow {
  line: number;
  /** The number of the page or sheet. */
  page: number;
  /** In the user's words. */
  reason: string;
}

export function createFailedRow(line: Line, reason: string): FailedRow {
  return { line: line.number, page: line.page, reason };
}

export function reverseDirection(direction: Direction): Direction {
  return direction === 'debit' ? 'credit' : 'debit';
}
