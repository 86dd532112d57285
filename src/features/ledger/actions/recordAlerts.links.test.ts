import { describe, expect, it } from 'vitest';

import {
  BANK,
  buildAlert,
  createTestLedger,
  parseIndianTime,
  SECOND_BANK,
} from '../../../../test/support/createTestLedger';
import { getAccountBalances } from '../queries/getAccountBalances';
import { getTransactionDetail } from '../queries/getTransactionDetail';
import { answerSuggestion } from './answerSuggestion';
import { addAccount } from './manageAccounts';

const REF = '616612340001';
const buildCredit = (overrides) =>
  buildAlert({ direction: 'credit', at: '2026-06-16 10:00', ...overrides });
const buildBankDebit = (overrides) =>
  buildAlert({ account: BANK, merchant: 'IRA MENON', ...overrides });
const CARD_CREDIT = buildCredit({ merchant: null, statedKind: 'cardPayment' });

async function listKinds(...alerts) {
  const ledger = await createTestLedger();
  await ledger.recordAlerts(...alerts);
  return (await ledger.listTransactions()).map(({ kind }) => kind);
}

describe('a card payment', () => {
  it.each(['CRED', 'AXIS BANK', null])('pairs with a bank debit to %s', async (merchant) => {
    expect(await listKinds(buildBankDebit({ merchant }), CARD_CREDIT)).toEqual([
      'cardPayment',
      'cardPayment',
    ]);
  });

  it('pairs when the credit arrives first', async () => {
    expect(await listKinds(CARD_CREDIT, buildBankDebit({ merchant: 'CRED' }))).toEqual([
      'cardPayment',
      'cardPayment',
    ]);
  });

  it('pairs with one debit only', async () => {
    const earlier = buildBankDebit({ merchant: 'CRED', at: '2026-06-13 10:00' });

    expect(await listKinds(earlier, buildBankDebit({ merchant: 'CRED' }), CARD_CREDIT)).toEqual([
      'purchase',
      'cardPayment',
      'cardPayment',
    ]);
  });

  it('pairs with a credit in an unknown wording that shares its reference', async () => {
    const credit = buildCredit({ merchant: 'IRA MENON', ref: REF });

    expect(await listKinds(buildBankDebit({ ref: REF }), credit)).toEqual([
      'cardPayment',
      'cardPayment',
    ]);
  });

  it('does not pair with a debit that was reversed', async () => {
    const reversal = buildCredit({ account: BANK, ref: REF, at: '2026-06-15 10:05' });

    expect(
      await listKinds(buildBankDebit({ merchant: 'CRED', ref: REF }), reversal, CARD_CREDIT),
    ).toEqual(['purchase', 'refund', 'cardPayment']);
  });

  it('does not pair across more than 4 days', async () => {
    expect(
      await listKinds(buildBankDebit({ merchant: 'CRED', at: '2026-06-11 10:00' }), CARD_CREDIT),
    ).toEqual(['purchase', 'cardPayment']);
  });

  it('does not pair with an ATM withdrawal', async () => {
    expect(
      await listKinds(buildBankDebit({ merchant: null, channel: 'atm' }), CARD_CREDIT),
    ).toEqual(['purchase', 'cardPayment']);
  });
});

describe('a transfer', () => {
  it('joins two legs that share a reference', async () => {
    expect(
      await listKinds(
        buildBankDebit({ ref: REF }),
        buildCredit({ account: SECOND_BANK, ref: REF }),
      ),
    ).toEqual(['transfer', 'transfer']);
  });

  it('joins two legs when one names the other account', async () => {
    expect(
      await listKinds(
        buildBankDebit({}),
        buildCredit({ account: SECOND_BANK, counterpartyDigits: '305' }),
      ),
    ).toEqual(['transfer', 'transfer']);
  });

  it('needs no second leg when the debit names a known account', async () => {
    const earlier = buildAlert({ account: SECOND_BANK, at: '2026-05-01 10:00' });

    expect(await listKinds(earlier, buildBankDebit({ counterpartyDigits: '9012' }))).toEqual([
      'purchase',
      'transfer',
    ]);
  });

  it('moves an ATM withdrawal to the cash account', async () => {
    const ledger = await createTestLedger();
    ledger.phone.setTime(parseIndianTime('2026-06-01 09:00'));
    await addAccount(ledger.context, { type: 'cash', balance: 100_00 });

    await ledger.recordAlerts(buildBankDebit({ channel: 'atm' }));

    expect(await ledger.getSpend()).toBe(0);
    expect((await ledger.runQuery(getAccountBalances))[0].balance.amount).toBe(550_00);
  });
});

