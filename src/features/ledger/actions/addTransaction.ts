import type { AppContext } from '../../../db/appContext';
import type { Writer } from '../../../db/writer';
import { UserError } from '../../../model/userError';
import { getRequiredAccount } from '../queries/getRequiredRecords';
import { loadLedgerDraft } from '../queries/loadLedgerDraft';
import { checkAmount } from '../rules/checkAmount';
import { checkKind } from '../rules/kinds';
import {
  createManualLeg,
  planPayment,
  planTransfer,
  type ManualEntry,
} from '../rules/reconcile/planEntry';
import { applyChanges } from './applyChanges';

type NewTransaction = ManualEntry & {
  /** The unread alert that this entry replaces. */
  unreadNoticeId?: string;
};

async function markNoticeHandled(writer: Writer, noticeId: string): Promise<void> {
  const notice = await writer.getById('notices', noticeId);
  if (notice?.kind === 'unread')
    await writer.upsertRecords('notices', [{ ...notice, isHandled: true }]);
}

/** Returns the id of the new transaction: for a transfer, of its debit. */
export function addTransaction(
  { database, device }: AppContext,
  entry: NewTransaction,
): Promise<string> {
  return database.write(async (writer) => {
    checkAmount(entry.amount);
    const account = await getRequiredAccount(writer, entry.accountId);
    const leg = createManualLeg(entry, device.clock.getNow());
    const draft = await loadLedgerDraft(writer, [leg]);

    if (entry.type === 'transfer') {
      if (entry.toAccountId === account.id) throw new UserError('Choose two different accounts.');
      const to = await getRequiredAccount(writer, entry.toAccountId);
      planTransfer(draft, leg, { from: account, to, note: entry.note });
    } else {
      if (entry.kind) checkKind(entry.kind, leg.direction);
      planPayment(draft, leg, entry);
    }

    await applyChanges(writer, draft.getChanges());
    if (entry.unreadNoticeId) await markNoticeHandled(writer, entry.unreadNoticeId);
    return leg.source.id;
  });
}
