import { minBy, sumBy } from 'es-toolkit';

import type { IsoDate } from '../../../../model/dates';
import { toPaise, type Paise } from '../../../../model/money';
import type { StatementRow } from './entry';

/** A balance is money held, so the amount owed on a card is negative. */
export interface StatedBalances {
  opening: Paise | null;
  closing: Paise | null;
}

export type BalanceCheck =
  | { status: 'matched' | 'unavailable' }
  /** `date` is that of the first running balance that differs, and null for the closing balance. */
  | { status: 'mismatched'; difference: Paise; date: IsoDate | null };

interface Mismatch {
  difference: Paise;
  date: IsoDate | null;
}

/** Some card issuers round the total due to the rupee. */
const ROUNDING_TOLERANCE = 99;

function getSignedAmount({ amount, direction }: StatementRow): number {
  return direction === 'credit' ? amount : 0 - amount;
}

export function sumSignedAmounts(rows: readonly StatementRow[]): number {
  return sumBy(rows, getSignedAmount);
}

/** Returns null when the file states too few balances to compare any. `rows` are oldest first. */
export function listMismatches(
  rows: readonly StatementRow[],
  stated: StatedBalances,
): Mismatch[] | null {
  const mismatches: Mismatch[] = [];
  let comparisonCount = 0;
  let expected: number | null = stated.opening;
  for (const row of rows) {
    if (expected !== null) expected += getSignedAmount(row);
    if (row.balance === null) continue;
    if (expected !== null) comparisonCount++;
    if (expected !== null && expected !== row.balance) {
      mismatches.push({ difference: toPaise(Math.abs(row.balance - expected)), date: row.date });
    }
    expected = row.balance;
  }
  if (expected !== null && stated.closing !== null) {
    comparisonCount++;
    const difference = toPaise(Math.abs(stated.closing - expected));
    const tolerance = stated.closing % 100 === 0 ? ROUNDING_TOLERANCE : 0;
    if (difference > tolerance) mismatches.push({ difference, date: null });
  }
  return comparisonCount > 0 ? mismatches : null;
}

export function checkBalances(rows: readonly StatementRow[], stated: StatedBalances): BalanceCheck {
  const mismatches = listMismatches(rows, stated);
  if (!mismatches) return { status: 'unavailable' };
  return mismatches[0] ? { status: 'mismatched', ...mismatches[0] } : { status: 'matched' };
}

/** A card's running balance is usually printed as the amount owed, without a sign. */
export function negateOwedBalances<Row extends Pick<StatementRow, 'balance'>>(rows: Row[]): Row[] {
  if (sumBy(rows, ({ balance }) => balance ?? 0) <= 0) return rows;
  return rows.map((row) => ({ ...row, balance: row.balance && toPaise(0 - row.balance) }));
}

/** Counts the rows whose balance does not differ from the one before it by their amount. */
function countBalanceBreaks(rows: readonly Omit<StatementRow, 'direction'>[]): number {
  return sumBy(rows, ({ amount, balance }, index) => {
    const previous = rows[index - 1]?.balance ?? null;
    return Number(balance !== null && previous !== null && Math.abs(balance - previous) !== amount);
  });
}

function compareDates(first: { date: IsoDate }, second: { date: IsoDate }): number {
  if (first.date === second.date) return 0;
  return first.date < second.date ? -1 : 1;
}

/** A file may list its days, and the rows within a day, in either order. Its balances tell which. */
export function sortOldestFirst<Row extends Omit<StatementRow, 'direction'>>(rows: Row[]): Row[] {
  const reversed = [...rows].reverse();
  const isNewestFirst = (rows[0]?.date ?? '') > (reversed[0]?.date ?? '');
  const fileOrders = isNewestFirst ? [reversed, rows] : [rows, reversed];
  const orders = [...fileOrders.map((order) => [...order].sort(compareDates)), ...fileOrders];
  return minBy(orders, countBalanceBreaks) ?? rows;
}
