import { expect, test } from '../support/browserTest';
import { getButton, getVisibleText } from '../support/cardPages';
import { getMarkupRow, importMarkup, MARKUP_REFERENCE } from '../support/feeAuditSteps';

test('acceptance check 9: a markup on ₹3,000 claims ₹35.40 and drafts an email with its reference', async ({
  page,
  phone,
}) => {
  await importMarkup(page, phone);
  await expect(getMarkupRow(page)).toContainText('₹35.40');
  await getButton(page, 'Draft email').click();
  await expect
    .poll(() => phone.getLastEmail())
    .toEqual({
      recipients: ['customerservices.cards@hdfc.bank.in'],
      subject: expect.stringContaining('₹35.40'),
      body: expect.stringContaining(MARKUP_REFERENCE),
    });
});

test('acceptance check 9: with no mail app, the email is copied', async ({ page, phone }) => {
  await phone.setMailAvailable(false);
  await importMarkup(page, phone);
  await getButton(page, 'Draft email').click();
  await expect(getVisibleText(page, /the email was copied/)).toBeVisible();
  expect(await phone.getClipboardText()).toContain(MARKUP_REFERENCE);
});

test('acceptance check 9: with no address, the email opens with no recipient', async ({
  page,
  phone,
}) => {
  await importMarkup(page, phone, null);
  await expect(getMarkupRow(page)).toContainText('No address is known');
  await getButton(page, 'Draft email').click();
  await expect
    .poll(() => phone.getLastEmail())
    .toMatchObject({ recipients: [], body: expect.stringContaining(MARKUP_REFERENCE) });
});
