import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { createBillsApp } from '../../../test/support/createBillsApp';
import { addDays } from '../../model/dates';

// The rupees paid in each month of 2026, then the runway for that month of 2027. The recharge of
// ₹859 falls every 84 days from 9 January 2026: in 2027 on 5 March, 28 May, 20 August and
// 12 November. The runway's mean is ₹3,784.67, so a peak is above ₹4,730.83.
// prettier-ignore
const YEAR = [
  // month  home  shop   gas  runway  isPeak
  ['01',    1400,  700, 1100,   3200, false],
  ['02',    1500,  650,    0,   2150, false],
  ['03',    1900,  720, 1000,   4479, false],
  ['04',    2800,  800,    0,   3600, false],
  ['05',    3600,  850,  900,   6209, true],
  ['06',    3300,  820,    0,   4120, false],
  ['07',    2500,  760,  920,   4180, false],
  ['08',    2200,  740,    0,   3799, false],
  ['09',    2100,  730,  960,   3790, false],
  ['10',    2000,  710,    0,   2710, false],
  ['11',    1700,  690, 1821,   5070, true],
  ['12',    1429,  680,    0,   2109, false],
];
const RECHARGE_DATES = ['2026-01-09', '2026-03-31', '2026-06-26', '2026-09-16', '2026-12-11'];
const DUE_DATES = [
  ...YEAR.flatMap(([month]) => [10, 18, 22].map((day) => `2026-${month}-${day}`)),
  ...range(5).map((index) => addDays('2026-01-09', 84 * index)),
].sort();

const PAYMENTS = [
  ...YEAR.flatMap(([month, home, shop, gas]) => [
    { date: `2026-${month}-15`, rupees: home, description: 'TNEB' },
    { date: `2026-${month}-22`, rupees: shop, description: 'TANGEDCO' },
    { date: `2026-${month}-08`, rupees: gas, description: 'GUJARAT GAS LTD' },
  ]),
  ...RECHARGE_DATES.map((date) => ({ date, rupees: 859, description: 'JIO' })),
].filter(({ rupees }) => rupees > 0);

async function createHousehold() {
  const app = await createBillsApp('2026-01-01');
  await app.addBill({ nickname: 'Home', dueDay: 18, expectedAmount: 1400_00 });
  await app.addBill({ nickname: 'Shop', dueDay: 22, expectedAmount: 700_00 });
  await app.addBill({
    provider: 'Gujarat Gas',
    type: 'gas',
    expectedAmount: 1000_00,
    schedule: { unit: 'month', interval: 2, dueDay: 10, firstDueDate: '2026-01-10' },
  });
  await app.addBill({
    provider: 'Jio',
    type: 'mobile',
    expectedAmount: 859_00,
    schedule: { unit: 'day', interval: 84, firstDueDate: '2026-01-09' },
  });
  return app;
}

async function addPayments(app, payments) {
  for (const { date, rupees, description } of payments) {
    await app.addPayment(date, rupees * 100, { description });
  }
}

it('shows no bill as overdue on the day after any due date', async () => {
  const app = await createHousehold();
  const overdueDates = [];
  let previousDate = '';
  for (const dueDate of DUE_DATES) {
    await addPayments(
      app,
      PAYMENTS.filter(({ date }) => date > previousDate && date <= dueDate),
    );
    previousDate = dueDate;
    app.setToday(addDays(dueDate, 1));
    const { agenda } = await app.getOverview();
    if (agenda.open.some(({ period }) => period.status === 'overdue')) overdueDates.push(dueDate);
  }

  expect(overdueDates).toEqual([]);
});

it('projects the next year as the table does', async () => {
  const app = await createHousehold();
  await addPayments(app, PAYMENTS);
  app.setToday('2026-12-31');

  const { runway } = await app.getOverview();

  expect(runway).toMatchObject({
    mean: 3784_67,
    months: YEAR.map(([month, , , , rupees, isPeak]) => ({
      month: `2027-${month}`,
      total: rupees * 100,
      isPeak,
    })),
  });
});

it("accepts next summer's bill without asking, since it is like last year's", async () => {
  const app = await createHousehold();
  await addPayments(app, PAYMENTS);
  await app.addPayment('2027-05-15', 3750_00);
  app.setToday('2027-05-16');

  expect(await app.getPeriod('2027-05', 'Home')).toMatchObject({ status: 'paid' });
});
