import { describe, expect, it } from 'vitest';

import { createBillsApp } from '../../../test/support/createBillsApp';
import { getBillAttention } from './queries/getBillAttention';

const BILL_NOTICE = {
  kind: 'bill',
  provider: 'TANGEDCO',
  consumerNo: '5550011',
  amount: 3480_00,
  dueDate: '2026-05-26',
};
const RECEIPT = { ...BILL_NOTICE, kind: 'billPaid', dueDate: null };
const AUTOPAY = {
  kind: 'mandate',
  merchant: 'SPOTIFY INDIA',
  amount: 139_00,
  dueDate: '2026-05-24',
};

async function createAppWithBill() {
  const app = await createBillsApp('2026-05-22');
  await app.addBill({ consumerNo: '5550011' });
  return app;
}

describe("a biller's notice", () => {
  it("sets the period's amount and due date", async () => {
    const app = await createAppWithBill();
    await app.addNotice('2026-05-06', BILL_NOTICE);

    expect(await app.getPeriod('2026-05')).toMatchObject({
      status: 'due',
      amount: 3480_00,
      dueDate: '2026-05-26',
      isEstimate: false,
    });
  });

  it('lets a payment of its amount settle the period', async () => {
    const app = await createAppWithBill();
    await app.addNotice('2026-05-06', BILL_NOTICE);
    await app.addPayment('2026-05-21', 3480_00);

    expect(await app.getPeriod('2026-05')).toMatchObject({ status: 'paid' });
  });

  it('stays apart when it is for another consumer number', async () => {
    const app = await createAppWithBill();
    await app.addNotice('2026-05-06', { ...BILL_NOTICE, consumerNo: '5550022' });

    expect(await app.getOverview()).toMatchObject({
      agenda: { leftToPay: 2000_00 },
      pendingNotices: [{ consumerNo: '5550022' }],
    });
  });

  it('leaves nothing due when it is for ₹0', async () => {
    const app = await createAppWithBill();
    await app.addNotice('2026-05-06', { ...BILL_NOTICE, amount: 0, dueDate: '2026-05-20' });

    expect(await app.getPeriod('2026-05')).toMatchObject({ status: 'nothingDue' });
  });
});

describe("a biller's receipt", () => {
  it('settles the period when the ledger has no debit', async () => {
    const app = await createAppWithBill();
    await app.addNotice('2026-05-15', RECEIPT);

    expect(await app.getPeriod('2026-05')).toMatchObject({ status: 'paid', amount: 3480_00 });
  });

  it('asks about a usual amount under another consumer number', async () => {
    const app = await createAppWithBill();
    await app.addNotice('2026-05-15', { ...RECEIPT, consumerNo: '8800123', amount: 2050_00 });

    expect(await app.getPeriod('2026-05')).toMatchObject({ status: 'confirm' });
  });

  it('is one payment with the debit that hid the biller', async () => {
    const app = await createAppWithBill();
    const { id } = await app.addPayment('2026-05-14', 3480_00, { description: 'bbpsbp@ybl' });
    await app.addNotice('2026-05-15', RECEIPT);

    expect(await app.getOverview()).toMatchObject({
      agenda: { settled: [{ period: { payment: { id } } }] },
      radar: [],
    });
  });
});

describe('an autopay notice', () => {
  it('is due soon, once however often the bank repeats it', async () => {
    const app = await createBillsApp('2026-05-23');
    await app.addNotice('2026-05-22', AUTOPAY);
    await app.addNotice('2026-05-23', AUTOPAY);

    expect((await app.runQuery(getBillAttention)).notices).toMatchObject([
      { merchant: 'Spotify', amount: 139_00 },
    ]);
  });

  it('goes away with its debit', async () => {
    const app = await createBillsApp('2026-05-24');
    await app.addNotice('2026-05-22', AUTOPAY);
    await app.addPayment('2026-05-24', 139_00, { description: 'SPOTIFY' });

    expect((await app.runQuery(getBillAttention)).notices).toEqual([]);
  });
});
