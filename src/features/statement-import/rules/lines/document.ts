import { MAX_CELL_LENGTH, MAX_COLUMN_COUNT } from '../limits';
import { isAmountText, PLAIN_AMOUNT } from '../values/amountText';
import { isDateText, parseDateCell } from '../values/dateText';

/** A horizontal extent: in column indexes for a grid, characters for plain text, points for a PDF. */
export interface Span {
  left: number;
  right: number;
}

export interface Cell extends Span {
  /** Never empty. */
  text: string;
  kind: 'date' | 'amount' | 'text';
}

/** A physical line of a text file. `number` starts at 1. */
export interface TextLine {
  number: number;
  text: string;
}

export interface Line {
  /** The line or row number that the user sees. In a PDF it counts from the top of the page. */
  number: number;
  /** The number of the page or sheet, from 1. */
  page: number;
  /** The vertical position, which grows downwards, in the unit of `height`. */
  top: number;
  height: number;
  /** From left to right. */
  cells: Cell[];
  /** For delimited text: the number of fields, empty ones included. */
  fieldCount?: number;
}

/** Any statement file, as lines of positioned cells. */
export interface StatementDocument {
  format: 'delimited' | 'spreadsheet' | 'fixedWidth' | 'pdf';
  /** Only lines that have a cell. */
  lines: Line[];
  /** For delimited text: whether the file ends without a line break. */
  isUnterminated?: boolean;
}

export function isGrid({ format }: Pick<StatementDocument, 'format'>): boolean {
  return format === 'delimited' || format === 'spreadsheet';
}

const PLACEHOLDER = /^(?:[-*=_.:|+ ]*|#?n\/?a|nil|null|none|nan)$/i;

const IRREGULAR_TEXT = /[^ -~]| {2}|^'/;

function normalizeText(text: string): string {
  if (!IRREGULAR_TEXT.test(text)) return text;
  return text
    .normalize('NFKC')
    .replace(/^'|[\0\u200b\u200e\u200f]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ');
}

/** Returns null for a blank, a placeholder such as "-" or "NA", and a ruled line. */
export function createCell(rawText: string, left: number, right: number): Cell | null {
  if (PLAIN_AMOUNT.test(rawText)) return { text: rawText, left, right, kind: 'amount' };
  const text = normalizeText(rawText.trim().slice(0, MAX_CELL_LENGTH));
  if (PLACEHOLDER.test(text)) return null;
  if (isDateText(text)) return { text, left, right, kind: 'date' };
  return { text, left, right, kind: isAmountText(text) ? 'amount' : 'text' };
}

export function createGridLine(fields: readonly string[], number: number, page: number): Line {
  const cells = fields
    .slice(0, MAX_COLUMN_COUNT)
    .map((field, index) => (field ? createCell(field, index, index + 1) : null))
    .filter((cell) => cell !== null);
  return { number, page, top: number, height: 1, cells };
}

export function getLineText(line: Line): string {
  return line.cells.map((cell) => cell.text).join(' ');
}

export function hasCellOfKind(line: Line, kind: Cell['kind']): boolean {
  return line.cells.some((cell) => cell.kind === kind);
}

export function hasDateAndAmount(line: Line): boolean {
  return hasCellOfKind(line, 'date') && hasCellOfKind(line, 'amount');
}

/** Whether `line` can be a row. Its date may be a plain number, or run into the next cell. */
export function isRowCandidate(line: Line): boolean {
  const dateCell = line.cells.find((cell) => parseDateCell(cell.text));
  return !!dateCell && line.cells.some((cell) => cell !== dateCell && cell.kind === 'amount');
}

/** The distance in line heights: 1 for single spacing, Infinity across pages. */
export function measureLineGap(upper: Line, lower: Line): number {
  if (upper.page !== lower.page) return Infinity;
  return (lower.top - upper.top) / Math.max(upper.height, lower.height);
}

/** Negative for spans that are apart: minus the distance between them. */
export function measureOverlap(first: Span, second: Span): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

export function mergeSpans(first: Span, second: Span): Span {
  return { left: Math.min(first.left, second.left), right: Math.max(first.right, second.right) };
}
