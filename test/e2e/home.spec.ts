import { DAY_MS } from '../../src/model/dates';
import { expect, test } from '../support/browserTest';
import { expectAccessible } from '../support/expectAccessible';
import { storeSmallLedger, storeTransactions } from '../support/ledgerSteps';

test('an empty month says what to do next', async ({ page }) => {
  await expect(page.getByText('No spending recorded in January 2027.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Fill it from a statement' })).toBeVisible();
});

test('Home moves to a month that began while the app was in the background', async ({
  page,
  phone,
}) => {
  await expect(page.getByRole('button', { name: 'Month: January 2027' })).toBeVisible();
  await phone.sendAppToBackground();
  await phone.advanceTime(20 * DAY_MS);
  await phone.openApp();
  await expect(page.getByRole('button', { name: 'Month: February 2027' })).toBeVisible();
});

test('Home offers pasting on a phone that cannot read SMS', async ({ page, phone }) => {
  await phone.closeApp();
  await phone.setSmsSupported(false);
  await phone.openApp();
  await page.getByRole('button', { name: 'Paste a message' }).click();
  await expect(page.getByRole('textbox', { name: 'Bank alert' })).toBeVisible();
});

test.describe('with two months of spending', () => {
  test.beforeEach(({ phone }) => storeSmallLedger(phone));

  test('Home compares the total with the same day last month', async ({ page }) => {
    await expect(page.getByText('₹4,000', { exact: true })).toBeVisible();
    await expect(page.getByText('₹1,500 more than this time last month')).toBeVisible();
    await expectAccessible(page);
  });

  test('a foreign spend without a rupee figure shows beside the total', async ({ page, phone }) => {
    const foreign = { currency: 'USD', amount: 20_00 };
    await storeTransactions(phone, [{ date: '2027-01-12', amount: null, foreign }]);
    await expect(page.getByText('plus US$20, not yet converted')).toBeVisible();
  });

  test('the month picker reaches an earlier year', async ({ page }) => {
    await page.getByRole('button', { name: 'Month: January 2027' }).click();
    await page.getByRole('button', { name: 'Previous year' }).click();
    await page.getByRole('button', { name: 'December 2026' }).click();
    await expect(page.getByRole('button', { name: /^Dining.*₹11,500/ })).toBeVisible();
  });

  test('an unknown balance is not shown as zero', async ({ page }) => {
    await expect(page.getByRole('button', { name: /^Salary account.*₹52,300/ })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Purse Not known' })).toBeVisible();
  });

  test('the review count opens the pending transactions', async ({ page }) => {
    await page.getByRole('button', { name: '1 to review' }).click();
    await expect(page.getByText('Green Basket')).toBeVisible();
  });

  test('a slice of the donut opens its transactions', async ({ page }) => {
    // Grocery is the last quarter of the ring, at the upper left.
    await page
      .getByRole('img', { name: 'Spend by category' })
      .click({ position: { x: 37, y: 37 } });
    await expect(page.getByRole('heading', { name: 'Grocery' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Green Basket' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Udupi Corner' })).toBeHidden();
  });

  test('a touch above a bar shows its month', async ({ page }) => {
    await page.getByRole('button', { name: 'Spend over 12 months' }).click();
    // The plot takes the touch, and not the column.
    await page.getByRole('img', { name: 'December 2026' }).click({ force: true });
    await expect(page.getByText('December 2026: ₹11,500')).toBeVisible();
  });

  for (const { view, entryName, expectedMerchant } of [
    { view: 'Category', entryName: 'Dining', expectedMerchant: 'Udupi Corner' },
    { view: 'Account', entryName: 'Travel card', expectedMerchant: 'Udupi Corner' },
    { view: 'Merchant', entryName: 'Green Basket', expectedMerchant: 'Green Basket' },
    { view: '12 months', entryName: 'December 2026', expectedMerchant: 'Corner Cafe' },
    { view: 'Balances', entryName: 'Salary account', expectedMerchant: 'Green Basket' },
  ]) {
    test(`the ${view} breakdown opens an entry's transactions`, async ({ page }) => {
      await page.getByRole('button', { name: 'Breakdown' }).click();
      await page.getByRole('radio', { name: view }).click();
      await page.getByRole('button', { name: entryName }).first().click();
      await expect(page.getByRole('heading', { name: entryName })).toBeVisible();
      await expect(page.getByRole('button', { name: expectedMerchant }).first()).toBeVisible();
    });
  }
});
