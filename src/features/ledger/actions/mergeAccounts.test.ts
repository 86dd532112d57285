import { expect, it } from 'vitest';

import {
  buildAlert,
  buildRow,
  captureAlert,
  CARD,
  createTestLedger,
} from '../../../../test/support/createTestLedger';
import { createDefaultCard } from '../../../model/records/card';
import { editTransaction } from './editTransactions';
import { mergeAccounts } from './mergeAccounts';
import { discardTransactions } from './reviewTransactions';

const OLD_CARD = { ...CARD, digits: '1190' };
const ALERTS = [buildAlert(), buildAlert({ account: OLD_CARD })];

async function createLedgerWithTwoCards() {
  const ledger = await createTestLedger();
  const outcomes = await ledger.recordAlerts(...ALERTS);
  const sourceId = (await ledger.findAccount(OLD_CARD)).id;
  const targetId = (await ledger.findAccount(CARD)).id;
  return {
    ...ledger,
    sourceId,
    targetId,
    ids: outcomes.map(({ transactionId }) => transactionId),
    mergeCards: () => mergeAccounts(ledger.context, { sourceId, targetId }),
  };
}

it('finds duplicates across the two accounts', async () => {
  const ledger = await createLedgerWithTwoCards();

  expect(await ledger.mergeCards()).toEqual({ duplicateCount: 1 });
  expect(await ledger.getSpend()).toBe(450_00);
});

it('gives the target both sets of digits', async () => {
  const ledger = await createLedgerWithTwoCards();

  await ledger.mergeCards();

  expect(await ledger.listAccounts()).toMatchObject([
    { id: ledger.targetId, digits: ['4821', '1190'] },
  ]);
});

it('keeps the edits of the removed copy', async () => {
  const ledger = await createLedgerWithTwoCards();
  const changes = { category: 'travel', note: 'Offsite' };
  await editTransaction(ledger.context, { transactionId: ledger.ids[1], changes });

  await ledger.mergeCards();

  expect(await ledger.listTransactions()).toMatchObject([changes]);
});

it('keeps a payment of which one copy was discarded', async () => {
  const ledger = await createLedgerWithTwoCards();
  await discardTransactions(ledger.context, [ledger.ids[0]]);

  await ledger.mergeCards();

  expect(await ledger.getSpend()).toBe(450_00);
});

it('links the refund of the removed copy to the kept one', async () => {
  const ledger = await createLedgerWithTwoCards();
  await ledger.recordAlerts(
    buildAlert({ account: OLD_CARD, direction: 'credit', at: '2026-07-20 10:00' }),
  );

  await ledger.mergeCards();

  expect((await ledger.listTransactions())[1]).toMatchObject({
    linkedId: ledger.ids[0],
    accountId: ledger.targetId,
  });
});

it('still recognises the alerts and rows of the source', async () => {
  const ledger = await createLedgerWithTwoCards();
  const rows = [buildRow({ amount: 99_00 })];
  await ledger.importRows(rows, { hint: OLD_CARD });
  await ledger.mergeCards();
  const expected = await ledger.listTransactions();

  await ledger.recordAlerts(...ALERTS);
  await ledger.importRows(rows, { hint: OLD_CARD });

  expect(await ledger.listTransactions()).toEqual(expected);
});

it("moves the source's notices", async () => {
  const ledger = await createLedgerWithTwoCards();
  await ledger.recordAlerts(
    captureAlert({
      kind: 'points',
      account: OLD_CARD,
      event: 'balance',
      points: 900,
      expiresOn: null,
    }),
  );

  await ledger.mergeCards();

  expect(await ledger.listNotices()).toMatchObject([{ accountId: ledger.targetId }]);
});

it.each([
  ["moves the source's card terms to a target without any", { sourceId: 5 }, 5],
  ["prefers the target's card terms", { sourceId: 5, targetId: 20 }, 20],
])('%s', async (_name, statementDays, expectedDay) => {
  const ledger = await createLedgerWithTwoCards();
  const cards = Object.entries(statementDays).map(([key, statementDay]) => ({
    ...createDefaultCard(ledger[key]),
    statementDay,
  }));
  await ledger.database.write((writer) => writer.insertRecords('cards', cards));

  await ledger.mergeCards();

  expect(await ledger.database.read((reader) => reader.findRecords('cards'))).toMatchObject([
    { id: ledger.targetId, statementDay: expectedDay },
  ]);
});
