import type { Reader } from '../../../db/reader';
import type { Account } from '../../../model/records/account';
import type { Transaction } from '../../../model/records/transaction';
import { UserError } from '../../../model/userError';

export async function getRequiredAccount(reader: Reader, accountId: string): Promise<Account> {
  const account = await reader.getById('accounts', accountId);
  if (!account) throw new UserError('That account is no longer here. Choose another.');
  return account;
}

export async function getRequiredTransaction(
  reader: Reader,
  transactionId: string,
): Promise<Transaction> {
  const transaction = await reader.getById('transactions', transactionId);
  if (!transaction) throw new UserError('This transaction has been deleted.');
  return transaction;
}
