import { addDays, getStartOfDay, HOUR_MS } from '../../src/model/dates';
import { expect, test } from '../support/browserTest';
import { fillNewCardForm, getButton, getField } from '../support/cardPages';

const STATEMENT_DATE = '2027-03-10';

test.use({ startTime: getStartOfDay('2027-03-03') });

test('acceptance check 6: a card is overdue on the 34th day after its statement', async ({
  page,
  phone,
}) => {
  await fillNewCardForm(page);
  await getField(page, 'Days to pay').fill('20');
  await getField(page, 'Grace period').fill('3');
  await getButton(page, 'Save card').click();
  await expect(page.getByRole('heading', { name: 'Axis 3058' })).toBeVisible();
  await getButton(page, 'Back').click();
  const cardRow = page.getByRole('button', { name: /^Axis 3058/ });
  await expect(cardRow).toContainText('Clear');

  await phone.sendAppToBackground();
  await phone.setTime(getStartOfDay(addDays(STATEMENT_DATE, 34)) + 12 * HOUR_MS);
  await phone.openApp();

  await expect(cardRow).toContainText('Overdue');
});
