import type { Reader } from '../../../db/reader';
import type { RewardRule } from '../../../model/records/rewardRule';
import { getCard, listCards } from '../../cards/queries/listCards';
import type { ResolvedCard } from '../../cards/rules/resolveCard';

export interface RewardCard extends ResolvedCard {
  rules: RewardRule[];
}

export function listCardRules(reader: Reader, cardId: string): Promise<RewardRule[]> {
  return reader.findRecords('rewardRules', { selector: { cardId } });
}

async function loadRules(reader: Reader, card: ResolvedCard): Promise<RewardCard> {
  return { ...card, rules: await listCardRules(reader, card.id) };
}

/** Every card that is not archived, with its reward rules. */
export async function listRewardCards(reader: Reader): Promise<RewardCard[]> {
  const cards = await listCards(reader);
  return Promise.all(cards.map((card) => loadRules(reader, card)));
}

/** Returns null when `cardId` is not the id of a card account. */
export async function getRewardCard(reader: Reader, cardId: string): Promise<RewardCard | null> {
  const card = await getCard(reader, cardId);
  return card && loadRules(reader, card);
}
