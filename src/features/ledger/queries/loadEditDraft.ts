import { omit } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import type { Transaction } from '../../../model/records/transaction';
import type { LedgerDraft } from '../rules/reconcile/ledgerDraft';
import { loadLedgerDraft } from './loadLedgerDraft';

/** The transactions that link to one of `transactions`, or that one of them suggests. */
function listRelated(reader: Reader, transactions: readonly Transaction[]): Promise<Transaction[]> {
  return reader.selectRecords(
    'transactions',
    `WHERE id IN (SELECT id FROM transactions
                  WHERE linkedId IS NOT NULL AND linkedId IN (SELECT value FROM json_each(?))
                  UNION ALL SELECT value FROM json_each(?))`,
    [
      JSON.stringify(transactions.map(({ id }) => id)),
      JSON.stringify(transactions.flatMap(({ suggestedLinkId }) => suggestedLinkId ?? [])),
    ],
  );
}

/**
 * A draft of `transactions` and those that depend on them. It also holds what is needed to match
 * and link each of `toReconcile` again.
 */
export async function loadEditDraft(
  reader: Reader,
  transactions: readonly Transaction[],
  toReconcile: readonly Transaction[] = [],
): Promise<LedgerDraft> {
  // Without `accountIds` the window covers every account, which a transaction may move to.
  const probes = toReconcile.flatMap(({ sources, direction }) =>
    sources.map((source) => ({ source: omit(source, ['accountIds']), direction })),
  );
  const draft = await loadLedgerDraft(reader, probes);
  draft.addStored([...transactions, ...(await listRelated(reader, transactions))]);
  return draft;
}
