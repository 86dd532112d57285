import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  BANK,
  buildAlert,
  buildRow,
  CARD,
  createTestLedger,
  SECOND_BANK,
} from '../../../../test/support/createTestLedger';
import { addDays } from '../../../model/dates';
import { createAccount } from '../rules/createAccount';
import { editTransaction } from './editTransactions';
import { applyStatementPlan, planStatementRows } from './importRows';
import { deleteTransactions } from './reviewTransactions';

const FUEL_ALERT = buildAlert({ merchant: 'KAVERI FUELS', amount: 1500_00 });
const buildFuelRow = (amount) => buildRow({ description: 'KAVERI FUELS PUNE IN', amount });
const buildForeignAlert = (amount) =>
  buildAlert({ merchant: 'FIGMA', amount: null, foreign: { currency: 'USD', amount } });

describe('rows of one file', () => {
  it('are separate payments when equal', async () => {
    const ledger = await createTestLedger();

    expect((await ledger.importRows([buildRow(), buildRow()])).results).toEqual(['new', 'new']);
  });

  it('add only what an earlier file lacked', async () => {
    const ledger = await createTestLedger();
    await ledger.importRows([buildRow()]);

    expect((await ledger.importRows([buildRow(), buildRow()])).results).toEqual([
      'duplicate',
      'new',
    ]);
  });

  it('do not bring a deleted transaction back', async () => {
    const ledger = await createTestLedger();
    await ledger.importRows([buildRow()]);
    await deleteTransactions(ledger.context, [(await ledger.listTransactions())[0].id]);

    await ledger.importRows([buildRow()]);

    expect(await ledger.getSpend()).toBe(0);
  });

  it.each([
    ['2026-06-15', 'duplicate'],
    ['2026-06-16', 'new'],
  ])('match another statement only on the same date: %s is %s', async (date, expected) => {
    const ledger = await createTestLedger();
    await ledger.importRows([buildRow()]);

    expect((await ledger.importRows([buildRow({ description: 'Swiggy', date })])).results).toEqual([
      expected,
    ]);
  });
});

describe('a row and an alert', () => {
  const UPI_ALERT = { ref: '616612340001', channel: 'upi' };

  it.each([
    ['posted 1 day before', {}, { date: '2026-06-14' }, 'duplicate'],
    ['posted 2 days before', {}, { date: '2026-06-13' }, 'new'],
    ['posted 4 days after', {}, { date: '2026-06-19' }, 'duplicate'],
    ['posted 5 days after', {}, { date: '2026-06-20' }, 'new'],
    ['at another merchant', {}, { description: 'MEDPLUS PUNE' }, 'new'],
    [
      'billed under a parent brand',
      { merchant: 'GOOGLE PLAY' },
      { description: 'GOOGLE *YOUTUBE' },
      'duplicate',
    ],
    ['₹10 higher away from a pump', {}, { amount: 460_00 }, 'new'],
    [
      'with the same reference',
      UPI_ALERT,
      { description: 'UPI/616612340001/IRA', date: '2026-06-25' },
      'duplicate',
    ],
    [
      'with another UPI reference',
      UPI_ALERT,
      { description: 'UPI/P2M/616612340002/SWIGGY' },
      'new',
    ],
    ["with the bank's own reference", UPI_ALERT, { ref: '998877665544' }, 'duplicate'],
    [
      'that words an ATM differently',
      { merchant: 'MG ROAD', channel: 'atm' },
      { description: 'NWD-512345XXXXXX5566-PUNE' },
      'duplicate',
    ],
  ])('%s', async (_name, alert, row, expected) => {
    const ledger = await createTestLedger();
    await ledger.recordAlerts(buildAlert(alert));

    expect((await ledger.importRows([buildRow(row)])).results).toEqual([expected]);
  });

  it('match one to one, nearest date first', async () => {
    const ledger = await createTestLedger();
    await ledger.recordAlerts(buildAlert());

    const { results } = await ledger.importRows([buildRow({ date: '2026-06-14' }), buildRow()]);

    expect(results).toEqual(['new', 'duplicate']);
  });

  it('match when the row came first', async () => {
    const ledger = await createTestLedger();
    await ledger.importRows([{ ...buildFuelRow(1517_70), date: '2026-06-17' }]);

    await ledger.recordAlerts(FUEL_ALERT);

    expect(await ledger.listTransactions()).toMatchObject([
      { date: '2026-06-15', amount: 1517_70 },
    ]);
  });

  it.each([15_00, 17_70, 10_00, 11_80])(
    'match with a fuel surcharge of %i paise',
    async (surcharge) => {
      const ledger = await createTestLedger();
      await ledger.recordAlerts(FUEL_ALERT);

      await ledger.importRows([buildFuelRow(1500_00 + surcharge)]);

      expect(await ledger.listTransactions()).toMatchObject([
        { amount: 1500_00 + surcharge, includedSurcharge: surcharge },
      ]);
    },
  );

  it('give each foreign spend the rupee value that suits its size', async () => {
    const ledger = await createTestLedger();
    await ledger.recordAlerts(buildForeignAlert(5_00), buildForeignAlert(30_00));

    await ledger.importRows(
      [2700_00, 451_00].map((amount) => buildRow({ description: 'FIGMA US', amount })),
    );

    const transactions = await ledger.listTransactions();
    expect(
      Object.fromEntries(transactions.map(({ foreign, amount }) => [foreign?.amount, amount])),
    ).toEqual({ 500: 451_00, 3000: 2700_00 });
  });
});

