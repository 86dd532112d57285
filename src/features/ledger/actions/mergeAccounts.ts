import type { AppContext } from '../../../db/appContext';
import { UserError } from '../../../model/userError';
import { getRequiredAccount } from '../queries/getRequiredRecords';
import { loadRelinkDraft } from '../queries/loadEditDraft';
import { planAccountMerge } from '../rules/reconcile/planAccountMerge';
import { applyChanges } from './applyChanges';
import { mergeCardRecords } from './mergeCardRecords';
import { replaceIdInRecords } from './replaceIdInRecords';

/** Moves everything of the source account to the target, and removes the source. */
export function mergeAccounts(
  { database }: AppContext,
  { sourceId, targetId }: { sourceId: string; targetId: string },
): Promise<{ duplicateCount: number }> {
  return database.write(async (writer) => {
    if (sourceId === targetId) throw new UserError('Choose two different accounts.');
    const source = await getRequiredAccount(writer, sourceId);
    const target = await getRequiredAccount(writer, targetId);
    const transactions = await writer.selectRecords('transactions', 'WHERE instr(data, ?)', [
      sourceId,
    ]);
    const draft = await loadRelinkDraft(writer, transactions);
    const keptIds = planAccountMerge(draft, transactions, { source, target });

    await applyChanges(writer, draft.getChanges());
    await writer.removeRecords('accounts', [sourceId]);
    await mergeCardRecords(writer, sourceId, draft.getAccount(targetId));
    await replaceIdInRecords(writer, { oldId: sourceId, newId: targetId });
    for (const [oldId, newId] of keptIds) {
      await replaceIdInRecords(writer, { oldId, newId }, ['bills', 'billPeriods', 'feeFlags']);
    }
    return { duplicateCount: keptIds.size };
  });
}
