import type { Writer } from '../../../db/writer';
import { createDefaultCard, type Card } from '../../../model/records/card';

export type CardChanges = Partial<Omit<Card, 'id'>>;

/** Creates the record on the first change: a card found in the inbox has only an account. */
export async function updateCard(
  writer: Writer,
  cardId: string,
  changes: CardChanges,
): Promise<void> {
  const card = (await writer.getById('cards', cardId)) ?? createDefaultCard(cardId);
  await writer.upsertRecords('cards', [{ ...card, ...changes }]);
}
