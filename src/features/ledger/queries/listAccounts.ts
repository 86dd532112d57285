import { sortBy } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import type { Account } from '../../../model/records/account';

/** Every account, archived ones included, oldest first. */
export async function listAccounts(reader: Reader): Promise<Account[]> {
  return sortBy(await reader.findRecords('accounts'), ['createdAt', 'name']);
}
