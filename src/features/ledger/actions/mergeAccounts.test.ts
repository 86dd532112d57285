import { describe, expect, it } from 'vitest';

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

describe('two cards that both have a record', () => {
  /** `points` is a balance that the user set at `pointsSnapshotAt`. */
  async function insertCard(writer, cardId, { points = 0, pointsSnapshotAt = null, ...fields }) {
    const card = { ...createDefaultCard(cardId), statementDay: 5, ...fields };
    await writer.insertRecords('cards', [
      { ...card, rewardProgram: { ...card.rewardProgram, pointsSnapshotAt } },
    ]);
    if (points === 0) return;
    await writer.insertRecords('pointsLots', [
      {
        id: `lot-${points}`,
        cardId,
        points,
        earnedOn: '2026-06-01',
        expiresOn: null,
        isEstimate: false,
      },
    ]);
  }

  async function mergeCardsWith(sourceFields, targetFields) {
    const ledger = await createLedgerWithTwoCards();
    await ledger.database.write(async (writer) => {
      await insertCard(writer, ledger.sourceId, sourceFields);
      await insertCard(writer, ledger.targetId, targetFields);
    });
    await ledger.mergeCards();
    return ledger.database.read(async (reader) => ({
      card: await reader.getById('cards', ledger.targetId),
      lots: await reader.selectRecords('pointsLots', 'WHERE cardId = ?', [ledger.targetId]),
    }));
  }

  it('keep the lounge visits of both', async () => {
    const buildVisits = (date) => ({ loungeVisits: [{ id: date, date, region: 'domestic' }] });

    const { card } = await mergeCardsWith(buildVisits('2026-05-02'), buildVisits('2026-06-09'));

    expect(card.loungeVisits).toHaveLength(2);
  });

  it('keep the statements that either marked paid', async () => {
    const { card } = await mergeCardsWith(
      { paidStatementDates: ['2026-05-05'] },
      { paidStatementDates: ['2026-06-05'] },
    );

    expect(card.paidStatementDates).toEqual(['2026-05-05', '2026-06-05']);
  });

  it.each([
    ['none', {}, 900, 2000],
    ['an older one', { points: 400, pointsSnapshotAt: 1000 }, 900, 2000],
    ['a newer one', { points: 400, pointsSnapshotAt: 3000 }, 400, 3000],
  ])(
    'keep the latest points balance when the target has %s',
    async (_name, targetFields, points, pointsSnapshotAt) => {
      const merged = await mergeCardsWith({ points: 900, pointsSnapshotAt: 2000 }, targetFields);

      expect(merged).toMatchObject({
        card: { rewardProgram: { pointsSnapshotAt } },
        lots: [{ points }],
      });
    },
  );

  it("keep the source's terms when the target only marked a statement paid", async () => {
    const { card } = await mergeCardsWith(
      { statementDay: 12 },
      { statementDay: null, paidStatementDates: ['2026-06-12'] },
    );

    expect(card.statementDay).toBe(12);
  });
});
