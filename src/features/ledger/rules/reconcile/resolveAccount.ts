import { union } from 'es-toolkit';

import type { AccountHint } from '../../../../model/alert';
import type { Instant } from '../../../../model/dates';
import { getIssuer } from '../../../../model/issuers';
import type { Account } from '../../../../model/records/account';
import { createAccount, formatAccountName } from '../createAccount';
import { findFittingAccounts, getKnownIssuerId } from '../findFittingAccounts';
import type { LedgerDraft } from './ledgerDraft';

function getDefaultName({ type, issuerId, digits }: Account): string {
  return formatAccountName({ type, issuerId, digits: digits[0] });
}

/** Adds `digits` to the account. A longer mask replaces the shorter one that it ends with. */
export function addDigits(
  account: Account,
  { digits, isDebitCard }: Pick<AccountHint, 'digits' | 'isDebitCard'>,
): Account {
  if (digits === null || account.digits.some((known) => known.endsWith(digits))) return account;
  const extendMasks = (masks: string[]) =>
    masks.map((known) => (digits.endsWith(known) ? digits : known));
  const debitCardDigits = union(extendMasks(account.debitCardDigits), isDebitCard ? [digits] : []);
  const ownDigits = union(extendMasks(account.digits), [digits]).filter(
    (known) => !debitCardDigits.includes(known),
  );
  return { ...account, digits: [...ownDigits, ...debitCardDigits], debitCardDigits };
}

function applyHint(account: Account, hint: AccountHint): Account {
  const withDigits = addDigits(account, hint);
  const isTypeAssumed = account.isTypeAssumed && hint.type === null;
  const issuerId = account.issuerId ?? getKnownIssuerId(hint);
  const isUnchanged =
    withDigits === account &&
    issuerId === account.issuerId &&
    isTypeAssumed === account.isTypeAssumed;
  if (isUnchanged) return account;
  const updated = { ...withDigits, issuerId, type: hint.type ?? account.type, isTypeAssumed };
  return account.name === getDefaultName(account)
    ? { ...updated, name: getDefaultName(updated) }
    : updated;
}

/** Returns the ids of the accounts that `hint` fits, and creates the account when none does. */
export function resolveAccount(
  draft: LedgerDraft,
  hint: AccountHint,
  seenAt: Instant,
): [string, ...string[]] {
  const [first, ...others] = findFittingAccounts(draft.accounts, hint);
  if (first && others.length > 0) return [first.id, ...others.map(({ id }) => id)];

  const issuerId = getKnownIssuerId(hint);
  const known = first ?? {
    ...createAccount({ type: getIssuer(hint.issuerId)?.kind ?? 'bank', issuerId }, seenAt),
    isTypeAssumed: true,
  };
  const account = applyHint(known, hint);
  if (account !== first) draft.putAccount(account);
  return [account.id];
}
