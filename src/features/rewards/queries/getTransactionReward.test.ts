import { describe, expect, it } from 'vitest';

import { createTestApp } from '../../../../test/support/createTestApp';
import { insertCardTransactions, insertCatalogueCard } from '../../../../test/support/rewards';
import { getTransactionReward } from './getTransactionReward';
import { listTransactionRewards } from './listTransactionRewards';

const AMAZON = { merchant: 'Amazon', category: 'online' };

async function createAppWithTransactions(catalogueId, transactions) {
  const app = await createTestApp();
  await insertCatalogueCard(app, 'card', catalogueId);
  await insertCardTransactions(app, 'card', transactions);
  return app;
}

/** The reward of the last of `transactions`. */
async function getLastReward(catalogueId, transactions) {
  const app = await createAppWithTransactions(catalogueId, [
    ...transactions.slice(0, -1),
    { ...transactions.at(-1), id: 'last' },
  ]);
  return app.runQuery(getTransactionReward, 'last');
}

describe('getTransactionReward', () => {
  it('says when earlier purchases used the cap', async () => {
    const reward = await getLastReward('hdfc-millennia', [
      { ...AMAZON, date: '2027-01-01', amount: 18_000_00 },
      { ...AMAZON, amount: 5_000_00 },
    ]);
    expect(reward).toMatchObject({
      value: 100_00,
      explanation: expect.stringContaining('reduced by a cap'),
    });
  });

  it('takes back the capped reward of a purchase from an earlier year', async () => {
    const reward = await getLastReward('hdfc-millennia', [
      { ...AMAZON, date: '2026-09-01', amount: 18_000_00 },
      { ...AMAZON, date: '2026-09-20', amount: 5_000_00, id: 'purchase' },
      { ...AMAZON, amount: 5_000_00, kind: 'refund', direction: 'credit', linkedId: 'purchase' },
    ]);
    expect(reward.value).toBe(-100_00);
  });

  it('pays nothing on a fuel surcharge inside the amount', async () => {
    const reward = await getLastReward('icici-hpcl-super-saver', [
      { merchant: 'HPCL', category: 'fuel', amount: 3_035_40, includedSurcharge: 35_40 },
    ]);
    expect(reward.value).toBe(120_00);
  });

  it('treats a purchase in a foreign currency as abroad', async () => {
    const reward = await getLastReward('amazon-pay-icici', [
      { foreign: { currency: 'USD', amount: 5_00 } },
    ]);
    expect(reward).toMatchObject({ value: 0, explanation: 'Nothing abroad' });
  });

  it.each([
    ['a fee', { kind: 'fee', chargeType: 'annualFee' }],
    ['a surcharge waiver', { kind: 'refund', direction: 'credit', chargeType: 'fuelSurcharge' }],
    ['a card payment', { kind: 'cardPayment', direction: 'credit' }],
    ['an unconverted foreign spend', { amount: null, foreign: { currency: 'USD', amount: 5_00 } }],
  ])('returns null for %s', async (_name, transaction) => {
    expect(await getLastReward('hdfc-millennia', [transaction])).toBeNull();
  });
});

describe('listTransactionRewards', () => {
  it('counts the purchases before the range towards its caps', async () => {
    const app = await createAppWithTransactions('hdfc-millennia', [
      { ...AMAZON, date: '2027-01-01', amount: 18_000_00 },
      { ...AMAZON, amount: 5_000_00, id: 'inRange' },
    ]);
    expect(
      await app.runQuery(listTransactionRewards, { start: '2027-01-02', end: '2027-01-31' }),
    ).toEqual([{ transactionId: 'inRange', cardId: 'card', value: 100_00 }]);
  });
});
