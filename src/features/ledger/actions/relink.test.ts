import { describe, expect, it } from 'vitest';

import {
  BANK,
  buildAlert,
  buildRow,
  createTestLedger,
  SECOND_BANK,
} from '../../../../test/support/createTestLedger';
import { discardTransactions, restoreTransactions } from './reviewTransactions';

const buildBankDebit = (overrides) => buildAlert({ account: BANK, merchant: null, ...overrides });
const buildCreditRow = (overrides) => buildRow({ direction: 'credit', ...overrides });
const UNNAMED_DEBIT = buildBankDebit({ at: '2026-06-13 10:00' });
const CARD_CREDIT = buildAlert({
  direction: 'credit',
  merchant: null,
  statedKind: 'cardPayment',
  at: '2026-06-14 10:00',
});

async function listKinds(ledger) {
  return (await ledger.listTransactions()).map(({ kind }) => kind);
}

describe('an unnamed debit that was paired with a card credit', () => {
  it('is spend again when a debit that states the payment arrives', async () => {
    const ledger = await createTestLedger();

    await ledger.recordAlerts(
      UNNAMED_DEBIT,
      CARD_CREDIT,
      buildBankDebit({ statedKind: 'cardPayment' }),
    );

    expect(await listKinds(ledger)).toEqual(['purchase', 'cardPayment', 'cardPayment']);
  });

  it('stays paired when the stated payment names another card', async () => {
    const ledger = await createTestLedger();
    const otherPayment = buildBankDebit({ statedKind: 'cardPayment', counterpartyDigits: '1190' });

    await ledger.recordAlerts(UNNAMED_DEBIT, CARD_CREDIT, otherPayment);

    expect(await ledger.getSpend()).toBe(0);
  });

  it('is spend again when its row names a shop', async () => {
    const ledger = await createTestLedger();
    await ledger.recordAlerts(UNNAMED_DEBIT, CARD_CREDIT);

    await ledger.importRows([buildRow()], { hint: BANK });

    expect(await listKinds(ledger)).toEqual(['purchase', 'cardPayment']);
  });

  it('is spend while the credit is discarded', async () => {
    const ledger = await createTestLedger();
    const [, { transactionId }] = await ledger.recordAlerts(UNNAMED_DEBIT, CARD_CREDIT);

    await discardTransactions(ledger.context, [transactionId]);
    expect(await ledger.getSpend()).toBe(450_00);
    await restoreTransactions(ledger.context, [transactionId]);
    expect(await ledger.getSpend()).toBe(0);
  });

  it('releases the credit to another debit when it is discarded', async () => {
    const ledger = await createTestLedger();
    const [{ transactionId }] = await ledger.recordAlerts(
      UNNAMED_DEBIT,
      CARD_CREDIT,
      buildBankDebit({ merchant: 'CRED' }),
    );

    await discardTransactions(ledger.context, [transactionId]);

    expect(await ledger.getSpend()).toBe(0);
  });
});

describe('a refund that is recorded before its purchase', () => {
  it('links to the latest purchase of an older statement', async () => {
    const ledger = await createTestLedger();
    await ledger.importRows([buildCreditRow({ date: '2026-08-20', amount: 100_00 })], {
      hint: BANK,
    });

    await ledger.importRows([buildRow({ date: '2026-06-01' }), buildRow()], { hint: BANK });

    const [, purchase, refund] = await ledger.listTransactions();
    expect(refund).toMatchObject({ kind: 'refund', category: 'dining', linkedId: purchase.id });
  });

  it('takes the kind of a debit that was not spend', async () => {
    const ledger = await createTestLedger();
    const reversal = buildBankDebit({
      direction: 'credit',
      statedKind: 'refund',
      at: '2026-06-16 10:00',
    });

    await ledger.recordAlerts(reversal, buildBankDebit({ merchant: 'ZERODHA' }));

    expect(await listKinds(ledger)).toEqual(['investment', 'investment']);
  });

  it('stays with its own debit when the payment is retried', async () => {
    const ledger = await createTestLedger();

    const [{ transactionId }] = await ledger.recordAlerts(
      buildAlert(),
      buildAlert({ direction: 'credit', at: '2026-06-15 10:01' }),
      buildAlert({ at: '2026-06-15 11:00' }),
    );

    expect((await ledger.listTransactions())[1].linkedId).toBe(transactionId);
  });

  it('does not pair with a card payment of its amount', async () => {
    const ledger = await createTestLedger();
    await ledger.recordAlerts(buildBankDebit({ statedKind: 'cardPayment' }));

    await ledger.importRows([buildCreditRow()]);

    expect(await listKinds(ledger)).toEqual(['cardPayment', 'refund']);
  });
});

it.each([
  ['NEFT-XXXXXXX9012-IRA MENON', 0],
  ['FUNDS TRANSFER DR-30411229012-IRA MENON', 0],
  ['UPI-IRA MENON-9800009012@YBL', 450_00],
])(
  'counts the row %s beside an equal credit as %i paise of spend',
  async (description, expected) => {
    const ledger = await createTestLedger();
    await ledger.importRows([buildRow({ description })], { hint: BANK });

    await ledger.importRows([buildCreditRow({ description: 'IRA MENON' })], { hint: SECOND_BANK });

    expect(await ledger.getSpend()).toBe(expected);
  },
);

it('does not read the debit card in a row as the destination of a transfer', async () => {
  const ledger = await createTestLedger();
  await ledger.recordAlerts(
    buildAlert({ account: { ...BANK, digits: '5566', isDebitCard: true } }),
  );

  await ledger.importRows(
    [buildRow({ description: 'POS 512345XXXXXX5566 MEDPLUS', amount: 1_00 })],
    {
      hint: { ...BANK, issuerId: null },
    },
  );

  expect(await listKinds(ledger)).toEqual(['purchase', 'purchase']);
});

it('gives a debit that is worded as a reversal the kind of the equal credit before it', async () => {
  const ledger = await createTestLedger();
  const rows = [
    buildCreditRow({ description: 'SALARY JUN' }),
    buildRow({ description: 'REVERSAL SALARY JUN' }),
  ];

  await ledger.importRows(rows, { hint: BANK });

  expect(await listKinds(ledger)).toEqual(['income', 'income']);
});
