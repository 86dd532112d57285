import type { AppContext } from '../../../db/appContext';
import type { Reader } from '../../../db/reader';
import { loadRelinkDraft } from '../queries/loadEditDraft';
import { markReviewed } from '../rules/applyEdits';
import type { LedgerDraft } from '../rules/reconcile/ledgerDraft';
import { findLinkedLeg } from '../rules/reconcile/links';
import { isManualOnly, putEdited } from '../rules/reconcile/putEdited';
import { relinkTransactions } from '../rules/reconcile/reconcile';
import { changeTransactions } from './changeTransactions';
import { applyWithUndo, type LedgerUndo } from './undoChange';

export function approveTransactions(
  { database }: AppContext,
  transactionIds: readonly string[],
): Promise<LedgerUndo> {
  return database.write((writer) => changeTransactions(writer, transactionIds, markReviewed));
}

/** A discarded transaction counts nowhere, so its refunds and its other leg are linked again. */
async function planStatusChange(
  reader: Reader,
  transactionIds: readonly string[],
  status: 'discarded' | 'saved',
): Promise<LedgerDraft> {
  const transactions = await reader.getByIds('transactions', transactionIds);
  const draft = await loadRelinkDraft(reader, transactions, status === 'saved' ? transactions : []);
  for (const { id } of transactions) putEdited(draft, { ...draft.getTransaction(id), status });
  relinkTransactions(draft, transactions);
  return draft;
}

export function discardTransactions(
  { database }: AppContext,
  transactionIds: readonly string[],
): Promise<LedgerUndo> {
  return database.write(async (writer) =>
    applyWithUndo(writer, await planStatusChange(writer, transactionIds, 'discarded')),
  );
}

/** Makes discarded transactions count again. */
export function restoreTransactions(
  { database }: AppContext,
  transactionIds: readonly string[],
): Promise<LedgerUndo> {
  return database.write(async (writer) =>
    applyWithUndo(writer, await planStatusChange(writer, transactionIds, 'saved')),
  );
}

/**
 * Removes what the user entered by hand. A transaction with an alert or a statement row is
 * discarded instead, since a rescan or a second import would bring a removed one back.
 */
export function deleteTransactions(
  { database }: AppContext,
  transactionIds: readonly string[],
): Promise<LedgerUndo> {
  return database.write(async (writer) => {
    const draft = await planStatusChange(writer, transactionIds, 'discarded');
    const selected = transactionIds.flatMap((id) => draft.findTransaction(id) ?? []);
    const otherLegs = selected.flatMap((transaction) => findLinkedLeg(draft, transaction) ?? []);
    const removed = [...selected, ...otherLegs].filter(
      (transaction) => transaction.status === 'discarded' && isManualOnly(transaction),
    );
    for (const { id } of removed) draft.removeTransaction(id);
    relinkTransactions(draft, removed);
    return applyWithUndo(writer, draft);
  });
}