describe('a plan', () => {
  it('stores the type that the statement gives an account of assumed type', async () => {
    const ledger = await createTestLedger();
    await ledger.recordAlerts(buildAlert({ account: { ...CARD, type: null } }));
    const account = { ...(await ledger.findAccount(CARD)), type: 'card', isTypeAssumed: false };
    const plan = await ledger.runQuery(planStatementRows, {
      account,
      importId: 'import-1',
      rows: [],
    });

    await ledger.database.write((writer) => applyStatementPlan(writer, plan));

    expect(await ledger.listAccounts()).toEqual([account]);
  });

  it('follows overrides', async () => {
    const ledger = await createTestLedger();
    await ledger.recordAlerts(buildAlert());

    await ledger.importRows([buildRow(), buildRow({ amount: 1_00 })], {
      overrides: { 0: 'import', 1: 'skip' },
    });

    expect(await ledger.getSpend()).toBe(900_00);
  });

  it('is made again when an alert arrives between preview and commit', async () => {
    const ledger = await createTestLedger();
    await ledger.recordAlerts(FUEL_ALERT);
    const input = {
      account: await ledger.findAccount(CARD),
      importId: 'import-1',
      rows: [buildRow()],
    };
    const plan = await ledger.runQuery(planStatementRows, input);
    await ledger.recordAlerts(buildAlert());

    const outcomes = await ledger.database.write((writer) => applyStatementPlan(writer, plan));

    expect(outcomes).toMatchObject([{ result: 'duplicate' }]);
  });

  it('can be cancelled', async () => {
    const ledger = await createTestLedger();
    const controller = new AbortController();
    const input = {
      account: createAccount(CARD, 0),
      importId: 'import-1',
      rows: Array(2000).fill(buildRow()),
    };

    const planning = ledger.runQuery(planStatementRows, input, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(planning).rejects.toThrow(/abort/i);
  });
});

describe('equal payments on successive days', () => {
  const listDates = (firstDate) => range(7).map((index) => addDays(firstDate, index));

  it.each(['2026-06-02', '2026-06-03', '2026-06-04', '2026-06-05'])(
    'from 2026-06-01 all match rows posted from %s',
    async (firstPostingDate) => {
      const ledger = await createTestLedger();
      await ledger.recordBatch(
        listDates('2026-06-01').map((date) => buildAlert({ at: `${date} 10:00` })),
      );

      await ledger.importRows(listDates(firstPostingDate).map((date) => buildRow({ date })));

      expect(await ledger.listTransactions()).toHaveLength(7);
    },
  );

  it.each([
    ['reference', (date) => ({ ref: `6166${date.replaceAll('-', '')}` })],
    ['balance', (date) => ({ balance: 9000_00 - Number(date.slice(-2)) * 450_00 })],
  ])('keep the rows that share their %s', async (_name, getFields) => {
    const ledger = await createTestLedger();
    await ledger.recordBatch(
      listDates('2026-06-01').map((date) =>
        buildAlert({ account: BANK, at: `${date} 10:00`, ...getFields(date) }),
      ),
    );
    const rows = listDates('2026-06-02').map((date) => buildRow({ date, ...getFields(date) }));

    await ledger.importRows(rows, { hint: BANK });

    expect(await ledger.listTransactions()).toHaveLength(8);
  });
});

describe('undoing an import', () => {
  it('does not let the next import bring a deleted transaction back', async () => {
    const ledger = await createTestLedger();
    const rows = [buildRow(), buildRow({ amount: 99_00 })];
    const { undoImport } = await ledger.importRows(rows);
    await deleteTransactions(ledger.context, [(await ledger.listTransactions())[0].id]);
    await undoImport();

    await ledger.importRows(rows);

    expect(await ledger.getSpend()).toBe(99_00);
  });

  it('removes what it created and restores what it filled in', async () => {
    const ledger = await createTestLedger();
    await ledger.recordAlerts(FUEL_ALERT, buildAlert({ merchant: null }), buildForeignAlert(30_00));
    const expected = await ledger.listTransactions();
    const rows = [
      buildFuelRow(1517_70),
      buildRow(),
      buildRow({ description: 'FIGMA', amount: 2700_00 }),
      buildRow({ amount: 1_00 }),
    ];
    const { undoImport } = await ledger.importRows(rows);

    await undoImport();

    expect(await ledger.listTransactions()).toEqual(expected);
  });

  it('keeps the rows that a later import also holds, until that is undone', async () => {
    const ledger = await createTestLedger();
    const first = await ledger.importRows([buildRow({ amount: 1_00 }), buildRow()]);
    const second = await ledger.importRows([buildRow(), buildRow({ amount: 2_00 })]);

    await first.undoImport();
    expect(await ledger.getSpend()).toBe(452_00);
    await second.undoImport();
    expect(await ledger.getSpend()).toBe(0);
  });

  it('returns a refund to the purchase that it had before', async () => {
    const ledger = await createTestLedger();
    await ledger.recordAlerts(
      buildAlert({ at: '2026-04-20 10:00' }),
      buildAlert({ at: '2026-07-20 10:00', direction: 'credit' }),
    );
    const expected = await ledger.listTransactions();
    const { undoImport } = await ledger.importRows([buildRow()]);

    await undoImport();

    expect(await ledger.listTransactions()).toEqual(expected);
  });

  it('returns the other leg of a transfer to spend', async () => {
    const ledger = await createTestLedger();
    await ledger.recordAlerts(buildAlert({ account: BANK, ref: '616612340001' }));
    const row = buildRow({ direction: 'credit', description: 'UPI/616612340001/IRA' });
    const { undoImport } = await ledger.importRows([row], { hint: SECOND_BANK });
    expect(await ledger.getSpend()).toBe(0);

    await undoImport();

    expect(await ledger.getSpend()).toBe(450_00);
  });

  it('keeps a transaction that an alert has joined since, with its edits', async () => {
    const ledger = await createTestLedger();
    const { undoImport } = await ledger.importRows([buildRow()]);
    const [{ transactionId }] = await ledger.recordAlerts(buildAlert());
    await editTransaction(ledger.context, { transactionId, changes: { note: 'Lunch' } });

    await undoImport();

    expect(await ledger.listTransactions()).toMatchObject([
      { id: transactionId, source: 'sms', note: 'Lunch' },
    ]);
  });
});
