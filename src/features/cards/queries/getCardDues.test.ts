import { describe, expect, it } from 'vitest';

import { createCardFixture } from '../../../../test/support/createCardFixture';
import { addDays } from '../../../model/dates';

/** The bank bills ₹8,000 on 10 March, due on 30 March. */
async function createBilledCard(terms = {}) {
  const card = await createCardFixture(terms);
  await card.addPurchase('2026-03-04', 8000_00);
  await card.addStatementNotice('2026-03-11', { totalDue: 8000_00, dueDate: '2026-03-30' });
  return card;
}

/** The ledger has ₹8,000 for the statement of 10 March, and the bank sent no total. */
async function createEstimatedCard() {
  const card = await createCardFixture();
  await card.addPurchase('2026-03-04', 8000_00);
  return card;
}

describe('a bill from the bank', () => {
  it.each([
    [1, 'due'],
    [20, 'due'],
    [21, 'pastDue'],
    [23, 'pastDue'],
    [24, 'overdue'],
    [34, 'overdue'],
    [70, 'overdue'],
    [500, 'overdue'],
  ])('unpaid on day %i has the status %s', async (dayCount, expectedStatus) => {
    const card = await createBilledCard();
    const { dues } = await card.getDetail(addDays('2026-03-10', dayCount));
    expect(dues.status).toBe(expectedStatus);
  });

  it.each([
    [8000_00, 'clear'],
    [7999_00, 'clear'],
    [7998_99, 'overdue'],
  ])('paid with %i paise has the status %s', async (amount, expectedStatus) => {
    const card = await createBilledCard();
    await card.addPayment('2026-03-28', amount);
    expect((await card.getDetail('2026-04-05')).dues.status).toBe(expectedStatus);
  });

  it('shows what remains after a part payment and a refund', async () => {
    const card = await createBilledCard();
    await card.addPayment('2026-03-15', 3000_00);
    await card.addRefund('2026-03-16', 500_00);
    const { dues } = await card.getDetail('2026-03-20');
    expect(dues.payableStatement?.remainingAmount).toBe(4500_00);
  });

  it('ignores a discarded payment', async () => {
    const card = await createBilledCard();
    await card.addRefund('2026-03-15', 8000_00, { kind: 'cardPayment', status: 'discarded' });
    expect((await card.getDetail('2026-03-20')).dues.status).toBe('due');
  });

  it('keeps its total when a reminder states the rest', async () => {
    const card = await createBilledCard();
    await card.addPayment('2026-03-15', 5000_00);
    await card.addStatementNotice('2026-03-27', {
      isReminder: true,
      totalDue: 3000_00,
      dueDate: '2026-03-30',
    });
    const { dues } = await card.getDetail('2026-03-28');
    expect(dues.statements).toMatchObject([{ total: 8000_00, remainingAmount: 3000_00 }]);
  });

  it('has the due date of the bank, not the computed one', async () => {
    const card = await createBilledCard({ dueOffsetDays: 15 });
    expect((await card.getDetail('2026-03-28')).dues.dueStatement?.dueDate).toBe('2026-03-30');
  });

  it('is one statement when the stored statement day is two days late', async () => {
    const card = await createBilledCard({ statementDay: 12 });
    const { dues } = await card.getDetail('2026-03-11');
    expect(dues.statements).toHaveLength(1);
    expect(dues.nextStatement?.cycle).toEqual({ start: '2026-03-11', end: '2026-04-12' });
  });

  it('is settled by a payment made after its message on the statement date', async () => {
    const card = await createEstimatedCard();
    await card.addStatementNotice('2026-03-10', { totalDue: 8000_00, dueDate: '2026-03-30' });
    await card.addPayment('2026-03-10', 8000_00);
    expect((await card.getDetail('2026-04-05')).dues.status).toBe('clear');
  });

  it('counts once when the next statement includes it', async () => {
    const card = await createBilledCard();
    await card.addPurchase('2026-03-20', 1000_00);
    const { dues } = await card.getDetail('2026-04-13');
    expect(dues.dueStatement?.remainingAmount).toBe(8000_00);
    expect(dues.payableStatement?.remainingAmount).toBe(9000_00);
  });

  it('is settled when a later bill is paid in full', async () => {
    const card = await createBilledCard();
    await card.addStatementNotice('2026-04-11', { totalDue: 700_00, dueDate: '2026-04-30' });
    await card.addPayment('2026-04-12', 700_00);
    expect((await card.getDetail('2026-04-13')).dues.status).toBe('clear');
  });

  it('paid late does not settle the new spend in the next estimate', async () => {
    const card = await createBilledCard();
    await card.addPurchase('2026-03-20', 600_00);
    await card.addPayment('2026-04-12', 8000_00);
    const { dues } = await card.getDetail('2026-04-13');
    expect(dues).toMatchObject({ status: 'due', payableStatement: { remainingAmount: 600_00 } });
  });

  it('keeps its due date while later estimates include it unpaid', async () => {
    const card = await createBilledCard();
    expect((await card.getDetail('2026-09-13')).dues.unpaidSince).toBe('2026-03-30');
  });

  it('carries an overpayment into the next estimate', async () => {
    const card = await createBilledCard();
    await card.addPayment('2026-03-15', 10_000_00);
    await card.addPurchase('2026-03-20', 1500_00);
    expect((await card.getDetail('2026-04-13')).dues.status).toBe('clear');
  });

  it('is left out of the next estimate once it is marked as paid', async () => {
    const card = await createBilledCard({ paidStatementDates: ['2026-03-10'] });
    await card.addPurchase('2026-03-20', 1500_00);
    const { dues } = await card.getDetail('2026-04-13');
    expect(dues).toMatchObject({ status: 'due', payableStatement: { total: 1500_00 } });
  });

  it('is not credited twice when a payment follows its mark', async () => {
    const card = await createBilledCard({ paidStatementDates: ['2026-03-10'] });
    await card.addPayment('2026-03-15', 8000_00);
    await card.addPurchase('2026-03-20', 1500_00);
    expect((await card.getDetail('2026-04-13')).dues.payableStatement?.total).toBe(1500_00);
  });
});

