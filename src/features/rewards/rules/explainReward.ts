import { minBy } from 'es-toolkit';

import type { Category } from '../../../model/categories';
import type { RuleDefinition } from '../../../model/records/rewardRule';
import type { CapBalance, RuleMatch } from './applyCaps';
import type { Purchase } from './purchase';
import type { Reward } from './rewardEngine';
import type { RewardedTransaction } from './rewardHistory';
import { calculateQuantity } from './rewardRate';
import { CHANNEL_PHRASES, formatRewardQuantity, formatRate, listCategoryNames } from './rewardText';

function describeMatchedScope(rule: RuleDefinition, purchase: Purchase, categoryName: string) {
  if (rule.merchants.includes(purchase.merchant)) return `at ${purchase.merchant}`;
  if (rule.categories.length > 0) return `on ${categoryName}`;
  return rule.channel ? CHANNEL_PHRASES[rule.channel] : 'base rate';
}

/**
 * The cap that leaves the least to earn. A cap that is not the rule's own is usually far from its
 * limit, and counts only once the purchase takes it past half.
 */
function findTightestCap(
  { rule, capBalances }: RuleMatch,
  capUsages: readonly number[],
): CapBalance | undefined {
  const notableBalances = capBalances.filter(
    ({ cap, remaining }, index) =>
      (cap.unit === 'spend' || cap.unit === rule.kind) &&
      (cap.id === rule.cap?.id || remaining - (capUsages[index] ?? 0) < cap.limit / 2),
  );
  return minBy(notableBalances, ({ cap, remaining }) =>
    cap.unit === 'spend' ? calculateQuantity(rule, remaining) : remaining,
  );
}

/** "5% online", "Nothing on fuel" */
export function explainRate(
  { match, exclusion }: Reward,
  purchase: Purchase,
  categories: readonly Category[],
): string {
  const categoryName = listCategoryNames([purchase.category], categories).join().toLowerCase();
  if (exclusion === 'category') return `Nothing on ${categoryName}`;
  if (exclusion === 'merchant') return `Nothing at ${purchase.merchant}`;
  if (exclusion === 'abroad') return 'Nothing abroad';
  if (!match) return 'No reward rule covers this';
  return `${formatRate(match.rule)} ${describeMatchedScope(match.rule, purchase, categoryName)}`;
}

/** "₹320 left under the cap", as it was before the purchase. Null when no cap applies. */
export function explainCap({ match, capUsages }: Reward): string | null {
  const balance = match ? findTightestCap(match, capUsages) : undefined;
  if (!balance) return null;
  const { cap, remaining } = balance;
  if (remaining > 0) return `${formatRewardQuantity(cap.unit, remaining)} left under the cap`;
  return cap.mode === 'hard'
    ? 'the cap is used up'
    : 'the cap is used up, so the base rate applies';
}

/** "30 points · 5 points per ₹150 base rate · reduced by a cap" */
export function explainTransactionReward(
  { transaction, reward }: RewardedTransaction,
  categories: readonly Category[],
): string {
  const { match, earning } = reward;
  const phrases =
    earning.points === 0 ? [] : [formatRewardQuantity('points', Math.abs(earning.points))];
  if (transaction.kind === 'refund') {
    phrases.push(reward.value < 0 ? 'Taken back with the refund' : 'Nothing to take back');
  } else {
    phrases.push(explainRate(reward, transaction, categories));
    const isCapped =
      match && earning[match.rule.kind] < calculateQuantity(match.rule, transaction.amount);
    if (isCapped) phrases.push('reduced by a cap');
  }
  return phrases.join(' · ');
}
