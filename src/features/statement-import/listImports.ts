import { keyBy, orderBy } from 'es-toolkit';

import type { Reader } from '../../db/reader';
import type { StatementImport } from '../../model/records/statementImport';
import { listAccounts } from '../ledger/queries/listAccounts';

export interface ListedImport extends StatementImport {
  accountName: string;
}

/** Newest first. */
export async function listImports(reader: Reader): Promise<ListedImport[]> {
  const accountsById = keyBy(await listAccounts(reader), ({ id }) => id);
  const records = orderBy(await reader.findRecords('imports'), ['importedAt'], ['desc']);
  return records.map((record) => ({
    ...record,
    accountName: accountsById[record.accountId]?.name ?? record.fileName,
  }));
}
