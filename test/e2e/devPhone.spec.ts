import { readFile } from 'node:fs/promises';

import { countBy } from 'es-toolkit';

import { getSettings, updateSettings } from '../../src/db/settings';
import { expect, test } from '../support/browserTest';

test('stored data survives a reload of the page', async ({ page, phone }) => {
  await phone.runWrite(updateSettings, 'sms', { addedHeaders: ['MYBANK'] });
  await page.reload();
  expect(await phone.runQuery(getSettings, 'sms')).toMatchObject({ addedHeaders: ['MYBANK'] });
});

test('stored data survives closing the app', async ({ page, phone }) => {
  await phone.runWrite(updateSettings, 'sms', { addedHeaders: ['MYBANK'] });
  await phone.closeApp();
  await page.getByRole('button', { name: 'Open the app' }).click();
  expect(await phone.runQuery(getSettings, 'sms')).toMatchObject({ addedHeaders: ['MYBANK'] });
});

test('a test starts without the data of earlier tests', async ({ phone }) => {
  expect(await phone.runQuery(getSettings, 'sms')).toMatchObject({ addedHeaders: [] });
});

test('a file is picked with the browser’s file input', async ({ page }) => {
  page.on('filechooser', (chooser) =>
    chooser.setFiles({ name: 'rows.csv', mimeType: 'text/csv', buffer: Buffer.from('a,b') }),
  );
  const text = await page.evaluate(async () => {
    const file = await window.devPhone.device.files.pickFile();
    return new TextDecoder().decode(await file.readBytes());
  });
  expect(text).toBe('a,b');
});

test('a shared file is downloaded', async ({ page }) => {
  const download = page.waitForEvent('download');
  await page.evaluate(() =>
    window.devPhone.device.files.shareFile({
      name: 'rows.csv',
      mimeType: 'text/csv',
      textChunks: ['₹1', ',b'],
    }),
  );
  expect(await readFile(await (await download).path(), 'utf8')).toBe('₹1,b');
});

test.describe('with the sample inbox', () => {
  test.use({ sampleMonthCount: 2 });

  test('the app starts with two bank accounts and five cards', async ({ phone }) => {
    const accounts = await phone.listRecords('accounts');
    expect(countBy(accounts, ({ type }) => type)).toEqual({ bank: 2, card: 5 });
  });
});
