import type { Reader } from '../../../db/reader';
import type { Account } from '../../../model/records/account';
import type { BalanceGap } from '../rules/balance';
import type { AccountBalance } from './getAccountBalances';
import { getBalance } from './getBalance';
import { listAccounts } from './listAccounts';
import { listBalanceGaps } from './listBalanceGaps';

export interface AccountOverview extends AccountBalance {
  gaps: BalanceGap[];
}

async function getAccountOverview(reader: Reader, account: Account): Promise<AccountOverview> {
  return {
    account,
    balance: await getBalance(reader, account),
    gaps: account.isArchived ? [] : await listBalanceGaps(reader, account),
  };
}

/** Archived accounts included. */
export async function listAccountOverviews(reader: Reader): Promise<AccountOverview[]> {
  const accounts = await listAccounts(reader);
  return Promise.all(accounts.map((account) => getAccountOverview(reader, account)));
}
