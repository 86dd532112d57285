import { describe, expect, it } from 'vitest';

import { createTestApp } from '../../../../test/support/createTestApp';
import {
  insertCardTransactions,
  insertCatalogueCard,
  insertRewardCard,
} from '../../../../test/support/rewards';
import { defineCashback } from '../data/termBuilders';
import { rankCandidates, resolvePurchase } from '../rules/rankCandidates';
import { listCandidateCards } from './listCandidateCards';
import { rankCards } from './rankCards';

const TODAY = '2027-01-15';
const ONLINE_ORDER = { amount: 10_000_00, category: 'online' };

async function createAppWithTwoCards() {
  const app = await createTestApp();
  await insertCatalogueCard(app, 'regalia', 'hdfc-regalia-gold', { anniversary: '2024-03-15' });
  await insertCatalogueCard(app, 'sbi', 'cashback-sbi', { statementDay: 20 });
  return app;
}

async function getRanking(app, purchase) {
  const [ranking] = await app.runQuery(rankCards, [purchase], TODAY);
  return ranking;
}

describe('rankCards', () => {
  it('ranks each purchase by rupee value', async () => {
    const app = await createAppWithTwoCards();
    expect(
      await app.runQuery(
        rankCards,
        [ONLINE_ORDER, { amount: 2_000_00, category: 'utilities' }],
        TODAY,
      ),
    ).toMatchObject([
      [
        { cardId: 'sbi', value: 500_00 },
        { cardId: 'regalia', value: 125_00 },
      ],
      [
        { cardId: 'regalia', value: 25_00 },
        { cardId: 'sbi', value: 0, reason: 'Nothing on utilities' },
      ],
    ]);
  });

  it('holds a reward to what the open cycle has left of its cap', async () => {
    const app = await createAppWithTwoCards();
    await insertCardTransactions(app, 'sbi', [
      { date: '2026-12-20', amount: 5_000_00, category: 'online' },
      { date: '2026-12-21', amount: 33_600_00, category: 'online', status: 'pending' },
      { date: '2027-01-02', amount: 5_000_00, category: 'online', status: 'discarded' },
    ]);
    expect((await getRanking(app, ONLINE_ORDER))[0]).toMatchObject({
      value: 320_00,
      reason: '5% online; ₹320 left under the cap',
    });
  });

  it('treats an online-only merchant as online', async () => {
    const ranking = await getRanking(await createAppWithTwoCards(), {
      amount: 1_000_00,
      category: 'dining',
      merchant: 'Swiggy',
    });
    expect(ranking[0]).toMatchObject({ cardId: 'sbi', value: 50_00 });
  });

  it('names the merchants of the category at which a card pays more', async () => {
    const app = await createTestApp();
    await insertCatalogueCard(app, 'bpcl', 'bpcl-sbi');
    expect(await getRanking(app, { amount: 2_000_00, category: 'fuel' })).toMatchObject([
      { value: 5_00, reason: '1 point per ₹100 base rate; more at BPCL' },
    ]);
  });

  it('subtracts the forex markup and its GST abroad', async () => {
    const ranking = await getRanking(await createAppWithTwoCards(), {
      amount: 10_000_00,
      category: 'dining',
      isAbroad: true,
    });
    expect(ranking.map(({ value }) => value)).toEqual([125_00 - 236_00, 100_00 - 413_00]);
  });

  it('assumes the usual markup when a card’s is unknown', async () => {
    const app = await createTestApp();
    await insertRewardCard(app, 'plain', [defineCashback(1)]);
    expect(await getRanking(app, { ...ONLINE_ORDER, isAbroad: true })).toMatchObject([
      { value: -313_00, reason: expect.stringContaining('assumed 3.5%') },
    ]);
  });

  it('puts a card that does not work on UPI last', async () => {
    const app = await createAppWithTwoCards();
    await insertCatalogueCard(app, 'supermoney', 'axis-supermoney');
    const ranking = await getRanking(app, { ...ONLINE_ORDER, channel: 'upi' });
    expect(ranking.map(({ value }) => value)).toEqual([100_00, null, null]);
  });

  it('gives a card without rules no value, not zero', async () => {
    const app = await createTestApp();
    await insertRewardCard(app, 'new', []);
    expect(await getRanking(app, ONLINE_ORDER)).toMatchObject([{ value: null, hasRules: false }]);
  });
});

describe('the progress line', () => {
  async function getRegaliaProgress(amount) {
    const app = await createAppWithTwoCards();
    await insertCardTransactions(app, 'regalia', [
      { date: '2026-08-01', amount: 3_00_000_00 },
      { amount: 52_000_00 },
    ]);
    const candidates = await app.runQuery(listCandidateCards, TODAY);
    const ranking = rankCandidates(
      candidates,
      resolvePurchase({ amount, category: 'dining' }, TODAY),
      [],
    );
    return ranking.find(({ cardId }) => cardId === 'regalia').progress;
  }

  it('says what the nearest goal still needs', async () => {
    expect(await getRegaliaProgress(1_000_00)).toBe(
      'Another ₹7,000 by 31 Mar unlocks lounge visits',
    );
  });

  it('says when the purchase reaches a goal', async () => {
    expect(await getRegaliaProgress(48_000_00)).toBe(
      'This purchase waives the annual fee and unlocks lounge visits',
    );
  });
});
