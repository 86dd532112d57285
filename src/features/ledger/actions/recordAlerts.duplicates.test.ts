import { describe, expect, it } from 'vitest';

import { buildAlert, CARD, createTestLedger } from '../../../../test/support/createTestLedger';
import { editTransaction } from './editTransactions';
import { discardTransactions } from './reviewTransactions';
import { splitTransaction } from './splitTransaction';

const REF = '616612340001';
const OTHER_REF = '616612340002';
const USD_20 = { amount: null, foreign: { currency: 'USD', amount: 20_00 } };

describe('two alerts of one amount', () => {
  it.each([
    ['share a reference', { ref: REF }, { ref: REF, merchant: 'ZOMATO', at: '2026-06-17 10:00' }],
    ['have the same text within 30 minutes', {}, { at: '2026-06-15 10:30' }],
    [
      'have the same text with a time',
      { statedTime: '09:59' },
      { statedTime: '09:59', at: '2026-06-15 20:00' },
    ],
    [
      'have the same text with a limit',
      { availableLimit: 9000_00 },
      { availableLimit: 9000_00, at: '2026-06-16 20:00' },
    ],
    [
      'state one date in two wordings',
      { statedDate: '2026-06-15' },
      { statedDate: '2026-06-15', wording: 'b', at: '2026-06-17 10:00' },
    ],
    ['come in two wordings within 24 hours', {}, { wording: 'b', at: '2026-06-16 09:00' }],
    [
      'spell one merchant in two ways',
      { merchant: 'BUNDL TECHNOLOGIES' },
      { at: '2026-06-15 10:05' },
    ],
    ['state one foreign amount', USD_20, { ...USD_20, wording: 'b' }],
  ])('are one payment when they %s', async (_name, first, second) => {
    const ledger = await createTestLedger();

    const outcomes = await ledger.recordAlerts(buildAlert(first), buildAlert(second));

    expect(outcomes[1]).toEqual({ result: 'merged', transactionId: outcomes[0].transactionId });
    expect(await ledger.listTransactions()).toHaveLength(1);
  });

  it.each([
    ['the references differ', { ref: REF }, { ref: OTHER_REF }],
    ['the limits differ', { availableLimit: 9000_00 }, { availableLimit: 8550_00 }],
    ['the balances differ', { balance: 9000_00 }, { balance: 8550_00 }],
    ['the dates differ', { statedDate: '2026-06-14' }, { statedDate: '2026-06-15' }],
    ['the seconds differ', { statedTime: '09:59:01' }, { statedTime: '09:59:40' }],
    ['the merchants differ', {}, { merchant: 'ZOMATO' }],
    ['the directions differ', { ref: REF }, { ref: REF, direction: 'credit' }],
    ['the issuers differ', {}, { account: { ...CARD, issuerId: 'icici' } }],
    ['the currencies differ', USD_20, { ...USD_20, foreign: { currency: 'EUR', amount: 20_00 } }],
    ['a bare text repeats after 30 minutes', {}, { at: '2026-06-15 10:31' }],
    ['undated wordings are over 24 hours apart', {}, { wording: 'b', at: '2026-06-16 10:01' }],
    ['one reference is 4 days apart', { ref: REF }, { ref: REF, at: '2026-06-19 10:00' }],
  ])('are two payments when %s', async (_name, first, second) => {
    const ledger = await createTestLedger();

    await ledger.recordAlerts(buildAlert(first), buildAlert(second));

    expect(await ledger.listTransactions()).toHaveLength(2);
  });
});

it('keeps two payments apart when each is announced in two wordings', async () => {
  const ledger = await createTestLedger();

  const outcomes = await ledger.recordAlerts(
    buildAlert(),
    buildAlert({ wording: 'b' }),
    buildAlert({ at: '2026-06-15 15:00' }),
    buildAlert({ at: '2026-06-15 15:00', wording: 'b' }),
  );

  expect(outcomes.map(({ result }) => result)).toEqual(['created', 'merged', 'created', 'merged']);
});

it('fills in what the first alert left out', async () => {
  const ledger = await createTestLedger();

  await ledger.recordAlerts(buildAlert({ merchant: null }), buildAlert({ ref: REF }));

  expect(await ledger.listTransactions()).toMatchObject([
    { merchant: 'Swiggy', category: 'dining', ref: REF },
  ]);
});

it('keeps the edits of a transaction that a later alert joins', async () => {
  const ledger = await createTestLedger();
  const [{ transactionId }] = await ledger.recordAlerts(buildAlert());
  const changes = {
    amount: 225_00,
    date: '2026-03-01',
    merchant: 'Team lunch',
    category: 'travel',
  };
  await editTransaction(ledger.context, { transactionId, changes });

  await ledger.recordAlerts(buildAlert({ ref: REF }));

  expect(await ledger.listTransactions()).toMatchObject([{ ...changes, ref: REF }]);
});

it('keeps a transaction discarded when a later alert joins it', async () => {
  const ledger = await createTestLedger();
  const [{ transactionId }] = await ledger.recordAlerts(buildAlert());
  await discardTransactions(ledger.context, [transactionId]);

  await ledger.recordAlerts(buildAlert({ wording: 'b' }));

  expect(await ledger.listTransactions()).toMatchObject([{ status: 'discarded' }]);
});

it.each([
  ['a discard', (context, { id }) => discardTransactions(context, [id])],
  [
    'an edit',
    (context, { id }) =>
      editTransaction(context, {
        transactionId: id,
        changes: { amount: 1_00, date: '2025-01-01' },
      }),
  ],
  [
    'a split of the first source',
    (context, { id, sources }) =>
      splitTransaction(context, { transactionId: id, sourceId: sources[0].id }),
  ],
  [
    'a split of the second source',
    (context, { id, sources }) =>
      splitTransaction(context, { transactionId: id, sourceId: sources[1].id }),
  ],
])('changes nothing for identical messages after %s', async (_name, changeTransaction) => {
  const ledger = await createTestLedger();
  const alerts = [buildAlert(), buildAlert({ wording: 'b' })];
  await ledger.recordAlerts(...alerts);
  await changeTransaction(ledger.context, (await ledger.listTransactions())[0]);
  const expected = await ledger.listTransactions();

  const outcomes = await ledger.recordAlerts(...alerts);

  expect(outcomes.map(({ result }) => result)).toEqual(['duplicate', 'duplicate']);
  expect(await ledger.listTransactions()).toEqual(expected);
});

it('recognises a message that an earlier version of the reader parsed differently', async () => {
  const ledger = await createTestLedger();
  const captured = buildAlert();

  const outcomes = await ledger.recordAlerts(captured, {
    ...captured,
    alert: { ...captured.alert, amount: 45_00 },
  });

  expect(outcomes.map(({ result }) => result)).toEqual(['created', 'duplicate']);
});
