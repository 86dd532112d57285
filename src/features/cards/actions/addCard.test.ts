import { expect, it } from 'vitest';

import { createCardFixture } from '../../../../test/support/createCardFixture';
import { getCardDetail } from '../queries/getCardDetail';
import { newCardInput } from '../rules/cardInputs';
import { addCard } from './addCard';

function buildNewCard(overrides = {}) {
  return newCardInput.assert({
    issuerId: 'axis',
    digits: '3058',
    statementDay: '20',
    dueOffsetDays: '20',
    graceDays: '3',
    limit: '',
    lastBillStatus: 'paid',
    lastBillTotal: '',
    ...overrides,
  });
}

it('starts clear when the last bill is paid', async () => {
  const { app } = await createCardFixture();
  const cardId = await addCard(app.context, buildNewCard());
  expect((await app.runQuery(getCardDetail, cardId, '2026-03-01'))?.dues.status).toBe('clear');
});

it.each([
  ['4,250', 4250_00],
  ['', null],
])('starts due when the last bill of "%s" is unpaid', async (lastBillTotal, total) => {
  const { app } = await createCardFixture();
  const cardId = await addCard(
    app.context,
    buildNewCard({ lastBillStatus: 'unpaid', lastBillTotal }),
  );
  const card = await app.runQuery(getCardDetail, cardId, '2026-03-01');
  expect(card?.dues).toMatchObject({
    status: 'due',
    dueStatement: { total, dueDate: '2026-03-12' },
  });
});

it('rejects a card that exists', async () => {
  const { app } = await createCardFixture();
  const duplicate = buildNewCard({ issuerId: 'hdfc', digits: '4821' });
  await expect(addCard(app.context, duplicate)).rejects.toThrow('You already have this card');
});

it('restores the account of a deleted card', async () => {
  const fixture = await createCardFixture();
  await fixture.addCard({ id: 'deleted', issuerId: 'axis', digits: ['3058'], isArchived: true });
  expect(await addCard(fixture.app.context, buildNewCard())).toBe('deleted');
});
