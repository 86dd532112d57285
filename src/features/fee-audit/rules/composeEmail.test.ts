import { expect, it } from 'vitest';

import { createAuditFixture } from '../../../../test/support/createAuditFixture';
import { composeEmail } from './composeEmail';

async function createMarkupFlag({
  issuerId = 'hdfc',
  date = '2026-03-07',
  merchant = 'Fjord Stream',
} = {}) {
  const card = await createAuditFixture();
  const accountId = await card.addCard({ id: 'audited', issuerId, digits: ['3058'] });
  await card.addPurchase(date, 4000_00, { accountId, merchant, description: merchant });
  await card.addPurchase(date, 40_00, {
    accountId,
    merchant: 'DCC markup',
    kind: 'fee',
    chargeType: 'dccMarkup',
  });
  return (await card.listFlags())[0]!;
}

it('identifies the charge by date, amount, merchant and digits, and invents no reference', async () => {
  const { subject, body } = composeEmail(await createMarkupFlag());
  expect(body).toContain('credit card ending 3058');
  expect(body).toContain('- 7 Mar 2026, Fjord Stream, ₹4,000');
  expect(subject + body).not.toContain('reference');
});

it('names the fee in its request, so that it does not read as a dispute of the purchase', async () => {
  const { body } = composeEmail({ ...(await createMarkupFlag()), ground: 'billingError' });
  expect(body).toContain('Please reverse the currency conversion markup and the GST on it.');
});

it.each([
  ['hdfc', '2025-11-28', 'Commercial Banks', ['76', '23(7)', '25']],
  ['hdfc', '2025-11-27', 'Directions, 2022', ['10(b)']],
  ['sbi-card', '2026-03-07', 'Non-Banking Financial Companies', []],
  ['au', '2026-03-07', 'Small Finance Banks', []],
  ['unknown', '2026-03-07', 'Directions on the issuance and conduct of credit cards', []],
])('for %s on %s cites "%s", paragraphs %j', async (issuerId, date, title, expectedParagraphs) => {
  const { body } = composeEmail(await createMarkupFlag({ issuerId, date }));
  expect(body).toContain(title);
  expect([...body.matchAll(/\(paragraph (.+)\)\./g)].map((match) => match[1])).toEqual(
    expectedParagraphs,
  );
});

it.each([true, false])(
  'denies having had notice only if the user does: %s',
  async (isNoticeDenied) => {
    const flag = await createMarkupFlag();
    const { body } = composeEmail({ ...flag, decision: { ...flag.decision, isNoticeDenied } });
    expect(body.includes('I received no notice')).toBe(isNoticeDenied);
  },
);

it('asks for goodwill on a disclosed cost, with no citation or escalation', async () => {
  const { body } = composeEmail({
    ...(await createMarkupFlag()),
    outcome: 'disclosed',
    ground: 'goodwill',
  });
  expect(body).toContain('goodwill');
  expect(body).not.toMatch(/Reserve Bank|Ombudsman/);
});

it('prefers the address of the card to that of its issuer', async () => {
  const flag = await createMarkupFlag();
  const card = { ...flag.card, grievanceEmail: 'desk@bank.example' };
  expect(composeEmail({ ...flag, card }).recipients).toEqual(['desk@bank.example']);
});

it('keeps a merchant name with line breaks and &cc= as text on one line', async () => {
  const merchant = 'Fjord\r\nBcc: x@other.example&cc=y@other.example';
  const { recipients, subject, body } = composeEmail(await createMarkupFlag({ merchant }));
  const expectedText = 'Fjord Bcc: x@other.example&cc=y@other.example';
  expect(subject).toContain(expectedText);
  expect(body).toContain(expectedText);
  expect(recipients).toEqual(['customerservices.cards@hdfc.bank.in']);
});
