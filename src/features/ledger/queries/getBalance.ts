import type { Reader } from '../../../db/reader';
import type { Account } from '../../../model/records/account';
import { calculateBalance, type Balance } from '../rules/balance';
import { listBalanceEntries } from './listBalanceEntries';

/** For a card, the available limit. Null while neither the bank nor the user has given a figure. */
export async function getBalance(reader: Reader, account: Account): Promise<Balance | null> {
  return calculateBalance(await listBalanceEntries(reader, account, 0));
}
