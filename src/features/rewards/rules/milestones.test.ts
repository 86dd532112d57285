import { describe, expect, it } from 'vitest';

import { buildCatalogueTerms, buildPurchase } from '../../../../test/support/rewards';
import { trackMilestones } from './milestones';
import { createRewardEngine } from './rewardEngine';
import { recordTransactions } from './rewardHistory';

function trackMillennia(...transactions) {
  const terms = buildCatalogueTerms('hdfc-millennia');
  return trackMilestones(terms, recordTransactions(createRewardEngine(terms), transactions));
}

function listBonusValues(...transactions) {
  return trackMillennia(...transactions).bonuses.map(({ reward }) => reward.value);
}

describe('a quarterly milestone of ₹1 lakh', () => {
  it('pays its voucher once', () => {
    expect(
      listBonusValues(buildPurchase(60_000), buildPurchase(40_000), buildPurchase(1_00_000)),
    ).toEqual([1_000_00]);
  });

  it('starts again in each quarter', () => {
    expect(
      listBonusValues(buildPurchase(60_000, { date: '2026-12-31' }), buildPurchase(60_000)),
    ).toEqual([]);
  });

  it('does not count excluded spend', () => {
    expect(listBonusValues(buildPurchase(1_00_000, { category: 'rent' }))).toEqual([]);
  });

  it('is undone by a refund that arrives in the next quarter', () => {
    const purchase = buildPurchase(1_00_000, { date: '2026-12-20' });
    expect(
      listBonusValues(purchase, buildPurchase(1, { kind: 'refund', linkedId: purchase.id })),
    ).toEqual([1_000_00, -1_000_00]);
  });

  it('reports the spend that remains', () => {
    expect(trackMillennia(buildPurchase(62_000)).listProgress('2027-02-01')).toMatchObject([
      { remainingSpend: 38_000_00, endsOn: '2027-03-31' },
    ]);
  });
});
