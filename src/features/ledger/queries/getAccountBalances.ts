import type { Reader } from '../../../db/reader';
import type { Account } from '../../../model/records/account';
import type { Balance } from '../rules/balance';
import { getBalance } from './getBalance';
import { listAccounts } from './listAccounts';

export interface AccountBalance {
  account: Account;
  balance: Balance | null;
}

/** The balance of each account that is not archived. */
export async function getAccountBalances(reader: Reader): Promise<AccountBalance[]> {
  const balances: AccountBalance[] = [];
  for (const account of await listAccounts(reader)) {
    if (!account.isArchived) balances.push({ account, balance: await getBalance(reader, account) });
  }
  return balances;
}
