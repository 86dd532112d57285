import { compact, isNotNil, maxBy } from 'es-toolkit';

import { sumPaise, toPaise, type Paise } from '../../../model/money';
import type { Card } from '../../../model/records/card';

/** For cards that share a limit, the figures of the whole group. Null is unknown. */
export interface LimitUsage {
  limit: Paise | null;
  usedAmount: Paise | null;
  availableAmount: Paise | null;
  usedRatio: number | null;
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
  const knownAmounts = group.map((member) => member.outstandingAmount).filter(isNotNil);
  const outstandingAmount = knownAmounts.length > 0 ? sumPaise(knownAmounts) : null;
  const computedAvailableAmount =
    limit === null || outstandingAmount === null ? null : toPaise(limit - outstandingAmount);
  const availableAmount = reportedAvailableAmount ?? computedAvailableAmount;
  if (limit === null || availableAmount === null) {
    const usedAmount = outstandingAmount === null ? null : toPaise(Math.max(0, outstandingAmount));
    return { limit, availableAmount, usedAmount, usedRatio: null };
  }
  const usedAmount = toPaise(Math.max(0, limit - availableAmount));
  return { limit, availableAmount, usedAmount, usedRatio: usedAmount / limit };
}
