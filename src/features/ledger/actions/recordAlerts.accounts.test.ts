import { describe, expect, it } from 'vitest';

import {
  BANK,
  buildAlert,
  buildRow,
  captureAlert,
  CARD,
  createTestLedger,
} from '../../../../test/support/createTestLedger';
import { chooseAccount } from './chooseAccount';
import { editTransaction } from './editTransactions';
import { updateAccount } from './manageAccounts';

const DEBIT_CARD = { ...BANK, digits: '5566', isDebitCard: true };
const SECOND_CARD = { ...CARD, digits: '9921' };

/** One alert of a different amount for each hint, a minute apart. */
function buildAlerts(...hints) {
  return hints.map((account, index) =>
    buildAlert({ account, amount: (index + 1) * 100_00, at: `2026-06-15 10:0${index}` }),
  );
}

describe('the account of a transaction alert', () => {
  it.each([
    ['a shorter mask', [CARD, { ...CARD, digits: '21' }], { digits: ['4821'] }],
    ['a longer mask', [{ ...CARD, digits: '821' }, CARD], { digits: ['4821'], name: 'Axis 4821' }],
    ['no digits', [CARD, { ...CARD, digits: null }], { digits: ['4821'] }],
    [
      'the first digits',
      [{ ...CARD, digits: null }, CARD],
      { digits: ['4821'], name: 'Axis 4821' },
    ],
    ['no issuer', [CARD, { ...CARD, issuerId: 'unknown' }], { issuerId: 'axis' }],
    ['no type', [CARD, { ...CARD, type: null }], { type: 'card' }],
    ['the first stated type', [{ ...CARD, type: null }, CARD], { type: 'card' }],
    ['a debit card', [BANK, DEBIT_CARD], { digits: ['7305', '5566'] }],
    [
      'the number behind a debit card',
      [DEBIT_CARD, BANK],
      { digits: ['7305', '5566'], name: 'HDFC 7305' },
    ],
  ])('is the existing one for an alert with %s', async (_name, hints, expected) => {
    const ledger = await createTestLedger();

    await ledger.recordAlerts(...buildAlerts(...hints));

    expect(await ledger.listAccounts()).toMatchObject([expected]);
  });

  it.each([
    ['digits', SECOND_CARD],
    ['issuer', { ...CARD, issuerId: 'icici' }],
    ['type', { ...CARD, type: 'bank' }],
  ])('is a new one when it differs in its %s', async (_name, hint) => {
    const ledger = await createTestLedger();

    await ledger.recordAlerts(...buildAlerts(CARD, hint));

    expect(await ledger.listAccounts()).toHaveLength(2);
  });

  it('is the one that a statement created without an issuer', async () => {
    const ledger = await createTestLedger();
    await ledger.importRows([buildRow()], { hint: { ...CARD, issuerId: null } });

    await ledger.recordAlerts(buildAlert());

    expect(await ledger.listAccounts()).toMatchObject([{ issuerId: 'axis', name: 'Axis 4821' }]);
  });

  it('keeps the name that the user gave it', async () => {
    const ledger = await createTestLedger();
    await ledger.recordAlerts(buildAlert({ account: DEBIT_CARD }));
    await updateAccount(ledger.context, {
      accountId: (await ledger.findAccount(DEBIT_CARD)).id,
      name: 'Salary',
    });

    await ledger.recordAlerts(buildAlert({ account: BANK, amount: 10_00 }));

    expect(await ledger.listAccounts()).toMatchObject([{ name: 'Salary' }]);
  });
});

describe('an alert that fits several accounts', () => {
  it('waits for review even in a scan', async () => {
    const ledger = await createTestLedger();

    await ledger.recordBatch(buildAlerts(CARD, SECOND_CARD, { ...CARD, digits: '21' }), 'saved');

    const accountCandidates = (await ledger.listAccounts()).map(({ id }) => id);
    expect((await ledger.listTransactions())[2]).toMatchObject({
      status: 'pending',
      accountCandidates,
    });
  });

  it('is settled by a second alert that gives the digits', async () => {
    const ledger = await createTestLedger();
    await ledger.recordAlerts(...buildAlerts(CARD, SECOND_CARD, { ...CARD, digits: null }));

    await ledger.recordAlerts(buildAlert({ account: SECOND_CARD, amount: 300_00 }));

    const { id } = await ledger.findAccount(SECOND_CARD);
    expect((await ledger.listTransactions()).slice(2)).toMatchObject([
      { accountId: id, accountCandidates: [] },
    ]);
  });

  it('settles every transaction of a debit card with one choice', async () => {
    const ledger = await createTestLedger();
    const secondAccount = { ...BANK, digits: '1188' };
    const outcomes = await ledger.recordAlerts(
      ...buildAlerts(BANK, secondAccount, DEBIT_CARD, DEBIT_CARD),
    );
    const { id: accountId } = await ledger.findAccount(secondAccount);

    await chooseAccount(ledger.context, { transactionId: outcomes[2].transactionId, accountId });
    await ledger.recordAlerts(buildAlert({ account: DEBIT_CARD, at: '2026-06-16 10:00' }));

    const settled = { accountId, accountCandidates: [] };
    expect((await ledger.listTransactions()).slice(2)).toMatchObject([settled, settled, settled]);
  });
});

