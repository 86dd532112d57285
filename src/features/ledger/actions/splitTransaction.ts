import { partition } from 'es-toolkit';

import type { AppContext } from '../../../db/appContext';
import { UserError } from '../../../model/userError';
import { getRequiredTransaction } from '../queries/getRequiredRecords';
import { loadRelinkDraft } from '../queries/loadEditDraft';
import { deriveTransaction, replaceSources } from '../rules/deriveTransaction';
import { relinkTransactions } from '../rules/reconcile/reconcile';
import { applyWithUndo, type LedgerUndo } from './undoChange';

/** "These were two payments": separates one source from the other sources of a transaction. */
export function splitTransaction(
  { database }: AppContext,
  { transactionId, sourceId }: { transactionId: string; sourceId: string },
): Promise<LedgerUndo> {
  return database.write(async (writer) => {
    const transaction = await getRequiredTransaction(writer, transactionId);
    const [chosen, others] = partition(transaction.sources, ({ id }) => id === sourceId);
    if (chosen.length === 0 || others.length === 0)
      throw new UserError('These are already separate payments.');
    // A transaction has the id of the source that created it, so that source stays.
    const [kept, moved] = sourceId === transactionId ? [chosen, others] : [others, chosen];

    const draft = await loadRelinkDraft(writer, [transaction]);
    const parts = [
      replaceSources(transaction, kept, draft),
      deriveTransaction({ ...transaction, sources: moved }, draft),
    ];
    for (const part of parts) draft.putTransaction(part);
    // A link may depend on a reference that only the moved source states.
    relinkTransactions(draft, parts);
    return applyWithUndo(writer, draft);
  });
}
