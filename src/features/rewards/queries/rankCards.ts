import { orderBy } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import type { Category } from '../../../model/categories';
import type { IsoDate } from '../../../model/dates';
import { listCategories } from '../../ledger/queries/listCategories';
import { inferChannel } from '../rules/inferChannel';
import type { Purchase } from '../rules/purchase';
import { quoteCard, type CardQuote } from '../rules/quoteCard';
import { listRewardCards } from './listRewardCards';
import { loadRewardHistories, type RewardHistory } from './loadRewardHistory';

/** Without a `channel`, the usual one of the merchant or the category applies. */
export type PlannedPurchase = Pick<Purchase, 'amount' | 'category'> &
  Partial<Pick<Purchase, 'merchant' | 'channel' | 'isAbroad'>>;

export interface RankedCard extends CardQuote {
  cardId: string;
  cardName: string;
}

export function resolvePurchase(planned: PlannedPurchase, date: IsoDate): Purchase {
  const { amount, category, merchant = '', channel = null, isAbroad = false } = planned;
  const resolvedChannel = inferChannel(channel, merchant, category);
  return { date, amount, category, merchant, channel: resolvedChannel, isAbroad };
}

export function rankHistories(
  histories: readonly RewardHistory[],
  purchase: Purchase,
  categories: readonly Category[],
): RankedCard[] {
  const quotes = histories.map(({ card, engine }) => ({
    cardId: card.id,
    cardName: card.account.name,
    ...quoteCard(card, engine, purchase, categories),
  }));
  return orderBy(quotes, [({ value }) => value ?? -Infinity], ['desc']);
}

/** One ranking for each of `purchases`, best card first, as if it were the next purchase. */
export async function rankCards(
  reader: Reader,
  purchases: readonly PlannedPurchase[],
  today: IsoDate,
): Promise<RankedCard[][]> {
  if (purchases.length === 0) return [];
  const cards = await listRewardCards(reader);
  const histories = await loadRewardHistories(reader, cards, { start: today, end: today });
  const categories = await listCategories(reader);
  return purchases.map((purchase) =>
    rankHistories(histories, resolvePurchase(purchase, today), categories),
  );
}
