import { sumBy } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { createTestApp } from '../../../test/support/createTestApp';
import { buildTransaction } from '../../../test/support/records';
import { getTransactionTotal } from '../ledger/queries/getTransactionTotal';
import { getMonthOverview } from './getMonthOverview';
import { createSpendFilter } from './rules/createSpendFilter';

const MARCH_PARAMS = { month: '2027-03', dimension: 'category', today: '2027-03-14' };

async function createAppWithTransactions(transactions) {
  const app = await createTestApp();
  const records = transactions.map((fields, index) =>
    buildTransaction({ id: `transaction-${index}`, ...fields }),
  );
  await app.database.write((writer) => writer.upsertRecords('transactions', records));
  return app;
}

describe('the comparison', () => {
  const transactions = [
    { date: '2027-02-14', amount: 1_000_00 },
    { date: '2027-02-28', amount: 5_000_00 },
    { date: '2027-03-02', amount: 1_250_00 },
  ];

  test.each([
    ['stops at the same day of last month', '2027-03-14', '₹250 more than this time last month'],
    ['covers all of a shorter month', '2027-03-30', '₹4,750 less than in February 2027'],
    [
      'of a past month uses the whole month before',
      '2027-06-01',
      '₹4,750 less than in February 2027',
    ],
    ['is left out when the earlier period has no spend', '2027-03-13', undefined],
  ])('%s', async (_behaviour, today, expectedText) => {
    const app = await createAppWithTransactions(transactions);
    const { comparison } = await app.runQuery(getMonthOverview, { ...MARCH_PARAMS, today });
    expect(comparison?.text).toBe(expectedText);
  });
});

describe.each(['category', 'accountId', 'merchant'])('the entries by %s', (dimension) => {
  const transactions = [
    { amount: 450_50, category: 'dining', accountId: 'card', merchant: 'Udupi Corner' },
    { amount: 900_00, category: 'grocery', accountId: 'bank', merchant: '' },
    {
      amount: 200_00,
      category: 'travel',
      accountId: 'card',
      merchant: 'Konkan Bus',
      kind: 'refund',
      direction: 'credit',
    },
    { amount: 7_000_00, category: 'dining', accountId: 'bank', merchant: '', kind: 'cardPayment' },
    { amount: 80_00, category: 'dining', accountId: 'card', status: 'discarded' },
  ].map((fields) => ({ date: '2027-03-05', ...fields }));

  test("add up to the month's spend", async () => {
    const app = await createAppWithTransactions(transactions);
    const { total, entries } = await app.runQuery(getMonthOverview, { ...MARCH_PARAMS, dimension });
    expect([total, sumBy(entries, ({ amount }) => amount)]).toEqual([1_150_50, 1_150_50]);
  });

  test('each open the transactions that make up their amount', async () => {
    const app = await createAppWithTransactions(transactions);
    const { entries } = await app.runQuery(getMonthOverview, { ...MARCH_PARAMS, dimension });
    const totals = await Promise.all(
      entries.map(({ keys }) =>
        app.runQuery(getTransactionTotal, createSpendFilter('2027-03', { dimension, keys })),
      ),
    );
    expect(totals.map(({ spend }) => spend)).toEqual(entries.map(({ amount }) => amount));
  });
});
