import { orderBy, uniq } from 'es-toolkit';

import type { Category } from '../../../model/categories';
import type { IsoDate } from '../../../model/dates';
import { toPaise, type Paise } from '../../../model/money';
import { getCardLabel } from './catalogue';
import { explainCap, explainRate } from './explainReward';
import { calculateForexCost, explainForexCost } from './forexCost';
import { findMerchantCategory, inferChannel } from './merchantDefaults';
import type { Purchase } from './purchase';
import type { RewardEngine } from './rewardEngine';
import { canPayWith, type RewardCard } from './rewardTerms';
import { describeGoalProgress, type SpendGoal } from './spendGoals';

/** Without a `channel`, the usual one of the merchant or the category applies. */
export type PlannedPurchase = Pick<Purchase, 'amount' | 'category'> &
  Partial<Pick<Purchase, 'merchant' | 'channel' | 'isAbroad'>>;

export interface CandidateCard {
  card: RewardCard;
  /** Has recorded the card's transactions in the open cap periods. */
  engine: RewardEngine;
  goals?: readonly SpendGoal[];
}

export interface RankedCard {
  cardId: string;
  cardName: string;
  hasRules: boolean;
  /** The reward's value less any forex markup. Null when the card cannot be ranked. */
  value: Paise | null;
  /** For example "5% online; ₹320 left under the cap". */
  reason: string;
  /** What the purchase does for a fee waiver, lounge unlock or milestone. */
  progress: string | null;
}

export function resolvePurchase(planned: PlannedPurchase, date: IsoDate): Purchase {
  const { amount, category, merchant = '', isAbroad = false } = planned;
  const channel = inferChannel(planned.channel ?? null, merchant, category);
  return { date, amount, category, merchant, channel, isAbroad };
}

/** "more at Swiggy, Zomato", for a purchase that names only their category. */
function explainBetterMerchants({ card, engine }: CandidateCard, purchase: Purchase, value: Paise) {
  if (purchase.merchant !== '' || purchase.isAbroad) return null;
  const merchants = uniq(card.rules.flatMap((rule) => rule.merchants))
    .filter((merchant) => findMerchantCategory(merchant) === purchase.category)
    .filter((merchant) => engine.quotePurchase({ ...purchase, merchant }).value > value);
  return merchants.length > 0 ? `more at ${merchants.sort().join(', ')}` : null;
}

function quoteCandidate(
  { card, engine, goals = [] }: CandidateCard,
  purchase: Purchase,
  categories: readonly Category[],
): RankedCard {
  const unranked = {
    cardId: card.id,
    cardName: getCardLabel(card),
    hasRules: card.rules.length > 0,
    value: null,
    progress: null,
  };
  if (!unranked.hasRules) return { ...unranked, reason: 'Rewards not set up yet' };
  if (!canPayWith(card, purchase)) return { ...unranked, reason: 'Does not work on UPI' };

  const reward = engine.quotePurchase(purchase);
  const forexCost = calculateForexCost(card, purchase);
  const phrases = [
    explainRate(reward, purchase, categories),
    explainCap(reward),
    explainBetterMerchants({ card, engine }, purchase, reward.value),
    purchase.isAbroad ? explainForexCost(card, forexCost) : null,
  ];
  return {
    ...unranked,
    value: toPaise(reward.value - forexCost),
    reason: phrases.filter((phrase) => phrase !== null).join('; '),
    progress: describeGoalProgress(goals, purchase),
  };
}

/** The best card first, and those that cannot be ranked last. */
export function rankCandidates(
  candidates: readonly CandidateCard[],
  purchase: Purchase,
  categories: readonly Category[],
): RankedCard[] {
  const quotes = candidates.map((candidate) => quoteCandidate(candidate, purchase, categories));
  return orderBy(quotes, [({ value }) => value ?? -Infinity], ['desc']);
}
