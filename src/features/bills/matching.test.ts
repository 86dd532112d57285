import { describe, expect, it } from 'vitest';

import { createBillsApp } from '../../../test/support/createBillsApp';

async function createAppWithBill(fields = {}) {
  const app = await createBillsApp('2026-05-01');
  await app.addBill(fields);
  app.setToday('2026-05-25');
  return app;
}

describe('a bill of ₹2,000, after its due date', () => {
  it.each([
    ['TANGEDCO', 2400_00, 'paid'],
    ['TNEB', 1600_00, 'paid'],
    ['TNEB', 2400_01, 'confirm'],
    ['BIL/ONL/000123456789/BILL DESK/04410027718', 2050_00, 'paid'],
    ['BIL/ONL/000123456789/BILL DESK/04410027718', 5000_00, 'confirm'],
    ['bbpsbp@ybl', 2050_00, 'confirm'],
    ['bbpsbp@ybl', 5000_00, 'overdue'],
    ['4410027718@ybl', 2000_00, 'overdue'],
    ['CORNER CAFE', 2000_00, 'overdue'],
  ])('with a payment to %s of %i paise is %s', async (description, amount, status) => {
    const app = await createAppWithBill({ consumerNo: '044-100-27718' });
    await app.addPayment('2026-05-12', amount, { description });

    expect(await app.getPeriod('2026-05')).toMatchObject({ status });
  });

  it.each([{ status: 'discarded' }, { kind: 'cardPayment', description: 'BBPS' }])(
    'ignores the debit %o',
    async (fields) => {
      const app = await createAppWithBill();
      await app.addPayment('2026-05-12', 2000_00, fields);

      expect(await app.getPeriod('2026-05')).toMatchObject({ status: 'overdue' });
    },
  );

  it('reopens when its payment is reversed', async () => {
    const app = await createAppWithBill();
    const { id } = await app.addPayment('2026-05-12', 2000_00);
    await app.addPayment('2026-05-13', 2000_00, {
      direction: 'credit',
      kind: 'refund',
      linkedId: id,
    });

    expect(await app.getPeriod('2026-05')).toMatchObject({ status: 'overdue' });
  });
});

describe('the payee', () => {
  it.each([
    ['Jio', 'RELIANCE JIO INFOCOMM', 'paid'],
    ['Jio', 'AJIO', 'overdue'],
    ['Jio', 'JIOMART', 'overdue'],
    ['Tata Power', 'TATA POWER DDL', 'paid'],
    ['Tata Power Delhi', 'TATA POWER', 'paid'],
    ['Mahanagar Gas', 'MAHANAGA', 'paid'],
    ['BEST', 'BEST BAKERY', 'overdue'],
    ['Airtel Xstream Fiber', 'AIRTEL', 'paid'],
    ['palm grove', 'PRESTIGE PALM GROVE OWNERS ASSN', 'paid'],
    ['Palm Grove Society', 'PALM GRO', 'paid'],
    ['Palm Grove', 'PALM GROVER', 'overdue'],
    ['शर्मा डेयरी', 'शर्मा डेयरी', 'paid'],
    ['%', 'CORNER CAFE', 'overdue'],
  ])('%s with a payment to %s is %s', async (provider, description, status) => {
    const app = await createAppWithBill({ provider });
    await app.addPayment('2026-05-12', 2000_00, { description });

    expect(await app.getPeriod('2026-05')).toMatchObject({ status });
  });

  it('is enough for a foreign spend with no rupee value', async () => {
    const app = await createAppWithBill({ provider: 'ChatGPT', type: 'subscription' });
    await app.addPayment('2026-05-12', null, { description: 'OPENAI' });

    expect(await app.getPeriod('2026-05')).toMatchObject({ status: 'paid', isEstimate: true });
  });
});

