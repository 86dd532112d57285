import { expect, it } from 'vitest';

import { CLOSING_LINE, createAuditFixture } from '../../../../test/support/createAuditFixture';

const TERMS = { annualFee: 1500_00, anniversary: '2022-03-18', waiverSpendTarget: 2_00_000_00 };
const UNNAMED = { merchant: '', category: 'other' };
const FEE = '2026-03-20,RENEWAL MEMBERSHIP FEE,1500.00,';

it.each([
  ['in the anniversary month', {}, { outcome: 'disclosed', status: 'open' }],
  ['in another month', { anniversary: '2022-11-18' }, { outcome: 'query', status: 'open' }],
  ['on a lifetime free card', { isLifetimeFree: true }, { outcome: 'owed', status: 'open' }],
  ['above the terms', { annualFee: 1000_00 }, { outcome: 'query', status: 'open' }],
  [
    'with no anniversary',
    { anniversary: null },
    { outcome: 'query', status: 'open', missingInput: 'anniversary' },
  ],
])('judges a fee %s', async (_name, terms, expectedFlag) => {
  const card = await createAuditFixture({ ...TERMS, ...terms });
  await card.importLines(FEE);
  expect(await card.listFlags()).toMatchObject([{ ...expectedFlag, total: 1770_00 }]);
});

it('does not add GST to a fee that includes it', async () => {
  const card = await createAuditFixture(TERMS);
  await card.importLines('2026-03-20,ANNUAL FEE,1770.00,');
  expect(await card.listFlags()).toMatchObject([{ outcome: 'disclosed', total: 1770_00 }]);
});

it('takes a fee that has a GST row as without GST', async () => {
  const card = await createAuditFixture();
  await card.importLines('2026-03-20,ANNUAL FEE,1770.00,', '2026-03-20,GST,318.60,');
  expect(await card.listFlags()).toMatchObject([{ amount: 1770_00, gst: 318_60 }]);
});

it.each(['REVERSAL', 'FEE REVERSAL'])('resolves a fee with the credit %s', async (description) => {
  const card = await createAuditFixture();
  await card.importLines(FEE, `2026-04-02,${description},,1770.00`);
  expect(await card.listFlags()).toMatchObject([{ status: 'resolved' }]);
});

it('finds the second fee of a card year owed', async () => {
  const card = await createAuditFixture(TERMS);
  await card.importLines(FEE, '2026-06-20,RENEWAL MEMBERSHIP FEE,1500.00,');
  expect(await card.listFlags()).toMatchObject([{ outcome: 'owed' }, { outcome: 'disclosed' }]);
});

it.each([
  ['the fee of the year before', '2025-03-25,RENEWAL MEMBERSHIP FEE,1500.00,'],
  ['a joining fee', '2026-03-19,JOINING FEE,1500.00,'],
])('does not take %s for a duplicate', async (_name, line) => {
  const card = await createAuditFixture(TERMS);
  await card.importLines(line, FEE);
  expect(await card.listFlags()).toMatchObject([
    { outcome: 'disclosed' },
    { outcome: 'disclosed' },
  ]);
});

it.each([
  ['2026-04-19', 'watching'],
  ['2026-04-20', 'open'],
])('a fee whose waiver was earned is, on %s, %s', async (today, status) => {
  const card = await createAuditFixture(TERMS);
  await card.addPurchase('2025-10-04', 2_00_000_00);
  await card.importLines(FEE, CLOSING_LINE);
  expect(await card.listFlags(today)).toMatchObject([{ outcome: 'owed', status }]);
});

it('has no flag when an earned waiver is credited within 30 days', async () => {
  const card = await createAuditFixture(TERMS);
  await card.addPurchase('2025-10-04', 2_00_000_00);
  await card.importLines(FEE, '2026-04-02,ANNUAL FEE REVERSAL,,1500.00');
  expect(await card.listFlags()).toEqual([]);
});

it('queries an unnamed debit that equals the fee', async () => {
  const card = await createAuditFixture(TERMS);
  await card.addPurchase('2026-06-04', 1500_00, UNNAMED);
  expect(await card.listFlags()).toMatchObject([{ kind: 'annualFee', outcome: 'query' }]);
});

it('resolves an unnamed debit with its linked refund', async () => {
  const card = await createAuditFixture(TERMS);
  await card.addPurchase('2026-06-04', 1500_00, { ...UNNAMED, id: 'debit' });
  await card.addRefund('2026-06-09', 1500_00, { ...UNNAMED, linkedId: 'debit' });
  expect(await card.listFlags()).toMatchObject([{ status: 'resolved' }]);
});

it('queries a second unnamed debit in the anniversary month', async () => {
  const card = await createAuditFixture(TERMS);
  await card.addPurchase('2026-03-19', 1500_00, UNNAMED);
  await card.addPurchase('2026-03-27', 1500_00, UNNAMED);
  expect(await card.listFlags()).toMatchObject([{ outcome: 'query' }, { outcome: 'disclosed' }]);
});

it('flags a fee once when its alert includes GST and its row does not', async () => {
  const card = await createAuditFixture(TERMS);
  await card.addPurchase('2026-03-20', 1770_00, UNNAMED);
  await card.importLines(FEE);
  expect(await card.listFlags()).toMatchObject([{ outcome: 'disclosed', total: 1770_00 }]);
});

it('has no flag for a purchase that equals the fee', async () => {
  const card = await createAuditFixture(TERMS);
  await card.importLines(
    '2026-06-04,CORNER BAKERY,1500.00,',
    '2026-06-05,HILLTOP SCHOOL ANNUAL FEE,1500.00,',
  );
  expect(await card.listFlags()).toEqual([]);
});
