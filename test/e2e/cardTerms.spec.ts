import type { Page } from '@playwright/test';

import { createDefaultCard } from '../../src/model/records/card';
import { expect, test } from '../support/browserTest';
import { fillNewCardForm, getButton, getField, getVisibleText } from '../support/cardPages';
import { expectAccessible } from '../support/expectAccessible';
import { buildAccount, buildTransaction } from '../support/records';

test.describe('adding a card', () => {
  test('impossible terms get a message at their field', async ({ page }) => {
    await fillNewCardForm(page);
    await getField(page, 'Statement day').fill('0');
    await getField(page, 'Credit limit').fill('-5000');
    await getButton(page, 'Save card').click();
    await expect(page.getByRole('alert')).toHaveText([/from 1 to 31/, /Enter an amount/]);
    await expectAccessible(page);
  });

  test('an unpaid last bill is due, and its total can be entered later', async ({ page }) => {
    await fillNewCardForm(page);
    await page.getByRole('radio', { name: 'Not yet' }).click();
    await getButton(page, 'Save card').click();
    await getButton(page, 'View bill').click();
    await getButton(page, 'Enter total').click();
    await getField(page, 'Total amount due').fill('4,250');
    await getButton(page, 'Save').click();
    await getButton(page, 'Back').click();
    await getButton(page, 'Back').click();
    await expect(page.getByRole('button', { name: /^Axis 3058/ })).toContainText(
      /₹4,250.*Pay by 30 Jan/,
    );
  });
});

test.describe('editing a card', () => {
  test.beforeEach(async ({ page, phone }) => {
    const partner = buildAccount({ id: 'partner', name: 'HDFC 9034', digits: ['9034'] });
    await phone.upsertRecords('accounts', [buildAccount(), partner]);
    await phone.upsertRecords('cards', [{ ...createDefaultCard('account-1'), statementDay: 10 }]);
    await phone.upsertRecords('transactions', [
      buildTransaction({ date: '2027-01-12', amount: 22_000_00 }),
      buildTransaction({ date: '2027-01-13', amount: 8000_00, accountId: 'partner' }),
    ]);
    await page.getByRole('tab', { name: 'Cards' }).click();
    await page.getByRole('button', { name: /^HDFC 4821 Clear/ }).click();
  });

  async function saveFields(page: Page, values: Record<string, string>) {
    for (const [name, value] of Object.entries(values)) await getField(page, name).fill(value);
    await getButton(page, 'Save').click();
  }

  test('a waiver target shows the spend that is still needed', async ({ page }) => {
    await getButton(page, 'Edit annual fee').click();
    await saveFields(page, {
      'Annual fee': '500',
      'Spend that waives it': '60000',
      Anniversary: '15/03/2024',
    });
    await expect(getVisibleText(page, '₹38,000 more by 14 Mar 2027 waives the fee')).toBeVisible();
    await expectAccessible(page);
  });

  test('a shared limit counts the spend of both cards', async ({ page }) => {
    await getButton(page, 'Edit billing and limit').click();
    await saveFields(page, { 'Credit limit': '1,00,000' });
    await page.getByRole('button', { name: 'Shared limit' }).click();
    await page.getByRole('checkbox', { name: 'HDFC 9034' }).click();
    await getButton(page, 'Done').click();
    await expect(getVisibleText(page, '₹30,000 of ₹1,00,000 used')).toBeVisible();
  });

  test('a lounge visit can be logged and removed', async ({ page }) => {
    await getButton(page, 'Edit lounges').click();
    await saveFields(page, { 'Free domestic visits': '4' });
    await getButton(page, 'Log a visit').click();
    await getButton(page, 'Log visit').click();
    await expect(getVisibleText(page, /^1 of 4 used/)).toBeVisible();
    await getButton(page, 'Remove the visit of 15 Jan 2027').click();
    await expect(getVisibleText(page, /^0 of 4 used/)).toBeVisible();
  });

  test('a locked lounge names the spend that unlocks the next period', async ({ page }) => {
    await getButton(page, 'Edit lounges').click();
    await saveFields(page, {
      'Free domestic visits': '4',
      'Spend that unlocks domestic visits': '60000',
    });
    await expect(getButton(page, 'Log a visit')).toBeVisible();
    await getButton(page, 'Back').click();
    await getButton(page, 'Lounges').click();
    await expect(page.getByRole('button', { name: /^HDFC 4821.*Locked/ })).toContainText(
      '₹38,000 more by 31 Mar unlocks 1 Apr to 30 Jun',
    );
    await expectAccessible(page);
  });

  test('a markup over 100% and an inverted fuel band get a message at their field', async ({
    page,
  }) => {
    await getButton(page, 'Edit card').click();
    await page.getByRole('button', { name: 'Charges and complaints' }).click();
    await saveFields(page, {
      'Forex markup': '101',
      'Smallest fill': '4000',
      'Largest fill': '400',
    });
    await expect(page.getByRole('alert')).toHaveText([/from 0 to 100/, /below the smallest fill/]);
  });
});

test.describe('a card found in the inbox', () => {
  test.use({ sampleMonthCount: 2 });

  test('gets its terms in three taps from the tab, then its anniversary', async ({ page }) => {
    await page.getByRole('tab', { name: 'Cards' }).click();
    await getButton(page, 'Choose which card this is: HDFC 8203').click();
    await page.getByRole('button', { name: /Regalia Gold/ }).click();
    await getButton(page, 'Use these terms').click();
    await getField(page, 'Issued on').fill('15/04/2022');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('button', { name: /^HDFC 8203 HDFC Regalia Gold/ })).toContainText(
      'Fee waiver',
    );
  });
});
