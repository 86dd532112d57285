import { describe, expect, it } from 'vitest';

import {
  buildCatalogueTerms,
  buildPurchase,
  buildRewardTerms,
} from '../../../../test/support/rewards';
import { defineCap, defineCashback, definePoints } from '../data/termBuilders';
import { createRewardEngine } from './rewardEngine';
import { recordTransactions } from './rewardHistory';

/** The total of `purchases` on a catalogue card, or on the given terms. */
function calculateTotal(card, ...purchases) {
  const engine = createRewardEngine(typeof card === 'string' ? buildCatalogueTerms(card) : card);
  const rewards = recordTransactions(engine, purchases).map(({ reward }) => reward);
  return {
    rupees: rewards.reduce((total, { value }) => total + value, 0) / 100,
    points: rewards.reduce((total, { earning }) => total + earning.points, 0) / 100,
  };
}

const DINING = { category: 'dining' };
const UTILITIES = { category: 'utilities' };
const ONLINE = { channel: 'online' };
const AMAZON = { merchant: 'Amazon', category: 'online', channel: 'online' };
const SWIGGY = { merchant: 'Swiggy', category: 'dining', channel: 'online' };

describe('rates', () => {
  it('pays a flat percentage', () => {
    expect(calculateTotal('amazon-pay-icici', buildPurchase(1_000)).rupees).toBe(10);
  });

  it('rounds points down to whole blocks', () => {
    expect(calculateTotal('hdfc-infinia', buildPurchase(1_000)).points).toBe(30);
    expect(
      calculateTotal(buildRewardTerms([definePoints(2, 150)]), buildPurchase(2_630)).points,
    ).toBe(34);
  });

  it('sums fractions of a point exactly', () => {
    const purchases = Array.from({ length: 30 }, () => buildPurchase(100, UTILITIES));
    expect(calculateTotal('indusind-platinum-rupay', ...purchases).points).toBe(21);
  });

  it('values a point at 25 paise by default', () => {
    expect(
      calculateTotal(buildRewardTerms([definePoints(4, null)]), buildPurchase(1_050)).rupees,
    ).toBe(10.5);
  });

  it('values the same points differently for each use', () => {
    const travelTerms = buildCatalogueTerms('hdfc-regalia-gold');
    const cashTerms = {
      ...travelTerms,
      rewardProgram: { ...travelTerms.rewardProgram, pointValue: 15 },
    };
    expect(calculateTotal(travelTerms, buildPurchase(40_000))).toEqual({
      points: 1_000,
      rupees: 500,
    });
    expect(calculateTotal(cashTerms, buildPurchase(40_000)).rupees).toBe(150);
  });
});

