import { expect, test } from '../support/browserTest';
import { buildAccount } from '../support/records';
import { openRewardRules } from '../support/rewardScreens';

test('acceptance check 5: Best card ranks a 5% dining card above a 1% card, at ₹50 on ₹1,000', async ({
  page,
  phone,
}) => {
  await phone.upsertRecords('accounts', [
    buildAccount({ id: 'everyday', name: 'Everyday' }),
    buildAccount({ id: 'foodie', name: 'Foodie', digits: ['9054'] }),
  ]);

  await openRewardRules(page, 'Everyday');
  await page.getByRole('button', { name: 'Set the base rate' }).click();
  await page.getByRole('textbox', { name: 'Rate' }).fill('1');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: '1% base rate' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('button', { name: 'Foodie' }).click();
  await page.getByRole('button', { name: 'Add a rule' }).click();
  await page.getByRole('button', { name: 'Categories' }).click();
  await page.getByRole('checkbox', { name: 'Dining' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('textbox', { name: 'Rate' }).fill('5');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: '5% on Dining' })).toBeVisible();

  await phone.closeApp();
  await phone.openApp();
  await page.getByRole('button', { name: 'Best card' }).click();
  await page.getByRole('radio', { name: 'Dining' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('1000');

  await expect(page.getByRole('listitem')).toHaveText([
    /Foodie.*5% on dining.*₹50$/,
    /Everyday.*₹10$/,
  ]);
});
