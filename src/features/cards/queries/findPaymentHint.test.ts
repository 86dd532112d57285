import { expect, it } from 'vitest';

import { createCardFixture } from '../../../../test/support/createCardFixture';
import { buildAccount } from '../../../../test/support/records';

async function createBilledCard() {
  const card = await createCardFixture();
  const bankAccount = buildAccount({ id: 'bank', type: 'bank' });
  await card.app.database.write((writer) => writer.insertRecords('accounts', [bankAccount]));
  await card.addStatementNotice('2026-03-11', { totalDue: 8000_00, dueDate: '2026-03-30' });
  return card;
}

it('asks about an unpaired bank debit of the total, and keeps the status', async () => {
  const card = await createBilledCard();
  await card.addPurchase('2026-03-25', 8000_00, { accountId: 'bank' });
  expect(await card.getDetail('2026-04-05')).toMatchObject({
    paymentHint: { type: 'bankDebit', date: '2026-03-25' },
    dues: { status: 'overdue' },
  });
});

it('does not ask about a bank debit that paid another card', async () => {
  const card = await createBilledCard();
  await card.addPurchase('2026-03-25', 8000_00, { accountId: 'bank', linkedId: 'other-credit' });
  expect((await card.getDetail('2026-04-05')).paymentHint).toBeNull();
});

it('does not ask about a part payment of a total from the bank', async () => {
  const card = await createBilledCard();
  await card.addPayment('2026-03-25', 6000_00);
  expect((await card.getDetail('2026-04-05')).paymentHint).toBeNull();
});

it('asks about a payment that is smaller than an estimate', async () => {
  const card = await createCardFixture();
  await card.addPurchase('2026-03-04', 8000_00);
  await card.addPayment('2026-03-25', 6000_00);
  expect((await card.getDetail('2026-04-05')).paymentHint?.type).toBe('smallerPayment');
});

it('asks when the next total from the bank leaves the bill out', async () => {
  const card = await createBilledCard();
  await card.addPurchase('2026-03-20', 12_000_00);
  await card.addStatementNotice('2026-04-11', { totalDue: 12_000_00, dueDate: '2026-04-30' });
  expect((await card.getDetail('2026-04-13')).paymentHint?.type).toBe('lowerNextTotal');
});
