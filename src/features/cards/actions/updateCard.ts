import type { Reader } from '../../../db/reader';
import type { Writer } from '../../../db/writer';
import { createDefaultCard, type Card } from '../../../model/records/card';

export type CardChanges = Partial<Omit<Card, 'id'>>;

/** A card found in the inbox has only an account until its first change. */
export async function getCardRecord(reader: Reader, cardId: string): Promise<Card> {
  return (await reader.getById('cards', cardId)) ?? createDefaultCard(cardId);
}

export async function updateCard(
  writer: Writer,
  cardId: string,
  changes: CardChanges,
): Promise<void> {
  await writer.upsertRecords('cards', [{ ...(await getCardRecord(writer, cardId)), ...changes }]);
}
