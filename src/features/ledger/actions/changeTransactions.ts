import type { Writer } from '../../../db/writer';
import type { Transaction } from '../../../model/records/transaction';
import { loadEditDraft } from '../queries/loadEditDraft';
import { putEdited } from '../rules/reconcile/putEdited';
import { applyWithUndo, type LedgerUndo } from './undoChange';

/** Applies `change` to each transaction that exists, and to whatever follows from it. */
export async function changeTransactions(
  writer: Writer,
  transactionIds: readonly string[],
  change: (transaction: Transaction) => Transaction,
): Promise<LedgerUndo> {
  const transactions = await writer.getByIds('transactions', transactionIds);
  const draft = await loadEditDraft(writer, transactions);
  for (const { id } of transactions) putEdited(draft, change(draft.getTransaction(id)));
  return applyWithUndo(writer, draft);
}
