import { expect, test } from '../support/browserTest';
import { expectAccessible } from '../support/expectAccessible';
import {
  getAmountRows,
  getTextField,
  pressButtons,
  storeSmallLedger,
  storeTransactions,
} from '../support/ledgerSteps';

test.beforeEach(async ({ page, phone }) => {
  await pressButtons(page, 'Accounts');
  await storeSmallLedger(phone);
});

test('a balance that the user sets shows in the list', async ({ page }) => {
  await pressButtons(page, /^Purse/, 'Set balance');
  await getTextField(page, 'Balance now').fill('2,400');
  await pressButtons(page, 'Save', 'Back');
  await expect(page.getByRole('button', { name: /^Purse.*15 Jan 2027 ₹2,400/ })).toBeVisible();
});

test('an account can be renamed', async ({ page }) => {
  await pressButtons(page, /^Purse/, 'Rename');
  await getTextField(page, 'Name').fill('Home cash');
  await pressButtons(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Home cash' })).toBeVisible();
});

test('closing a form sheet asks before typed text is lost', async ({ page }) => {
  await pressButtons(page, /^Purse/, 'Rename');
  await getTextField(page, 'Name').fill('Home cash');
  await pressButtons(page, 'Close', 'Keep editing');
  await expect(getTextField(page, 'Name')).toHaveValue('Home cash');
});

test('an archived account moves to a section of its own', async ({ page }) => {
  await pressButtons(page, /^Purse/, /^Archive/, 'Back');
  await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible();
});

test('a merge moves the transactions to the other account', async ({ page, phone }) => {
  await phone.deliverSms({
    sender: 'AD-HDFCBK-S',
    body: 'Rs.310.00 debited from HDFC Bank A/c XX5512 on 15-01-27',
  });
  await pressButtons(page, /^HDFC 5512/, /^Merge into/);
  await page.getByRole('radio', { name: 'Salary account' }).click();
  await pressButtons(page, 'Merge', /^Salary account/, 'Transactions');
  await expect(getAmountRows(page)).toHaveText([/₹310/, /₹1,000/]);
});

test('a gap between two reported balances offers an import', async ({ page, phone }) => {
  await storeTransactions(phone, [
    { accountId: 'bank', date: '2027-01-14', amount: 300_00, reportedBalance: 51_860_00 },
  ]);
  await pressButtons(page, /^Salary account.*Some transactions are missing/);
  await expect(page.getByText('₹140 left this account between 9 Jan and 14 Jan')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import a statement' })).toBeVisible();
  await expectAccessible(page);
});
