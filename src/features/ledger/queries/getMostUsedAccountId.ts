import { maxBy } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import type { IsoDate } from '../../../model/dates';
import { getRecentUsageCounts } from './getRecentUsageCounts';
import { listAccounts } from './listAccounts';

/** Leaves out archived accounts. Ties keep the order of `listAccounts`. */
export async function getMostUsedAccountId(reader: Reader, today: IsoDate): Promise<string | null> {
  const counts = await getRecentUsageCounts(reader, today, 'accountId');
  const accounts = (await listAccounts(reader)).filter(({ isArchived }) => !isArchived);
  return maxBy(accounts, ({ id }) => counts.get(id) ?? 0)?.id ?? null;
}