describe('an estimated bill', () => {
  it('is the debits less the credits of its cycle, and later spend is unbilled', async () => {
    const card = await createEstimatedCard();
    await card.addRefund('2026-03-10', 600_00);
    await card.addPurchase('2026-03-11', 250_00);
    expect((await card.getDetail('2026-03-12')).dues).toMatchObject({
      payableStatement: { total: 7400_00, isEstimate: true },
      unbilledAmount: 250_00,
    });
  });

  it.each([
    [7200_00, 'clear'],
    [7199_00, 'overdue'],
  ])('paid with %i paise has the status %s', async (amount, expectedStatus) => {
    const card = await createEstimatedCard();
    await card.addPayment('2026-03-28', amount);
    expect((await card.getDetail('2026-04-13')).dues.status).toBe(expectedStatus);
  });

  it('does not lower the next estimate when its payment was larger', async () => {
    const card = await createEstimatedCard();
    await card.addPurchase('2026-03-20', 5000_00);
    await card.addPayment('2026-03-28', 21_000_00);
    expect((await card.getDetail('2026-04-13')).dues.payableStatement?.total).toBe(5000_00);
  });

  it('leaves nothing due when one payment covered the unbilled spend too', async () => {
    const card = await createEstimatedCard();
    await card.addPurchase('2026-03-20', 4960_00);
    await card.addPayment('2026-03-28', 13_000_00);
    expect((await card.getDetail('2026-04-13')).dues.status).toBe('clear');
  });

  it('is lowered by a payment before the statement', async () => {
    const card = await createEstimatedCard();
    await card.addPayment('2026-03-06', 3000_00);
    expect((await card.getDetail('2026-03-12')).dues.payableStatement?.total).toBe(5000_00);
  });

  it('is not lowered by the payment of a bill from before the ledger starts', async () => {
    const card = await createEstimatedCard();
    await card.addPayment('2026-03-02', 30_000_00);
    expect((await card.getDetail('2026-03-12')).dues.payableStatement?.total).toBe(8000_00);
  });

  it('has an unknown total when its only spend has no rupee value', async () => {
    const card = await createCardFixture();
    await card.addPurchase('2026-03-04', null, { foreign: { currency: 'USD', amount: 20_00 } });
    const { dues } = await card.getDetail('2026-03-12');
    expect(dues).toMatchObject({ status: 'due', payableStatement: { total: null } });
  });

  it('closes on the last day of February when the statement day is 31', async () => {
    const card = await createCardFixture({ statementDay: 31 });
    await card.addPurchase('2026-02-28', 900_00);
    expect((await card.getDetail('2026-03-01')).dues).toMatchObject({
      dueStatement: { cycle: { start: '2026-02-01', end: '2026-02-28' }, dueDate: '2026-03-20' },
      nextStatement: { cycle: { start: '2026-03-01', end: '2026-03-31' } },
    });
  });
});

