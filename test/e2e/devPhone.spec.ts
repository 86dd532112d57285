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

test.describe('with the sample inbox', () => {
  test.use({ sampleMonthCount: 2 });

  test('the app starts with two bank accounts and five cards', async ({ phone }) => {
    const accounts = await phone.listRecords('accounts');
    expect(countBy(accounts, ({ type }) => type)).toEqual({ bank: 2, card: 5 });
  });
});
