import { expect, it } from 'vitest';

import { createCardFixture } from '../../../../test/support/createCardFixture';
import { getStartOfDay } from '../../../model/dates';
import { deleteCard } from '../actions/deleteCard';
import { listDeletedCardsInUse } from './listDeletedCardsInUse';

const TODAY = '2026-03-09';

/** The card is deleted on 1 March, after one purchase. */
async function createDeletedCard() {
  const card = await createCardFixture();
  await card.addPurchase('2026-02-27', 700_00);
  await deleteCard(card.app.context, card.cardId);
  card.app.phone.setTime(getStartOfDay(TODAY));
  return card;
}

it('lists a card with a purchase after its deletion', async () => {
  const card = await createDeletedCard();
  await card.addPurchase('2026-03-04', 900_00);
  expect(await card.app.runQuery(listDeletedCardsInUse, TODAY)).toMatchObject([
    { id: card.cardId },
  ]);
});

it('omits a card with only a refund after its deletion', async () => {
  const card = await createDeletedCard();
  await card.addRefund('2026-03-04', 700_00);
  expect(await card.app.runQuery(listDeletedCardsInUse, TODAY)).toEqual([]);
});

it('omits a card that was deleted again after the purchase', async () => {
  const card = await createDeletedCard();
  await card.addPurchase('2026-03-04', 900_00);
  await deleteCard(card.app.context, card.cardId);
  expect(await card.app.runQuery(listDeletedCardsInUse, TODAY)).toEqual([]);
});
