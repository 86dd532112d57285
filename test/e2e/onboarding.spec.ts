import { DAY_MS } from '../../src/model/dates';
import { DEFAULT_START_TIME } from '../fakes/fakeClock';
import { buildCardSms, DEBIT_SMS } from '../fixtures/messages';
import { expect, test } from '../support/browserTest';
import { expectAccessible } from '../support/expectAccessible';

test.use({ isOnboarded: false, initialPermission: 'denied' });

test('two taps in the app lead from a fresh start to a filled Home', async ({ page, phone }) => {
  await phone.addInboxMessages([
    buildCardSms({ rupees: 1200, receivedAt: DEFAULT_START_TIME - DAY_MS }),
  ]);

  await page.getByRole('button', { name: 'Agree and allow SMS' }).click();
  await page.getByRole('button', { name: 'Read past messages' }).click();

  await expect(page.getByText('₹1,200').first()).toBeVisible();
});

test('the disclosure comes before any permission request', async ({ page, phone }) => {
  await expect(page.getByText('also while the app is closed')).toBeVisible();

  expect(await phone.getPermission('sms')).toBe('denied');
  await expectAccessible(page);
});

test('a denied permission leads to Home with a banner', async ({ page, phone }) => {
  await phone.queuePermissionResponse('sms', 'denied');
  await page.getByRole('button', { name: 'Agree and allow SMS' }).click();

  await expect(page.getByText('SMS access is off')).toBeVisible();
});

test('granting SMS from the banner offers the history scan', async ({ page }) => {
  await page.getByRole('button', { name: 'Not now' }).click();

  await page.getByRole('button', { name: 'Allow SMS', exact: true }).click();
  await page.getByRole('button', { name: 'Agree and continue' }).click();

  await expect(page.getByRole('button', { name: 'Read past messages' })).toBeVisible();
});

test('an alert that arrives during onboarding is captured', async ({ page, phone }) => {
  await page.getByRole('button', { name: 'Agree and allow SMS' }).click();
  await expect(page.getByRole('button', { name: 'Read past messages' })).toBeVisible();

  await phone.deliverSms(DEBIT_SMS);

  expect(await phone.listRecords('transactions')).toHaveLength(1);
});

test('a blocked permission points to the settings', async ({ page, phone }) => {
  await phone.setPermission('sms', 'blocked');
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('button', { name: 'Allow SMS', exact: true }).click();
  await page.getByRole('button', { name: 'Agree and continue' }).click();

  await page.getByRole('button', { name: 'Open settings' }).click();

  expect(await phone.getSystemSettingsOpenCount()).toBe(1);
});
