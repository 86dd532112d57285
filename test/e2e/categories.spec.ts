import { saveCategory } from '../../src/features/ledger/actions/manageCategories';
import { expect, test } from '../support/browserTest';
import { getTextField, pressButtons } from '../support/ledgerSteps';
import { openSetting } from '../support/openSetting';

test.beforeEach(async ({ page, phone }) => {
  await phone.runAction(saveCategory, { name: 'Tuition' });
  await openSetting(page, 'Categories');
});

test('a name that is taken gets a message at its field', async ({ page }) => {
  await pressButtons(page, 'Edit Tuition');
  await getTextField(page, 'Name').fill('dining');
  await pressButtons(page, 'Save category');
  await expect(page.getByRole('alert')).toHaveText('You already have a category called Dining.');
});

test("a category of the user's own can be deleted", async ({ page }) => {
  await pressButtons(page, 'Delete Tuition', 'Delete');
  await expect(page.getByRole('button', { name: 'Tuition', exact: true })).toBeHidden();
});
