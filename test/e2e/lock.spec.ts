import { DEBIT_SMS } from '../fixtures/messages';
import { expect, test } from '../support/browserTest';
import { expectAccessible } from '../support/expectAccessible';
import { openSetting } from '../support/openSetting';

/** Returns the recovery code. */
async function enableLock(page) {
  await openSetting(page, 'App lock');
  await page.getByRole('switch', { name: 'Lock the app' }).click();
  const code = await page.getByText(/^\w{4}-\w{4}-/).innerText();
  await page.getByRole('switch', { name: 'I have saved this code' }).click();
  await page.getByRole('button', { name: 'Turn on lock' }).click();
  await expect(page.getByRole('switch', { name: 'Lock the app' })).toBeChecked();
  return code;
}

async function leaveApp(phone, durationMs) {
  await phone.sendAppToBackground();
  await phone.advanceTime(durationMs);
}

test('a return within a minute needs no prompt', async ({ page, phone }) => {
  await enableLock(page);
  const promptCount = await phone.getBiometricPromptCount();

  await leaveApp(phone, 59_000);
  await phone.openApp();

  await page.getByRole('button', { name: 'Back' }).click();
  expect(await phone.getBiometricPromptCount()).toBe(promptCount);
});

test('a new activity in a running process starts locked', async ({ page, phone }) => {
  await enableLock(page);
  // Unlike closeApp, this unmounts the UI and leaves the ledger open.
  await phone.markAppClosed();
  await expect(page.getByText('Lock the app')).toHaveCount(0);
  await phone.queueBiometricResponses('cancel');

  await phone.openApp();

  await expect(page.getByRole('button', { name: 'Unlock' })).toBeVisible();
});

test('the lock hides the app in the app switcher', async ({ page, phone }) => {
  await enableLock(page);

  expect(await phone.isContentHidden()).toBe(true);
});

test('three failures keep the app locked until the next attempt', async ({ page, phone }) => {
  await enableLock(page);
  await leaveApp(phone, 60_000);
  await phone.queueBiometricResponses('fail', 'fail', 'fail');

  await phone.openApp();

  await expect(page.getByRole('button', { name: 'Unlock' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Unlock' }).click();
  await expect(page.getByRole('switch', { name: 'Lock the app' })).toBeVisible();
});

test('an open sheet does not show above the lock screen', async ({ page, phone }) => {
  await enableLock(page);
  await page.getByRole('button', { name: 'Show recovery code' }).click();
  await expect(page.getByText('Your recovery code')).toBeVisible();
  await leaveApp(phone, 60_000);
  await phone.queueBiometricResponses('cancel');

  await phone.openApp();

  await expect(page.getByRole('button', { name: 'Unlock' })).toBeVisible();
  await expect(page.getByText('Your recovery code')).toBeHidden();
});

test('a notification tap shows nothing before the prompt', async ({ page, phone }) => {
  await enableLock(page);
  await leaveApp(phone, 60_000);
  await phone.deliverSms(DEBIT_SMS);
  await phone.queueBiometricResponses('cancel');

  await phone.pressNotification((await phone.listNotifications())[0].id);

  await expect(page.getByRole('button', { name: 'Unlock' })).toBeVisible();
  await expect(page.getByText('₹450').filter({ visible: true })).toHaveCount(0);
});

test('the recovery code opens the ledger after the key is lost', async ({ page, phone }) => {
  await phone.deliverSms(DEBIT_SMS);
  const code = await enableLock(page);
  await phone.closeApp();
  await phone.removeScreenLock();
  await phone.openApp();

  await page.getByRole('button', { name: 'Enter recovery code' }).click();
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(code);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Open ledger' }).click();

  await expect(page.getByText('₹450').first()).toBeVisible();
});

test('Delete all data returns to onboarding', async ({ page, phone }) => {
  await phone.deliverSms(DEBIT_SMS);
  await openSetting(page, 'Delete all data');

  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByRole('button', { name: 'Agree and allow SMS' })).toBeVisible();
  expect(await phone.listRecords('transactions')).toEqual([]);
});
