import { isEqual, keyBy } from 'es-toolkit';

import type { AppContext } from '../../../db/appContext';
import type { RecordOf } from '../../../db/collections';
import type { Writer } from '../../../db/writer';
import { getDerivationContext } from '../queries/getDerivationContext';
import { replaceSources } from '../rules/deriveTransaction';
import type { LedgerDraft } from '../rules/reconcile/ledgerDraft';
import { createUndoConflictError, revertChange, type RecordChange } from '../rules/revertChange';
import { applyChanges } from './applyChanges';

/** What `undoChange` needs to reverse one action. */
export type LedgerUndo = {
  [Name in 'accounts' | 'merchants' | 'transactions']: RecordChange<RecordOf<Name>>[];
};

/** Writes the changes of `draft`, and returns what reverses them. */
export async function applyWithUndo(writer: Writer, draft: LedgerDraft): Promise<LedgerUndo> {
  const changes = draft.getChanges();
  await applyChanges(writer, changes);
  const writtenIds = [...changes.inserted, ...changes.updated].map(({ id }) => id);
  return {
    accounts: changes.accounts.map((after) => ({
      id: after.id,
      before: draft.storedAccounts.find(({ id }) => id === after.id),
      after,
    })),
    merchants: [],
    transactions: [...writtenIds, ...changes.removedIds].map((id) => ({
      id,
      before: draft.findStored(id),
      after: draft.findTransaction(id),
    })),
  };
}

/** Returns the reverted records that exist. */
async function revertRecords<Name extends keyof LedgerUndo>(
  writer: Writer,
  name: Name,
  changes: readonly RecordChange<RecordOf<Name>>[],
): Promise<RecordOf<Name>[]> {
  const ids = changes.map(({ id }) => id);
  const currentById = keyBy(await writer.getByIds(name, ids), ({ id }): string => id);
  const reverted = changes.map((change) => revertChange(change, currentById[change.id]));
  const records = reverted.filter((record) => record !== undefined);
  await writer.removeRecords(
    name,
    ids.filter((_id, index) => !reverted[index]),
  );
  await writer.upsertRecords(name, records);
  return records;
}

/** Reverses an action. Rejects, and changes nothing, when that would overwrite a later change. */
export function undoChange({ database }: AppContext, undo: LedgerUndo): Promise<void> {
  return database.write(async (writer) => {
    await revertRecords(writer, 'accounts', undo.accounts);
    await revertRecords(writer, 'merchants', undo.merchants);
    const transactions = await revertRecords(writer, 'transactions', undo.transactions);

    const context = await getDerivationContext(writer);
    const accountIds = new Set(context.accounts.map(({ id }) => id));
    if (transactions.some(({ accountId }) => !accountIds.has(accountId)))
      throw createUndoConflictError();

    // A field that is no longer edited follows the sources that arrived since the action.
    const changesById = keyBy(undo.transactions, ({ id }) => id);
    await writer.upsertRecords(
      'transactions',
      transactions
        .filter(({ id, sources }) => !isEqual(sources, changesById[id]?.before?.sources))
        .map((transaction) => replaceSources(transaction, transaction.sources, context)),
    );
  });
}
