import { expect, it } from 'vitest';

import { createBillsApp } from '../../../../test/support/createBillsApp';
import { listBillReminders } from '../listBillReminders';
import { toEditableDraft } from '../rules/billEdits';
import { createMonthlySchedule } from '../rules/schedule';
import { deleteBill, editBill, pauseBill, resumeBill } from './billActions';
import { restoreBills } from './changeBills';
import { decidePeriod } from './periodActions';

async function createAppWithBill() {
  const app = await createBillsApp('2026-05-10');
  await app.addBill();
  return { app, billId: (await app.getBill()).bill.id };
}

async function changeBill(app, changes) {
  const resolvedBill = await app.getBill();
  await editBill(app.context, resolvedBill.bill.id, {
    ...toEditableDraft(resolvedBill),
    ...changes,
  });
}

it('numbers a second meter that has no name of its own', async () => {
  const { app } = await createAppWithBill();

  await app.addBill({ expectedAmount: 700_00 });

  expect(await app.getBill('Meter 2')).toMatchObject({ expectedAmount: 700_00 });
});

it('prefers an edited amount to the calibrated one', async () => {
  const { app } = await createAppWithBill();
  await app.addPayment('2026-05-08', 2100_00);

  await changeBill(app, { expectedAmount: 3500_00 });

  expect(await app.getPeriod('2026-06')).toMatchObject({ amount: 3500_00 });
});

it('keeps earlier periods paid when the amount is edited', async () => {
  const { app } = await createAppWithBill();
  await app.addPayment('2026-05-08', 2100_00);

  await changeBill(app, { expectedAmount: 3500_00 });

  expect(await app.getPeriod('2026-05')).toMatchObject({ status: 'paid' });
});

it('keeps an overdue month when the due day is edited', async () => {
  const { app } = await createAppWithBill();
  app.setToday('2026-06-10');

  await changeBill(app, { schedule: createMonthlySchedule(25, '2026-06-10') });

  expect(await app.getPeriod('2026-05')).toMatchObject({
    status: 'overdue',
    dueDate: '2026-05-25',
  });
});

it('takes a paused bill out of the agenda, the runway and the reminders', async () => {
  const { app, billId } = await createAppWithBill();

  await pauseBill(app.context, billId);

  expect(await app.getOverview()).toMatchObject({ agenda: { open: [] }, runway: { total: 0 } });
  expect(await app.runQuery(listBillReminders)).toEqual([]);
});

it('owes nothing for the months of a pause', async () => {
  const { app, billId } = await createAppWithBill();
  await pauseBill(app.context, billId);
  app.setToday('2026-08-10');

  await resumeBill(app.context, billId);

  expect((await app.getOverview()).agenda.open).toMatchObject([
    { period: { dueDate: '2026-08-20' } },
  ]);
});

it('undoes a deletion with its decisions', async () => {
  const { app, billId } = await createAppWithBill();
  await decidePeriod(app.context, await app.getPeriod('2026-05'), { kind: 'nothingDue' });
  const snapshot = await deleteBill(app.context, billId);
  expect(await app.getBill()).toBeUndefined();

  await restoreBills(app.context, snapshot);

  expect(await app.getPeriod('2026-05')).toMatchObject({ status: 'nothingDue' });
});
