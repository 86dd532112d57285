import { range, sortBy } from 'es-toolkit';
import { expect, it } from 'vitest';

import { addDays, addMonthsToDate } from '../../../model/dates';
import { detectRecurringPayments } from './recurring';

const TODAY = '2026-06-20';
const LAST_DATE = '2026-06-10';

/** One purchase for each of `rupeeAmounts`, the last on `lastDate`. */
function buildPurchases(
  rupeeAmounts,
  { days = 0, months = 0, category = 'entertainment', lastDate = LAST_DATE },
) {
  return rupeeAmounts.map((rupees, index) => {
    const offset = index + 1 - rupeeAmounts.length;
    const date = addDays(addMonthsToDate(lastDate, offset * months), offset * days);
    return {
      id: `${date}:${rupees}`,
      date,
      amount: rupees * 100,
      merchant: 'Payee',
      category,
      accountId: 'card',
    };
  });
}

function detectSeries(...series) {
  return detectRecurringPayments(sortBy(series.flat(), ['date']), TODAY);
}

it.each([
  [{ months: 1 }, { unit: 'month', interval: 1 }, '2026-07-10'],
  [{ months: 3 }, { unit: 'month', interval: 3 }, '2026-09-10'],
  [{ months: 12 }, { unit: 'month', interval: 12 }, '2027-06-10'],
  [{ days: 28 }, { unit: 'day', interval: 28 }, '2026-07-08'],
  [{ days: 84 }, { unit: 'day', interval: 84 }, '2026-09-02'],
])('finds the period and next date of a payment every %o', (gap, schedule, nextDate) => {
  expect(detectSeries(buildPurchases([299, 299, 299], gap))).toMatchObject([
    { nextDate, priceRise: null, draft: { schedule } },
  ]);
});

it('reports a price rise', () => {
  expect(detectSeries(buildPurchases([199, 199, 199, 249, 249], { months: 1 }))).toMatchObject([
    {
      priceRise: { date: '2026-05-10', previousAmount: 199_00 },
      draft: { expectedAmount: 249_00 },
    },
  ]);
});

it('finds a utility whose amount varies, and calls that no price rise', () => {
  const purchases = buildPurchases([1400, 1900, 2800, 3600], { months: 1, category: 'utilities' });

  expect(detectSeries(purchases)).toMatchObject([{ priceRise: null }]);
});

it('separates two meters whose amounts overlap across seasons', () => {
  const payments = detectSeries(
    buildPurchases([1700, 2100, 2700, 3500], {
      months: 1,
      category: 'utilities',
      lastDate: '2026-06-03',
    }),
    buildPurchases([900, 1100, 1400, 1800], { months: 1, category: 'utilities' }),
  );

  expect(payments.map(({ latest }) => latest.amount)).toEqual([3500_00, 1800_00]);
});

it('separates two plans at one merchant', () => {
  const payments = detectSeries(
    buildPurchases([130, 130, 130], { months: 1, lastDate: '2026-06-03' }),
    buildPurchases([650, 650, 650], { months: 1 }),
  );

  expect(payments.map(({ latest }) => latest.amount)).toEqual([130_00, 650_00]);
});

it.each([
  ['daily tea', range(60).map(() => 20), { days: 1, category: 'dining' }],
  ['weekly groceries', range(30).map(() => 1500), { days: 7, category: 'grocery' }],
  [
    'a monthly shopping trip',
    [2100, 2600, 1800, 2350, 2900, 2000],
    { months: 1, category: 'grocery' },
  ],
  ['monthly cash', [5000, 5000, 5000, 5000], { months: 1, category: 'cash' }],
  ['a cancelled plan', [299, 299, 299], { months: 1, lastDate: '2026-03-10' }],
  ['two payments', [299, 299], { months: 1 }],
])('does not call %s a bill', (_name, rupeeAmounts, options) => {
  expect(detectSeries(buildPurchases(rupeeAmounts, options))).toEqual([]);
});
