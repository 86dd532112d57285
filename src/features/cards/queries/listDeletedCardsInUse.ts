import type { Reader } from '../../../db/reader';
import { toLedgerDate, type IsoDate } from '../../../model/dates';
import type { Account } from '../../../model/records/account';
import { listAccounts } from '../../ledger/queries/listAccounts';
import { translateFilter } from '../../ledger/queries/translateFilter';

/** The accounts of the cards that were debited after their deletion, so that a bill will follow. */
export async function listDeletedCardsInUse(reader: Reader, today: IsoDate): Promise<Account[]> {
  const archivedAccounts = (await listAccounts(reader)).filter(({ isArchived }) => isArchived);
  const accountsInUse: Account[] = [];
  for (const account of archivedAccounts) {
    const deletedAt = (await reader.getById('cards', account.id))?.deletedAt;
    if (deletedAt === undefined) continue;
    const dateRange = { start: toLedgerDate(deletedAt), end: today };
    const { sql, params } = translateFilter({ accountId: account.id, dateRange });
    const debits = await reader.selectRows(
      `SELECT date ${sql} AND direction = 'debit' AND occurredAt > ? LIMIT 1`,
      [...params, deletedAt],
    );
    if (debits.length > 0) accountsInUse.push(account);
  }
  return accountsInUse;
}
