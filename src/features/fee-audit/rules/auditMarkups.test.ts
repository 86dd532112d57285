import { expect, it } from 'vitest';

import { createAuditFixture } from '../../../../test/support/createAuditFixture';
import { decideFlag } from '../actions/decideFlag';

const PURCHASE = '2026-03-05,FJORD STREAM OSLO,4000.00,';
const MARKUP = '2026-03-07,DCC MARKUP,70.00,';

it('claims the billed markup with its GST, and links its purchase', async () => {
  const card = await createAuditFixture();
  await card.importLines(PURCHASE, '2026-03-06,CORNER BAKERY,4100.00,', MARKUP);
  expect(await card.listFlags()).toMatchObject([
    { kind: 'dccMarkup', outcome: 'query', total: 82_60, purchase: { amount: 4000_00 } },
  ]);
});

it('names no purchase when two merchants fit', async () => {
  const card = await createAuditFixture();
  await card.importLines(PURCHASE, '2026-03-06,CORNER BAKERY,7000.00,', MARKUP);
  expect(await card.listFlags()).toMatchObject([{ total: 82_60, purchase: null }]);
});

it.each([
  [1, 'owed'],
  [1.75, 'query'],
])('a stated 1.75%% against a card rate of %d is %s', async (dccMarkupPercent, outcome) => {
  const card = await createAuditFixture({ dccMarkupPercent });
  await card.importLines(PURCHASE, '2026-03-07,1.75% on all DCC Transaction,70.00,');
  expect(await card.listFlags()).toMatchObject([{ outcome }]);
});

it.each([
  [[], 47_20],
  [[MARKUP], 82_60],
])('a purchase marked as DCC, with markup rows %j, claims %i once', async (markupLines, total) => {
  const card = await createAuditFixture();
  await card.importLines('2026-03-05,FJORD STREAM DCC TRANSACTION,4000.00,', ...markupLines);
  expect(await card.listFlags()).toMatchObject([{ total }]);
});

it('lists a forex markup as a disclosed cost', async () => {
  const card = await createAuditFixture();
  await card.importLines('2026-03-07,FOREIGN CURRENCY TRANSACTION FEE,140.00,');
  expect(await card.listFlags()).toMatchObject([{ kind: 'forexMarkup', outcome: 'disclosed' }]);
});

it('is resolved by a reversal of the markup and its GST', async () => {
  const card = await createAuditFixture();
  await card.importLines(
    MARKUP,
    '2026-04-01,DCC MARKUP REVERSAL,,70.00',
    '2026-04-01,GST REVERSAL,,12.60',
  );
  expect(await card.listFlags()).toMatchObject([{ status: 'resolved', total: 82_60 }]);
});

it('claims the rest after a part reversal', async () => {
  const card = await createAuditFixture();
  await card.importLines(MARKUP, '2026-04-01,DCC MARKUP REVERSAL,,30.00');
  expect(await card.listFlags()).toMatchObject([{ status: 'open', total: 47_20 }]);
});

it('is not resolved by a refund of the same amount from a shop', async () => {
  const card = await createAuditFixture();
  await card.importLines(MARKUP, '2026-04-01,REFUND CORNER BAKERY,,70.00');
  expect(await card.listFlags()).toMatchObject([{ status: 'open' }]);
});

it('gives a reversal to the equal markup for which an email was sent', async () => {
  const card = await createAuditFixture();
  await card.importLines(MARKUP, '2026-04-07,DCC MARKUP,70.00,');
  const [, older] = await card.listFlags();
  await decideFlag(card.app.context, { id: older!.id, status: 'sent', sentOn: '2026-03-20' });
  await card.importLines('2026-04-15,DCC MARKUP REVERSAL,,82.60');
  expect(await card.listFlags()).toMatchObject([{ status: 'open' }, { status: 'resolved' }]);
});

it('ignores a discarded markup', async () => {
  const card = await createAuditFixture();
  await card.addPurchase('2026-03-07', 70_00, {
    kind: 'fee',
    chargeType: 'dccMarkup',
    status: 'discarded',
  });
  expect(await card.listFlags()).toEqual([]);
});
