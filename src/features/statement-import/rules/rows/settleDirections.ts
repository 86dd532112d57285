import { sumBy } from 'es-toolkit';

import type { Direction } from '../../../../model/records/transaction';
import { CREDIT_WORDS, DEBIT_WORDS } from '../../data/wording';
import type { WrittenAmount } from '../values/amountText';
import { listMismatches, type StatedBalances } from './checkBalances';
import { reverseDirection, type StatementRow } from './entry';

export type UndirectedRow = Omit<StatementRow, 'direction'> &
  Pick<WrittenAmount, 'sign' | 'marker'>;

interface DirectionContext {
  balances: StatedBalances;
  /** Whether the debit and credit columns were told apart only by their order. */
  areColumnsInferred: boolean;
}

interface DirectionDecision {
  rows: StatementRow[];
  /** Whether neither a marker, a balance nor the wording of the rows settles the directions. */
  isAssumed: boolean;
}

function getWordingDirection({ description }: { description: string }): Direction | null {
  if (/^(?:paid|sent) to\b/i.test(description)) return 'debit';
  if (CREDIT_WORDS.test(description)) return 'credit';
  return DEBIT_WORDS.test(description) ? 'debit' : null;
}

function getBalanceDirection(row: UndirectedRow, previousBalance: number | null): Direction | null {
  if (row.balance === null || previousBalance === null) return null;
  if (Math.abs(row.balance - previousBalance) !== row.amount) return null;
  return row.balance > previousBalance ? 'credit' : 'debit';
}

/** Reads each row by the file's notation, taking a minus as a debit. Null where it has none. */
function readNotation(rows: readonly UndirectedRow[]): (Direction | null)[] {
  const marksDebits = rows.some(({ marker }) => marker === 'debit');
  const marksCredits = rows.some(({ marker, sign }) => marker === 'credit' || sign === '+');
  const hasMinus = rows.some(({ marker, sign }) => sign === '-' && !marker);
  const unsignedMarkers = new Set(rows.filter(({ sign }) => sign !== '-').map((row) => row.marker));

  return rows.map(({ marker, sign }) => {
    // A minus among the plain figures of a debit column is a reversal.
    if (marker)
      return sign === '-' && unsignedMarkers.has(marker) ? reverseDirection(marker) : marker;
    if (sign) return sign === '-' ? 'debit' : 'credit';
    if (marksCredits) return marksDebits ? null : 'debit';
    return marksDebits || hasMinus ? 'credit' : null;
  });
}

function createRow(row: Omit<StatementRow, 'direction'>, direction: Direction): StatementRow {
  const { date, amount, description, ref, balance, foreign, accountDigits } = row;
  return { date, amount, direction, description, ref, balance, foreign, accountDigits };
}

export function reverseRows(rows: readonly StatementRow[]): StatementRow[] {
  return rows.map((row) => createRow(row, reverseDirection(row.direction)));
}

/** Positive when the balances agree better with `rows` than with their reverse. */
function scoreByBalances(rows: readonly StatementRow[], balances: StatedBalances): number {
  const countMismatches = (candidate: readonly StatementRow[]) =>
    listMismatches(candidate, balances)?.length ?? 0;
  return countMismatches(reverseRows(rows)) - countMismatches(rows);
}

function scoreByWording(rows: readonly StatementRow[]): number {
  return sumBy(rows, (row) => {
    const direction = getWordingDirection(row);
    if (!direction) return 0;
    return direction === row.direction ? 1 : -1;
  });
}

/** `undirectedRows` are oldest first. */
export function settleDirections(
  undirectedRows: readonly UndirectedRow[],
  { balances, areColumnsInferred }: DirectionContext,
): DirectionDecision {
  const directions = readNotation(undirectedRows).map((direction, index) => {
    const row = undirectedRows[index];
    if (direction ?? !row) return direction;
    const previousBalance = index === 0 ? balances.opening : undirectedRows[index - 1]?.balance;
    return getBalanceDirection(row, previousBalance ?? null) ?? getWordingDirection(row);
  });
  const rows = undirectedRows.map((row, index) => createRow(row, directions[index] ?? 'debit'));

  const balanceScore = scoreByBalances(rows, balances);
  // A minus is a debit at most banks, and a credit at most card issuers.
  const isNotationAmbiguous =
    areColumnsInferred ||
    (undirectedRows.some(({ sign }) => sign === '-') &&
      !undirectedRows.some(({ marker }) => marker));
  if (!isNotationAmbiguous) {
    const areTitlesSwapped = balanceScore < 0 && scoreByWording(rows) < 0;
    return {
      rows: areTitlesSwapped ? reverseRows(rows) : rows,
      isAssumed: directions.includes(null),
    };
  }
  const hasPlus = undirectedRows.some(({ sign }) => sign === '+');
  const wordingScore = scoreByWording(rows);
  const majorityScore = sumBy(rows, ({ direction }) => (direction === 'debit' ? 1 : -1));
  // A running balance that contradicts both is an amount owed.
  const isBalanceReliable = balanceScore * wordingScore >= 0 || balanceScore * majorityScore >= 0;
  const provenScore = isBalanceReliable ? balanceScore : 0;
  const evidenceScore = provenScore || wordingScore || Number(hasPlus);
  return {
    rows: (evidenceScore || majorityScore) < 0 ? reverseRows(rows) : rows,
    isAssumed: provenScore === 0 && evidenceScore * majorityScore <= 0,
  };
}