describe('a notice', () => {
  const balance = captureAlert({
    kind: 'balance',
    account: BANK,
    balance: 5000_00,
    availableLimit: null,
    statedDate: null,
    at: '2026-06-15 07:00',
  });
  const mandate = captureAlert({
    kind: 'mandate',
    account: BANK,
    merchant: 'NETFLIX',
    amount: 649_00,
    dueDate: null,
  });
  const captureStatement = (account) =>
    captureAlert({
      kind: 'statement',
      account,
      isReminder: false,
      statementDate: null,
      dueDate: '2026-07-05',
      totalDue: 900_00,
      minimumDue: null,
    });

  it('is stored once', async () => {
    const ledger = await createTestLedger();

    const outcomes = await ledger.recordAlerts(mandate, mandate);

    expect(outcomes.map(({ result }) => result)).toEqual(['notice', 'duplicate']);
  });

  it('creates the card of a statement', async () => {
    const ledger = await createTestLedger();

    await ledger.recordAlerts(captureStatement(CARD));

    expect(await ledger.listNotices()).toMatchObject([
      { accountId: (await ledger.findAccount(CARD)).id },
    ]);
  });

  it('creates no account for a mandate or a statement without digits', async () => {
    const ledger = await createTestLedger();

    await ledger.recordAlerts(mandate, captureStatement({ ...CARD, digits: null }));

    expect(await ledger.listAccounts()).toEqual([]);
  });

  it('creates the account of a balance', async () => {
    const ledger = await createTestLedger();

    await ledger.recordAlerts(balance);

    expect(await ledger.getBalance()).toBe(5000_00);
  });

  it('joins its account when that appears later', async () => {
    const ledger = await createTestLedger();

    await ledger.recordAlerts(mandate, buildAlert({ account: BANK }));

    expect(await ledger.listNotices()).toMatchObject([
      { accountId: (await ledger.findAccount(BANK)).id },
    ]);
  });
});

describe('correcting an assumed account type', () => {
  const UNTYPED_CREDIT = buildAlert({
    account: { ...CARD, type: null },
    direction: 'credit',
    merchant: null,
    amount: 7000_00,
    at: '2026-03-02 10:00',
  });

  it.each([
    ['an alert', (ledger) => ledger.recordAlerts(buildAlert())],
    ['a statement', (ledger) => ledger.importRows([buildRow()])],
  ])('by %s derives earlier kinds again', async (_name, correctType) => {
    const ledger = await createTestLedger();
    await ledger.recordAlerts(UNTYPED_CREDIT);

    await correctType(ledger);

    expect((await ledger.listTransactions())[0].kind).toBe('cardPayment');
  });

  it('derives the kinds of the same batch again', async () => {
    const ledger = await createTestLedger();

    await ledger.recordBatch([UNTYPED_CREDIT, buildAlert()]);

    expect((await ledger.listTransactions())[0].kind).toBe('cardPayment');
  });

  it('from card to bank makes an unnamed credit income', async () => {
    const ledger = await createTestLedger();
    const account = { ...CARD, issuerId: 'amex', type: null };
    await ledger.recordAlerts(
      buildAlert({ account, direction: 'credit', merchant: null, at: '2026-03-02 10:00' }),
    );

    await ledger.recordAlerts(buildAlert({ account: { ...account, type: 'bank' } }));

    expect((await ledger.listTransactions())[0].kind).toBe('income');
  });

  it('removes the bank debit that paid the card from spend', async () => {
    const ledger = await createTestLedger();
    const debit = buildAlert({
      account: BANK,
      merchant: null,
      amount: 7000_00,
      at: '2026-03-01 10:00',
    });
    await ledger.recordAlerts(debit, UNTYPED_CREDIT);

    await ledger.recordAlerts(buildAlert());

    expect(await ledger.getSpend('2026-03')).toBe(0);
  });

  it('keeps a kind that the user chose', async () => {
    const ledger = await createTestLedger();
    const [{ transactionId }] = await ledger.recordAlerts(UNTYPED_CREDIT);
    await editTransaction(ledger.context, { transactionId, changes: { kind: 'cashback' } });

    await ledger.recordAlerts(buildAlert());

    expect((await ledger.listTransactions())[0].kind).toBe('cashback');
  });
});
