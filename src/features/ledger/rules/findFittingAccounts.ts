import type { AccountHint } from '../../../model/alert';
import { UNKNOWN_ISSUER_ID } from '../../../model/issuers';
import type { Account } from '../../../model/records/account';

/** A statement file may name no issuer. */
type Hint = Omit<AccountHint, 'issuerId'> & { issuerId: string | null };

/** Whether `digits` and one of the account's masks can end the same number: 67 and 4567 do. */
export function hasDigits(account: Account, digits: string): boolean {
  return account.digits.some((known) => known.endsWith(digits) || digits.endsWith(known));
}

function hasOwnDigits(account: Account): boolean {
  return account.digits.length > account.debitCardDigits.length;
}

/** Narrows `accounts` by `isPreferred`, unless that leaves none. */
function preferAccounts(accounts: Account[], isPreferred: (account: Account) => boolean) {
  const preferred = accounts.filter(isPreferred);
  return preferred.length > 0 ? preferred : accounts;
}

/** Null when neither the sender nor the text names the issuer. */
export function getKnownIssuerId({ issuerId }: Hint): string | null {
  return issuerId === UNKNOWN_ISSUER_ID ? null : issuerId;
}

function isActive(account: Account): boolean {
  return !account.isArchived;
}

function findByDigits(accounts: readonly Account[], hint: Hint, digits: string): Account[] {
  const issuerId = getKnownIssuerId(hint);
  const matches = accounts.filter(
    (account) =>
      (account.issuerId === issuerId || account.issuerId === null || issuerId === null) &&
      (account.type === hint.type || hint.type === null || account.isTypeAssumed) &&
      hasDigits(account, digits),
  );
  if (matches.length <= 1) return matches;
  return preferAccounts(
    preferAccounts(matches, (account) => account.issuerId === issuerId),
    isActive,
  );
}

/** The accounts that `hint` can name. None means a new account; several, an ambiguous one. */
export function findFittingAccounts(accounts: readonly Account[], hint: Hint): Account[] {
  const byDigits = hint.digits === null ? [] : findByDigits(accounts, hint, hint.digits);
  if (byDigits.length > 0 || hint.issuerId === null) return byDigits;

  const ofType = accounts.filter(({ type }) => type !== 'cash' && (hint.type ?? type) === type);
  if (hint.issuerId === UNKNOWN_ISSUER_ID)
    return hint.digits === null ? preferAccounts(ofType, isActive) : [];

  const ofIssuer = preferAccounts(
    ofType.filter(({ issuerId }) => issuerId === hint.issuerId),
    isActive,
  );
  if (hint.digits === null || hint.isDebitCard) {
    return preferAccounts(ofIssuer, ({ isTypeAssumed }) => hint.type === null || !isTypeAssumed);
  }
  // New digits belong to an account that only a debit card or a digit-less alert has shown so far.
  return ofIssuer.filter((account) =>
    hint.type === 'bank' ? !hasOwnDigits(account) : account.digits.length === 0,
  );
}
