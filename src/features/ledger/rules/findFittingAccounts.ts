import type { AccountHint } from '../../../model/alert';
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

function findByDigits(accounts: readonly Account[], hint: Hint, digits: string): Account[] {
  const matches = accounts.filter(
    (account) =>
      (account.issuerId === hint.issuerId || account.issuerId === null || hint.issuerId === null) &&
      (account.type === hint.type || hint.type === null || account.isTypeAssumed) &&
      hasDigits(account, digits),
  );
  if (matches.length <= 1) return matches;
  const ofIssuer = preferAccounts(matches, ({ issuerId }) => issuerId === hint.issuerId);
  return preferAccounts(ofIssuer, ({ isArchived }) => !isArchived);
}

/** The accounts that `hint` can name. None means a new account; several, an ambiguous one. */
export function findFittingAccounts(accounts: readonly Account[], hint: Hint): Account[] {
  const byDigits = hint.digits === null ? [] : findByDigits(accounts, hint, hint.digits);
  if (byDigits.length > 0 || hint.issuerId === null) return byDigits;

  const ofIssuer = preferAccounts(
    accounts.filter(
      ({ issuerId, type }) => issuerId === hint.issuerId && (hint.type ?? type) === type,
    ),
    ({ isArchived }) => !isArchived,
  );
  if (hint.digits === null || hint.isDebitCard) return ofIssuer;
  // New digits belong to an account that only a debit card or a digit-less alert has shown so far.
  return ofIssuer.filter((account) => !hasOwnDigits(account));
}
