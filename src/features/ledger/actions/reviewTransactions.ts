import type { AppContext } from '../../../db/appContext';
import { loadEditDraft } from '../queries/loadEditDraft';
import { markReviewed } from '../rules/applyEdits';
import { isManualOnly, putEdited } from '../rules/reconcile/putEdited';
import { removeLink } from '../rules/reconcile/reconcile';
import { changeTransactions } from './changeTransactions';
import { applyWithUndo, type LedgerUndo } from './undoChange';

export function approveTransactions(
  { database }: AppContext,
  transactionIds: readonly string[],
): Promise<LedgerUndo> {
  return database.write((writer) => changeTransactions(writer, transactionIds, markReviewed));
}

export function discardTransactions(
  { database }: AppContext,
  transactionIds: readonly string[],
): Promise<LedgerUndo> {
  return database.write((writer) =>
    changeTransactions(writer, transactionIds, (transaction) => ({
      ...transaction,
      status: 'discarded',
      suggestedLinkId: null,
    })),
  );
}

/** Makes discarded transactions count again. */
export function restoreTransactions(
  { database }: AppContext,
  transactionIds: readonly string[],
): Promise<LedgerUndo> {
  return database.write((writer) =>
    changeTransactions(writer, transactionIds, (transaction) => ({
      ...transaction,
      status: 'saved',
    })),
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
    const transactions = await writer.getByIds('transactions', transactionIds);
    const draft = await loadEditDraft(writer, transactions);
    for (const { id } of transactions) {
      putEdited(draft, { ...draft.getTransaction(id), status: 'discarded', suggestedLinkId: null });
    }
    const removed = draft
      .listAll()
      .filter((transaction) => transaction.status === 'discarded' && isManualOnly(transaction));
    for (const { id } of removed) draft.removeTransaction(id);
    for (const dependent of removed.flatMap(({ id }) => draft.listLinkedTo(id))) {
      draft.putTransaction(removeLink(dependent, draft));
    }
    return applyWithUndo(writer, draft);
  });
}
