import { chunk } from 'es-toolkit';

import type { Writer } from '../../../db/writer';
import { yieldToEventLoop, type WorkOptions } from '../../../model/progress';
import { loadRelinkDraft } from '../queries/loadEditDraft';
import { IN_JSON_LIST } from '../queries/selectWindowIds';
import { listSourcesWithout, removeImport } from '../rules/reconcile/removeImport';
import { applyChanges } from './applyChanges';

// Bounds the time for which the UI cannot render.
const TRANSACTIONS_PER_BATCH = 250;

async function undoBatch(writer: Writer, importId: string, ids: string[]): Promise<void> {
  const affected = await writer.selectRecords('transactions', `WHERE id ${IN_JSON_LIST}`, [
    JSON.stringify(ids),
  ]);
  const remaining = affected.filter(
    (transaction) => listSourcesWithout(transaction, importId).length > 0,
  );
  const draft = await loadRelinkDraft(writer, affected, remaining);
  removeImport(draft, affected, importId);
  await applyChanges(writer, draft.getChanges());
}

/** Removes the transactions that an import created, and restores those that it filled in. */
export async function undoImportRows(
  writer: Writer,
  { importId, accountId }: { importId: string; accountId: string },
  options: WorkOptions = {},
): Promise<void> {
  const rows = await writer.selectRows<{ id: string }>(
    `SELECT id FROM transactions
     WHERE rowid IN (SELECT rowid FROM transactions WHERE accountId = ?
                     UNION ALL SELECT rowid FROM transactions WHERE sourceDate IS NOT NULL)
       AND instr(data, ?)
     ORDER BY date DESC`,
    [accountId, JSON.stringify(importId)],
  );
  // Newest first, so that a refund is removed before it would look for another debit.
  const batches = chunk(
    rows.map(({ id }) => id),
    TRANSACTIONS_PER_BATCH,
  );
  for (const [index, ids] of batches.entries()) {
    if (index > 0) await yieldToEventLoop(options, index / batches.length);
    await undoBatch(writer, importId, ids);
  }
}
