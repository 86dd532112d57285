import { describe, expect, it } from 'vitest';

import { createTestApp } from '../../../../test/support/createTestApp';
import { insertCardTransactions, insertRewardCard } from '../../../../test/support/rewards';
import { defineCap, defineCashback } from '../data/termBuilders';
import { getCardValue } from './getCardValue';
import { getMissedRewards } from './getMissedRewards';

const TODAY = '2027-01-15';

/** `flat` pays 2% for a fee. `dining` pays 5% on dining, up to ₹500 a month, and 1% elsewhere. */
async function createAppWithSpend(flatTransactions, diningTransactions = []) {
  const app = await createTestApp();
  await insertRewardCard(app, 'flat', [defineCashback(2)], {
    annualFee: 1_000_00,
    waiverSpendTarget: 2_00_000_00,
    anniversary: '2023-04-01',
  });
  await insertRewardCard(app, 'dining', [
    defineCashback(5, { categories: ['dining'], cap: defineCap(500, 'cashback', 'month') }),
    defineCashback(1),
  ]);
  await insertCardTransactions(app, 'flat', flatTransactions);
  await insertCardTransactions(app, 'dining', diningTransactions);
  return app;
}

describe('getCardValue', () => {
  it('subtracts the fee and its GST from the rewards of the card year', async () => {
    const app = await createAppWithSpend([
      { date: '2026-03-31', amount: 50_000_00 },
      { date: '2026-04-01', amount: 1_00_000_00 },
    ]);
    expect(await app.runQuery(getCardValue, 'flat', TODAY)).toMatchObject({
      rewardValue: 2_000_00,
      fee: 1_180_00,
      netValue: 820_00,
    });
  });

  it('counts no fee once the waiver is earned', async () => {
    const app = await createAppWithSpend([{ amount: 2_00_000_00 }]);
    expect(await app.runQuery(getCardValue, 'flat', TODAY)).toMatchObject({
      fee: 0,
      netValue: 4_000_00,
    });
  });

  it('judges the waiver on the last 12 months when the anniversary is unknown', async () => {
    const app = await createTestApp();
    await insertRewardCard(app, 'card', [defineCashback(1)], {
      annualFee: 500_00,
      waiverSpendTarget: 50_000_00,
    });
    await insertCardTransactions(app, 'card', [{ date: '2026-01-16', amount: 50_000_00 }]);
    expect((await app.runQuery(getCardValue, 'card', TODAY)).fee).toBe(0);
  });

  it('reports an unknown fee as unknown', async () => {
    const app = await createAppWithSpend([]);
    expect((await app.runQuery(getCardValue, 'dining', TODAY)).fee).toBeNull();
  });

  it('holds the other cards to what their own spend left of their caps', async () => {
    const app = await createAppWithSpend(
      [{ amount: 10_000_00 }, { amount: 20_000_00, category: 'travel' }],
      [{ date: '2027-01-12', amount: 6_000_00 }],
    );
    expect((await app.runQuery(getCardValue, 'flat', TODAY)).alternativeValue).toBe(
      200_00 + 200_00,
    );
  });
});

describe('getMissedRewards', () => {
  it('names the better card and the difference', async () => {
    const app = await createAppWithSpend([
      { amount: 1_000_00 },
      { amount: 2_000_00 },
      { amount: 9_000_00, category: 'travel' },
    ]);
    expect((await app.runQuery(getMissedRewards, '2027-01')).items).toMatchObject([
      { usedCardName: 'flat', betterCardName: 'dining', spend: 3_000_00, missedValue: 90_00 },
    ]);
  });

  it('uses the better card’s cap only once', async () => {
    const app = await createAppWithSpend([{ amount: 10_000_00 }, { amount: 10_000_00 }]);
    expect((await app.runQuery(getMissedRewards, '2027-01')).missedValue).toBe(300_00);
  });

  it('ignores a refunded purchase', async () => {
    const app = await createAppWithSpend([
      { id: 'meal' },
      { kind: 'refund', direction: 'credit', linkedId: 'meal' },
    ]);
    expect((await app.runQuery(getMissedRewards, '2027-01')).items).toEqual([]);
  });
});
