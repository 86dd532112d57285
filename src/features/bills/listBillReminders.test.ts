import { expect, it } from 'vitest';

import { createBillsApp } from '../../../test/support/createBillsApp';
import { listBillReminders } from './listBillReminders';

async function listReminderDates(app, month) {
  const reminders = await app.runQuery(listBillReminders);
  return reminders
    .map(({ date }) => date)
    .filter((date) => date.startsWith(month))
    .sort();
}

it("reminds on the biller's notice, three days before and on the due date", async () => {
  const app = await createBillsApp('2026-05-06');
  await app.addBill();
  await app.addNotice('2026-05-06', {
    kind: 'bill',
    provider: 'TNEB',
    consumerNo: null,
    amount: 2140_00,
    dueDate: '2026-05-22',
  });

  expect(await listReminderDates(app, '2026-05')).toEqual([
    '2026-05-06',
    '2026-05-19',
    '2026-05-22',
  ]);
});

it('stops reminding once the period is paid', async () => {
  const app = await createBillsApp('2026-05-06');
  await app.addBill();
  await app.addPayment('2026-05-06', 2000_00);

  expect(await listReminderDates(app, '2026-05')).toEqual([]);
});

it('keeps reminding while a payment may have been for the period before', async () => {
  const app = await createBillsApp('2026-05-06');
  await app.addBill();
  await app.addPayment('2026-06-02', 2000_00);
  app.setToday('2026-06-07');

  expect(await listReminderDates(app, '2026-06')).toEqual([
    '2026-06-08',
    '2026-06-11',
    '2026-06-14',
    '2026-06-17',
    '2026-06-20',
  ]);
});
