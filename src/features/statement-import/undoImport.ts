import type { AppContext } from '../../db/appContext';
import type { WorkOptions } from '../../model/progress';
import { undoImportRows } from '../ledger/actions/undoImportRows';

/** Removes what an import added. Its account stays. */
export function undoImport(
  { database }: AppContext,
  importId: string,
  options: WorkOptions = {},
): Promise<void> {
  return database.write(async (writer) => {
    const record = await writer.getById('imports', importId);
    if (!record) return;
    await undoImportRows(writer, { importId, accountId: record.accountId }, options);
    const notices = await writer.selectRecords('notices', 'WHERE importId = ?', [importId]);
    await writer.removeRecords(
      'notices',
      notices.map(({ id }) => id),
    );
    await writer.removeRecords('imports', [importId]);
  });
}
