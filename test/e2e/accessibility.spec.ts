import { expect, test } from '../support/browserTest';
import { expectAccessible } from '../support/expectAccessible';
import { pressButtons, storeSmallLedger } from '../support/ledgerSteps';

// The screens that no feature's test checks, with the buttons that lead to each from Home.
const BUTTONS_BY_SCREEN = {
  'Spend by category': ['Breakdown'],
  'Spend over 12 months': ['Spend over 12 months'],
  Balances: ['See all balances'],
  'The month sheet': [/^Month:/],
  Accounts: ['Accounts'],
  'A selection of transactions': [/^Dining/, 'More actions', /^Select several/],
  'A transaction': [/^Dining/, /^Udupi Corner/],
  'The edit form': [/to review/, 'Edit'],
  Categories: ['Settings', 'Categories'],
  'Past messages': ['Settings', 'Read past messages'],
  About: ['Settings', 'About'],
};

for (const [screenName, buttonNames] of Object.entries(BUTTONS_BY_SCREEN)) {
  test(`${screenName} has no serious accessibility violation`, async ({ page, phone }) => {
    await storeSmallLedger(phone);
    await pressButtons(page, ...buttonNames);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await expectAccessible(page);
  });
}
