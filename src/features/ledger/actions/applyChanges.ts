import type { Writer } from '../../../db/writer';
import { loadRelinkDraft } from '../queries/loadEditDraft';
import { replaceSources } from '../rules/deriveTransaction';
import type { LedgerChanges } from '../rules/reconcile/ledgerDraft';
import { assignNoticeAccount } from '../rules/reconcile/planNotice';
import { relinkTransactions } from '../rules/reconcile/reconcile';

async function assignNoticeAccounts(
  writer: Writer,
  { accountHistory }: LedgerChanges,
): Promise<void> {
  const unassigned = await writer.selectRecords(
    'notices',
    "WHERE accountId IS NULL AND data -> '$.accountHint' IS NOT NULL",
  );
  const notices = unassigned.map((notice) => accountHistory.reduce(assignNoticeAccount, notice));
  await writer.upsertRecords(
    'notices',
    notices.filter(({ accountId }) => accountId !== null),
  );
}

/** Derives the account's transactions again, since their kinds and links depend on its type. */
async function planTypeCorrection(writer: Writer, accountId: string): Promise<LedgerChanges> {
  const transactions = await writer.selectRecords('transactions', 'WHERE accountId = ?', [
    accountId,
  ]);
  const draft = await loadRelinkDraft(writer, transactions);
  for (const transaction of transactions)
    draft.putTransaction(replaceSources(transaction, transaction.sources, draft));
  relinkTransactions(draft, transactions);
  return draft.getChanges();
}

export async function applyChanges(writer: Writer, changes: LedgerChanges): Promise<void> {
  await writer.upsertRecords('accounts', changes.accounts);
  await writer.removeRecords('transactions', changes.removedIds);
  await writer.insertRecords('transactions', changes.inserted);
  await writer.upsertRecords('transactions', changes.updated);
  if (changes.accounts.length > 0) await assignNoticeAccounts(writer, changes);
  for (const accountId of changes.retypedAccountIds)
    await applyChanges(writer, await planTypeCorrection(writer, accountId));
}
