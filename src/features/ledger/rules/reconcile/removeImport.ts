import type { Transaction } from '../../../../model/records/transaction';
import { replaceSources } from '../deriveTransaction';
import type { LedgerDraft } from './ledgerDraft';
import { putAndLink, removeLink } from './reconcile';

export function listSourcesWithout({ sources }: Transaction, importId: string) {
  return sources.filter((source) => source.type !== 'row' || source.importId !== importId);
}

/** Removes the rows of one import from `affected`, and derives again whatever they influenced. */
export function removeImport(
  draft: LedgerDraft,
  affected: readonly Transaction[],
  importId: string,
): void {
  for (const transaction of affected) {
    const sources = listSourcesWithout(transaction, importId);
    if (sources.length === 0) draft.removeTransaction(transaction.id);
    else draft.putTransaction(replaceSources(transaction, sources, draft));
  }

  // A link may rest on a reference that only a removed row stated.
  const affectedIds = new Set<string | null>(affected.map(({ id }) => id));
  const doubtful = draft.listAll().filter(({ id, linkedId, suggestedLinkId, editedFields }) => {
    const otherId = linkedId ?? suggestedLinkId;
    if (otherId === null || !(affectedIds.has(id) || affectedIds.has(otherId))) return false;
    return !editedFields.includes('linkedId') || !draft.findTransaction(otherId);
  });
  for (const transaction of doubtful) draft.putTransaction(removeLink(transaction, draft));
  for (const { id } of doubtful) putAndLink(draft, draft.getTransaction(id));
}
