import { writeFile } from 'node:fs/promises';

import { expect, test } from '../support/browserTest';
import { getValueRow, openImportScreen } from '../support/importSteps';
import { SAVINGS_CSV } from '../support/statementFiles';

test('acceptance check 10: a second import of a CSV skips every row as a duplicate', async ({
  page,
  phone,
}, testInfo) => {
  const filePath = testInfo.outputPath('savings.csv');
  await writeFile(filePath, SAVINGS_CSV);
  async function importFile(confirmLabel: string) {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose a file' }).click();
    await (await fileChooser).setFiles(filePath);
    await page.getByRole('button', { name: confirmLabel }).click();
  }

  await openImportScreen(page);
  await importFile('Import 4 rows');
  await page.getByRole('button', { name: 'Import another file' }).click();
  await importFile('Finish import');

  await expect(getValueRow(page, 'Imported')).toHaveText('Imported0');
  await expect(getValueRow(page, 'Skipped as duplicates')).toHaveText('Skipped as duplicates4');
  expect(await phone.listRecords('transactions')).toHaveLength(4);
});
