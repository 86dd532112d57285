import {
  applyStatementPlan,
  planStatementRows,
} from '../../src/features/ledger/actions/importRows';
import { recordAlerts } from '../../src/features/ledger/actions/recordAlerts';
import { undoImportRows } from '../../src/features/ledger/actions/undoImportRows';
import { getBalance } from '../../src/features/ledger/queries/getBalance';
import { getSpendSummary } from '../../src/features/ledger/queries/getSpendSummary';
import { listAccounts } from '../../src/features/ledger/queries/listAccounts';
import { createAccount } from '../../src/features/ledger/rules/createAccount';
import { findFittingAccounts } from '../../src/features/ledger/rules/findFittingAccounts';
import { getMonthRange } from '../../src/model/dates';
import { computeDigest, createId } from '../../src/model/identifiers';
import { createTestApp } from './createTestApp';

export const CARD = { issuerId: 'axis', type: 'card', digits: '4821', isDebitCard: false };
export const BANK = { issuerId: 'hdfc', type: 'bank', digits: '7305', isDebitCard: false };
export const SECOND_BANK = { issuerId: 'sbi', type: 'bank', digits: '9012', isDebitCard: false };

/** `dateTime` is "2026-06-15 10:00", in India. */
export function parseIndianTime(dateTime: string) {
  return Date.parse(`${dateTime.replace(' ', 'T')}+05:30`);
}

/** Alerts with equal fields have the same text, unless `wording` differs. */
export function captureAlert({ at = '2026-06-15 10:00', wording = '', ...alert }) {
  const digest = computeDigest(wording + JSON.stringify(alert));
  return { alert, sender: 'TESTBK', digest, receivedAt: parseIndianTime(at) };
}

/** A captured alert for a card purchase of ₹450 at Swiggy. */
export function buildAlert(overrides = {}) {
  return captureAlert({
    kind: 'transaction',
    account: CARD,
    direction: 'debit',
    amount: 450_00,
    foreign: null,
    merchant: 'SWIGGY',
    consumerNo: null,
    counterpartyDigits: null,
    ref: null,
    balance: null,
    availableLimit: null,
    statedDate: null,
    statedTime: null,
    statedKind: null,
    chargeType: null,
    channel: null,
    ...overrides,
  });
}

/** The statement row of the purchase that `buildAlert` announces. */
export function buildRow(overrides = {}) {
  return {
    date: '2026-06-15',
    direction: 'debit',
    amount: 450_00,
    description: 'SWIGGY PUNE IN',
    ...overrides,
  };
}

/** A test app with shortcuts that feed the ledger parsed alerts and rows, and read it back. */
export async function createTestLedger() {
  const app = await createTestApp({ startTime: parseIndianTime('2026-06-30 18:00') });
  const { database, context, phone, runQuery } = app;
  const findAccount = async (hint) => findFittingAccounts(await runQuery(listAccounts), hint)[0];
  const recordBatch = (alerts, status = 'pending') =>
    database.write((writer) => recordAlerts(writer, alerts, { status }));

  return {
    database,
    context,
    phone,
    runQuery,
    findAccount,
    recordBatch,
    /** Records each alert in a write of its own, as live alerts are. */
    async recordAlerts(...alerts) {
      const outcomes = [];
      for (const alert of alerts) outcomes.push(...(await recordBatch([alert])));
      return outcomes;
    },
    async importRows(rows, { hint = CARD, overrides = {} } = {}) {
      const stored = await findAccount(hint);
      const account = stored
        ? { ...stored, type: hint.type, isTypeAssumed: false }
        : createAccount(hint, 0);
      const importId = createId();
      const plan = await runQuery(planStatementRows, { account, importId, rows, overrides });
      const outcomes = await database.write((writer) => applyStatementPlan(writer, plan));
      return {
        results: outcomes.map(({ result }) => result),
        undoImport: () =>
          database.write((writer) => undoImportRows(writer, { importId, accountId: account.id })),
      };
    },
    /** Oldest first, discarded ones included. */
    listTransactions: () =>
      database.read((reader) => reader.selectRecords('transactions', 'ORDER BY occurredAt, id')),
    listNotices: () => database.read((reader) => reader.findRecords('notices')),
    listAccounts: () => runQuery(listAccounts),
    getSpend: async (month = '2026-06') =>
      (await runQuery(getSpendSummary, getMonthRange(month))).total,
    getBalance: async (hint = BANK) =>
      (await runQuery(getBalance, await findAccount(hint)))?.amount ?? null,
  };
}