describe('two meters', () => {
  async function createAppWithMeters() {
    const app = await createAppWithBill({ nickname: 'Home', consumerNo: '5550011' });
    await app.addBill({ nickname: 'Shop', consumerNo: '5550022', expectedAmount: 2400_00 });
    return app;
  }

  it.each(['TNEB 5550011', 'tneb.5550011@axisbank'])(
    'prefers the consumer number in %s to the closer amount',
    async (description) => {
      const app = await createAppWithMeters();
      await app.addPayment('2026-05-12', 2390_00, { description });

      expect(await app.getPeriod('2026-05', 'Home')).toMatchObject({ status: 'paid' });
    },
  );

  it('prefers an open period of this month to a closer amount next month', async () => {
    const app = await createAppWithBill({ nickname: 'Home', dueDay: 5 });
    await app.addBill({ nickname: 'Shop', dueDay: 24, expectedAmount: 2400_00 });
    await app.addPayment('2026-05-04', 2000_00);
    await app.addPayment('2026-05-22', 2100_00);

    expect(await app.getPeriod('2026-05', 'Shop')).toMatchObject({ status: 'paid' });
  });

  it('moves an earlier payment to the other meter when a closer one arrives', async () => {
    const app = await createAppWithMeters();
    await app.addPayment('2026-05-12', 2250_00);
    await app.addPayment('2026-05-13', 2450_00);

    expect(await app.getPeriod('2026-05', 'Home')).toMatchObject({
      status: 'paid',
      amount: 2250_00,
    });
    expect(await app.getPeriod('2026-05', 'Shop')).toMatchObject({
      status: 'paid',
      amount: 2450_00,
    });
  });
});

describe('the period of a payment', () => {
  it("is next month's when a bill due on the 3rd is paid a week early", async () => {
    const app = await createAppWithBill({ dueDay: 3 });
    await app.addPayment('2026-05-02', 2000_00);
    await app.addPayment('2026-05-27', 2100_00);
    app.setToday('2026-06-10');

    expect(await app.getPeriod('2026-06')).toMatchObject({ status: 'paid', amount: 2100_00 });
  });

  it('needs confirmation for next month when it closely follows another payment', async () => {
    const app = await createAppWithBill({ dueDay: 5 });
    await app.addPayment('2026-05-05', 2000_00);
    await app.addPayment('2026-05-17', 2100_00);

    expect(await app.getPeriod('2026-06')).toMatchObject({ status: 'confirm' });
  });

  it("is this month's when the payment is late", async () => {
    const app = await createAppWithBill({ dueDay: 3 });
    await app.addPayment('2026-05-24', 2100_00);

    expect(await app.getPeriod('2026-05')).toMatchObject({ status: 'paid' });
  });

  it('is in question while the period before is open', async () => {
    const app = await createAppWithBill();
    await app.addPayment('2026-06-04', 2000_00);
    app.setToday('2026-06-05');

    expect((await app.getOverview()).questions).toMatchObject([
      {
        period: { dueDate: '2026-06-20', status: 'paid' },
        earlierPeriod: { dueDate: '2026-05-20', status: 'overdue' },
      },
    ]);
  });
});

describe('calibration', () => {
  it('is the mean of the last three paid periods', async () => {
    const app = await createAppWithBill();
    await app.addPayment('2026-02-15', 5000_00);
    await app.addPayment('2026-03-15', 1800_00);
    await app.addPayment('2026-04-15', 2100_00);
    await app.addPayment('2026-05-15', 2250_00);

    expect((await app.getBill()).expectedAmount).toBe(2050_00);
  });

  it('is the last price of a subscription', async () => {
    const app = await createAppWithBill({
      provider: 'Netflix',
      type: 'subscription',
      expectedAmount: 649_00,
    });
    await app.addPayment('2026-04-20', 499_00, { description: 'NETFLIX' });
    await app.addPayment('2026-05-20', 649_00, { description: 'NETFLIX' });

    expect((await app.getBill()).expectedAmount).toBe(649_00);
  });
});