describe.each([
  ['cardPayment', CARD_CREDIT],
  ['transfer', buildCredit({ account: SECOND_BANK, merchant: null })],
])('a possible %s', (kind, credit) => {
  async function recordLegs() {
    const ledger = await createTestLedger();
    const [{ transactionId }] = await ledger.recordAlerts(buildBankDebit({}), credit);
    return { ledger, transactionId };
  }

  it('is only suggested', async () => {
    const { ledger, transactionId } = await recordLegs();

    expect(await ledger.runQuery(getTransactionDetail, transactionId)).toMatchObject({
      transaction: { kind: 'purchase' },
      suggestion: { kind },
    });
  });

  it('links both legs when accepted', async () => {
    const { ledger, transactionId } = await recordLegs();

    await answerSuggestion(ledger.context, { transactionId, isAccepted: true });

    const [debit, otherLeg] = await ledger.listTransactions();
    expect(debit).toMatchObject({ kind, linkedId: otherLeg.id, suggestedLinkId: null });
    expect(otherLeg).toMatchObject({ kind, linkedId: debit.id, suggestedLinkId: null });
  });

  it('is not suggested again after a rejection', async () => {
    const { ledger, transactionId } = await recordLegs();

    await answerSuggestion(ledger.context, { transactionId, isAccepted: false });
    await ledger.recordAlerts(buildBankDebit({ wording: 'b' }));

    expect(await ledger.listTransactions()).toMatchObject([
      { suggestedLinkId: null },
      { suggestedLinkId: null },
    ]);
  });
});

describe('a refund', () => {
  it('subtracts in the month in which it arrives', async () => {
    const ledger = await createTestLedger();

    await ledger.recordAlerts(
      buildAlert(),
      buildCredit({ amount: 200_00, at: '2026-07-20 10:00' }),
    );

    expect([await ledger.getSpend('2026-06'), await ledger.getSpend('2026-07')]).toEqual([
      450_00, -200_00,
    ]);
  });

  it('links to the latest debit of at least its amount at the merchant', async () => {
    const ledger = await createTestLedger();

    const outcomes = await ledger.recordAlerts(
      buildAlert({ amount: 900_00, at: '2026-04-01 10:00' }),
      buildAlert({ amount: 800_00, at: '2026-05-01 10:00' }),
      buildAlert({ amount: 100_00 }),
      buildCredit({}),
    );

    expect((await ledger.listTransactions())[3].linkedId).toBe(outcomes[1].transactionId);
  });

  it('takes the merchant and category of the debit with its reference', async () => {
    const ledger = await createTestLedger();

    await ledger.recordAlerts(
      buildAlert({ account: BANK, ref: REF, at: '2026-05-01 10:00' }),
      buildCredit({ account: BANK, ref: REF, merchant: null, amount: 50_00 }),
    );

    expect((await ledger.listTransactions())[1]).toMatchObject({
      kind: 'refund',
      merchant: 'Swiggy',
      category: 'dining',
    });
  });

  it('links when it arrives before its debit', async () => {
    expect(
      await listKinds(buildCredit({ account: BANK, ref: REF }), buildBankDebit({ ref: REF })),
    ).toEqual(['purchase', 'refund']);
  });

  it('takes the kind of a debit that was not spend', async () => {
    const reversal = buildCredit({ account: BANK, ref: REF, merchant: null, statedKind: 'refund' });

    expect(await listKinds(buildBankDebit({ merchant: 'ZERODHA', ref: REF }), reversal)).toEqual([
      'investment',
      'investment',
    ]);
  });

  it.each([
    ['SWIGGY', 'refund'],
    ['IRA MENON', 'income'],
  ])('treats a plain bank credit from %s after a payment as %s', async (merchant, kind) => {
    expect(
      await listKinds(buildBankDebit({ merchant }), buildCredit({ account: BANK, merchant })),
    ).toEqual(['purchase', kind]);
  });
});
