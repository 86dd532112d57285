import { expect, test } from '../support/browserTest';
import { expectAccessible } from '../support/expectAccessible';
import { pressButtons } from '../support/ledgerSteps';

test('the calculator adds a percentage', async ({ page }) => {
  await pressButtons(page, 'Settings', 'Calculator');
  await pressButtons(page, '9', 'Double zero', 'Plus', '1', '8', 'Percent');
  await expect(page.getByRole('status')).toContainText('1,062');
  await expectAccessible(page);
});

test('the result of the sheet fills the amount field, rounded to the paisa', async ({ page }) => {
  await pressButtons(page, 'Add transaction', 'Open calculator');
  await pressButtons(page, '2', 'Double zero', 'Divide', '3', 'Use ₹66.67');
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('66.67');
});

test('a division by zero gets a message and cannot become an amount', async ({ page }) => {
  await pressButtons(page, 'Add transaction', 'Open calculator');
  await pressButtons(page, '1', 'Divide', '0', 'Equals');
  await expect(page.getByRole('status')).toHaveText(/1 ÷ 0.*Cannot divide by zero/);
  await expect(page.getByRole('button', { name: 'Enter an amount above ₹0' })).toBeDisabled();
});
