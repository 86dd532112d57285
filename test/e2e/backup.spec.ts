import { exportBackup } from '../../src/features/backup/exportBackup';
import { DAY_MS } from '../../src/model/dates';
import { DEBIT_SMS } from '../fixtures/messages';
import { expect, test } from '../support/browserTest';
import { expectAccessible } from '../support/expectAccessible';
import { openSetting } from '../support/openSetting';

test.beforeEach(({ phone }) => phone.deliverSms(DEBIT_SMS));

test('a foreign file is refused with the reason', async ({ page, phone }) => {
  await phone.queuePickedFile('notes.json', '{"notes":[]}');
  await openSetting(page, 'Backup and restore');

  await page.getByRole('button', { name: 'Restore a backup' }).click();

  await expect(page.getByText('not a backup from this app')).toBeVisible();
  await expectAccessible(page);
});

test('Home offers a backup when the last one is over 30 days old', async ({ page, phone }) => {
  await phone.runAction(exportBackup, { destination: 'directory' });
  await phone.sendAppToBackground();

  await phone.advanceTime(31 * DAY_MS);
  await phone.openApp();

  await expect(page.getByRole('button', { name: /Back up your data.*31 days ago/ })).toBeVisible();
});

test('a backup restores from the recovery screen', async ({ page, phone }) => {
  await phone.runAction(exportBackup, { destination: 'directory' });
  await phone.queuePickedFile('backup.json', (await phone.getLastExportedFile()).text);
  await phone.closeApp();
  await phone.clearKeychain();
  await phone.openApp();

  await page.getByRole('button', { name: 'Restore a backup' }).click();
  await page.getByRole('button', { name: 'Replace all data' }).click();

  await expect(page.getByText('₹450').first()).toBeVisible();
});

test('the ledger exports for the financial year', async ({ page, phone }) => {
  await openSetting(page, 'Export ledger');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Save CSV' }).click();

  await expect(page.getByText('Ledger saved')).toBeVisible();
  expect(await phone.getLastExportedFile()).toMatchObject({
    name: 'ledger-2026-04-01-to-2027-03-31.csv',
    text: expect.stringContaining('"Kamath Corner"'),
  });
});

test('an export that ends before it starts gets a message at the field', async ({ page }) => {
  await openSetting(page, 'Export ledger');
  await page.getByRole('textbox', { name: 'To', exact: true }).fill('01/01/2020');

  await page.getByRole('button', { name: 'Save CSV' }).click();

  await expect(page.getByText('Enter a date after the start')).toBeVisible();
});
