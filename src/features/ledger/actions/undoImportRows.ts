import type { Writer } from '../../../db/writer';
import { loadRelinkDraft } from '../queries/loadEditDraft';
import { listSourcesWithout, removeImport } from '../rules/reconcile/removeImport';
import { applyChanges } from './applyChanges';

/** Removes the transactions that an import created, and restores those that it filled in. */
export async function undoImportRows(
  writer: Writer,
  { importId, accountId }: { importId: string; accountId: string },
): Promise<void> {
  const affected = await writer.selectRecords(
    'transactions',
    `WHERE rowid IN (SELECT rowid FROM transactions WHERE accountId = ?
                     UNION ALL SELECT rowid FROM transactions WHERE sourceDate IS NOT NULL)
       AND instr(data, ?)`,
    [accountId, JSON.stringify(importId)],
  );
  const remaining = affected.filter(
    (transaction) => listSourcesWithout(transaction, importId).length > 0,
  );
  const draft = await loadRelinkDraft(writer, affected, remaining);
  removeImport(draft, affected, importId);
  await applyChanges(writer, draft.getChanges());
}
