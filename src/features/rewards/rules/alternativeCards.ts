import { toPaise, type Paise } from '../../../model/money';
import { calculateForexCost } from './forexCost';
import type { CardTransaction } from './purchase';
import type { CandidateCard } from './rankCandidates';
import type { RewardedTransaction } from './rewardHistory';
import { canPayWith, type RewardCard } from './rewardTerms';

interface CardActivity extends CandidateCard {
  entries: readonly RewardedTransaction[];
}

/** A purchase net of its refunds, and its reward on `card` less any forex markup. */
interface ValuedPurchase {
  purchase: CardTransaction;
  card: RewardCard;
  value: Paise;
}

function listNetPurchases({ card, entries }: CardActivity): ValuedPurchase[] {
  const purchasesById = new Map<string | null, ValuedPurchase>();
  for (const { transaction, reward } of entries) {
    const refunded = purchasesById.get(transaction.linkedId);
    if (transaction.kind === 'purchase') {
      purchasesById.set(transaction.id, { purchase: transaction, card, value: reward.value });
    } else if (refunded) {
      const amount = toPaise(refunded.purchase.amount - transaction.amount);
      refunded.purchase = { ...refunded.purchase, amount };
      refunded.value = toPaise(refunded.value + reward.value);
    }
  }
  return [...purchasesById.values()]
    .filter(({ purchase }) => purchase.amount > 0)
    .map(({ purchase, value }) => ({
      purchase,
      card,
      value: toPaise(value - calculateForexCost(card, purchase)),
    }));
}

/**
 * Values `actual.purchase` on the other card that pays most for it, if that pays over
 * `minimumValue`. It records the purchase there, so that no part of a cap is counted twice.
 */
function moveToBestCard(
  actual: ValuedPurchase,
  candidates: readonly CandidateCard[],
  minimumValue: number,
): ValuedPurchase | null {
  const { purchase } = actual;
  let best: CandidateCard | null = null;
  let bestValue = minimumValue;
  for (const candidate of candidates) {
    const { card, engine } = candidate;
    if (card.id === actual.card.id || !canPayWith(card, purchase)) continue;
    const value = engine.quotePurchase(purchase).value - calculateForexCost(card, purchase);
    if (value <= bestValue) continue;
    best = candidate;
    bestValue = value;
  }
  best?.engine.recordPurchase(purchase);
  return best && { purchase, card: best.card, value: toPaise(bestValue) };
}

/** What the purchases of `activity` would have earned had its card not existed. */
export function simulateWithoutCard(
  activity: CardActivity,
  otherCards: readonly CandidateCard[],
): ValuedPurchase[] {
  return listNetPurchases(activity)
    .map((actual) => moveToBestCard(actual, otherCards, -Infinity))
    .filter((alternative) => alternative !== null);
}

/** The purchases that another card, within what its own spend left of its caps, pays more for. */
export function findMissedRewards(
  activities: readonly CardActivity[],
): { actual: ValuedPurchase; better: ValuedPurchase }[] {
  return activities.flatMap(listNetPurchases).flatMap((actual) => {
    const better = moveToBestCard(actual, activities, actual.value);
    return better ? [{ actual, better }] : [];
  });
}
