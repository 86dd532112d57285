import { without } from 'es-toolkit';

import type { Transaction, TransactionSource } from '../../../../model/records/transaction';
import { replaceSources } from '../deriveTransaction';
import type { LedgerDraft } from './ledgerDraft';
import { relinkTransactions } from './reconcile';

/** A row that a later import repeated stays, as a row of that import. */
export function listSourcesWithout({ sources }: Transaction, importId: string) {
  return sources.flatMap((source): TransactionSource[] => {
    if (source.type !== 'row') return [source];
    const [firstId, ...laterImportIds] = without(
      [source.importId, ...source.laterImportIds],
      importId,
    );
    return firstId === undefined ? [] : [{ ...source, importId: firstId, laterImportIds }];
  });
}

/** Removes the rows of one import from `affected`, and derives again whatever they influenced. */
export function removeImport(
  draft: LedgerDraft,
  affected: readonly Transaction[],
  importId: string,
): void {
  for (const transaction of affected) {
    const sources = listSourcesWithout(transaction, importId);
    if (sources.length > 0) draft.putTransaction(replaceSources(transaction, sources, draft));
    // A discarded transaction stays, or the next import would bring it back.
    else if (transaction.status !== 'discarded') draft.removeTransaction(transaction.id);
  }
  // A link may depend on a reference that only a removed row stated.
  relinkTransactions(draft, affected);
}
