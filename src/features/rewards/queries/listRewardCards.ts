import type { Reader } from '../../../db/reader';
import type { RewardRule } from '../../../model/records/rewardRule';
import { UserError } from '../../../model/userError';
import { getCard, listCards } from '../../cards/queries/listCards';
import type { RewardCard } from '../rules/rewardTerms';

export function listCardRules(reader: Reader, cardId: string): Promise<RewardRule[]> {
  return reader.findRecords('rewardRules', { selector: { cardId } });
}

/** Every card that is not archived. */
export async function listRewardCards(reader: Reader): Promise<RewardCard[]> {
  const cards = await listCards(reader);
  const rules = await reader.findRecords('rewardRules');
  return cards.map((card) => ({
    ...card,
    rules: rules.filter(({ cardId }) => cardId === card.id),
  }));
}

export async function listCardsWithRules(reader: Reader): Promise<RewardCard[]> {
  return (await listRewardCards(reader)).filter(({ rules }) => rules.length > 0);
}

/** Returns null when `accountId` is not the id of a card account. */
export async function findRewardCard(
  reader: Reader,
  accountId: string,
): Promise<RewardCard | null> {
  const card = await getCard(reader, accountId);
  return card && { ...card, rules: await listCardRules(reader, card.id) };
}

export async function getRewardCard(reader: Reader, cardId: string): Promise<RewardCard> {
  const card = await findRewardCard(reader, cardId);
  if (!card) throw new UserError('This card no longer exists.');
  return card;
}
