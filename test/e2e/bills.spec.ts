import { addBillByForm, buildPaymentSms, openBillsTab } from '../support/billsPage';
import { expect, test } from '../support/browserTest';
import { expectAccessible } from '../support/expectAccessible';
import { buildAccount, buildTransaction } from '../support/records';

const BILL_FIELDS = {
  Provider: 'MSEDCL',
  'Expected amount': '2000',
  'Due day': '20',
  Nickname: 'Flat',
};

function getButton(page, name) {
  return page.getByRole('button', { name });
}

test.describe('with one bill', () => {
  test.beforeEach(async ({ page }) => {
    await openBillsTab(page);
    await addBillByForm(page, BILL_FIELDS);
    await expect(getButton(page, 'Flat · MSEDCL')).toBeVisible();
  });

  test('an unusual payment counts after one tap', async ({ page, phone }) => {
    await phone.deliverSms(buildPaymentSms({ payee: 'MAHAVITARAN', rupees: 3900 }));
    await expect(page.getByText('Payment seen: is it this bill?')).toBeVisible();
    await expectAccessible(page);

    await getButton(page, 'Yes, it is').click();

    await expect(getButton(page, 'Flat · MSEDCL')).toContainText('Paid on 15 Jan');
  });

  test('a bill paid elsewhere joins its history', async ({ page }) => {
    await getButton(page, 'Flat · MSEDCL').click();
    await getButton(page, 'Mark as paid or skip').click();
    await getButton(page, 'Paid elsewhere').click();
    await page.getByRole('textbox', { name: 'Amount paid' }).fill('1840');

    await getButton(page.getByRole('dialog'), 'Mark as paid').click();

    await expect(page.getByText('₹1,840 paid in the last 12 months')).toBeVisible();
    await expectAccessible(page);
  });

  test('a payment is swapped to the other meter', async ({ page, phone }) => {
    await addBillByForm(page, { ...BILL_FIELDS, 'Expected amount': '2300', Nickname: 'Shop' });
    await phone.deliverSms(buildPaymentSms({ payee: 'MSEDCL', rupees: 2100 }));
    await getButton(page, /Flat · MSEDCL.*Paid/).click();
    await getButton(page, /January 2027.*Paid/).click();

    await getButton(page, 'Swap with Shop').click();

    await getButton(page, 'Back').click();
    await expect(getButton(page, 'Shop · MSEDCL')).toContainText('Paid on 15 Jan');
  });

  test('an edited amount changes the runway', async ({ page }) => {
    await getButton(page, 'Flat · MSEDCL').click();
    await getButton(page, 'Edit bill').click();
    await page.getByRole('textbox', { name: 'Expected amount' }).fill('3000');
    await getButton(page, 'Save bill').click();
    await expect(getButton(page, 'Edit bill')).toBeVisible();
    await getButton(page, 'Back').click();

    await getButton(page, 'Runway').click();

    await expect(page.getByText('About ₹3,000 a month')).toBeVisible();
  });

  test('Undo brings a deleted bill back', async ({ page }) => {
    await getButton(page, 'Flat · MSEDCL').click();
    await getButton(page, 'Delete').click();
    await expect(getButton(page, 'Add your first bill')).toBeVisible();

    await getButton(page, 'Undo').click();

    await expect(getButton(page, 'Flat · MSEDCL')).toBeVisible();
  });

  test("a biller's message sets the amount and due date", async ({ page, phone }) => {
    await page.getByRole('switch', { name: 'Read billers’ messages' }).click();
    await expect(page.getByRole('switch')).toBeChecked();

    await phone.deliverSms({
      sender: 'VM-MSEDCL-S',
      body: 'Your electricity bill of Rs.2,730 for consumer no. 170044556677 is due on 27-01-2027. MSEDCL',
    });

    await expect(getButton(page, /Flat · MSEDCL Due on 27 Jan ₹2,730/)).toBeVisible();
  });

  test('Home shows the bill in the week before it is due', async ({ page }) => {
    await page.getByRole('tab', { name: 'Home' }).click();

    await expect(page.getByRole('heading', { name: 'Bills' })).toBeHidden();
    await expect(getButton(page, 'Flat · MSEDCL')).toContainText('Due in 5 days');
  });

  test('its reminders are scheduled', async ({ phone }) => {
    await expect
      .poll(async () => JSON.stringify(await phone.listScheduledNotifications()))
      .toContain('Flat · MSEDCL: due in 3 days');
  });
});

test('the form names what is missing from a prepaid plan', async ({ page }) => {
  await openBillsTab(page);
  await getButton(page, 'Add a bill').click();
  await getButton(page, 'Repeats').click();
  await page.getByRole('radio', { name: 'Prepaid' }).click();

  await getButton(page, 'Save bill').click();

  await expect(page.getByRole('alert')).toHaveText([
    'Enter who you pay',
    'Enter an amount',
    'Enter a whole number from 7 to 400',
    /Enter a .*date/,
  ]);
  await expectAccessible(page);
});

test('recurring detection is locked on the free tier', async ({ page }) => {
  await openBillsTab(page);

  await getButton(page, 'Recurring payments').click();

  await expect(getButton(page, 'See Pro')).toBeVisible();
});

test.describe('with Pro', () => {
  test.use({ isPro: true });

  test('one tap turns a subscription into a bill', async ({ page, phone }) => {
    const charges = ['2026-11-09', '2026-12-09', '2027-01-09'].map((date) =>
      buildTransaction({ date, merchant: 'Spotify', category: 'entertainment', amount: 139_00 }),
    );
    await phone.upsertRecords('accounts', [buildAccount()]);
    await phone.upsertRecords('transactions', charges);
    await openBillsTab(page);
    await getButton(page, 'Recurring payments').click();

    await getButton(page, '+ Add bill for Spotify').click();

    await getButton(page, 'Back').click();
    await expect(getButton(page, 'Spotify')).toContainText('Paid on 9 Jan');
  });
});
