import { sumBy } from 'es-toolkit';

import type { Direction } from '../../../../model/records/transaction';
import { listMismatches, type StatedBalances } from './checkBalances';
import { reverseDirection, type StatementRow, type UndirectedRow } from './entry';
import { findUnmarkedCredits } from './findUnmarkedCredits';
import { guessDirection, readRowDirections } from './readRowDirections';

interface DirectionContext {
  balances: StatedBalances;
  /** Whether the debit and credit columns were told apart only by their order. */
  areColumnsInferred: boolean;
}

interface DirectionDecision {
  rows: StatementRow[];
  /** Whether the direction of some row is a guess. */
  isAssumed: boolean;
}

function createRow(row: Omit<StatementRow, 'direction'>, direction: Direction): StatementRow {
  const { date, amount, description, ref, balance, foreign, accountDigits } = row;
  return { date, amount, direction, description, ref, balance, foreign, accountDigits };
}

export function reverseRows(rows: readonly StatementRow[]): StatementRow[] {
  return rows.map((row) => createRow(row, reverseDirection(row.direction)));
}

// Each score is positive when its evidence agrees better with `rows` than with their reverse.

function scoreByBalances(rows: readonly StatementRow[], balances: StatedBalances): number {
  const countMismatches = (candidate: readonly StatementRow[]) =>
    listMismatches(candidate, balances)?.length ?? 0;
  return countMismatches(reverseRows(rows)) - countMismatches(rows);
}

function scoreByWording(rows: readonly StatementRow[]): number {
  return sumBy(rows, (row) => {
    const direction = guessDirection(row.description);
    if (!direction) return 0;
    return direction === row.direction ? 1 : -1;
  });
}

function scoreByMajority(rows: readonly StatementRow[]): number {
  return sumBy(rows, ({ direction }) => (direction === 'debit' ? 1 : -1));
}

/** Chooses between `rows` and their reverse, for a file whose notation could mean either. */
function choosePolarity(
  rows: StatementRow[],
  { balances, hasPlus }: { balances: StatedBalances; hasPlus: boolean },
): DirectionDecision {
  const balanceScore = scoreByBalances(rows, balances);
  const wordingScore = scoreByWording(rows);
  const majorityScore = scoreByMajority(rows);
  // A running balance that contradicts both is an amount owed.
  const isBalanceReliable = balanceScore * wordingScore >= 0 || balanceScore * majorityScore >= 0;
  const provenScore = isBalanceReliable ? balanceScore : 0;
  const evidenceScore = provenScore || wordingScore || Number(hasPlus);
  return {
    rows: (evidenceScore || majorityScore) < 0 ? reverseRows(rows) : rows,
    isAssumed: provenScore === 0 && evidenceScore * majorityScore <= 0,
  };
}

/** Some banks swap the titles of debit and credit. The balances and the wording then disagree. */
function verifyStatedDirections(rows: StatementRow[], balances: StatedBalances): DirectionDecision {
  if (listMismatches(rows, balances)?.length === 0) return { rows, isAssumed: false };
  const balanceScore = scoreByBalances(rows, balances);
  if (balanceScore > 0 || scoreByWording(rows) >= 0) return { rows, isAssumed: false };
  if (balanceScore < 0) return { rows: reverseRows(rows), isAssumed: false };
  return { rows, isAssumed: scoreByMajority(rows) < 0 };
}

/** `undirectedRows` are oldest first. */
export function inferDirections(
  undirectedRows: readonly UndirectedRow[],
  { balances, areColumnsInferred }: DirectionContext,
): DirectionDecision {
  const statedDirections = readRowDirections(undirectedRows, balances.opening);
  const rows = undirectedRows.map((row, index) =>
    createRow(row, statedDirections[index] ?? guessDirection(row.description) ?? 'debit'),
  );

  // A minus is a debit at most banks, and a credit at most card issuers.
  const hasSign = (sign: '+' | '-') => undirectedRows.some((row) => row.sign === sign);
  if (areColumnsInferred || (undirectedRows.every(({ marker }) => !marker) && hasSign('-'))) {
    return choosePolarity(rows, { balances, hasPlus: hasSign('+') });
  }

  if (!statedDirections.includes(null)) return verifyStatedDirections(rows, balances);

  const guessedDebits = rows.filter(
    (row, index) => !statedDirections[index] && row.direction === 'debit',
  );
  const credits = findUnmarkedCredits(rows, guessedDebits, balances);
  return {
    rows: rows.map((row) => (credits.includes(row) ? createRow(row, 'credit') : row)),
    isAssumed: true,
  };
}
