import { approveTransactions } from '../../src/features/ledger/actions/reviewTransactions';
import { HOUR_MS } from '../../src/model/dates';
import { DEBIT_SMS, ONE_TIME_CODE_SMS } from '../fixtures/messages';
import { expect, test } from '../support/browserTest';
import { expectAccessible } from '../support/expectAccessible';
import { openSetting } from '../support/openSetting';

test('an alert missed without permission appears when permission returns', async ({
  page,
  phone,
}) => {
  await phone.sendAppToBackground();
  await phone.setPermission('sms', 'denied');
  await phone.openApp();
  await expect(page.getByText('SMS access is off')).toBeVisible();
  await phone.advanceTime(HOUR_MS);
  await phone.deliverSms(DEBIT_SMS);

  await page.getByRole('button', { name: 'Allow SMS' }).click();
  await page.getByRole('button', { name: 'Agree and continue' }).click();
  await page.getByRole('button', { name: 'Not now' }).click();

  await expect(page.getByText('₹450').first()).toBeVisible();
});

test('reviewing a transaction in the app removes its notification', async ({ page, phone }) => {
  await phone.deliverSms(DEBIT_SMS);
  await expect(page.getByText('1 to review')).toBeVisible();
  const [{ id }] = await phone.listNotifications();

  await phone.runAction(approveTransactions, [id]);

  await expect.poll(() => phone.listNotifications()).toEqual([]);
});

test.describe('Paste a message', () => {
  async function pasteMessage(page, text) {
    await openSetting(page, 'Paste a message');
    await page.getByRole('textbox', { name: 'Bank alert' }).fill(text);
    await page.getByRole('button', { name: 'Read message' }).click();
  }

  test('adds the transaction', async ({ page, phone }) => {
    await pasteMessage(page, DEBIT_SMS.body);

    await expect(page.getByText('Transaction added')).toBeVisible();
    expect(await phone.listRecords('accounts')).toMatchObject([{ name: 'HDFC 8120' }]);
  });

  test('does not duplicate an alert that came by SMS', async ({ page, phone }) => {
    await phone.deliverSms(DEBIT_SMS);
    await phone.advanceTime(HOUR_MS);

    await pasteMessage(page, DEBIT_SMS.body);

    await expect(page.getByText('already in your ledger')).toBeVisible();
    expect(await phone.listRecords('transactions')).toHaveLength(1);
  });

  test('keeps nothing of a one-time code', async ({ page, phone }) => {
    await pasteMessage(page, ONE_TIME_CODE_SMS.body);

    await expect(page.getByText('Nothing was kept')).toBeVisible();
    expect(await phone.listRecords('notices')).toEqual([]);
  });

  test('names the length limit', async ({ page }) => {
    await pasteMessage(page, 'a'.repeat(2001));

    await expect(page.getByText('at most 2,000 characters')).toBeVisible();
    await expectAccessible(page);
  });
});

test('an unread alert shows its original from the inbox', async ({ page, phone }) => {
  const body = DEBIT_SMS.body.replace('450.00', '2,00,00,000.00');
  await phone.deliverSms({ ...DEBIT_SMS, body });

  await page.getByRole('button', { name: '1 alert could not be read' }).click();
  await page.getByRole('button', { name: 'Over the ₹1 crore limit' }).click();

  await expect(page.getByText(body)).toBeVisible();
  await expectAccessible(page);
});

test('an added sender is read', async ({ page, phone }) => {
  await openSetting(page, 'senders');
  await page.getByRole('button', { name: 'Add sender' }).click();
  await page.getByRole('textbox', { name: 'Sender ID' }).fill('AD-MYCOOP');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(page.getByText('Added by you')).toBeVisible();

  await phone.deliverSms({ ...DEBIT_SMS, sender: 'VK-MYCOOP-S' });

  expect(await phone.listRecords('transactions')).toHaveLength(1);
  await expectAccessible(page);
});
