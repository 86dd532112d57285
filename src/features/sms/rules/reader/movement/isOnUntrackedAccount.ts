import type { Direction } from '../../../../../model/records/transaction';
import type { ParsedMessage } from '../parseMessage';
import { hasDigits, isTrackable } from '../spans/accounts';
import type { Movement } from './findMovement';

/** Whether the money moved only on a loan, a deposit, a toll tag or another company's wallet. */
export function isOnUntrackedAccount(
  { accounts }: ParsedMessage,
  { lastSentence }: Movement,
  direction: Direction,
): boolean {
  const untracked = accounts.filter(
    ({ instrument, first }) => instrument === 'external' && first.sentence <= lastSentence,
  );
  if (untracked.length === 0) return false;
  // "Wallet balance…" in a later sentence is the toll tag's own.
  const tracked = accounts.filter(
    (account) =>
      isTrackable(account) && (account.first.sentence <= lastSentence || hasDigits(account)),
  );
  if (tracked.some((account) => account.direction === direction)) return false;
  return untracked.some(
    (account) =>
      account.direction === direction || (account.direction === null && tracked.length === 0),
  );
}
