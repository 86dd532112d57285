import { range } from 'es-toolkit';

import { sumSignedAmounts, type StatedBalances } from './checkBalances';
import type { StatementRow } from './entry';

// With more credits or candidates, some rows would add up to the difference by chance.
const MAX_CREDIT_COUNT = 3;
const MAX_CANDIDATE_COUNT = 60;

function findRowsWithSum(
  rows: readonly StatementRow[],
  sum: number,
  rowCount: number,
): StatementRow[] | null {
  if (rowCount === 0) return sum === 0 ? [] : null;
  for (const [index, row] of rows.entries()) {
    if (row.amount > sum) continue;
    const otherRows = findRowsWithSum(rows.slice(index + 1), sum - row.amount, rowCount - 1);
    if (otherRows) return [row, ...otherRows];
  }
  return null;
}

/**
 * Some issuers mark a refund only by its colour. Returns the fewest of `candidates`, which are
 * debits of `rows`, that as credits would give the closing balance.
 */
export function findUnmarkedCredits(
  rows: readonly StatementRow[],
  candidates: readonly StatementRow[],
  { opening, closing }: StatedBalances,
): StatementRow[] {
  if (opening === null || closing === null || candidates.length > MAX_CANDIDATE_COUNT) return [];
  const creditSum = (closing - opening - sumSignedAmounts(rows)) / 2;
  // Of a purchase and its refund, which have one amount, the refund is the later.
  const newestFirst = [...candidates].reverse();
  for (const rowCount of range(1, MAX_CREDIT_COUNT + 1)) {
    const credits = findRowsWithSum(newestFirst, creditSum, rowCount);
    if (credits) return credits;
  }
  return [];
}
