import type { Reader } from '../../../db/reader';
import type { Lookups } from '../rules/transactionText';
import { listAccounts } from './listAccounts';
import { listCategories } from './listCategories';

export async function getLookups(reader: Reader): Promise<Lookups> {
  return { accounts: await listAccounts(reader), categories: await listCategories(reader) };
}
