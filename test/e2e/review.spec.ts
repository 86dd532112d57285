import { expect, test } from '../support/browserTest';
import { expectAccessible } from '../support/expectAccessible';
import { getAmountRows, getTextField, pressButtons } from '../support/ledgerSteps';
import { buildAccount } from '../support/records';

const SENDER = 'AD-HDFCBK-S';
const CAFE_ALERT = 'Spent Rs.620 on HDFC Bank Credit Card 4821 at CORNER CAFE on 15-01-27';

async function reviewAlerts({ page, phone }, bodies) {
  for (const body of bodies) await phone.deliverSms({ sender: SENDER, body });
  await pressButtons(page, /to review/);
}

for (const [buttonName, expectedStatus] of [
  ['Approve', 'saved'],
  ['Discard', 'discarded'],
]) {
  test(`${buttonName} takes a transaction out of the queue`, async ({ page, phone }) => {
    await reviewAlerts({ page, phone }, [CAFE_ALERT]);
    await pressButtons(page, buttonName);
    await expect(page.getByText('Nothing is left to review.')).toBeVisible();
    expect(await phone.listRecords('transactions')).toMatchObject([{ status: expectedStatus }]);
  });
}

test('a transaction can be given a new category of its own', async ({ page, phone }) => {
  await reviewAlerts({ page, phone }, [CAFE_ALERT]);
  await pressButtons(page, 'Category', 'Add a category');
  await getTextField(page, 'Name').fill('Office lunch');
  await pressButtons(page, 'Save category', 'Done');
  await expect(page.getByRole('button', { name: /^Office lunch.*₹620/ })).toBeVisible();
});

test('an alert that fits two accounts asks which one it was', async ({ page, phone }) => {
  await phone.upsertRecords('accounts', [
    buildAccount({ id: 'first', name: 'Travel card', digits: ['4821'] }),
    buildAccount({ id: 'second', name: 'Fuel card', digits: ['9921'] }),
  ]);
  await reviewAlerts({ page, phone }, [CAFE_ALERT.replace('4821', 'XX21')]);
  await expect(page.getByText('Which account was this?')).toBeVisible();
  await expectAccessible(page);
  await pressButtons(page, 'Fuel card');
  await expect(page.getByText('Which account was this?')).toBeHidden();
  expect(await phone.listRecords('transactions')).toMatchObject([{ accountId: 'second' }]);
});

test('accepting a suggested transfer marks both legs', async ({ page, phone }) => {
  await reviewAlerts({ page, phone }, [
    'Rs.7,300.00 debited from HDFC Bank A/c XX7730 on 15-01-27',
    'Rs.7,300.00 credited to HDFC Bank A/c XX5512 on 15-01-27',
  ]);
  await page.getByRole('button', { name: 'Yes' }).first().click();
  await expect(page.getByText('Nothing is left to review.')).toBeVisible();
  expect(await phone.listRecords('transactions')).toMatchObject([
    { kind: 'transfer' },
    { kind: 'transfer' },
  ]);
});

test('two alerts that were merged can be split into two payments', async ({ page, phone }) => {
  await reviewAlerts({ page, phone }, [
    CAFE_ALERT,
    'Rs.620.00 debited from HDFC Bank Credit Card 4821 at CORNER CAFE on 15-01-27',
  ]);
  await pressButtons(page, /^Corner Cafe/, 'These were two payments', 'Back', 'Back');
  await page.getByRole('tab', { name: 'Transactions' }).click();
  await expect(getAmountRows(page)).toHaveText([/₹620/, /₹620/]);
});

test('the form shows the stored amount after an edit was undone', async ({ page, phone }) => {
  await reviewAlerts({ page, phone }, [CAFE_ALERT]);
  await pressButtons(page, 'Edit');
  await getTextField(page, 'Amount').fill('700');
  await pressButtons(page, 'Save');
  await expect(page.getByText('Nothing is left to review.')).toBeVisible();
  await pressButtons(page, 'Undo', 'Edit');
  await expect(getTextField(page, 'Amount')).toHaveValue('620');
});
