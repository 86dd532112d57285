import { expect, test } from '../support/browserTest';
import { expectAccessible } from '../support/expectAccessible';

const DARK_INK = 'rgb(242, 243, 245)';
const FOREST_INK = 'rgb(237, 245, 238)';

test.beforeEach(async ({ page }) => {
  await page.getByRole('button', { name: 'Settings' }).click();
});

test('each row of Settings opens a screen that leads back', async ({ page }) => {
  for (const name of [
    'Upgrade to Pro',
    'App lock',
    'Theme',
    'Accounts',
    'Categories',
    'Reward rules',
    'Calculator',
    'Paste a message',
    'SMS senders',
    'Read past messages',
    'Unread alerts',
    'Import a statement',
    'About',
  ]) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('heading', { name: 'Settings' }), name).toBeHidden();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
  await expectAccessible(page);
});

test('a chosen theme is kept after a restart', async ({ page, phone }) => {
  await page.getByRole('button', { name: 'Theme' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await phone.closeApp();
  await phone.openApp();
  await expect(page.getByRole('heading', { name: 'Home' })).toHaveCSS('color', DARK_INK);
});

test('the premium themes are locked on the free tier', async ({ page }) => {
  await page.getByRole('button', { name: 'Theme' }).click();
  await expect(page.getByRole('button', { name: 'Unlock with Pro' })).toHaveCount(3);
  await expect(page.getByRole('radio', { name: 'Forest' })).toBeHidden();
});

test.describe('with Pro', () => {
  test.use({ isPro: true });

  test('a premium theme applies at once', async ({ page }) => {
    await page.getByRole('button', { name: 'Theme' }).click();
    await page.getByRole('radio', { name: 'Forest' }).click();
    await expect(page.getByRole('heading', { name: 'Theme', exact: true })).toHaveCSS(
      'color',
      FOREST_INK,
    );
    await expectAccessible(page);
  });
});

test('About credits the source of the card data', async ({ page }) => {
  await page.getByRole('button', { name: 'About' }).click();
  await expect(page.getByText('CreditParakh, under CC BY 4.0')).toBeVisible();
});
