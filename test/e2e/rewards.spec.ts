import { saveRewardRule } from '../../src/features/rewards/actions/rewardRules';
import { saveRewardProgram } from '../../src/features/rewards/actions/saveRewardProgram';
import { defineCashback } from '../../src/features/rewards/data/termBuilders';
import { addBillByForm, openBillsTab } from '../support/billsPage';
import { expect, test } from '../support/browserTest';
import { expectAccessible } from '../support/expectAccessible';
import { buildAccount, buildTransaction } from '../support/records';
import { addCatalogueCard, openRewardRules } from '../support/rewardScreens';

test('picking a product fills in the terms in two taps, then asks the anniversary', async ({
  page,
  phone,
}) => {
  await phone.upsertRecords('accounts', [
    buildAccount({ name: 'SBI Card 4821', issuerId: 'sbi-card' }),
  ]);
  await page.getByRole('button', { name: 'Best card' }).click();
  await page.getByRole('button', { name: 'Rewards not set up yet' }).click();

  await page.getByRole('button', { name: 'SBI Card PRIME' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Use these terms' }).click();
  await page.getByRole('textbox', { name: 'Issued on' }).fill('14/03/2022');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Another ₹2,99,000 by 13 Mar waives the annual fee')).toBeVisible();
  expect(await phone.listRecords('cards')).toMatchObject([
    { annualFee: 2_999_00, forexMarkupPercent: 3.5, loungeQuotas: { domestic: { visitCount: 2 } } },
  ]);
});

test.describe('Best card', () => {
  test.beforeEach(async ({ page, phone }) => {
    await addCatalogueCard(phone, 'Millennia', 'hdfc-millennia');
    await addCatalogueCard(phone, 'Prime', 'sbi-prime');
    await page.getByRole('button', { name: 'Best card' }).click();
  });

  test('ranks again when a merchant is chosen', async ({ page }) => {
    await expect(page.getByRole('listitem')).toHaveText([/Prime.*₹25/, /Millennia.*₹10/]);
    await page.getByRole('button', { name: 'Merchant or bill' }).click();
    await page.getByLabel('Search', { exact: true }).fill('zoma');
    await page.getByRole('radio', { name: 'Zomato', exact: true }).click();
    await expect(page.getByRole('listitem')).toHaveText([/Millennia.*at Zomato.*₹50/, /Prime/]);
    await expectAccessible(page);
  });

  test('explains an amount over the limit', async ({ page }) => {
    await page.getByRole('textbox', { name: 'Amount' }).fill('20000000');
    await expect(page.getByText('Enter an amount up to ₹1 crore')).toBeVisible();
  });

  test('leads to the rewards missed this month', async ({ page, phone }) => {
    await phone.upsertRecords('transactions', [
      buildTransaction({ accountId: 'Millennia', date: '2027-01-04', amount: 4_000_00 }),
    ]);
    await page.getByRole('button', { name: 'Rewards missed this month' }).click();
    await expect(page.getByText('₹4,000 on Millennia')).toBeVisible();
    await expect(page.getByText('₹60', { exact: true })).toHaveCount(2);
  });
});

test.describe('the rule editor', () => {
  test.beforeEach(async ({ page, phone }) => {
    await addCatalogueCard(phone, 'Regalia', 'hdfc-regalia-gold');
    await openRewardRules(page, 'Regalia');
  });

  test('refuses a rate over 100% at the field', async ({ page }) => {
    await page.getByRole('button', { name: 'Add a rule' }).click();
    await page.getByRole('textbox', { name: 'Rate' }).fill('120');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('Enter a number from 0 to 100')).toBeVisible();
    await expectAccessible(page);
  });

  test('asks what a new rule applies to', async ({ page }) => {
    await page.getByRole('button', { name: 'Add a rule' }).click();
    await page.getByRole('textbox', { name: 'Rate' }).fill('2');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('Choose a category')).toBeVisible();
  });

  test('offers Pro after three custom rules', async ({ page, phone }) => {
    for (const category of ['dining', 'travel', 'health']) {
      await phone.runAction(saveRewardRule, {
        cardId: 'Regalia',
        definition: defineCashback(2, { categories: [category] }),
      });
    }
    await expect(page.getByText('3 of 3 free rules used')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Unlock with Pro' })).toBeVisible();
  });

  test('undoes the deletion of a rule', async ({ page }) => {
    const ruleRow = page.getByRole('button', { name: '25 points per ₹200' });
    await ruleRow.click();
    await page.getByRole('button', { name: 'Delete rule' }).click();
    await expect(page.getByRole('button', { name: 'Add a rule' })).toBeVisible();
    await expect(ruleRow).toBeHidden();
    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(ruleRow).toBeVisible();
  });

  test('shows the saved point value when it is opened again', async ({ page }) => {
    await page.getByRole('button', { name: 'A point is worth ₹0.50' }).click();
    await page.getByRole('radio', { name: 'Statement credit' }).click();
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('button', { name: 'A point is worth ₹0.15' }).click();
    await expect(page.getByRole('textbox', { name: 'Value of one point' })).toHaveValue('0.15');
  });
});

test('redeeming expiring points clears the warning on Home', async ({ page, phone }) => {
  await addCatalogueCard(phone, 'Neu', 'tata-neu-plus-hdfc');
  await phone.runAction(saveRewardProgram, { cardId: 'Neu', changes: { pointValidityMonths: 12 } });
  await phone.upsertRecords('transactions', [
    buildTransaction({ accountId: 'Neu', date: '2026-01-10', amount: 30_000_00 }),
    buildTransaction({ accountId: 'Neu', date: '2026-06-10', amount: 70_000_00 }),
  ]);
  const warning = page.getByRole('button', { name: 'About 300 points expire in 16 days' });
  await warning.click();
  await page.getByRole('button', { name: 'Redeem' }).click();
  await page.getByRole('textbox', { name: 'Points' }).fill('400');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Worth about ₹600')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Best card' })).toBeVisible();
  await expect(warning).toBeHidden();
});

