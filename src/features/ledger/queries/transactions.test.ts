import { describe, expect, it } from 'vitest';

import { createTestLedger } from '../../../../test/support/createTestLedger';
import { buildTransaction } from '../../../../test/support/records';
import { getMonthlySpend } from './getMonthlySpend';
import { getReviewCount } from './getReviewCount';
import { getTopCategories } from './getTopCategories';
import { getTransactionPage } from './getTransactionPage';
import { getTransactionTotal } from './getTransactionTotal';

async function createLedgerWith(overrides) {
  const ledger = await createTestLedger();
  await ledger.database.write((writer) =>
    writer.insertRecords(
      'transactions',
      overrides.map((item) => buildTransaction(item)),
    ),
  );
  return ledger;
}

const TRANSACTIONS = [
  { id: 'cafe', note: '50% off', status: 'pending' },
  {
    id: 'fuel',
    merchant: 'Kaveri Fuels',
    category: 'fuel',
    amount: 1517_70,
    accountId: 'account-2',
  },
  {
    id: 'refund',
    kind: 'refund',
    direction: 'credit',
    amount: 100_00,
    description: 'a_b',
    ref: 'AX9981',
  },
  { id: 'salary', merchant: 'Acme', kind: 'income', direction: 'credit', date: '2026-05-31' },
  { id: 'discarded', status: 'discarded' },
];

describe('getTransactionPage', () => {
  it.each([
    [{}, ['cafe', 'fuel', 'refund', 'salary']],
    [{ accountId: 'account-2' }, ['fuel']],
    [{ categories: ['fuel', 'rent'] }, ['fuel']],
    [{ categories: [] }, []],
    [{ dateRange: { start: '2026-05-01', end: '2026-05-31' } }, ['salary']],
    [{ status: 'pending' }, ['cafe']],
    [{ status: 'discarded' }, ['discarded']],
    [{ merchant: 'Acme' }, ['salary']],
    [{ kinds: ['refund'] }, ['refund']],
    [{ searchText: ' fuels KAVERI ' }, ['fuel']],
    [{ searchText: 'x998' }, ['refund']],
    [{ searchText: 'Rs 1,517' }, ['fuel']],
    [{ searchText: '1517.71' }, []],
    [{ searchText: '%' }, ['cafe']],
    [{ searchText: '_' }, ['refund']],
    [{ searchText: "\\' OR 1=1" }, []],
  ])('applies the filter %j', async (filter, expectedIds) => {
    const ledger = await createLedgerWith(TRANSACTIONS);

    const { transactions } = await ledger.runQuery(getTransactionPage, filter);

    expect(transactions.map(({ id }) => id).sort()).toEqual(expectedIds);
  });

  it.each([
    [{ searchText: '%' }, { searchText: '%' }],
    [{ searchText: 'zzqx' }, null],
    [{ searchText: '' }, null],
  ])('gives the filter %j the total filter %j', async (filter, expectedFilter) => {
    const ledger = await createLedgerWith(TRANSACTIONS);

    const { totalFilter } = await ledger.runQuery(getTransactionPage, filter);

    expect(totalFilter).toEqual(expectedFilter);
  });

  it('lists each of many simultaneous transactions once across pages', async () => {
    const ledger = await createLedgerWith(Array(100).fill({}));

    const first = await ledger.runQuery(getTransactionPage, {});
    const second = await ledger.runQuery(getTransactionPage, {}, first.nextCursor);

    expect(new Set([...first.transactions, ...second.transactions].map(({ id }) => id)).size).toBe(
      100,
    );
    expect(second.nextCursor).toBeNull();
  });
});

describe('getTransactionTotal', () => {
  it('counts pending purchases less refunds, and neither income nor discarded ones', async () => {
    const ledger = await createLedgerWith(TRANSACTIONS);

    expect(await ledger.runQuery(getTransactionTotal, {})).toEqual({
      count: 4,
      spend: 1867_70,
      unconverted: [],
    });
  });

  it('keeps foreign spend without a rupee value apart', async () => {
    const foreign = { currency: 'USD', amount: 20_00 };
    const ledger = await createLedgerWith([
      { foreign },
      { foreign, amount: null },
      { foreign, amount: null },
    ]);

    expect(await ledger.runQuery(getTransactionTotal, {})).toMatchObject({
      spend: 450_00,
      unconverted: [{ currency: 'USD', amount: 40_00 }],
    });
  });
});

it('gives a month without spend as zero', async () => {
  const ledger = await createLedgerWith(TRANSACTIONS);

  expect(await ledger.runQuery(getMonthlySpend, '2026-06', 2)).toEqual([
    { month: '2026-05', amount: 0 },
    { month: '2026-06', amount: 1867_70 },
  ]);
});

it('counts the transactions to review', async () => {
  const ledger = await createLedgerWith(TRANSACTIONS);

  expect(await ledger.runQuery(getReviewCount)).toBe(1);
});

it('puts used categories before the default top five', async () => {
  const ledger = await createLedgerWith([{ category: 'rent' }]);

  const categories = await ledger.runQuery(getTopCategories, '2026-06-30');

  expect(categories.map(({ id }) => id)).toEqual([
    'rent',
    'dining',
    'grocery',
    'online',
    'shopping',
  ]);
});
