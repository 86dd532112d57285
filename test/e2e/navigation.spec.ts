import { expect, test } from '../support/browserTest';
import { getTextField, pressButtons } from '../support/ledgerSteps';

async function openAlertNotification(phone) {
  await phone.deliverSms({
    sender: 'AD-HDFCBK-S',
    body: 'Spent Rs.620 on HDFC Bank Card 4821 at CORNER CAFE on 15-01-27',
  });
  const [notification] = await phone.listNotifications();
  await phone.pressNotification(notification.id);
}

test('a notification that launches the app opens its screen above Home', async ({
  page,
  phone,
}) => {
  await phone.closeApp();
  await openAlertNotification(phone);
  await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
  await pressButtons(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('a notification keeps what was typed in an open form', async ({ page, phone }) => {
  await pressButtons(page, 'Add transaction');
  await getTextField(page, 'Amount').fill('75');
  await openAlertNotification(phone);
  await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
  await pressButtons(page, 'Approve', 'Done');
  await expect(getTextField(page, 'Amount')).toHaveValue('75');
});

test('an open sheet does not cover the screen that a notification opens', async ({
  page,
  phone,
}) => {
  await pressButtons(page, 'Month: January 2027');
  await expect(page.getByRole('dialog')).toBeVisible();
  await openAlertNotification(phone);
  await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an inactive tab is hidden', async ({ page }) => {
  await expect(page.getByText('Spend over 12 months')).toBeVisible();
  await page.getByRole('tab', { name: 'Bills' }).click();
  await expect(page.getByText('Spend over 12 months')).toBeHidden();
});
