import { maxBy } from 'es-toolkit';

import type { RewardProgram } from '../../../model/records/rewardProgram';
import type { RuleDefinition } from '../../../model/records/rewardRule';
import type { Purchase } from './purchase';
import { calculateRuleValue } from './rewardRate';

export type Exclusion = 'category' | 'merchant' | 'abroad';

export function findExclusion(program: RewardProgram, purchase: Purchase): Exclusion | null {
  if (program.excludedCategories.includes(purchase.category)) return 'category';
  if (program.excludedMerchants.includes(purchase.merchant)) return 'merchant';
  return program.excludesAbroad && purchase.isAbroad ? 'abroad' : null;
}

function matchesScope({ categories, merchants }: RuleDefinition, purchase: Purchase): boolean {
  if (categories.length === 0 && merchants.length === 0) return true;
  return categories.includes(purchase.category) || merchants.includes(purchase.merchant);
}

function matchesChannel({ channel }: RuleDefinition, purchase: Purchase): boolean {
  if (channel === 'abroad') return purchase.isAbroad;
  return channel === null || channel === purchase.channel;
}

function matchesBounds(rule: RuleDefinition, { amount, date }: Purchase): boolean {
  return (
    amount >= (rule.minimumAmount ?? amount) &&
    amount <= (rule.maximumAmount ?? amount) &&
    date >= (rule.validFrom ?? date) &&
    date <= (rule.validUntil ?? date)
  );
}

/**
 * The matching rule that pays most before caps. An issuer assigns a purchase to one rule, so an
 * exhausted cap does not pass the purchase on to another.
 */
export function findBestRule(
  rules: readonly RuleDefinition[],
  purchase: Purchase,
  pointValue: number,
): RuleDefinition | null {
  const matches = rules.filter(
    (rule) =>
      matchesScope(rule, purchase) &&
      matchesChannel(rule, purchase) &&
      matchesBounds(rule, purchase),
  );
  if (matches.length < 2) return matches[0] ?? null;
  const overrides = matches.filter(({ isOverride }) => isOverride);
  const candidates = overrides.length > 0 ? overrides : matches;
  return maxBy(candidates, (rule) => calculateRuleValue(rule, purchase.amount, pointValue)) ?? null;
}
