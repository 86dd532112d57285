import { isEqual, pickBy } from 'es-toolkit';

import type { AppContext } from '../../../db/appContext';
import type { Writer } from '../../../db/writer';
import type { Account } from '../../../model/records/account';
import type { MerchantRule } from '../../../model/records/merchantRule';
import type { Transaction } from '../../../model/records/transaction';
import type { LedgerDraft } from '../rules/reconcile/ledgerDraft';
import { applyChanges } from './applyChanges';

/** What `undoChange` needs to reverse one action. */
export interface LedgerUndo {
  /** Only the fields that changed, by transaction id, so that a source merged since survives. */
  previousFields: Record<string, Partial<Transaction>>;
  removedTransactions: Transaction[];
  insertedIds: string[];
  previousAccounts: Account[];
  rules?: { learnedIds: string[]; previous: MerchantRule[] };
}

/** Writes the changes of `draft`, and returns their reverse. */
export async function applyWithUndo(writer: Writer, draft: LedgerDraft): Promise<LedgerUndo> {
  const changes = draft.getChanges();
  const previousAccounts = await writer.getByIds(
    'accounts',
    changes.accounts.map(({ id }) => id),
  );
  await applyChanges(writer, changes);
  return {
    previousFields: Object.fromEntries(
      draft.listStored(changes.updated.map(({ id }) => id)).map((before) => {
        const after = draft.getTransaction(before.id);
        return [before.id, pickBy(before, (value, field) => !isEqual(value, after[field]))];
      }),
    ),
    removedTransactions: draft.listStored(changes.removedIds),
    insertedIds: changes.inserted.map(({ id }) => id),
    previousAccounts,
  };
}

export function undoChange({ database }: AppContext, undo: LedgerUndo): Promise<void> {
  return database.write(async (writer) => {
    const changed = await writer.getByIds('transactions', Object.keys(undo.previousFields));
    await writer.removeRecords('transactions', undo.insertedIds);
    await writer.upsertRecords('transactions', [
      ...changed.map((transaction) => ({ ...transaction, ...undo.previousFields[transaction.id] })),
      ...undo.removedTransactions,
    ]);
    await writer.upsertRecords('accounts', undo.previousAccounts);
    await writer.removeRecords('merchants', undo.rules?.learnedIds ?? []);
    await writer.upsertRecords('merchants', undo.rules?.previous ?? []);
  });
}
