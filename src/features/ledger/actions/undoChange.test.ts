import { expect, it } from 'vitest';

import { buildAlert, buildRow, createTestLedger } from '../../../../test/support/createTestLedger';
import { addTransaction } from './addTransaction';
import { editTransaction } from './editTransactions';
import { addAccount } from './manageAccounts';
import { mergeAccounts } from './mergeAccounts';
import { deleteTransactions } from './reviewTransactions';
import { splitTransaction } from './splitTransaction';
import { undoChange } from './undoChange';

it('does not overwrite a later edit', async () => {
  const { context, ...ledger } = await createTestLedger();
  const [{ transactionId }] = await ledger.recordAlerts(buildAlert());
  const { undo } = await editTransaction(context, { transactionId, changes: { note: 'Lunch' } });
  await editTransaction(context, { transactionId, changes: { note: 'Dinner' } });

  await expect(undoChange(context, undo)).rejects.toThrow('has changed since');

  expect(await ledger.listTransactions()).toMatchObject([{ note: 'Dinner' }]);
});

it('does not remove a row that joined a part of a split', async () => {
  const { context, ...ledger } = await createTestLedger();
  await ledger.recordAlerts(buildAlert(), buildAlert({ wording: 'b' }));
  const [{ id, sources }] = await ledger.listTransactions();
  const undo = await splitTransaction(context, { transactionId: id, sourceId: sources[1].id });
  await ledger.importRows([buildRow()]);

  await expect(undoChange(context, undo)).rejects.toThrow('has changed since');
});

it('does not restore a transaction to an account that was merged since', async () => {
  const { context } = await createTestLedger();
  const sourceId = await addAccount(context, { type: 'wallet' });
  const targetId = await addAccount(context, { type: 'cash' });
  const id = await addTransaction(context, {
    type: 'expense',
    accountId: sourceId,
    amount: 20_00,
    date: '2026-06-15',
  });
  const undo = await deleteTransactions(context, [id]);
  await mergeAccounts(context, { sourceId, targetId });

  await expect(undoChange(context, undo)).rejects.toThrow('has changed since');
});

it('gives a reverted amount the value of a row that arrived since', async () => {
  const { context, ...ledger } = await createTestLedger();
  const [{ transactionId }] = await ledger.recordAlerts(
    buildAlert({ amount: null, foreign: { currency: 'USD', amount: 5_00 } }),
  );
  const { undo } = await editTransaction(context, { transactionId, changes: { amount: 440_00 } });
  await ledger.importRows([buildRow()]);

  await undoChange(context, undo);

  expect(await ledger.getSpend()).toBe(450_00);
});
