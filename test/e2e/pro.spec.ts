import { expect, test } from '../support/browserTest';
import { expectAccessible } from '../support/expectAccessible';
import { openSetting } from '../support/openSetting';

test('buying at the store’s price activates Pro', async ({ page }) => {
  await openSetting(page, 'Upgrade to Pro');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Buy Pro for ₹499.00' }).click();

  await expect(page.getByText('You have Pro')).toBeVisible();
});

test('a pending payment activates Pro when it clears', async ({ page, phone }) => {
  await phone.queuePurchaseResponse('pending');
  await openSetting(page, 'Upgrade to Pro');
  await page.getByRole('button', { name: 'Buy Pro' }).click();
  await expect(page.getByText('Your payment is pending')).toBeVisible();

  await phone.completePurchase();

  await expect(page.getByText('You have Pro')).toBeVisible();
});

test('restoring with the store unreachable says so', async ({ page, phone }) => {
  await phone.setStoreReachable(false);
  await openSetting(page, 'Upgrade to Pro');

  await page.getByRole('button', { name: 'Restore purchase' }).click();

  await expect(page.getByText('Check your connection')).toBeVisible();
});