describe('rule matching', () => {
  it('pays a higher category rate', () => {
    expect(calculateTotal('sbi-prime', buildPurchase(1_000, DINING))).toEqual({
      points: 100,
      rupees: 25,
    });
  });

  it('pays a category rate that is below the base rate', () => {
    expect(calculateTotal('icici-emeralde', buildPurchase(1_000, UTILITIES)).points).toBe(10);
  });

  it('pays a merchant rate at that merchant and not in its whole category', () => {
    expect(calculateTotal('hdfc-millennia', buildPurchase(1_000, SWIGGY)).rupees).toBe(50);
    expect(calculateTotal('hdfc-millennia', buildPurchase(1_000, DINING)).rupees).toBe(10);
  });

  it('pays online and in-person purchases differently', () => {
    expect(calculateTotal('cashback-sbi', buildPurchase(1_000, ONLINE)).rupees).toBe(50);
    expect(calculateTotal('cashback-sbi', buildPurchase(1_000)).rupees).toBe(10);
  });

  it('pays a UPI rate only on UPI', () => {
    expect(
      calculateTotal('indusind-platinum-rupay', buildPurchase(1_000, { channel: 'upi' })).points,
    ).toBe(20);
    expect(calculateTotal('indusind-platinum-rupay', buildPurchase(1_000)).points).toBe(10);
  });

  it('pays a foreign rate only abroad', () => {
    expect(calculateTotal('icici-sapphiro', buildPurchase(1_000, { isAbroad: true })).points).toBe(
      40,
    );
    expect(calculateTotal('icici-sapphiro', buildPurchase(1_000)).points).toBe(20);
  });

  it('lets an excluded category win over a matching rule', () => {
    expect(
      calculateTotal('cashback-sbi', buildPurchase(2_000, { ...UTILITIES, ...ONLINE })).rupees,
    ).toBe(0);
  });

  it('pays nothing at an excluded merchant', () => {
    expect(
      calculateTotal('cashback-sbi', buildPurchase(2_000, { merchant: 'IRCTC', ...ONLINE })).rupees,
    ).toBe(0);
  });

  it('chooses the best-paying rule by rupee value, not by rate', () => {
    const terms = buildRewardTerms([
      definePoints(8, 100, { categories: ['dining'] }),
      defineCashback(3, ONLINE),
    ]);
    expect(calculateTotal(terms, buildPurchase(1_000, SWIGGY))).toEqual({ points: 0, rupees: 30 });
  });

  it('lets a reduced rate override a better-paying rule', () => {
    expect(
      calculateTotal('yes-marquee', buildPurchase(2_000, { ...UTILITIES, ...ONLINE })).points,
    ).toBe(100);
  });

  it.each([
    [300, 0.6],
    [400, 16],
    [2_000, 80],
    [4_000, 160],
    [4_100, 8.2],
  ])('applies a band to a fill of ₹%i', (rupees, expected) => {
    const fill = buildPurchase(rupees, { merchant: 'IndianOil', category: 'fuel' });
    expect(calculateTotal('indianoil-axis', fill).rupees).toBe(expected);
  });

  it.each([
    ['2026-05-14', 80],
    ['2026-05-15', 75],
  ])('uses the terms in force on %s', (date, expectedPoints) => {
    const terms = buildRewardTerms([
      definePoints(4, 150, { validUntil: '2026-05-14' }),
      definePoints(5, 200, { validFrom: '2026-05-15' }),
    ]);
    expect(calculateTotal(terms, buildPurchase(3_000, { date })).points).toBe(expectedPoints);
  });

  it('treats a membership as a separate card', () => {
    expect(calculateTotal('amazon-pay-icici-prime', buildPurchase(10_000, AMAZON)).rupees).toBe(
      500,
    );
    expect(calculateTotal('amazon-pay-icici', buildPurchase(10_000, AMAZON)).rupees).toBe(300);
  });
});

