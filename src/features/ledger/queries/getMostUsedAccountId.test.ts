import { expect, it } from 'vitest';

import { createTestLedger } from '../../../../test/support/createTestLedger';
import { buildAccount, buildTransaction } from '../../../../test/support/records';
import { getMostUsedAccountId } from './getMostUsedAccountId';

async function queryMostUsedAccountId({ isCashArchived }) {
  const ledger = await createTestLedger();
  await ledger.database.write(async (writer) => {
    await writer.insertRecords('accounts', [
      buildAccount({ id: 'bank', type: 'bank' }),
      buildAccount({ id: 'cash', type: 'cash', isArchived: isCashArchived }),
    ]);
    await writer.insertRecords('transactions', [
      buildTransaction({ accountId: 'bank', date: '2026-06-01', amount: 30_000_00 }),
      buildTransaction({ accountId: 'cash', date: '2026-06-02', amount: 20_00 }),
      buildTransaction({ accountId: 'cash', date: '2026-06-03', amount: 40_00 }),
    ]);
  });
  return ledger.runQuery(getMostUsedAccountId, '2026-06-30');
}

it('chooses the account by its number of payments', async () => {
  expect(await queryMostUsedAccountId({ isCashArchived: false })).toBe('cash');
});

it('skips an archived account', async () => {
  expect(await queryMostUsedAccountId({ isCashArchived: true })).toBe('bank');
});
