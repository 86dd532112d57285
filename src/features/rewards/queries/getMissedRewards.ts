import { groupBy, orderBy } from 'es-toolkit';

import type { Reader } from '../../../db/reader';
import { getMonthRange, type IsoMonth } from '../../../model/dates';
import { sumPaise, toPaise, type Paise } from '../../../model/money';
import { findMissedRewards } from '../rules/alternativeCards';
import { getCardLabel } from '../rules/catalogue';
import { listCardsWithRules } from './listRewardCards';
import { loadRewardHistories } from './loadRewardHistory';

/** The purchases at one merchant that `betterCardName` would have paid more for. */
export interface MissedReward {
  key: string;
  merchant: string;
  usedCardName: string;
  betterCardId: string;
  betterCardName: string;
  spend: Paise;
  missedValue: Paise;
}

export interface MissedRewards {
  /** How many cards have rules, and so take part. */
  cardCount: number;
  earnedValue: Paise;
  missedValue: Paise;
  /** The largest first. */
  items: MissedReward[];
}

export async function getMissedRewards(reader: Reader, month: IsoMonth): Promise<MissedRewards> {
  const cards = await listCardsWithRules(reader);
  const histories = await loadRewardHistories(reader, cards, getMonthRange(month));
  const groups = groupBy(findMissedRewards(histories), ({ actual, better }) =>
    [actual.card.id, better.card.id, actual.purchase.merchant].join(':'),
  );
  const items = Object.entries(groups).flatMap(([key, misses]) => {
    const [first] = misses;
    if (!first) return [];
    return {
      key,
      merchant: first.actual.purchase.merchant,
      usedCardName: getCardLabel(first.actual.card),
      betterCardId: first.better.card.id,
      betterCardName: getCardLabel(first.better.card),
      spend: sumPaise(misses.map(({ actual }) => actual.purchase.amount)),
      missedValue: sumPaise(
        misses.map(({ actual, better }) => toPaise(better.value - actual.value)),
      ),
    };
  });
  return {
    cardCount: cards.length,
    earnedValue: sumPaise(
      histories.flatMap(({ entries }) => entries.map(({ reward }) => reward.value)),
    ),
    missedValue: sumPaise(items.map(({ missedValue }) => missedValue)),
    items: orderBy(items, ['missedValue'], ['desc']),
  };
}
