import { expect, test } from '../support/browserTest';
import { expectAccessible } from '../support/expectAccessible';
import { chooseFile, getValueRow, openImportScreen } from '../support/importSteps';
import {
  CARD_PAGE,
  CARD_PASSWORD,
  createPdf,
  createWorkbook,
  SAVINGS_CSV,
  SAVINGS_TABLE,
} from '../support/statementFiles';

const ACCOUNT_LINES = 'Account No : 20458811907\nIFSC : FDRL0001442\n';

test.beforeEach(({ page }) => openImportScreen(page));

test('imports a locked PDF after a wrong password, and stores no password', async ({
  page,
  phone,
}) => {
  await chooseFile(page, phone, 'card.pdf', await createPdf([CARD_PAGE], CARD_PASSWORD));
  await page.getByLabel('PDF password').fill('rhea');
  await page.getByRole('button', { name: 'Open statement' }).click();
  await expect(page.getByText('That password is wrong')).toBeVisible();
  await page.getByLabel('PDF password').fill(CARD_PASSWORD);
  await page.getByRole('button', { name: 'Open statement' }).click();

  await expect(page.getByText('The file’s balances add up')).toBeVisible();
  await expect(getValueRow(page, 'Total due')).toContainText('₹3,118');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Import 4 rows' }).click();

  await expect(page.getByText('Added to RBL 7719')).toBeVisible();
  expect(JSON.stringify(await phone.dumpStoredRows())).not.toContain(CARD_PASSWORD);
});

test('imports an XLSX, and undoes it from the past imports', async ({ page, phone }) => {
  await chooseFile(page, phone, 'savings.xlsx', createWorkbook([SAVINGS_TABLE]));
  await page.getByRole('button', { name: 'Import 4 rows' }).click();
  await page.getByRole('button', { name: 'Import another file' }).click();
  expect(await phone.listRecords('transactions')).toHaveLength(4);

  await page.getByRole('button', { name: 'Undo the import of savings.xlsx' }).click();
  await page.getByRole('button', { name: 'Undo import' }).click();

  await expect(page.getByText('Import undone')).toBeVisible();
  expect(await phone.listRecords('transactions')).toEqual([]);
});

test('adds a duplicate that the user ticks', async ({ page, phone }) => {
  await chooseFile(page, phone, 'savings.csv', SAVINGS_CSV);
  await page.getByRole('button', { name: 'Import 4 rows' }).click();
  await page.getByRole('button', { name: 'Import another file' }).click();
  await chooseFile(page, phone, 'savings.csv', SAVINGS_CSV);

  await page.getByRole('checkbox', { name: /Zomato.*Duplicate/ }).check();
  await page.getByRole('button', { name: 'Import 1 row' }).click();

  await expect(getValueRow(page, 'Skipped as duplicates')).toContainText('3');
  expect(await phone.listRecords('transactions')).toHaveLength(5);
});

test('asks for the account of a file that names none', async ({ page, phone }) => {
  await chooseFile(
    page,
    phone,
    'export.csv',
    'Date,Details,Debit,Credit\n13 Jan 2027,CROMA,999,\n',
  );
  await page.getByRole('button', { name: 'A new account or card' }).click();
  await page.getByRole('radio', { name: 'Credit card' }).click();
  await page.getByLabel('Last 4 digits').fill('3306');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Use this account' }).click();
  await page.getByRole('button', { name: 'Import 1 row' }).click();

  await expect(page.getByText('Added to Card 3306')).toBeVisible();
});

test('names an ambiguous date order, and lets the user switch it', async ({ page, phone }) => {
  await chooseFile(
    page,
    phone,
    'export.csv',
    `${ACCOUNT_LINES}Date,Details,Debit,Credit\n11/12/2026,CROMA,999,\n`,
  );
  await expect(page.getByText('The dates could be day first or month first')).toBeVisible();

  await page.getByRole('switch', { name: 'Dates are month first' }).click();

  await expect(page.getByRole('checkbox', { name: /12 Nov 2026/ })).toBeVisible();
});

test('reads the columns that the user maps by hand', async ({ page, phone }) => {
  await chooseFile(
    page,
    phone,
    'export.csv',
    `${ACCOUNT_LINES}Tarikh,Vivaran,Jama\n13/01/2027,TUITION,700.00\n`,
  );
  await page.getByRole('button', { name: 'Match the columns by hand' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: /Jama/ }).click();
  await page.getByRole('radio', { name: 'Money in', exact: true }).click();
  await page.getByRole('button', { name: 'Use these columns' }).click();

  await expect(page.getByRole('checkbox', { name: /Tuition/ })).toContainText('+₹700');
});

test('lists failed rows by line number and reason', async ({ page, phone }) => {
  await chooseFile(page, phone, 'savings.csv', `${SAVINGS_CSV}31/02/2027,BAKERY,60.00,,95947.50\n`);
  await page.getByRole('button', { name: 'Import 4 rows' }).click();

  await expect(page.getByText('Line 8')).toBeVisible();
  await expect(page.getByText('“31/02/2027” is not a date')).toBeVisible();
  await expectAccessible(page);
});

test('says what to do with a photo', async ({ page, phone }) => {
  await chooseFile(page, phone, 'statement.jpg', new Uint8Array([0xff, 0xd8, 0xff, 0xe0]));

  await expect(page.getByRole('alert')).toContainText('This is a photo. Download the statement');
});

test('stores nothing when the user goes back from the preview', async ({ page, phone }) => {
  await chooseFile(page, phone, 'savings.csv', SAVINGS_CSV);
  await expect(page.getByRole('button', { name: 'Import 4 rows' })).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).last().click();

  await expect(page.getByRole('button', { name: 'Choose a file' })).toBeVisible();
  expect(await phone.listRecords('accounts')).toEqual([]);
});
