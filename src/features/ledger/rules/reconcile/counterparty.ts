import type { Account } from '../../../../model/records/account';
import type { Transaction } from '../../../../model/records/transaction';
import { hasDigits } from '../findFittingAccounts';

/** Digits before an @ are a phone number in a UPI handle. */
const MASKED_NUMBER =
  /(?:xx|\*\*|\b(?:a\/c|acct|account)(?: no)?[ .:]{0,3})\d{0,14}(\d{4})(?![\w@])/gi;
const FULL_NUMBER = /\b\d{5,14}(\d{4})(?![\w@])/g;

function findLastDigits(description: string, pattern: RegExp): string[] {
  return [...description.matchAll(pattern)].flatMap(([, digits]) => digits ?? []);
}

/** The last digits of the accounts and cards that the transaction's sources name. */
export function listCounterpartyDigits({ sources }: Transaction): string[] {
  return sources.flatMap((source) =>
    source.type === 'alert'
      ? (source.counterpartyDigits ?? [])
      : findLastDigits(source.description, MASKED_NUMBER),
  );
}

/** An unlabelled number counts too, so the result is evidence only beside a leg on `account`. */
export function namesAccount(transaction: Transaction, account: Account): boolean {
  return (
    listCounterpartyDigits(transaction).some((digits) => hasDigits(account, digits)) ||
    transaction.sources
      .flatMap(({ description }) => findLastDigits(description, FULL_NUMBER))
      .some((digits) => account.digits.includes(digits))
  );
}

/** The user's other account of which the transaction names all four digits. */
export function findNamedAccount(
  transaction: Transaction,
  ownAccount: Account,
  accounts: readonly Account[],
): Account | undefined {
  // A purchase's description can hold the number of the debit or add-on card that made it.
  if (ownAccount.type === 'card') return undefined;
  const digits = listCounterpartyDigits(transaction).find(
    (named) => named.length === 4 && !hasDigits(ownAccount, named),
  );
  if (digits === undefined) return undefined;
  return accounts.find(
    (account) =>
      !account.isTypeAssumed &&
      account.digits.includes(digits) &&
      !account.debitCardDigits.includes(digits),
  );
}
