import { DAY_MS } from '../../src/model/dates';
import { expect, test } from '../support/browserTest';
import { getButton, getVisibleText } from '../support/cardPages';
import { expectAccessible } from '../support/expectAccessible';
import { getMarkupRow, importMarkup } from '../support/feeAuditSteps';
import { buildTransaction } from '../support/records';

test.beforeEach(({ page, phone }) => importMarkup(page, phone));

test('Home shows the amount to claim', async ({ page }) => {
  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name: /^To claim back/ })).toContainText('₹35.40');
});

test('a claim shows its GST apart and the rows behind it', async ({ page }) => {
  await expectAccessible(page);
  await getMarkupRow(page).click();
  await expect(getVisibleText(page, /^₹30 plus ₹5.40 of GST/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Fjord Stream.*₹3,000/ })).toBeVisible();
  await expectAccessible(page);
});

test('a sent claim is followed up after 30 days with the Ombudsman’s last date', async ({
  page,
  phone,
}) => {
  await getButton(page, 'Draft email').click();
  await getButton(page, 'Mark sent').click();
  await expect.poll(() => phone.listScheduledNotifications()).toHaveLength(2);
  await phone.closeApp();
  await phone.advanceTime(30 * DAY_MS);
  const [reminder] = await phone.listNotifications();
  await phone.pressNotification(reminder!.id);
  await expect(getVisibleText(page, /Ombudsman .* by 15 May 2027/)).toBeVisible();
});

test('a matching credit moves the claim to Recovered', async ({ page, phone }) => {
  await phone.upsertRecords('transactions', [
    buildTransaction({
      date: '2027-01-14',
      amount: 35_40,
      direction: 'credit',
      kind: 'refund',
      chargeType: 'dccMarkup',
    }),
  ]);
  await expect(page.getByRole('heading', { name: 'Recovered: ₹35.40' })).toBeVisible();
});

test('a dismissed claim leaves the amount to claim', async ({ page }) => {
  await getMarkupRow(page).click();
  await getButton(page, 'Dismiss').click();
  await expect(getButton(page, 'Reopen')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'Nothing')).toBeVisible();
});

test('a sent claim moves to Awaiting a reply', async ({ page }) => {
  await getButton(page, 'Draft email').click();
  await getButton(page, 'Mark sent').click();
  await expect(page.getByRole('heading', { name: 'Awaiting a reply: ₹35.40' })).toBeVisible();
});
