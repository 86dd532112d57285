import { expect, it } from 'vitest';

import { createAuditFixture } from '../../../../test/support/createAuditFixture';

const LATE_FEE = '2026-04-10,LATE FEE,750.00,';
const INTEREST = '2026-04-10,FINANCE CHARGES,310.00,';

async function createBilledCard() {
  const card = await createAuditFixture();
  await card.addStatementNotice('2026-03-11', { totalDue: 8000_00, dueDate: '2026-03-30' });
  return card;
}

it.each([
  ['2026-03-30', 8000_00, ['lateFee', 'interest']],
  ['2026-04-02', 8000_00, ['lateFee']],
  ['2026-04-03', 8000_00, []],
  ['2026-03-30', 7900_00, []],
])('after a payment on %s of %i paise, flags %j', async (date, amount, expectedKinds) => {
  const card = await createBilledCard();
  await card.addPayment(date, amount);
  await card.importLines(LATE_FEE, INTEREST);
  expect((await card.listFlags()).map(({ kind }) => kind)).toEqual(expectedKinds);
});

it('flags nothing without a total from the bank', async () => {
  const card = await createAuditFixture();
  await card.addPurchase('2026-03-04', 8000_00);
  await card.addPayment('2026-03-20', 8000_00);
  await card.importLines(LATE_FEE, INTEREST);
  expect(await card.listFlags()).toEqual([]);
});

it('flags nothing when the payment bounced', async () => {
  const card = await createBilledCard();
  await card.addPayment('2026-03-29', 8000_00);
  await card.addPurchase('2026-04-03', 8000_00, { kind: 'cardPayment' });
  await card.importLines(LATE_FEE, INTEREST);
  expect(await card.listFlags()).toEqual([]);
});

it.each([{ category: 'cash' }, { kind: 'emiPrincipal' }] as const)(
  'does not flag interest after a debit with %o',
  async (overrides) => {
    const card = await createBilledCard();
    await card.addPayment('2026-03-20', 8000_00);
    await card.addPurchase('2026-03-25', 2000_00, overrides);
    await card.importLines(INTEREST);
    expect(await card.listFlags()).toEqual([]);
  },
);

it('does not flag interest when the bill before was not paid', async () => {
  const card = await createBilledCard();
  await card.addStatementNotice('2026-02-11', { totalDue: 5000_00, dueDate: '2026-03-02' });
  await card.addPayment('2026-03-20', 8000_00);
  await card.importLines(INTEREST);
  expect(await card.listFlags()).toEqual([]);
});
