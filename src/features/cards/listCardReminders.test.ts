import { expect, it } from 'vitest';

import { createCardFixture } from '../../../test/support/createCardFixture';
import { listCardReminders } from './listCardReminders';

async function createUsedCard(terms = {}) {
  const card = await createCardFixture(terms);
  await card.addPurchase('2026-03-04', 8000_00);
  async function listDates(today: string) {
    return (await card.app.runQuery(listCardReminders, today)).map(({ date }) => date);
  }
  return { ...card, listDates };
}

it('reminds on the statement date, 3 days before the due date and on it', async () => {
  const card = await createUsedCard();
  expect(await card.listDates('2026-03-05')).toEqual(['2026-03-10', '2026-03-27', '2026-03-30']);
});

it('keeps reminding after a part payment', async () => {
  const card = await createUsedCard();
  await card.addPayment('2026-03-12', 1000_00);
  expect(await card.listDates('2026-03-12')).toContain('2026-03-30');
});

it('stops once the bill is paid', async () => {
  const card = await createUsedCard();
  await card.addPayment('2026-03-12', 8000_00);
  expect(await card.listDates('2026-03-12')).toEqual([]);
});

it('stops once the bill is marked as paid', async () => {
  const card = await createUsedCard({ paidStatementDates: ['2026-03-10'] });
  expect(await card.listDates('2026-03-12')).toEqual([]);
});

it('reminds 30 days before the renewal', async () => {
  const card = await createUsedCard({ annualFee: 500_00, anniversary: '2023-07-31' });
  expect(await card.listDates('2026-03-05')).toContain('2026-07-01');
});

it('has no renewal reminder for a free card', async () => {
  const card = await createUsedCard({ isLifetimeFree: true, anniversary: '2023-07-31' });
  expect(await card.listDates('2026-03-05')).not.toContain('2026-07-01');
});
