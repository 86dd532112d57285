import { range } from 'es-toolkit';

import { addDays } from '../../src/model/dates';
import { expect, test } from '../support/browserTest';
import { expectAccessible } from '../support/expectAccessible';
import {
  chooseOption,
  getAmountRows,
  getTextField,
  pressButtons,
  storeSmallLedger,
  storeTransactions,
} from '../support/ledgerSteps';

test.beforeEach(async ({ page, phone }) => {
  await page.getByRole('tab', { name: 'Transactions' }).click();
  await storeSmallLedger(phone);
});

test('a search lists the matches with their total', async ({ page }) => {
  await page.getByRole('searchbox').fill('cafe');
  await expect(getAmountRows(page)).toHaveText([/₹9,000/, /₹2,500/]);
  await expect(page.getByText('₹11,500 spent')).toBeVisible();
  await expectAccessible(page);
});

for (const [label, optionName] of [
  ['Account', 'Salary account'],
  ['Category', 'Grocery'],
  ['Status', 'Not reviewed'],
]) {
  test(`the ${label} filter narrows the list`, async ({ page }) => {
    await chooseOption(page, label, optionName);
    await expect(getAmountRows(page)).toHaveText([/Green Basket/]);
  });
}

test('the Month filter narrows the list', async ({ page }) => {
  await pressButtons(page, 'Month: All', 'January 2027');
  await expect(getAmountRows(page)).toHaveText([/Green Basket/, /Udupi Corner/]);
});

test('a list scrolled past its first page keeps its position after a detail closes', async ({
  page,
  phone,
}) => {
  await storeTransactions(
    phone,
    range(60).map((index) => ({ date: addDays('2026-11-30', -index), merchant: `Stall ${index}` })),
  );
  const lastRow = page.getByRole('button', { name: 'Stall 59' });
  await page.getByRole('button', { name: 'Stall 0' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 8_000);
    await expect(lastRow).toBeInViewport({ timeout: 1_000 });
  }).toPass();
  await pressButtons(page, /^Stall 59/, 'Back');
  await expect(lastRow).toBeInViewport();
});

test('discarding several transactions can be undone', async ({ page }) => {
  await pressButtons(page, 'More actions', /^Select several/);
  await page.getByRole('checkbox', { name: 'Green Basket' }).click();
  await page.getByRole('checkbox', { name: 'Udupi Corner' }).click();
  await pressButtons(page, 'Discard');
  await expect(getAmountRows(page)).toHaveCount(2);
  await pressButtons(page, 'Undo');
  await expect(getAmountRows(page)).toHaveCount(4);
});

test('deleting a transaction can be undone', async ({ page }) => {
  await pressButtons(page, /^Udupi Corner/, 'Delete');
  await expect(getAmountRows(page)).toHaveCount(3);
  await pressButtons(page, 'Undo');
  await expect(getAmountRows(page)).toHaveCount(4);
});

test('the list shows an edit after going back to it', async ({ page }) => {
  await pressButtons(page, /^Udupi Corner/, 'Edit');
  await getTextField(page, 'Amount').fill('3,150.75');
  await chooseOption(page, 'Kind', 'Investment');
  await pressButtons(page, 'Save');
  await expect(page.getByText('Investment, not counted as spend')).toBeVisible();
  await pressButtons(page, 'Back');
  await expect(
    page.getByRole('button', { name: /^Udupi Corner Investment.*₹3,150.75/ }),
  ).toBeVisible();
});

test("a corrected category can be applied to the merchant's other transactions", async ({
  page,
}) => {
  await pressButtons(page, /^Corner Cafe.*₹9,000/, 'Dining Category');
  await page.getByRole('radio', { name: 'Travel' }).click();
  await pressButtons(page, 'Change all', 'Back');
  await expect(page.getByRole('button', { name: /^Corner Cafe Travel ·/ })).toHaveCount(2);
});

test('a foreign spend takes a rupee value', async ({ page, phone }) => {
  const foreign = { currency: 'USD', amount: 20_00 };
  await storeTransactions(phone, [{ date: '2027-01-12', amount: null, foreign }]);
  await pressButtons(page, /US\$20/, 'Enter the rupee value');
  await getTextField(page, 'Amount').fill('1742.60');
  await pressButtons(page, 'Save');
  await expect(page.getByText('₹1,742.60')).toBeVisible();
});
