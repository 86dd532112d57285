import { describe, expect, it } from 'vitest';

import {
  BANK,
  buildAlert,
  buildRow,
  createTestLedger,
} from '../../../../test/support/createTestLedger';

const buildFeeAlert = (overrides) =>
  buildAlert({
    merchant: null,
    statedKind: 'fee',
    chargeType: 'annualFee',
    amount: 1180_00,
    ...overrides,
  });
const FEE_ROWS = [
  buildRow({ description: 'ANNUAL FEE', amount: 1000_00 }),
  buildRow({ description: 'IGST @18%', amount: 180_00 }),
];

describe('a fee whose alert includes GST', () => {
  it('counts once when its rows follow', async () => {
    const ledger = await createTestLedger();
    await ledger.recordAlerts(buildFeeAlert());

    await ledger.importRows(FEE_ROWS);

    expect(await ledger.getSpend()).toBe(1180_00);
  });

  it('counts once when its rows came first', async () => {
    const ledger = await createTestLedger();
    await ledger.importRows(FEE_ROWS);

    await ledger.recordAlerts(buildFeeAlert());

    expect(await ledger.getSpend()).toBe(1180_00);
  });

  it('subtracts its GST from the balance once', async () => {
    const ledger = await createTestLedger();
    await ledger.recordAlerts(
      buildAlert({ account: BANK, balance: 5000_00, at: '2026-06-10 10:00' }),
      buildFeeAlert({ account: BANK, balance: 3820_00 }),
    );

    await ledger.importRows(FEE_ROWS, { hint: BANK });

    expect(await ledger.getBalance()).toBe(3820_00);
  });
});

it('matches a fee whose row includes GST, and records no surcharge', async () => {
  const ledger = await createTestLedger();
  await ledger.recordAlerts(buildFeeAlert({ amount: 1000_00 }));

  await ledger.importRows([buildRow({ description: 'ANNUAL FEE INCL GST', amount: 1180_00 })]);

  expect(await ledger.listTransactions()).toMatchObject([
    { amount: 1180_00, includedSurcharge: null },
  ]);
});

describe('a foreign spend', () => {
  const foreign = { currency: 'USD', amount: 5_00 };

  it('joins a row that was imported before its alert', async () => {
    const ledger = await createTestLedger();
    await ledger.importRows([buildRow({ date: '2026-06-17' })]);

    await ledger.recordAlerts(buildAlert({ amount: null, foreign }));

    expect(await ledger.listTransactions()).toMatchObject([{ amount: 450_00, foreign }]);
  });

  it('does not take its value from a markup row', async () => {
    const ledger = await createTestLedger();
    await ledger.recordAlerts(buildAlert({ amount: null, foreign, merchant: null }));

    const { results } = await ledger.importRows([
      buildRow({ description: 'FOREX MARKUP FEE', amount: 15_75, foreign }),
    ]);

    expect(results).toEqual(['new']);
  });

  it.each([
    [455_00, 'duplicate'],
    [560_00, 'new'],
  ])('quoted as ₹450 treats a row of %i paise as %s', async (amount, expected) => {
    const ledger = await createTestLedger();
    await ledger.recordAlerts(buildAlert({ foreign }));

    expect((await ledger.importRows([buildRow({ amount })])).results).toEqual([expected]);
  });
});