describe('a card with no activity', () => {
  it.each([
    ['2026-03-09', 'clear'],
    ['2026-03-10', 'due'],
    ['2026-04-13', 'overdue'],
    ['2027-08-13', 'overdue'],
  ])('on %s has the status %s', async (today, expectedStatus) => {
    const card = await createCardFixture();
    expect((await card.getDetail(today)).dues.status).toBe(expectedStatus);
  });

  it('has a bill of unknown amount', async () => {
    const card = await createCardFixture();
    expect((await card.getDetail('2026-03-12')).dues.payableStatement?.remainingAmount).toBeNull();
  });

  it.each(['2026-04-05', '2026-05-20', '2027-08-13'])(
    'is clear on %s once its first bill is marked as paid',
    async (today) => {
      const card = await createCardFixture({ paidStatementDates: ['2026-03-10'] });
      expect((await card.getDetail(today)).dues.status).toBe('clear');
    },
  );
});

it('keeps a card clear that was paid and then unused for two years', async () => {
  const card = await createEstimatedCard();
  await card.addPayment('2026-03-28', 8000_00);
  expect((await card.getDetail('2028-04-05')).dues.status).toBe('clear');
});

describe('a bill that only a reminder states', () => {
  async function createRemindedCard({ spend, payment, totalDue }) {
    const card = await createCardFixture();
    if (spend > 0) await card.addPurchase('2026-03-04', spend);
    await card.addPayment('2026-03-15', payment);
    await card.addStatementNotice('2026-03-27', {
      isReminder: true,
      totalDue,
      dueDate: '2026-03-30',
    });
    return card;
  }

  it.each([
    ['most of the bill', { spend: 8000_00, payment: 5000_00, totalDue: 3000_00 }],
    ['half of the bill', { spend: 8000_00, payment: 4000_00, totalDue: 4000_00 }],
    ['the minimum', { spend: 8000_00, payment: 400_00, totalDue: 7600_00 }],
    ['most of a bill that the ledger lacks', { spend: 0, payment: 5000_00, totalDue: 3000_00 }],
  ])('owes the stated rest after a payment of %s', async (_name, amounts) => {
    const card = await createRemindedCard(amounts);
    const { dues } = await card.getDetail('2026-03-28');
    expect(dues.dueStatement).toMatchObject({ total: 8000_00, remainingAmount: amounts.totalDue });
  });

  it('is settled by a payment of the stated rest', async () => {
    const card = await createRemindedCard({ spend: 8000_00, payment: 5000_00, totalDue: 3000_00 });
    await card.addPayment('2026-03-27', 3000_00);
    expect((await card.getDetail('2026-04-05')).dues.status).toBe('clear');
  });

  it.each([
    ['a part payment', { spend: 8000_00, payment: 5000_00 }, 3000_00],
    ['a full payment', { spend: 8000_00, payment: 8000_00 }, 0],
    ['a full payment of a bill that the ledger lacks', { spend: 0, payment: 8000_00 }, 0],
    ['an overpayment', { spend: 8000_00, payment: 9000_00 }, 0],
  ])('deducts %s when the reminder repeats the total', async (_name, amounts, remainingAmount) => {
    const card = await createRemindedCard({ ...amounts, totalDue: 8000_00 });
    const { dues } = await card.getDetail('2026-03-28');
    expect(dues.statements).toMatchObject([{ total: 8000_00, remainingAmount }]);
  });
});
