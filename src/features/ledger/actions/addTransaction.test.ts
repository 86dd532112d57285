import { describe, expect, it } from 'vitest';

import {
  BANK,
  buildAlert,
  buildRow,
  CARD,
  createTestLedger,
} from '../../../../test/support/createTestLedger';
import { addTransaction } from './addTransaction';
import { editTransaction } from './editTransactions';
import { addAccount } from './manageAccounts';
import { deleteTransactions } from './reviewTransactions';
import { undoChange } from './undoChange';

async function createLedgerWithAccounts() {
  const ledger = await createTestLedger();
  const cardId = await addAccount(ledger.context, CARD);
  const bankId = await addAccount(ledger.context, BANK);
  const entry = { amount: 450_00, date: '2026-06-15' };
  return {
    ...ledger,
    addExpense: (overrides = {}) =>
      addTransaction(ledger.context, {
        ...entry,
        type: 'expense',
        accountId: cardId,
        merchant: 'swiggy',
        ...overrides,
      }),
    addTransfer: () =>
      addTransaction(ledger.context, {
        ...entry,
        type: 'transfer',
        accountId: bankId,
        toAccountId: cardId,
      }),
  };
}

describe('an expense', () => {
  it('takes the name and category of a known merchant', async () => {
    const ledger = await createLedgerWithAccounts();

    await ledger.addExpense();

    expect(await ledger.listTransactions()).toMatchObject([
      { merchant: 'Swiggy', category: 'dining', source: 'manual', status: 'saved' },
    ]);
  });

  it('is added again when entered again', async () => {
    const ledger = await createLedgerWithAccounts();

    await ledger.addExpense();
    await ledger.addExpense();

    expect(await ledger.getSpend()).toBe(900_00);
  });

  it('absorbs its alert and its statement row', async () => {
    const ledger = await createLedgerWithAccounts();
    await ledger.addExpense({ category: 'travel' });

    await ledger.recordAlerts(buildAlert());
    await ledger.importRows([buildRow()]);

    expect(await ledger.listTransactions()).toMatchObject([{ category: 'travel' }]);
  });

  it('is refused over ₹1 crore', async () => {
    const ledger = await createLedgerWithAccounts();

    await expect(ledger.addExpense({ amount: 1_00_00_000_01 })).rejects.toThrow('₹1 crore');
  });
});

describe('a transfer to a card', () => {
  it('is a card payment with two legs', async () => {
    const ledger = await createLedgerWithAccounts();

    await ledger.addTransfer();

    expect(await ledger.listTransactions()).toMatchObject([
      { kind: 'cardPayment' },
      { kind: 'cardPayment' },
    ]);
  });

  it('changes its amount in both legs', async () => {
    const ledger = await createLedgerWithAccounts();

    await editTransaction(ledger.context, {
      transactionId: await ledger.addTransfer(),
      changes: { amount: 500_00 },
    });

    expect(await ledger.listTransactions()).toMatchObject([{ amount: 500_00 }, { amount: 500_00 }]);
  });

  it('loses both legs when one is deleted', async () => {
    const ledger = await createLedgerWithAccounts();

    await deleteTransactions(ledger.context, [await ledger.addTransfer()]);

    expect(await ledger.listTransactions()).toEqual([]);
  });

  it('returns whole when the deletion is undone', async () => {
    const ledger = await createLedgerWithAccounts();
    const transactionId = await ledger.addTransfer();
    const expected = await ledger.listTransactions();

    await undoChange(ledger.context, await deleteTransactions(ledger.context, [transactionId]));

    expect(await ledger.listTransactions()).toEqual(expected);
  });
});