describe('caps', () => {
  it('caps a calendar month', () => {
    expect(calculateTotal('hdfc-millennia', buildPurchase(25_000, AMAZON)).rupees).toBe(1_000);
  });

  it('caps the running total, and starts again in the next month', () => {
    const purchases = ['2027-01-02', '2027-01-31', '2027-02-01'].map((date) =>
      buildPurchase(15_000, { ...AMAZON, date }),
    );
    expect(calculateTotal('hdfc-millennia', ...purchases).rupees).toBe(1_000 + 750);
  });

  it('caps a statement cycle, across the end of a month', () => {
    const purchases = ['2026-12-11', '2027-01-10', '2027-01-11'].map((date) =>
      buildPurchase(50_000, { ...ONLINE, date }),
    );
    expect(calculateTotal('cashback-sbi', purchases[0], purchases[1]).rupees).toBe(2_000);
    expect(calculateTotal('cashback-sbi', purchases[1], purchases[2]).rupees).toBe(4_000);
  });

  it('caps each merchant over a statement quarter', () => {
    const flipkart = ['2027-01-05', '2027-03-05'].map((date) =>
      buildPurchase(50_000, { merchant: 'Flipkart', date }),
    );
    const myntra = buildPurchase(1_000, { merchant: 'Myntra', date: '2027-03-06' });
    expect(calculateTotal('flipkart-axis', ...flipkart, myntra).rupees).toBe(4_000 + 75);
  });

  it('shares a cap between the categories of a rule', () => {
    const purchases = [buildPurchase(8_000, { category: 'grocery' }), buildPurchase(6_000, DINING)];
    expect(calculateTotal('hsbc-live-plus', ...purchases).rupees).toBe(1_200);
  });

  it('shares a cap between rules with different rates', () => {
    const cap = defineCap(500, 'cashback', 'month');
    const terms = buildRewardTerms([
      defineCashback(5, { categories: ['utilities'], cap }),
      defineCashback(4, { categories: ['dining'], cap }),
    ]);
    expect(
      calculateTotal(terms, buildPurchase(8_000, UTILITIES), buildPurchase(5_000, DINING)).rupees,
    ).toBe(500);
  });

  it('pays the base rate on the spend past a cap', () => {
    expect(calculateTotal('simplysave-sbi', buildPurchase(90_000, DINING)).points).toBe(
      5_000 + 100,
    );
  });

  it('caps only the bonus', () => {
    expect(calculateTotal('hdfc-diners-privilege', buildPurchase(40_000, SWIGGY)).points).toBe(
      800 + 2_500,
    );
  });

  it('caps the spend that earns', () => {
    expect(calculateTotal('icici-coral-rupay', buildPurchase(50_000, UTILITIES)).points).toBe(400);
  });

  it('pays the base rate past a cap on spend', () => {
    expect(
      calculateTotal('axis-select', buildPurchase(30_000, { category: 'grocery' })).points,
    ).toBe(2_000 + 500);
  });

  it('applies a category cap and a card cap at once', () => {
    const utilities = buildPurchase(75_000, UTILITIES);
    expect(calculateTotal('hdfc-infinia', utilities).points).toBe(2_000);
    expect(calculateTotal('hdfc-infinia', utilities, buildPurchase(70_00_000)).points).toBe(
      2_00_000,
    );
  });
});

describe('refunds', () => {
  const buildRefund = (rupees, purchase, date = purchase.date) =>
    buildPurchase(rupees, { kind: 'refund', linkedId: purchase.id, date });

  it('takes back what the purchase earned, even in a later period', () => {
    const purchase = buildPurchase(25_000, AMAZON);
    expect(
      calculateTotal('hdfc-millennia', purchase, buildRefund(25_000, purchase, '2027-02-03'))
        .rupees,
    ).toBe(0);
  });

  it('leaves what the rest of a partly refunded purchase would have earned', () => {
    const purchase = buildPurchase(25_000, AMAZON);
    expect(calculateTotal('hdfc-millennia', purchase, buildRefund(10_000, purchase)).rupees).toBe(
      750,
    );
  });

  it('frees the cap for later purchases', () => {
    const purchase = buildPurchase(20_000, AMAZON);
    expect(
      calculateTotal(
        'hdfc-millennia',
        purchase,
        buildRefund(20_000, purchase),
        buildPurchase(4_000, AMAZON),
      ).rupees,
    ).toBe(200);
  });

  it('does not free the cap of the period in which it arrives', () => {
    const january = buildPurchase(20_000, AMAZON);
    const february = ['2027-02-01', '2027-02-05'].map((date) =>
      buildPurchase(20_000, { ...AMAZON, date }),
    );
    expect(
      calculateTotal(
        'hdfc-millennia',
        january,
        february[0],
        buildRefund(20_000, january, '2027-02-03'),
        february[1],
      ).rupees,
    ).toBe(1_000);
  });

  it('takes an unlinked refund back at the rate of its merchant', () => {
    expect(
      calculateTotal('hdfc-millennia', buildPurchase(1_000, { ...AMAZON, kind: 'refund' })).rupees,
    ).toBe(-50);
  });
});
