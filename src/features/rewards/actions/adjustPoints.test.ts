import { describe, expect, it } from 'vitest';

import { createTestApp } from '../../../../test/support/createTestApp';
import {
  insertCardTransactions,
  insertCatalogueCard,
  insertRewardCard,
} from '../../../../test/support/rewards';
import { getStartOfDay } from '../../../model/dates';
import { createId } from '../../../model/identifiers';
import { listPointsReminders } from '../listPointsReminders';
import { getCardPoints } from '../queries/getCardPoints';
import { listExpiringPoints } from '../queries/listExpiringPoints';
import { addPoints, redeemPoints, setPointsBalance } from './adjustPoints';
import { saveRewardProgram } from './saveRewardProgram';

const TODAY = '2027-01-15';
const cardId = 'neu';

/** A card with 300 points that expire on 31 January 2027, and 700 on 30 June. */
async function createAppWithPoints() {
  const app = await createTestApp();
  await insertCatalogueCard(app, cardId, 'tata-neu-plus-hdfc');
  await saveRewardProgram(app.context, { cardId, changes: { pointValidityMonths: 12 } });
  await insertCardTransactions(app, cardId, [
    { date: '2026-01-10', amount: 30_000_00 },
    { date: '2026-06-10', amount: 70_000_00 },
  ]);
  return app;
}

function insertNotice(app, date, fields) {
  const notice = {
    id: createId(),
    kind: 'points',
    accountId: cardId,
    observedAt: getStartOfDay(date),
    origin: 'sms',
    importId: null,
    expiresOn: null,
    ...fields,
  };
  return app.database.write((writer) => writer.insertRecords('notices', [notice]));
}

const getPoints = (app, today = TODAY) => app.runQuery(getCardPoints, cardId, today);

describe('a points balance', () => {
  it('is estimated from purchases', async () => {
    expect(await getPoints(await createAppWithPoints())).toMatchObject({
      balance: 1_000,
      value: 1_000_00,
    });
  });

  it('is redeemed from the lot that expires first', async () => {
    const app = await createAppWithPoints();
    await redeemPoints(app.context, { cardId, points: 400 });
    expect((await getPoints(app)).expiries).toMatchObject([
      { expiresOn: '2027-06-30', points: 600 },
    ]);
  });

  it('refuses a redemption above it', async () => {
    const app = await createAppWithPoints();
    await expect(redeemPoints(app.context, { cardId, points: 1_001 })).rejects.toThrow(
      'The balance is 1,000 points',
    );
  });

  it('holds added points that never expire', async () => {
    const app = await createAppWithPoints();
    await addPoints(app.context, { cardId, points: 499, expiresOn: null });
    expect(await getPoints(app, '2031-01-01')).toMatchObject({
      balance: 499,
      pointsWithoutExpiry: 499,
    });
  });

  it('grows from the balance that the user set, by later purchases only', async () => {
    const app = await createAppWithPoints();
    await setPointsBalance(app.context, { cardId, points: 5_000 });
    await insertCardTransactions(app, cardId, [
      { date: '2026-12-01', amount: 9_000_00 },
      { date: '2027-01-16', amount: 2_000_00 },
    ]);
    expect((await getPoints(app, '2027-01-16')).balance).toBe(5_020);
  });

  it('follows a balance from the bank that is newer than the user’s', async () => {
    const app = await createAppWithPoints();
    await setPointsBalance(app.context, { cardId, points: 5_000 });
    await insertNotice(app, '2027-01-16', { event: 'balance', points: 800 });
    expect((await getPoints(app, '2027-01-16')).balance).toBe(800);
  });

  it('loses the part of a bank’s balance that has since expired', async () => {
    const app = await createAppWithPoints();
    await insertNotice(app, '2026-12-01', { event: 'balance', points: 1_000 });
    expect((await getPoints(app, '2027-02-01')).balance).toBe(700);
  });

  it('loses the points of an expiry notice only once', async () => {
    const app = await createAppWithPoints();
    await insertNotice(app, '2027-01-10', {
      event: 'expiry',
      points: 300,
      expiresOn: '2027-01-31',
    });
    expect((await getPoints(app, '2027-02-01')).balance).toBe(700);
  });

  it('does not count an earned notice on top of the estimate', async () => {
    const app = await createAppWithPoints();
    await insertNotice(app, '2026-06-11', { event: 'earned', points: 700 });
    expect((await getPoints(app)).balance).toBe(1_000);
  });

  it('counts an earned notice on a card without rules', async () => {
    const app = await createTestApp();
    await insertRewardCard(app, cardId, []);
    await insertNotice(app, '2026-06-11', { event: 'earned', points: 700 });
    expect((await getPoints(app)).balance).toBe(700);
  });
});

describe('expiring points', () => {
  it('are listed from 30 days before', async () => {
    const app = await createAppWithPoints();
    expect(await app.runQuery(listExpiringPoints, '2026-12-31', 30)).toEqual([]);
    expect(await app.runQuery(listExpiringPoints, '2027-01-01', 30)).toMatchObject([
      { cardId, points: 300, expiresOn: '2027-01-31', isEstimate: true },
    ]);
  });

  it('are reduced by a lower balance from the bank', async () => {
    const app = await createAppWithPoints();
    await insertNotice(app, '2026-12-01', { event: 'balance', points: 820 });
    expect(await app.runQuery(listExpiringPoints, TODAY, 30)).toMatchObject([{ points: 120 }]);
  });

  it('exclude a purchase that was refunded in the next month', async () => {
    const app = await createAppWithPoints();
    await insertCardTransactions(app, cardId, [
      { date: '2026-02-04', amount: 30_000_00, kind: 'refund', direction: 'credit' },
    ]);
    expect(await app.runQuery(listExpiringPoints, TODAY, 30)).toEqual([]);
  });

  it('are exact once the bank has stated them', async () => {
    const app = await createAppWithPoints();
    await insertNotice(app, '2027-01-10', {
      event: 'expiry',
      points: 250,
      expiresOn: '2027-01-28',
    });
    expect(await app.runQuery(listExpiringPoints, TODAY, 30)).toMatchObject([
      { points: 250, expiresOn: '2027-01-28', isEstimate: false },
    ]);
  });

  it('have reminders 30 and 7 days before', async () => {
    const app = await createAppWithPoints();
    const reminders = await app.runQuery(listPointsReminders, '2026-12-20');
    expect(reminders.map(({ date }) => date)).toEqual(['2027-01-01', '2027-01-24']);
  });

  it('have no reminder once redeemed', async () => {
    const app = await createAppWithPoints();
    await redeemPoints(app.context, { cardId, points: 300 });
    expect(await app.runQuery(listPointsReminders, TODAY)).toEqual([]);
  });
});
