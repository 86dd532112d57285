import type { Page } from '@playwright/test';

import { getStartOfDay, HOUR_MS } from '../../src/model/dates';
import { expect, test } from '../support/browserTest';
import { getButton, getVisibleText } from '../support/cardPages';
import { expectAccessible } from '../support/expectAccessible';

const SENDER = 'AD-HDFCBK-S';
const PURCHASE = 'Spent Rs.7410 On HDFC Bank Card 4821 At VIJAY SALES On 2027-01-04:18:20:11.';
const STATEMENT =
  'HDFC Bank Credit Card XX4821 Statement: Total due: Rs.8,000.00 Min.due: Rs.400.00 Pay by 30-01-2027';

function buildPayment(rupees: number) {
  const body = `Payment of Rs.${rupees} was credited to your HDFC Bank Credit Card ending 4821 On 11/JAN/2027`;
  return { sender: SENDER, body };
}

function getCardRow(page: Page) {
  return page.getByRole('button', { name: /^HDFC 4821 .*(due|clear)/i });
}

async function openCardDetail(page: Page) {
  await page.getByRole('tab', { name: 'Cards' }).click();
  await getCardRow(page).click();
}

test.use({ startTime: getStartOfDay('2027-01-11') + 10 * HOUR_MS });

test.beforeEach(async ({ phone }) => {
  await phone.deliverSms({ sender: SENDER, body: PURCHASE });
  await phone.deliverSms({ sender: SENDER, body: STATEMENT });
});

test('a card found in the inbox shows its bill and its inferred cycle', async ({ page }) => {
  await page.getByRole('tab', { name: 'Cards' }).click();
  await expect(getCardRow(page)).toContainText(/₹8,000.*Pay by 30 Jan/);
  await expectAccessible(page);
  await getCardRow(page).click();
  await expect(getVisibleText(page, '11 Jan to 10 Feb')).toBeVisible();
  await expectAccessible(page);
});

test('a part payment shows what remains', async ({ page, phone }) => {
  await page.getByRole('tab', { name: 'Cards' }).click();
  await phone.deliverSms(buildPayment(3000));
  await expect(getCardRow(page)).toContainText('₹5,000');
});

test('a bill can be marked as paid and as not paid again', async ({ page }) => {
  await openCardDetail(page);
  await getButton(page, 'Mark paid').click();
  await expect(getButton(page, 'Mark paid')).toBeHidden();
  await getButton(page, 'Statements').click();
  await page.getByRole('button', { name: /10 Jan 2027.*Marked paid/ }).click();
  await getButton(page, 'Mark not paid').click();
  await expect(getButton(page, 'Mark paid')).toBeVisible();
});

test('a bill shows the amount that its transactions do not explain', async ({ page }) => {
  await openCardDetail(page);
  await page.getByRole('button', { name: 'Does this bill add up?' }).click();
  await expect(getVisibleText(page, '₹590')).toBeVisible();
  await expectAccessible(page);
});

test('Home lists the card from 7 days before its due date', async ({ page, phone }) => {
  await phone.sendAppToBackground();
  await phone.setTime(getStartOfDay('2027-01-23'));
  await phone.openApp();
  await expect(getCardRow(page)).toContainText('Due in 7 days');
});

test('a reminder appears while the app is closed and opens its card', async ({ page, phone }) => {
  await phone.closeApp();
  await phone.setTime(getStartOfDay('2027-01-27') + 10 * HOUR_MS);
  const [reminder] = await phone.listNotifications();
  expect(reminder?.title).toBe('HDFC 4821: due date in 3 days');
  await phone.pressNotification(reminder!.id);
  await expect(getButton(page, 'Mark paid')).toBeVisible();
});

test('a payment alert stops the reminders while the app is closed', async ({ phone }) => {
  expect(await phone.listScheduledNotifications()).not.toEqual([]);
  await phone.closeApp();
  await phone.deliverSms(buildPayment(8000));
  expect(await phone.listScheduledNotifications()).toEqual([]);
});

test('marking a bill as paid stops its reminders', async ({ page, phone }) => {
  await openCardDetail(page);
  await getButton(page, 'Mark paid').click();
  await expect.poll(() => phone.listScheduledNotifications()).toEqual([]);
});

test('deleting a card keeps its transactions and can be undone', async ({ page, phone }) => {
  await openCardDetail(page);
  await getButton(page, 'Delete card').click();
  await expect(getVisibleText(page, /^A card appears here/)).toBeVisible();
  expect(await phone.listRecords('transactions')).toHaveLength(1);
  await getButton(page, 'Undo').click();
  await expect(getCardRow(page)).toBeVisible();
});

test('a deleted card that is charged again can be restored', async ({ page, phone }) => {
  await openCardDetail(page);
  await getButton(page, 'Delete card').click();
  await expect(getVisibleText(page, /^A card appears here/)).toBeVisible();
  await phone.advanceTime(2 * HOUR_MS);
  const body = 'Spent Rs.649 On HDFC Bank Card 4821 At NETFLIX On 2027-01-11:11:58:40.';
  await phone.deliverSms({ sender: SENDER, body });
  await getButton(page, 'Restore card').click();
  await expect(getCardRow(page)).toBeVisible();
});
