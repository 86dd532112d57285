import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';

import {
  BANK,
  buildAlert,
  buildRow,
  captureAlert,
  CARD,
  createTestLedger,
  SECOND_BANK,
} from '../../../test/support/createTestLedger';
import { addDays, getMonthRange } from '../../model/dates';
import { getSpendBreakdown } from './queries/getSpendBreakdown';
import { sumSpend } from './rules/spend';

const RUN_COUNT = 15;

// Few distinct values, so that duplicates, refunds and transfers are common.
const dateArbitrary = fc
  .constantFrom(-40, -12, -1, 0, 0, 0, 1, 3, 9)
  .map((offset) => addDays('2026-06-01', offset));
const accountArbitrary = fc.constantFrom(
  CARD,
  BANK,
  SECOND_BANK,
  { ...CARD, digits: '9921' },
  { ...CARD, digits: null },
  { ...CARD, type: null },
  { ...BANK, digits: '5566', isDebitCard: true },
);
const paymentFields = {
  direction: fc.constantFrom('debit', 'debit', 'credit'),
  amount: fc.constantFrom(450_00, 450_00, 1000_00, 1011_80),
  ref: fc.constantFrom(null, null, '616612340001', '616612340002'),
};
const merchantArbitrary = fc.constantFrom('SWIGGY', 'CRED', 'KAVERI FUELS', 'ZERODHA', '');
const arrivalArbitrary = fc
  .tuple(dateArbitrary, fc.constantFrom('00:10', '10:00', '10:20', '23:50'))
  .map((parts) => parts.join(' '));
const transactionArbitrary = fc
  .record({
    ...paymentFields,
    at: arrivalArbitrary,
    account: accountArbitrary,
    merchant: merchantArbitrary,
    statedDate: fc.option(dateArbitrary, { freq: 2 }),
    statedKind: fc.constantFrom(null, null, 'refund'),
  })
  .map(buildAlert);
const noticeArbitrary = fc
  .record({ at: arrivalArbitrary, account: accountArbitrary })
  .map((fields) =>
    captureAlert({
      ...fields,
      kind: 'balance',
      balance: 900_00,
      availableLimit: null,
      statedDate: null,
    }),
  );
const alertsArbitrary = fc.array(
  fc.oneof(
    { arbitrary: transactionArbitrary, weight: 8 },
    { arbitrary: noticeArbitrary, weight: 1 },
  ),
  { minLength: 15, maxLength: 30 },
);
const rowsArbitrary = fc.array(
  fc
    .record({ ...paymentFields, date: dateArbitrary, description: merchantArbitrary })
    .map(buildRow),
  { minLength: 5, maxLength: 15 },
);

/** Everything stored, with each random account id replaced by the account's name. */
async function readState(ledger) {
  const accounts = await ledger.listAccounts();
  const json = JSON.stringify([
    accounts,
    await ledger.listTransactions(),
    await ledger.listNotices(),
  ]);
  return JSON.parse(accounts.reduce((text, { id, name }) => text.replaceAll(id, name), json));
}

function clearLedger({ database }) {
  return database.write(async (writer) => {
    for (const name of ['accounts', 'transactions', 'notices']) {
      await writer.removeRecords(
        name,
        (await writer.selectRecords(name, '')).map(({ id }) => id),
      );
    }
  });
}

/** Runs `checkLedger` on ledgers that each hold one batch of generated alerts. */
async function assertProperty(checkLedger) {
  const ledger = await createTestLedger();
  const property = fc.asyncProperty(alertsArbitrary, rowsArbitrary, async (alerts, rows) => {
    await clearLedger(ledger);
    await ledger.recordBatch(alerts);
    await checkLedger(ledger, { alerts, rows });
  });
  await fc.assert(property, { numRuns: RUN_COUNT, endOnFailure: true });
}

afterEach(() => vi.unstubAllEnvs());

it('changes nothing when the same alerts are recorded again', () =>
  assertProperty(async (ledger, { alerts }) => {
    const expected = await readState(ledger);

    await ledger.recordAlerts(...alerts);

    expect(await readState(ledger)).toEqual(expected);
  }));

it('records a batch as it records the same alerts one at a time', () =>
  assertProperty(async (ledger, { alerts }) => {
    const expected = await readState(ledger);
    await clearLedger(ledger);

    await ledger.recordAlerts(...alerts);

    expect(await readState(ledger)).toEqual(expected);
  }));

it('changes nothing when the same rows are imported again', () =>
  assertProperty(async (ledger, { rows }) => {
    await ledger.importRows(rows);
    const expected = await readState(ledger);

    await ledger.importRows(rows);

    expect(await readState(ledger)).toEqual(expected);
  }));

it('restores every amount and date when an import is undone', () =>
  assertProperty(async (ledger, { rows }) => {
    const expected = (await ledger.listTransactions()).map(({ id, amount, date, sources }) => ({
      id,
      amount,
      date,
      sources,
    }));
    const { undoImport } = await ledger.importRows(rows);

    await undoImport();

    expect(await ledger.listTransactions()).toMatchObject(expected);
  }));

it.each(['category', 'accountId', 'merchant'])(
  "adds the totals by %s up to the month's",
  (dimension) =>
    assertProperty(async (ledger) => {
      const groups = await ledger.runQuery(getSpendBreakdown, getMonthRange('2026-06'), dimension);

      const transactions = (await ledger.listTransactions()).filter(({ date }) =>
        date.startsWith('2026-06'),
      );
      expect(sumBy(groups, ({ amount }) => amount)).toBe(sumSpend(transactions));
      expect(await ledger.getSpend('2026-06')).toBe(sumSpend(transactions));
    }),
);

it.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'records the same ledger in the time zone %s',
  (timeZone) =>
    assertProperty(async (ledger, { alerts }) => {
      const expected = await readState(ledger);
      await clearLedger(ledger);

      vi.stubEnv('TZ', timeZone);
      await ledger.recordBatch(alerts);
      vi.unstubAllEnvs();

      expect(await readState(ledger)).toEqual(expected);
    }),
);
