import { readFileSync } from 'node:fs';

import { COLLECTION_NAMES } from '../../src/db/collections';
import { DEVICE_SETTINGS_IDS } from '../../src/features/backup/rules/backupFormat';
import { expect, test } from '../support/browserTest';
import { openSetting } from '../support/openSetting';

async function restoreText({ page, phone }, text) {
  await phone.queuePickedFile('backup.json', text);
  await page.getByRole('button', { name: 'Restore a backup' }).click();
  await page.getByRole('button', { name: 'Replace all data' }).click();
  await expect(page.getByText('Backup restored')).toBeVisible();
}

async function listCollections(phone) {
  const collections = {};
  for (const name of COLLECTION_NAMES) {
    const records = await phone.listRecords(name);
    collections[name] = records.filter(({ id }) => !DEVICE_SETTINGS_IDS.includes(id));
  }
  return collections;
}

test('acceptance check 11: export, delete all and restore give the same records', async ({
  page,
  phone,
}) => {
  await openSetting(page, 'Backup and restore');
  await restoreText({ page, phone }, readFileSync('test/formats/1/backup.json', 'utf8'));
  await page.getByRole('button', { name: 'Save a backup' }).click();
  await expect(page.getByText('Backup saved')).toBeVisible();
  const expected = await listCollections(phone);
  // An empty collection would pass even if the backup left it out.
  expect(COLLECTION_NAMES.filter((name) => expected[name].length === 0)).toEqual([]);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Delete all data' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByRole('button', { name: 'Agree and allow SMS' })).toBeVisible();
  expect(await phone.listRecords('transactions')).toEqual([]);
  await restoreText({ page, phone }, (await phone.getLastExportedFile()).text);

  expect(await listCollections(phone)).toEqual(expected);
});