test('a card’s page says whether it is worth its fee', async ({ page, phone }) => {
  await addCatalogueCard(phone, 'Regalia', 'hdfc-regalia-gold');
  await phone.upsertRecords('transactions', [
    buildTransaction({ accountId: 'Regalia', date: '2026-11-02', amount: 3_00_000_00 }),
  ]);
  await page.getByRole('tab', { name: 'Cards' }).click();
  await page.getByRole('button', { name: /^Regalia/ }).click();
  await page.getByRole('button', { name: 'Is this card worth its fee?' }).click();
  await expect(page.getByText('Its rewards are ₹800 more than its costs.')).toBeVisible();
  await expectAccessible(page);
});

test('Best card ranks for a bill at its expected amount', async ({ page, phone }) => {
  await addCatalogueCard(phone, 'Live', 'hsbc-live-plus');
  await openBillsTab(page);
  await addBillByForm(page, { Provider: 'BESCOM', 'Expected amount': '2400', 'Due day': '20' });
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: 'Best card', exact: true }).click();
  await page.getByRole('button', { name: 'Merchant or bill' }).click();
  await page.getByRole('radio', { name: 'Your bill' }).click();
  await expect(page.getByRole('listitem')).toHaveText([/10% on utilities.*₹240$/]);
});

test('a transaction shows what it earned', async ({ page, phone }) => {
  await addCatalogueCard(phone, 'Prime', 'sbi-prime');
  await phone.upsertRecords('transactions', [
    buildTransaction({ accountId: 'Prime', date: '2027-01-04' }),
  ]);
  await page.getByRole('tab', { name: 'Transactions' }).click();
  await page.getByRole('button', { name: 'Corner Cafe' }).click();
  await expect(page.getByRole('button', { name: 'Estimated reward' })).toHaveText(
    /40 points · 10 points per ₹100 on dining.*₹10$/,
  );
});
