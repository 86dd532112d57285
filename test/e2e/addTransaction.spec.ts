import { DAY_MS } from '../../src/model/dates';
import { DEBIT_SMS } from '../fixtures/messages';
import { expect, test } from '../support/browserTest';
import { expectAccessible } from '../support/expectAccessible';
import { chooseOption, getTextField, pressButtons, storeSmallLedger } from '../support/ledgerSteps';
import { buildAccount } from '../support/records';

async function saveForm(page, phone) {
  await pressButtons(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
  return phone.listRecords('transactions');
}

test('a first expense creates its account in the form', async ({ page, phone }) => {
  await pressButtons(page, 'Add transaction');
  await getTextField(page, 'Amount').fill('₹ 450');
  await pressButtons(page, /^Account:/);
  await page.getByRole('radio', { name: 'Cash' }).click();
  await pressButtons(page, 'Add account');
  await expect(page.getByRole('button', { name: 'Account: Cash' })).toBeVisible();
  expect(await saveForm(page, phone)).toMatchObject([
    { amount: 450_00, kind: 'purchase', date: '2027-01-15' },
  ]);
});

test('the form starts with the account whose transactions it was opened from', async ({
  page,
  phone,
}) => {
  await storeSmallLedger(phone);
  await pressButtons(page, /^Purse/, 'Transactions', 'Add transaction');
  await expect(page.getByRole('button', { name: 'Account: Purse' })).toBeVisible();
});

test('an unread alert that is entered by hand keeps its date and leaves the list', async ({
  page,
  phone,
}) => {
  await phone.upsertRecords('accounts', [buildAccount()]);
  await phone.deliverSms({
    ...DEBIT_SMS,
    body: DEBIT_SMS.body.replace('450.00', '2,00,00,000.00'),
  });
  await phone.advanceTime(DAY_MS);
  await pressButtons(page, '1 alert could not be read', /Over the ₹1 crore limit/, 'Enter by hand');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('2,00,00,000.00')).toBeVisible();
  await getTextField(page, 'Amount').fill('2000');
  await pressButtons(page, 'Save');
  await expect(page.getByText('Every bank alert has been read.')).toBeVisible();
  expect(await phone.listRecords('transactions')).toMatchObject([{ date: '2027-01-15' }]);
});

test.describe('with two accounts', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.upsertRecords('accounts', [
      buildAccount({ id: 'bank', name: 'Salary account', type: 'bank' }),
      buildAccount({ id: 'cash', name: 'Purse', type: 'cash' }),
    ]);
    await pressButtons(page, 'Add transaction');
    await chooseOption(page, 'Account', 'Salary account');
    await getTextField(page, 'Amount').fill('1,23,456.50');
  });

  for (const [label, text, expectedMessage] of [
    ['Amount', '', 'Enter an amount'],
    ['Amount', '0', 'Enter an amount above ₹0'],
    ['Amount', '1,00,00,001', 'Enter an amount up to ₹1 crore'],
    ['Amount', '1÷0', 'Enter an amount like 450 or 1,250.50'],
    ['Date', '31/11/2026', 'Enter a real date as DD/MM/YYYY'],
    ['Date', '16/01/2027', 'Enter today or an earlier date'],
  ]) {
    test(`${label} "${text}" gets a message and keeps what was typed`, async ({ page }) => {
      await getTextField(page, label).fill(text);
      await pressButtons(page, 'Save');
      await expect(page.getByRole('alert')).toHaveText(expectedMessage);
      await expect(getTextField(page, label)).toHaveValue(text);
    });
  }

  test('income is saved as a credit', async ({ page, phone }) => {
    await page.getByRole('radio', { name: 'Income' }).click();
    await expectAccessible(page);
    expect(await saveForm(page, phone)).toMatchObject([
      { amount: 1_23_456_50, kind: 'income', direction: 'credit' },
    ]);
  });

  test('a transfer needs a second account', async ({ page }) => {
    await page.getByRole('radio', { name: 'Transfer' }).click();
    await pressButtons(page, 'Save');
    await expect(page.getByRole('alert')).toHaveText('Choose the other account');
  });

  test('a transfer is saved as two legs', async ({ page, phone }) => {
    await page.getByRole('radio', { name: 'Transfer' }).click();
    await chooseOption(page, 'To account', 'Purse');
    expect(await saveForm(page, phone)).toMatchObject([{ kind: 'transfer' }, { kind: 'transfer' }]);
  });

  test('the calendar fills the date field', async ({ page }) => {
    await pressButtons(page, 'Open calendar');
    await page.getByTestId('react-native-paper-dates-day-2027-0-12').click();
    await expect(getTextField(page, 'Date')).toHaveValue('12/01/2027');
  });

  test('going back asks before typed text is lost', async ({ page }) => {
    await pressButtons(page, 'Back', 'Keep editing');
    await expect(getTextField(page, 'Amount')).toHaveValue('1,23,456.50');
  });
});
