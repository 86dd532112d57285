import type { Instant } from '../../../model/dates';
import type { Account } from '../../../model/records/account';
import { createAccount } from '../../ledger/rules/createAccount';
import { findFittingAccounts, hasDigits } from '../../ledger/rules/findFittingAccounts';
import type { DetectedAccount } from './summary/detectAccount';

export function hasOtherDigits(account: Account, { digits }: DetectedAccount): boolean {
  return digits !== null && account.digits.length > 0 && !hasDigits(account, digits);
}

/**
 * Returns a stored account or a new one, and null where the user must choose.
 * `preferredId` is the account from whose screen the import started.
 */
export function suggestAccount(
  accounts: readonly Account[],
  detected: DetectedAccount,
  { preferredId, now }: { preferredId?: string; now: Instant },
): Account | null {
  const preferred = accounts.find(({ id }) => id === preferredId);
  if (preferred && !hasOtherDigits(preferred, detected)) return preferred;

  const [fitting, secondFitting] = findFittingAccounts(accounts, {
    ...detected,
    isDebitCard: false,
  });
  if (secondFitting) return null;
  const { type, digits, issuerId } = detected;
  if (fitting?.isTypeAssumed && type) return { ...fitting, type, isTypeAssumed: false };
  if (fitting) return fitting;
  return type && digits && !preferred ? createAccount({ type, digits, issuerId }, now) : null;
}
