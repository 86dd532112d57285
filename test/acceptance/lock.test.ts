import { describe, expect, it } from 'vitest';

import { updateSettings } from '../../src/db/settings';
import { setLockEnabled } from '../../src/features/lock/appLock';
import {
  getCaptureConfig,
  publishCaptureConfig,
} from '../../src/features/sms/capture/captureConfig';
import { drainCaptureQueue } from '../../src/features/sms/capture/drainCaptureQueue';
import { DEBIT_SMS } from '../fixtures/messages';
import { createTestApp } from '../support/createTestApp';

async function createLockedApp({ isPro = false } = {}) {
  const app = await createTestApp();
  await app.database.write((writer) => updateSettings(writer, 'entitlement', { isPro }));
  await publishCaptureConfig(app.session, await app.runQuery(getCaptureConfig, '2027-01-15'));
  await setLockEnabled(app.context, { isEnabled: true });
  await app.restart();
  return app;
}

async function unlockAndListTransactions({ session }) {
  expect(session.getLedgerState()).toEqual({ status: 'locked' });
  const database = await session.unlockLedger();
  await drainCaptureQueue(session, database);
  return database.read((reader) => reader.findRecords('transactions'));
}

describe('with the lock on and the app closed', () => {
  it('acceptance check 1: a debit SMS gives a notification and a pending transaction', async () => {
    const app = await createLockedApp();

    await app.deliverSms(DEBIT_SMS);

    expect(app.phone.listNotifications()).toMatchObject([{ title: '₹450 paid to Kamath Corner' }]);
    expect(await unlockAndListTransactions(app)).toMatchObject([
      { amount: 45000, status: 'pending' },
    ]);
  });

  it('acceptance check 2: the same SMS twice is one transaction', async () => {
    const app = await createLockedApp();

    await app.deliverSms(DEBIT_SMS);
    app.phone.advanceTime(5000);
    await app.deliverSms(DEBIT_SMS);

    expect(app.phone.listNotifications()).toHaveLength(1);
    expect(await unlockAndListTransactions(app)).toHaveLength(1);
  });

  it('acceptance check 4: Category, then Dining, saves the transaction as dining', async () => {
    const app = await createLockedApp();
    await app.deliverSms(DEBIT_SMS);
    const [{ id }] = app.phone.listNotifications();

    await app.phone.pressNotificationAction(id, 'Category');
    await app.phone.pressNotificationAction(id, 'Dining');

    expect(await unlockAndListTransactions(app)).toMatchObject([
      { status: 'saved', category: 'dining' },
    ]);
  });

  it('Save works in one tap on Pro', async () => {
    const app = await createLockedApp({ isPro: true });
    await app.deliverSms(DEBIT_SMS);

    await app.phone.pressNotificationAction(app.phone.listNotifications()[0].id, 'Save');

    expect(await unlockAndListTransactions(app)).toMatchObject([{ status: 'saved' }]);
  });
});
