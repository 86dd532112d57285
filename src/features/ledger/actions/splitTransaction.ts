import { partition } from 'es-toolkit';

import type { AppContext } from '../../../db/appContext';
import { UserError } from '../../../model/userError';
import { getRequiredTransaction } from '../queries/getRequiredRecords';
import { loadEditDraft } from '../queries/loadEditDraft';
import { deriveTransaction, replaceSources } from '../rules/deriveTransaction';
import { putAndLink, reconcileCandidate } from '../rules/reconcile/reconcile';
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

    const draft = await loadEditDraft(writer, [transaction], [transaction]);
    putAndLink(draft, replaceSources(transaction, kept, draft));
    reconcileCandidate(
      draft,
      deriveTransaction({ ...transaction, sources: moved, status: 'saved' }, draft),
    );
    return applyWithUndo(writer, draft);
  });
}
