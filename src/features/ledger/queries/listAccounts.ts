import type { Reader } from '../../../db/reader';
import type { Account } from '../../../model/records/account';
import { sortAccounts } from '../rules/sortAccounts';

/** Every account, archived ones included, oldest first. */
export async function listAccounts(reader: Reader): Promise<Account[]> {
  return sortAccounts(await reader.findRecords('accounts'));
}
