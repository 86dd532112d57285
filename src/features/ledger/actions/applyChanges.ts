import type { Writer } from '../../../db/writer';
import type { LedgerChanges } from '../rules/reconcile/ledgerDraft';
import { assignNoticeAccount } from '../rules/reconcile/planNotice';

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

export async function applyChanges(writer: Writer, changes: LedgerChanges): Promise<void> {
  await writer.upsertRecords('accounts', changes.accounts);
  await writer.removeRecords('transactions', changes.removedIds);
  await writer.insertRecords('transactions', changes.inserted);
  await writer.upsertRecords('transactions', changes.updated);
  if (changes.accounts.length > 0) await assignNoticeAccounts(writer, changes);
}
