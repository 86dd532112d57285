import { describe, expect, it } from 'vitest';

import {
  BANK,
  buildAlert,
  buildRow,
  createTestLedger,
  SECOND_BANK,
} from '../../../../test/support/createTestLedger';
import { answerNotification } from './answerNotification';
import { applyCategoryToPast, editTransaction, recategorizeTransactions } from './editTransactions';
import { deleteCategory, saveCategory } from './manageCategories';
import { approveTransactions, deleteTransactions, discardTransactions } from './reviewTransactions';
import { undoChange } from './undoChange';

const ALERTS = ['01', '05', '09'].map((day) => buildAlert({ at: `2026-06-${day} 10:00` }));

async function createLedgerWith(...alerts) {
  const ledger = await createTestLedger();
  const outcomes = await ledger.recordAlerts(...alerts);
  return {
    ...ledger,
    ids: outcomes.map(({ transactionId }) => transactionId),
    listField: async (field) =>
      (await ledger.listTransactions()).map((transaction) => transaction[field]),
    setCategory: (id, category) =>
      recategorizeTransactions(ledger.context, { transactionIds: [id], category }),
    pressButton: (alert, category) =>
      ledger.database.write((writer) => answerNotification(writer, { ...alert, category })),
  };
}

describe('a corrected category', () => {
  it('applies to later alerts and leaves past ones alone', async () => {
    const ledger = await createLedgerWith(ALERTS[0], ALERTS[1]);

    await ledger.setCategory(ledger.ids[1], 'grocery');
    await ledger.recordAlerts(ALERTS[2]);

    expect(await ledger.listField('category')).toEqual(['dining', 'grocery', 'grocery']);
  });

  it('is offered for the past transactions that the user did not categorise', async () => {
    const ledger = await createLedgerWith(...ALERTS);
    await ledger.setCategory(ledger.ids[0], 'travel');

    const { pastChange } = await ledger.setCategory(ledger.ids[2], 'grocery');
    await applyCategoryToPast(ledger.context, pastChange);

    expect(pastChange.transactionIds).toEqual([ledger.ids[1]]);
    expect(await ledger.listField('category')).toEqual(['travel', 'grocery', 'grocery']);
  });

  it("is learned under the bank's name for a renamed merchant", async () => {
    const ledger = await createLedgerWith(ALERTS[0]);

    await editTransaction(ledger.context, {
      transactionId: ledger.ids[0],
      changes: { merchant: 'Tiffin', category: 'grocery' },
    });
    await ledger.recordAlerts(ALERTS[1]);

    expect(await ledger.listField('category')).toEqual(['grocery', 'grocery']);
  });

  it("moves the purchase's refund too", async () => {
    const ledger = await createLedgerWith(ALERTS[0], buildAlert({ direction: 'credit' }));

    await ledger.setCategory(ledger.ids[0], 'grocery');

    expect(await ledger.listField('category')).toEqual(['grocery', 'grocery']);
  });

  it('is forgotten after an undo', async () => {
    const ledger = await createLedgerWith(ALERTS[0]);
    const { undo } = await ledger.setCategory(ledger.ids[0], 'grocery');

    await undoChange(ledger.context, undo);
    await ledger.recordAlerts(ALERTS[1]);

    expect(await ledger.listField('category')).toEqual(['dining', 'dining']);
  });
});

describe("a category of the user's own", () => {
  it('needs a name that is not in use', async () => {
    const { context } = await createTestLedger();

    await expect(saveCategory(context, { name: ' dining ' })).rejects.toThrow('already have');
  });

  it('leaves its transactions in Other and no rule behind when deleted', async () => {
    const ledger = await createLedgerWith(ALERTS[0]);
    const category = await saveCategory(ledger.context, { name: 'Office' });
    await ledger.setCategory(ledger.ids[0], category);

    await deleteCategory(ledger.context, category);
    await ledger.recordAlerts(ALERTS[1]);

    expect(await ledger.listField('category')).toEqual(['other', 'dining']);
  });
});

describe.each([
  ['approve', approveTransactions, 'saved'],
  ['discard', discardTransactions, 'discarded'],
  ['delete', deleteTransactions, 'discarded'],
])('%s', (_name, runAction, status) => {
  it('changes the selected transactions only', async () => {
    const ledger = await createLedgerWith(...ALERTS);

    await runAction(ledger.context, ledger.ids.slice(1));

    expect(await ledger.listField('status')).toEqual(['pending', status, status]);
  });

  it('is undone without losing a source that arrived since', async () => {
    const ledger = await createLedgerWith(buildAlert());
    const undo = await runAction(ledger.context, ledger.ids);
    await ledger.importRows([buildRow()]);

    await undoChange(ledger.context, undo);

    expect(await ledger.listTransactions()).toMatchObject([
      { status: 'pending', sources: [{ type: 'alert' }, { type: 'row' }] },
    ]);
  });
});

describe('editTransaction', () => {
  it('gives a foreign spend a rupee value that a statement does not overwrite', async () => {
    const ledger = await createLedgerWith(
      buildAlert({ amount: null, foreign: { currency: 'USD', amount: 5_00 } }),
    );

    await editTransaction(ledger.context, {
      transactionId: ledger.ids[0],
      changes: { amount: 440_00 },
    });
    await ledger.importRows([buildRow()]);

    expect(await ledger.getSpend()).toBe(440_00);
  });

  it('unlinks the other leg when a transfer becomes a purchase', async () => {
    const leg = { ref: '616612340001', merchant: 'IRA MENON' };
    const ledger = await createLedgerWith(
      buildAlert({ ...leg, account: BANK }),
      buildAlert({ ...leg, account: SECOND_BANK, direction: 'credit', at: '2026-06-15 10:01' }),
    );

    await editTransaction(ledger.context, {
      transactionId: ledger.ids[0],
      changes: { kind: 'purchase' },
    });

    expect(await ledger.listTransactions()).toMatchObject([
      { kind: 'purchase', linkedId: null },
      { kind: 'income', linkedId: null },
    ]);
  });

  it('refuses to make a debit a refund', async () => {
    const { context, ids } = await createLedgerWith(ALERTS[0]);

    await expect(
      editTransaction(context, { transactionId: ids[0], changes: { kind: 'refund' } }),
    ).rejects.toThrow('cannot be a refund');
  });
});

describe('answerNotification', () => {
  it('saves the transaction in the chosen category', async () => {
    const ledger = await createLedgerWith(ALERTS[0]);

    await ledger.pressButton(ALERTS[0], 'grocery');

    expect(await ledger.listTransactions()).toMatchObject([
      { status: 'saved', category: 'grocery', source: 'notification' },
    ]);
  });

  it('finds the transaction that its alert joined', async () => {
    const secondAlert = buildAlert({ wording: 'b' });
    const ledger = await createLedgerWith(buildAlert(), secondAlert);

    await ledger.pressButton(secondAlert, null);

    expect(await ledger.listField('status')).toEqual(['saved']);
  });

  it('does not override a later edit', async () => {
    const ledger = await createLedgerWith(ALERTS[0]);
    await ledger.setCategory(ledger.ids[0], 'travel');

    await ledger.pressButton(ALERTS[0], 'grocery');

    expect(await ledger.listField('category')).toEqual(['travel']);
  });
});
