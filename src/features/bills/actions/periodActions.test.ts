import { expect, it } from 'vitest';

import { createBillsApp } from '../../../../test/support/createBillsApp';
import { decidePeriod, linkPayment, swapPayments, unlinkPayment } from './periodActions';

async function createAppWithBill() {
  const app = await createBillsApp('2026-05-25');
  await app.addBill();
  return app;
}

it('calibrates from an amount that was paid elsewhere', async () => {
  const app = await createAppWithBill();

  await decidePeriod(app.context, await app.getPeriod('2026-05'), {
    kind: 'paidElsewhere',
    amount: 2600_00,
    paidOn: '2026-05-19',
  });

  expect((await app.getBill()).expectedAmount).toBe(2600_00);
});

it('leaves a month with nothing due out of the runway', async () => {
  const app = await createAppWithBill();

  await decidePeriod(app.context, await app.getPeriod('2026-06'), { kind: 'nothingDue' });

  expect((await app.getOverview()).runway.total).toBe(11 * 2000_00);
});

it('moves a payment to the period before, and reopens the current one', async () => {
  const app = await createAppWithBill();
  const { id } = await app.addPayment('2026-06-02', 2000_00);
  app.setToday('2026-06-03');
  await linkPayment(app.context, await app.getPeriod('2026-06'), id);

  await linkPayment(app.context, await app.getPeriod('2026-05'), id);

  expect(await app.getPeriod('2026-05')).toMatchObject({ status: 'paid' });
  expect(await app.getPeriod('2026-06')).toMatchObject({ status: 'due' });
});

it('reopens a period whose linked payment is discarded', async () => {
  const app = await createAppWithBill();
  const { id } = await app.addPayment('2026-05-12', 4000_00);
  await linkPayment(app.context, await app.getPeriod('2026-05'), id);

  await app.addPayment('2026-05-12', 4000_00, { id, status: 'discarded' });

  expect(await app.getPeriod('2026-05')).toMatchObject({ status: 'overdue' });
});

it('learns the payee of a linked payment', async () => {
  const app = await createAppWithBill();
  const { id } = await app.addPayment('2026-05-12', 2000_00, { description: 'E SEVAI CENTRE' });
  await linkPayment(app.context, await app.getPeriod('2026-05'), id);

  await app.addPayment('2026-06-14', 2100_00, { description: 'E SEVAI CENTRE' });

  expect(await app.getPeriod('2026-06')).toMatchObject({ status: 'paid' });
});

it('sends an unlinked payment to Radar', async () => {
  const app = await createAppWithBill();
  await app.addPayment('2026-05-12', 2000_00);

  await unlinkPayment(app.context, await app.getPeriod('2026-05'));

  expect(await app.getOverview()).toMatchObject({
    agenda: { leftToPay: 2000_00 },
    radar: [{ latest: { amount: 2000_00 } }],
  });
});

it('swaps a payment to the other meter', async () => {
  const app = await createAppWithBill();
  await app.addBill({ nickname: 'Shop', expectedAmount: 2300_00 });
  await app.addPayment('2026-05-12', 2050_00);

  await swapPayments(
    app.context,
    await app.getPeriod('2026-05'),
    await app.getPeriod('2026-05', 'Shop'),
  );

  expect(await app.getPeriod('2026-05')).toMatchObject({ status: 'overdue' });
  expect(await app.getPeriod('2026-05', 'Shop')).toMatchObject({ status: 'paid', amount: 2050_00 });
});
