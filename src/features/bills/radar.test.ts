import { expect, it } from 'vitest';

import { createBillsApp } from '../../../test/support/createBillsApp';
import { addBill } from './actions/billActions';
import { dismissSuggestions } from './actions/dismissSuggestions';

async function createAppWithPayments(description, rupeesByDate) {
  const app = await createBillsApp('2026-05-25');
  for (const [date, rupees] of Object.entries(rupeesByDate)) {
    await app.addPayment(date, rupees * 100, { description });
  }
  return app;
}

it('drafts a bill with the provider, account and amount of an unmatched payment', async () => {
  const app = await createAppWithPayments('IGL', { '2026-05-14': 870 });

  expect((await app.getOverview()).radar).toMatchObject([
    {
      draft: {
        provider: 'Indraprastha Gas',
        type: 'gas',
        accountId: 'account-1',
        expectedAmount: 870_00,
        schedule: { interval: 1, dueDay: 14 },
      },
    },
  ]);
});

it.each([
  [
    'IGL',
    ['2026-01-12', '2026-03-16', '2026-05-14'],
    { unit: 'month', interval: 2, firstDueDate: '2026-07-16' },
  ],
  ['JIO', ['2026-02-19', '2026-05-14'], { unit: 'day', interval: 84, firstDueDate: '2026-08-06' }],
  ['TNEB', ['2026-04-16', '2026-05-14'], { unit: 'month', interval: 1, dueDay: 16 }],
])('drafts the schedule of %s from its dates', async (description, dates, schedule) => {
  const app = await createAppWithPayments(
    description,
    Object.fromEntries(dates.map((date) => [date, 870])),
  );

  expect((await app.getOverview()).radar).toMatchObject([{ draft: { schedule } }]);
});

it("gives a new bill the provider's past payments, whatever the season", async () => {
  const app = await createAppWithPayments('TNEB', {
    '2026-02-14': 1400,
    '2026-03-12': 1750,
    '2026-04-16': 2600,
    '2026-05-14': 3600,
  });
  const [{ draft }] = (await app.getOverview()).radar;

  await addBill(app.context, draft);

  const paidPeriods = (await app.getBill()).periods.filter(({ status }) => status === 'paid');
  expect(paidPeriods.map(({ amount }) => amount / 100)).toEqual([1400, 1750, 2600, 3600]);
  expect((await app.getOverview()).radar).toEqual([]);
});

it("lists a second meter's payment", async () => {
  const app = await createAppWithPayments('TNEB', { '2026-05-12': 640, '2026-05-14': 2050 });
  await app.addBill();

  expect((await app.getOverview()).radar).toMatchObject([{ payments: [{ amount: 640_00 }] }]);
});

it("keeps a meter's summer peak when the other meter's summer is nearer to its winter amount", async () => {
  const app = await createAppWithPayments('TNEB', {
    '2026-05-10': 5400,
    '2026-05-11': 1500,
    '2026-06-10': 4600,
    '2026-06-11': 1250,
    '2026-12-10': 1800,
    '2026-12-11': 500,
  });
  app.setToday('2026-12-15');

  await app.addBill({ expectedAmount: 1800_00 });

  expect(await app.getPeriod('2026-05')).toMatchObject({ amount: 5400_00 });
});

it.each(['BBPS CC PAYMENT', 'gpay-creditcard@okpayaxis', 'JIOMART'])(
  'leaves out %s',
  async (description) => {
    const app = await createAppWithPayments(description, { '2026-05-14': 870 });

    expect((await app.getOverview()).radar).toEqual([]);
  },
);

it('shows only the payments that came after a dismissal', async () => {
  const app = await createBillsApp('2026-05-25');
  const { id } = await app.addPayment('2026-05-02', 500_00);
  await dismissSuggestions(app.context, [id]);
  await app.addPayment('2026-05-25', 700_00);

  expect((await app.getOverview()).radar).toMatchObject([{ payments: [{ amount: 700_00 }] }]);
});
