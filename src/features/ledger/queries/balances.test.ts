import { describe, expect, it } from 'vitest';

import {
  BANK,
  buildAlert,
  buildRow,
  CARD,
  createTestLedger,
} from '../../../../test/support/createTestLedger';
import { setBalance } from '../actions/manageAccounts';
import { discardTransactions } from '../actions/reviewTransactions';
import { listBalanceGaps } from './listBalanceGaps';

const buildDebit = (at, rupees, balanceRupees = null, statedDate = at.slice(0, 10)) =>
  buildAlert({
    account: BANK,
    at,
    statedDate,
    amount: rupees * 100,
    balance: balanceRupees && balanceRupees * 100,
  });

describe('getBalance', () => {
  it.each([
    ['is unknown without a reported figure', [buildDebit('2026-06-15 10:00', 100)], null],
    [
      'adds what came after the latest figure',
      [
        buildDebit('2026-06-15 09:00', 7),
        buildDebit('2026-06-15 10:00', 100, 900),
        buildDebit('2026-06-15 11:00', 50),
      ],
      850_00,
    ],
    [
      'ignores a late alert of an earlier date',
      [
        buildDebit('2026-06-15 10:00', 100, 900),
        buildDebit('2026-06-17 10:00', 30, 1000, '2026-06-14'),
      ],
      900_00,
    ],
    [
      'ignores a late alert from earlier on the same date',
      [buildDebit('2026-06-15 10:00', 100, 900), buildDebit('2026-06-15 18:00', 30, 1000)],
      900_00,
    ],
    [
      'follows a debit and its reversal',
      [
        buildDebit('2026-06-15 10:00', 450, 550),
        buildAlert({
          account: BANK,
          direction: 'credit',
          balance: 1000_00,
          at: '2026-06-15 10:01',
        }),
      ],
      1000_00,
    ],
  ])('%s', async (_name, alerts, expected) => {
    const ledger = await createTestLedger();

    await ledger.recordAlerts(...alerts);

    expect(await ledger.getBalance()).toBe(expected);
  });

  it('takes the figure that the user set over an earlier alert of the day', async () => {
    const ledger = await createTestLedger();
    await ledger.recordAlerts(buildDebit('2026-06-30 10:00', 100, 900));

    await setBalance(ledger.context, {
      accountId: (await ledger.findAccount(BANK)).id,
      balance: 1000_00,
    });

    expect(await ledger.getBalance()).toBe(1000_00);
  });

  it('leaves a discarded transaction out', async () => {
    const ledger = await createTestLedger();
    const outcomes = await ledger.recordAlerts(
      buildDebit('2026-06-15 10:00', 100, 900),
      buildDebit('2026-06-16 10:00', 50, 850),
    );

    await discardTransactions(ledger.context, [outcomes[1].transactionId]);

    expect(await ledger.getBalance()).toBe(900_00);
  });

  it("takes a statement's last balance although an earlier row has an alert's later time", async () => {
    const ledger = await createTestLedger();
    await ledger.recordAlerts(buildDebit('2026-06-15 20:00', 450));

    await ledger.importRows(
      [buildRow({ balance: 550_00 }), buildRow({ amount: 20_00, balance: 530_00 })],
      { hint: BANK },
    );

    expect(await ledger.getBalance()).toBe(530_00);
  });

  it("gives a card's available limit", async () => {
    const ledger = await createTestLedger();

    await ledger.recordAlerts(
      buildAlert({ availableLimit: 9000_00 }),
      buildAlert({ amount: 100_00, at: '2026-06-16 10:00' }),
    );

    expect(await ledger.getBalance(CARD)).toBe(8900_00);
  });
});

describe('listBalanceGaps', () => {
  const ALERTS = [
    buildDebit('2026-06-10 10:00', 100, 900),
    buildDebit('2026-06-20 10:00', 50, 400),
  ];
  const listGaps = async (ledger) =>
    ledger.runQuery(listBalanceGaps, await ledger.findAccount(BANK));

  it('shows what two figures leave unexplained', async () => {
    const ledger = await createTestLedger();

    await ledger.recordAlerts(...ALERTS);

    expect(await listGaps(ledger)).toEqual([
      { amount: -450_00, dateRange: { start: '2026-06-10', end: '2026-06-20' } },
    ]);
  });

  it('is empty once an import explains it', async () => {
    const ledger = await createTestLedger();
    await ledger.recordAlerts(...ALERTS);

    await ledger.importRows([buildRow()], { hint: BANK });

    expect(await listGaps(ledger)).toEqual([]);
  });

  it('ignores a payment that was posted two days late', async () => {
    const ledger = await createTestLedger();
    await ledger.recordAlerts(ALERTS[0], buildDebit('2026-06-15 10:00', 450));

    await ledger.importRows(
      [
        buildRow({ date: '2026-06-16', amount: 20_00, balance: 880_00 }),
        buildRow({ date: '2026-06-17', balance: 430_00 }),
        buildRow({ date: '2026-06-18', amount: 30_00, balance: 400_00 }),
      ],
      { hint: BANK },
    );

    expect(await listGaps(ledger)).toEqual([]);
  });
});
