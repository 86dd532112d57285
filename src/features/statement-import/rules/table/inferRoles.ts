import { maxBy, minBy, sumBy } from 'es-toolkit';

import type { ColumnRole } from '../../../../model/settings/importSettings';
import { isAmountText, parseAmount, parseDirection } from '../values/amountText';
import { isDateText } from '../values/dateText';
import type { AlignedLine } from './alignCells';
import { findColumnIndex, isAmountRole, type Column } from './column';

/** The share of a column's values that must be of one type. The rest may be malformed. */
const MIN_TYPED_SHARE = 0.6;

interface SampledColumn extends Column {
  /** One text for each sampled row, empty ones included. */
  texts: string[];
}

function isMostlyOfType({ texts }: SampledColumn, isOfType: (text: string) => boolean): boolean {
  const values = texts.filter((text) => text !== '');
  return values.length > 0 && values.filter(isOfType).length >= values.length * MIN_TYPED_SHARE;
}

/** C for cash and T for transfer, which would both pass as credits. */
function isPaymentMode({ texts }: SampledColumn): boolean {
  return texts.includes('T') && !texts.map(parseDirection).includes('debit');
}

/** A column of Dr and Cr has many titles, and may belong to the amount or to the balance. */
function assignDirectionRoles(columns: SampledColumn[]): void {
  const markerColumns = columns.filter(
    (column) =>
      column.role !== 'description' &&
      column.role !== 'status' &&
      isMostlyOfType(column, (text) => parseDirection(text) !== null),
  );
  for (const column of markerColumns) column.role = 'ignored';
  const amountIndex = findColumnIndex(columns, 'amount');
  const balanceIndex = findColumnIndex(columns, 'balance');
  const isOfBalance = (column: SampledColumn) =>
    columns[columns.indexOf(column) - 1]?.role === 'balance' &&
    column.texts.every((text) => parseDirection(text) === 'credit');

  const candidates = markerColumns.filter(
    (column) => !isOfBalance(column) && !isPaymentMode(column),
  );
  const ofAmount = minBy(candidates, (column) => Math.abs(columns.indexOf(column) - amountIndex));
  if (ofAmount && findColumnIndex(columns, 'debit') < 0) ofAmount.role = 'direction';
  const ofBalance = markerColumns.find(
    (column) => column.role === 'ignored' && columns.indexOf(column) === balanceIndex + 1,
  );
  if (ofBalance) ofBalance.role = 'balanceDirection';
}

/** Whether each row has an amount in exactly one of the two columns. */
function areComplementary(first: SampledColumn, second: SampledColumn): boolean {
  const hasAmount = (text = '') => Boolean(parseAmount(text)?.magnitude);
  return first.texts.every((text, index) => hasAmount(text) !== hasAmount(second.texts[index]));
}

/** Where only the debit or the credit column has a known title, the other is beside it. */
function assignComplementaryRole(columns: SampledColumn[]): void {
  const [titled, secondTitled] = columns.filter(({ role }) => isAmountRole(role));
  if (!titled || secondTitled || titled.role === 'amount') return;
  const complement = columns.find(
    (column, index) =>
      column.role === 'ignored' &&
      Math.abs(index - columns.indexOf(titled)) === 1 &&
      isMostlyOfType(column, isAmountText) &&
      areComplementary(column, titled),
  );
  if (complement) complement.role = titled.role === 'debit' ? 'credit' : 'debit';
}

function assignMoneyRoles(columns: SampledColumn[]): void {
  // A number at the left of the date is a serial number.
  const numeric = columns
    .slice(findColumnIndex(columns, 'date') + 1)
    .filter((column) => column.role === 'ignored' && isMostlyOfType(column, isAmountText));
  const pairIndex = numeric.findIndex((column, index) => {
    const next = numeric[index + 1];
    return next !== undefined && areComplementary(column, next);
  });
  const roles: ColumnRole[] =
    pairIndex < 0 ? ['amount', 'balance'] : ['debit', 'credit', 'balance'];
  // Beside columns with paise, one with only whole numbers holds points or codes.
  const decimal = numeric.filter(({ texts }) => texts.some((text) => /[.,]\d\d?\b/.test(text)));
  const moneyColumns =
    pairIndex < 0 ? (decimal.length > 0 ? decimal : numeric).slice(-2) : numeric.slice(pairIndex);
  moneyColumns.forEach((column, index) => (column.role = roles[index] ?? 'ignored'));
}

/** Assigns, from the content of `sample`, the roles that no title gave. */
export function inferRoles(
  columns: readonly Column[],
  sample: readonly AlignedLine[],
): ColumnRole[] {
  const sampled = columns.map((column, index) => ({
    ...column,
    texts: sample.map(({ texts }) => texts[index] ?? ''),
  }));
  const listUnassigned = () => sampled.filter(({ role }) => role === 'ignored');
  const assignIfMissing = (role: ColumnRole, column: SampledColumn | undefined) => {
    if (column && findColumnIndex(sampled, role) < 0) column.role = role;
  };
  const countLetters = ({ texts }: SampledColumn) =>
    sumBy(texts, (text) => text.replace(/[\d\s.,/-]/g, '').length);

  assignIfMissing(
    'date',
    listUnassigned().find((column) => isMostlyOfType(column, isDateText)),
  );
  assignDirectionRoles(sampled);
  if (sampled.some(({ role }) => isAmountRole(role))) assignComplementaryRole(sampled);
  else assignMoneyRoles(sampled);
  assignIfMissing('description', maxBy(listUnassigned().filter(countLetters), countLetters));
  return sampled.map(({ role }) => role);
}
