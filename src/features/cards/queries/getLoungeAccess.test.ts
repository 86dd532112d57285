import { expect, it } from 'vitest';

import { createCardFixture } from '../../../../test/support/createCardFixture';

const UNLOCK = {
  minimumSpend: 60_000_00,
  window: 'previousQuarter',
  newCardExemptMonths: 0,
  isVoucher: false,
};

async function createLoungeCard(quota: object, visitDates: string[] = []) {
  const card = await createCardFixture({
    anniversary: '2026-01-20',
    loungeQuotas: {
      domestic: { visitCount: 2, period: 'quarter', unlock: null, ...quota },
      international: { visitCount: 6, period: 'year', unlock: null },
    },
    loungeVisits: visitDates.map((date) => ({ id: date, date, region: 'domestic' })),
  });
  const getDomesticAccess = async (today: string) => (await card.getDetail(today)).loungeAccess[0];
  return { ...card, getDomesticAccess };
}

it('counts the visits of the current period in each region', async () => {
  const card = await createLoungeCard({}, ['2026-03-31', '2026-04-01']);
  expect((await card.getDetail('2026-05-01')).loungeAccess).toMatchObject([
    { region: 'domestic', status: 'available', usedCount: 1, remainingCount: 1 },
    { region: 'international', status: 'available', usedCount: 0, remainingCount: 6 },
  ]);
});

it('is exhausted when more visits are logged than the quota has', async () => {
  const card = await createLoungeCard({ visitCount: 1 }, ['2026-04-01', '2026-04-09']);
  const access = await card.getDomesticAccess('2026-05-01');
  expect(access).toMatchObject({ status: 'exhausted', remainingCount: 0 });
});

it('never exhausts an unlimited quota', async () => {
  const card = await createLoungeCard({ visitCount: 'unlimited' }, ['2026-04-01', '2026-04-09']);
  expect((await card.getDomesticAccess('2026-05-01'))?.status).toBe('available');
});

it.each([
  [60_000_00, 'available'],
  [59_999_99, 'locked'],
])('after %i paise in the previous quarter is %s', async (amount, expectedStatus) => {
  const card = await createLoungeCard({ unlock: UNLOCK });
  await card.addPurchase('2026-03-31', amount);
  expect((await card.getDomesticAccess('2026-05-01'))?.status).toBe(expectedStatus);
});

it('gives the spend that unlocks the next period', async () => {
  const card = await createLoungeCard({ unlock: UNLOCK });
  await card.addPurchase('2026-04-15', 22_000_00);
  expect((await card.getDomesticAccess('2026-05-01'))?.upcomingUnlock).toMatchObject({
    remainingSpend: 38_000_00,
    accessRange: { start: '2026-07-01', end: '2026-09-30' },
  });
});

it.each([
  ['2026-04-30', 'available'],
  ['2026-05-01', 'locked'],
])('with a three-month exemption from January, on %s is %s', async (today, expectedStatus) => {
  const unlock = { ...UNLOCK, window: 'previousThreeMonths', newCardExemptMonths: 3 };
  const card = await createLoungeCard({ unlock });
  expect((await card.getDomesticAccess(today))?.status).toBe(expectedStatus);
});
