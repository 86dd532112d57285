import { groupBy, sortBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildCatalogueTerms, buildPurchase } from '../../../../test/support/rewards';
import { BUILT_IN_CATEGORIES } from '../../../model/categories';
import { addDays } from '../../../model/dates';
import { getPeriodRange } from '../../cards/rules/periods';
import { CARD_CATALOGUE } from '../data/cardCatalogue';
import { createRewardEngine } from './rewardEngine';
import { recordTransactions } from './rewardHistory';

const RUNS = { numRuns: 200 };

const termsArbitrary = fc
  .constantFrom(...CARD_CATALOGUE.map(({ id }) => id))
  .map(buildCatalogueTerms);

const purchaseArbitrary = fc
  .record({
    amount: fc.integer({ min: 1, max: 2_00_000_00 }),
    date: fc.integer({ min: 0, max: 70 }).map((dayCount) => addDays('2026-12-01', dayCount)),
    category: fc.constantFrom(
      'dining',
      'grocery',
      'utilities',
      ...BUILT_IN_CATEGORIES.map(({ id }) => id),
    ),
    merchant: fc.constantFrom('', 'Amazon', 'Swiggy', 'Myntra', 'HPCL', 'IndianOil'),
    channel: fc.constantFrom('online', 'inPerson', 'upi'),
    isAbroad: fc.constantFrom(false, false, false, true),
  })
  .map((overrides) => buildPurchase(0, overrides));

const purchasesArbitrary = fc.array(purchaseArbitrary, { minLength: 10, maxLength: 40 });

function buildRefund(purchase, amount, dayCount = 0) {
  return buildPurchase(0, {
    kind: 'refund',
    linkedId: purchase.id,
    amount,
    date: addDays(purchase.date, dayCount),
  });
}

function calculateHistory(terms, transactions) {
  return recordTransactions(createRewardEngine(terms), sortBy(transactions, ['date']));
}

describe('on any catalogue card', () => {
  it('the net reward of a period never exceeds a hard cap', () => {
    const property = fc.property(
      termsArbitrary,
      purchasesArbitrary,
      fc.nat(40),
      (terms, purchases, dayCount) => {
        const refunds = purchases
          .slice(0, 3)
          .map((purchase) => buildRefund(purchase, Math.ceil(purchase.amount / 2), dayCount));
        const datesById = new Map(purchases.map(({ id, date }) => [id, date]));
        const usages = calculateHistory(terms, [...purchases, ...refunds]).flatMap(
          ({ transaction, reward }) =>
            (reward.match?.capBalances ?? [])
              .filter(({ cap }) => cap.mode === 'hard' && cap.unit !== 'spend')
              .map(({ cap }) => ({
                cap,
                date: datesById.get(transaction.linkedId ?? transaction.id),
                quantity: reward.earning[cap.unit],
              })),
        );
        const periods = groupBy(
          usages,
          ({ cap, date }) => cap.id + getPeriodRange(cap.period, date, terms).start,
        );
        for (const period of Object.values(periods)) {
          expect(sumBy(period, ({ quantity }) => quantity)).toBeLessThanOrEqual(
            period[0].cap.limit,
          );
        }
      },
    );
    fc.assert(property, RUNS);
  });

  it('refunding every purchase, in two parts, leaves exactly nothing', () => {
    const property = fc.property(
      termsArbitrary,
      purchasesArbitrary,
      fc.nat(40),
      (terms, purchases, dayCount) => {
        const refunds = purchases.flatMap((purchase) => {
          const part = Math.floor(purchase.amount / 3);
          return [
            buildRefund(purchase, part),
            buildRefund(purchase, purchase.amount - part, dayCount),
          ];
        });
        const history = calculateHistory(terms, [...purchases, ...refunds]);
        expect(sumBy(history, ({ reward }) => reward.value)).toBe(0);
        expect(sumBy(history, ({ reward }) => reward.earning.points)).toBe(0);
      },
    );
    fc.assert(property, RUNS);
  });

  it('a purchase that is refunded at once changes no other reward', () => {
    const property = fc.property(
      termsArbitrary,
      purchasesArbitrary,
      purchaseArbitrary,
      (terms, purchases, extra) => {
        const sumValues = (transactions) =>
          sumBy(calculateHistory(terms, transactions), ({ reward }) => reward.value);
        expect(sumValues([extra, buildRefund(extra, extra.amount), ...purchases])).toBe(
          sumValues(purchases),
        );
      },
    );
    fc.assert(property, RUNS);
  });

  it('a purchase earns whole paise, from zero to less than its amount', () => {
    const property = fc.property(termsArbitrary, purchasesArbitrary, (terms, purchases) =>
      calculateHistory(terms, purchases).every(
        ({ transaction, reward: { value } }) =>
          Number.isInteger(value) && value >= 0 && value < transaction.amount,
      ),
    );
    fc.assert(property, RUNS);
  });
});
