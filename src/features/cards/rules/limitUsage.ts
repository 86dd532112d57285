import { compact, isNotNil, maxBy } from 'es-toolkit';

import { sumPaise, toPaise, type Paise } from '../../../model/money';
import type { Card } from '../../../model/records/card';

/** For cards that share a limit, the figures of the whole group. Null is unknown. */
export interface LimitUsage {
  limit: Paise | null;
  usedAmount: Paise | null;
  availableAmount: Paise | null;
}

/** The other members of `cards` that share the limit of `card`. */
export function listLimitPartners<Member extends Card>(card: Card, cards: readonly Member[]) {
  return cards.filter(
    ({ id, limitGroupId }) =>
      id !== card.id && limitGroupId !== null && limitGroupId === card.limitGroupId,
  );
}

export function getGroupLimit(group: readonly Pick<Card, 'limit'>[]): Paise | null {
  return maxBy(compact(group.map(({ limit }) => limit)), (limit) => limit) ?? null;
}

/** The bank's available limit wins: it includes EMI balances and spend that sent no alert. */
export function calculateLimitUsage(
  group: readonly { limit: Paise | null; outstandingAmount: Paise | null }[],
  reportedAvailableAmount: Paise | null,
): LimitUsage {
  const limit = getGroupLimit(group);
  if (limit !== null && reportedAvailableAmount !== null) {
    const usedAmount = toPaise(Math.max(0, limit - reportedAvailableAmount));
    return { limit, usedAmount, availableAmount: reportedAvailableAmount };
  }
  const knownAmounts = group.map((member) => member.outstandingAmount).filter(isNotNil);
  const usedAmount = knownAmounts.length > 0 ? toPaise(Math.max(0, sumPaise(knownAmounts))) : null;
  const availableAmount =
    limit === null || usedAmount === null ? reportedAvailableAmount : toPaise(limit - usedAmount);
  return { limit, usedAmount, availableAmount };
}
