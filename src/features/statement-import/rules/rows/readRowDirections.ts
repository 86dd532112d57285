import type { Paise } from '../../../../model/money';
import type { Direction } from '../../../../model/records/transaction';
import { CREDIT_PREFIX, CREDIT_WORDS, DEBIT_PREFIX, DEBIT_WORDS } from '../../data/wording';
import { reverseDirection, type UndirectedRow } from './entry';

function readPrefixDirection(description: string): Direction | null {
  if (DEBIT_PREFIX.test(description)) return 'debit';
  return CREDIT_PREFIX.test(description) ? 'credit' : null;
}

/** Weak evidence, since a merchant's name can contain a word such as "cashback". */
export function guessDirection(description: string): Direction | null {
  if (DEBIT_PREFIX.test(description)) return 'debit';
  if (CREDIT_WORDS.test(description)) return 'credit';
  return DEBIT_WORDS.test(description) ? 'debit' : null;
}

function readBalanceDirection(row: UndirectedRow, previousBalance: Paise | null): Direction | null {
  if (row.balance === null || previousBalance === null) return null;
  if (Math.abs(row.balance - previousBalance) !== row.amount) return null;
  return row.balance > previousBalance ? 'credit' : 'debit';
}

/** Where a file marks only one direction, an amount with no marker and no sign has the other. */
function findUnmarkedDirection(rows: readonly UndirectedRow[]): Direction | null {
  const marksDebits = rows.some(({ marker }) => marker === 'debit');
  const marksCredits = rows.some(({ marker, sign }) => marker === 'credit' || sign === '+');
  if (marksCredits) return marksDebits ? null : 'debit';
  return marksDebits || rows.some(({ sign }) => sign === '-') ? 'credit' : null;
}

/** The direction that the file states for each row, or null. A minus counts as a debit. */
export function readRowDirections(
  rows: readonly UndirectedRow[],
  openingBalance: Paise | null,
): (Direction | null)[] {
  const unmarkedDirection = findUnmarkedDirection(rows);
  const unsignedMarkers = new Set(rows.filter(({ sign }) => sign !== '-').map((row) => row.marker));

  // A list of spends can be titled "Payments", so one section for all rows proves nothing.
  const hasSections = rows.some(({ sectionDirection }) => sectionDirection !== 'credit');

  return rows.map((row, index) => {
    const { marker, sign } = row;
    // A minus among the plain figures of a debit column is a reversal.
    if (marker)
      return sign === '-' && unsignedMarkers.has(marker) ? reverseDirection(marker) : marker;
    if (sign) return sign === '-' ? 'debit' : 'credit';
    const previousBalance = index === 0 ? openingBalance : (rows[index - 1]?.balance ?? null);
    return (
      unmarkedDirection ??
      readBalanceDirection(row, previousBalance) ??
      readPrefixDirection(row.description) ??
      (hasSections ? row.sectionDirection : null)
    );
  });
}
