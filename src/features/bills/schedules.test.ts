import { expect, it } from 'vitest';

import { createBillsApp } from '../../../test/support/createBillsApp';

const PREPAID_PLAN = {
  provider: 'Jio',
  type: 'mobile',
  expectedAmount: 299_00,
  schedule: { unit: 'day', interval: 28, firstDueDate: '2026-05-10' },
};

async function listDueDates(app, status) {
  const { periods } = await app.getBill();
  return periods.filter((period) => period.status === status).map(({ dueDate }) => dueDate);
}

it.each([
  ['2026-05-20', 'due'],
  ['2026-05-21', 'overdue'],
])('on %s a bill due on the 20th is %s', async (today, status) => {
  const app = await createBillsApp(today);
  await app.addBill();

  expect((await app.getOverview()).agenda.open).toMatchObject([{ period: { status } }]);
});

it('returns to the 31st after a short month', async () => {
  const app = await createBillsApp('2026-02-10');
  await app.addBill({ dueDay: 31 });

  expect(await listDueDates(app, 'due')).toEqual(['2026-02-28', '2026-03-31']);
});

it('has nothing to pay in the off month of a two-monthly bill', async () => {
  const app = await createBillsApp('2026-05-01');
  await app.addBill({
    schedule: { unit: 'month', interval: 2, dueDay: 20, firstDueDate: '2026-05-20' },
  });
  await app.addPayment('2026-05-18', 2000_00);
  app.setToday('2026-06-25');

  expect((await app.getOverview()).agenda).toMatchObject({
    leftToPay: 0,
    open: [],
    later: [{ period: { dueDate: '2026-07-20' } }],
  });
});

it.each([
  ['early', '2026-05-07', '2026-06-07'],
  ['late', '2026-05-15', '2026-06-12'],
])('dates the next recharge after one that was %s', async (_timing, paidOn, nextDueDate) => {
  const app = await createBillsApp('2026-05-16');
  await app.addBill(PREPAID_PLAN);
  await app.addPayment(paidOn, 299_00, { description: 'JIO' });

  expect(await listDueDates(app, 'due')).toEqual([nextDueDate]);
});

it('owes one recharge however long a plan has lapsed', async () => {
  const app = await createBillsApp('2026-05-01');
  await app.addBill(PREPAID_PLAN);
  app.setToday('2026-09-01');

  expect(await listDueDates(app, 'overdue')).toEqual(['2026-05-10']);
});

it('tells two equal plans apart by their due dates', async () => {
  const app = await createBillsApp('2026-05-19');
  await app.addBill({ ...PREPAID_PLAN, nickname: 'Mine' });
  await app.addBill({
    ...PREPAID_PLAN,
    nickname: 'Amma',
    schedule: { ...PREPAID_PLAN.schedule, firstDueDate: '2026-05-20' },
  });
  await app.addPayment('2026-05-19', 299_00, { description: 'JIO' });

  expect(await app.getPeriod('2026-05', 'Amma')).toMatchObject({ status: 'paid' });
});

it('prefers the recharge to a data top-up that came first', async () => {
  const app = await createBillsApp('2026-05-16');
  await app.addBill(PREPAID_PLAN);
  await app.addPayment('2026-05-04', 19_00, { description: 'JIO' });
  await app.addPayment('2026-05-10', 299_00, { description: 'JIO' });

  expect(await app.getPeriod('2026-05')).toMatchObject({ status: 'paid', amount: 299_00 });
});
