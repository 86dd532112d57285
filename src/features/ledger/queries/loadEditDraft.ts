import { difference, omit } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import type { Transaction } from '../../../model/records/transaction';
import type { LedgerDraft } from '../rules/reconcile/ledgerDraft';
import { loadLedgerDraft } from './loadLedgerDraft';

/** The transactions that link to one of `transactions`, or that one links to or suggests. */
function listRelated(reader: Reader, transactions: readonly Transaction[]): Promise<Transaction[]> {
  return reader.selectRecords(
    'transactions',
    `WHERE id IN (SELECT id FROM transactions
                  WHERE linkedId IS NOT NULL AND linkedId IN (SELECT value FROM json_each(?))
                  UNION ALL SELECT value FROM json_each(?))`,
    [
      JSON.stringify(transactions.map(({ id }) => id)),
      JSON.stringify(
        transactions.flatMap(({ linkedId, suggestedLinkId }) => linkedId ?? suggestedLinkId ?? []),
      ),
    ],
  );
}

/** A draft of `transactions` and of those that depend on them. */
export async function loadEditDraft(
  reader: Reader,
  transactions: readonly Transaction[],
): Promise<LedgerDraft> {
  const draft = await loadLedgerDraft(reader, []);
  draft.addStored([...transactions, ...(await listRelated(reader, transactions))]);
  return draft;
}

/**
 * Like `loadEditDraft`, with what is needed to match and link the transactions again. `retained`
 * lists those of `transactions` that will not be removed or discarded.
 */
export async function loadRelinkDraft(
  reader: Reader,
  transactions: readonly Transaction[],
  retained = transactions,
): Promise<LedgerDraft> {
  const related = await listRelated(reader, transactions);
  // Without `accountIds` the window covers every account, which a transaction may move to.
  const probes = [...retained, ...related].flatMap(({ sources, direction }) =>
    sources.map((source) => ({ source: omit(source, ['accountIds']), direction })),
  );
  const excludedIds = difference(transactions, retained).map(({ id }) => id);
  const draft = await loadLedgerDraft(reader, probes, { excludedIds });
  draft.addStored([...transactions, ...related]);
  return draft;
}
