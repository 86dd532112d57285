import { setLockEnabled } from '../../src/features/lock/appLock';
import { DEBIT_SMS, ONE_TIME_CODE_SMS } from '../fixtures/messages';
import { expect, test } from '../support/browserTest';

test('acceptance check 1: a debit SMS gives a notification and a pending transaction', async ({
  page,
  phone,
}) => {
  await phone.deliverSms(DEBIT_SMS);

  expect(await phone.listNotifications()).toMatchObject([{ title: '₹450 paid to Kamath Corner' }]);
  expect(await phone.listRecords('transactions')).toMatchObject([
    { amount: 45000, status: 'pending' },
  ]);
  await expect(page.getByRole('button', { name: '1 to review' })).toBeVisible();
});

test('acceptance check 2: the same SMS twice is one transaction', async ({ phone }) => {
  await phone.deliverSms(DEBIT_SMS);
  await phone.advanceTime(5000);
  await phone.deliverSms(DEBIT_SMS);

  expect(await phone.listRecords('transactions')).toHaveLength(1);
});

test('acceptance check 3: a one-time code leaves nothing', async ({ phone }) => {
  // The open app writes its own settings, so the comparison runs with the app closed.
  await phone.closeApp();
  const storedBefore = await phone.dumpStoredRows();

  await phone.deliverSms(ONE_TIME_CODE_SMS);

  expect(await phone.dumpStoredRows()).toEqual(storedBefore);
  expect(await phone.listNotifications()).toEqual([]);
});

test('acceptance check 4: Category, then Dining, saves without opening the app', async ({
  page,
  phone,
}) => {
  await phone.closeApp();
  await phone.deliverSms(DEBIT_SMS);
  const [{ id }] = await phone.listNotifications();

  await phone.pressNotificationAction(id, 'Category');
  await phone.pressNotificationAction(id, 'Dining');

  expect(await phone.listRecords('transactions')).toMatchObject([
    { status: 'saved', category: 'dining' },
  ]);
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('acceptance checks 1, 2 and 4 hold with the lock on and the app closed', async ({
  page,
  phone,
}) => {
  await phone.runAction(setLockEnabled, { isEnabled: true });
  await phone.closeApp();

  await phone.deliverSms(DEBIT_SMS);
  await phone.deliverSms(DEBIT_SMS);
  const notifications = await phone.listNotifications();
  await phone.pressNotificationAction(notifications[0].id, 'Category');
  await phone.pressNotificationAction(notifications[0].id, 'Dining');
  await phone.openApp();

  expect(notifications).toMatchObject([{ title: '₹450 paid to Kamath Corner' }]);
  await expect(page.getByRole('button', { name: /Dining.*₹450/ })).toBeVisible();
  expect(await phone.listRecords('transactions')).toMatchObject([{ status: 'saved' }]);
});
