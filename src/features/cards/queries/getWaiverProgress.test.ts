import { expect, it } from 'vitest';

import { createCardFixture } from '../../../../test/support/createCardFixture';

const TERMS = {
  annualFee: 1000_00,
  waiverSpendTarget: 1_20_000_00,
  waiverExcludedCategories: ['rent'],
  anniversary: '2022-09-15',
};

it('counts purchases less refunds since the anniversary', async () => {
  const card = await createCardFixture(TERMS);
  await card.addPurchase('2025-09-14', 70_000_00);
  await card.addPurchase('2025-09-15', 32_000_00);
  await card.addRefund('2025-10-01', 2000_00);
  expect((await card.getDetail('2026-03-20')).waiver).toMatchObject({
    cardYear: { start: '2025-09-15', end: '2026-09-14' },
    spend: 30_000_00,
    remainingSpend: 90_000_00,
  });
});

it.each([
  ['an excluded category', { category: 'rent' }],
  ['a fee', { kind: 'fee', chargeType: 'lateFee' }],
  ['the reversal of a fee', { direction: 'credit', kind: 'refund', chargeType: 'annualFee' }],
  ['an EMI instalment', { kind: 'emiPrincipal' }],
  ['a discarded purchase', { status: 'discarded' }],
] as const)('does not count %s', async (_name, overrides) => {
  const card = await createCardFixture(TERMS);
  await card.addPurchase('2026-03-04', 5000_00, overrides);
  expect((await card.getDetail('2026-03-20')).waiver?.spend).toBe(0);
});

it('is waived at exactly the target', async () => {
  const card = await createCardFixture(TERMS);
  await card.addPurchase('2026-03-04', 1_20_000_00);
  expect((await card.getDetail('2026-03-20')).waiver?.isWaived).toBe(true);
});

it('starts again on the anniversary and keeps the result of the last card year', async () => {
  const card = await createCardFixture(TERMS);
  await card.addPurchase('2026-03-04', 1_20_000_00);
  expect(await card.getDetail('2026-09-15')).toMatchObject({
    waiver: { spend: 0, elapsedRatio: 0 },
    previousWaiver: { isWaived: true },
  });
});

it.each([
  ['2025-09-15', 10_000_00],
  ['2026-09-01', null],
])('on %s needs a monthly pace of %s', async (today, expectedPace) => {
  const card = await createCardFixture(TERMS);
  expect((await card.getDetail(today)).waiver?.monthlyPace).toBe(expectedPace);
});

it.each([{ isLifetimeFree: true }, { anniversary: null }, { waiverSpendTarget: null }])(
  'has no progress with %o',
  async (terms) => {
    const card = await createCardFixture({ ...TERMS, ...terms });
    expect((await card.getDetail('2026-03-20')).waiver).toBeNull();
  },
);
