import type { RewardCap } from '../../../model/records/rewardCap';
import type { RuleDefinition } from '../../../model/records/rewardRule';
import {
  calculateQuantity,
  calculateRequiredSpend,
  createEarning,
  type Earning,
} from './rewardRate';

/** `remaining` is in the unit of `cap.limit`. */
export interface CapBalance {
  cap: RewardCap;
  remaining: number;
}

/** The rules that apply to one purchase, and the balance of its caps just before it. */
export interface RuleMatch {
  rule: RuleDefinition;
  /** The rate that applies past a cap whose mode is not `hard`. */
  baseRule: RuleDefinition | null;
  capBalances: CapBalance[];
}

export interface CappedEarning {
  earning: Earning;
  /** What the purchase takes from each entry of `capBalances`, in the same order. */
  capUsages: number[];
}

/** Applies a cap past which the base rate continues. */
function applySoftCap(
  { rule, baseRule }: RuleMatch,
  amount: number,
  { cap, remaining }: CapBalance,
): { earning: Earning; usage: number } {
  const uncapped = calculateQuantity(rule, amount);
  if (cap.mode === 'bonusOnly' && cap.unit !== 'spend') {
    const base = baseRule?.kind === rule.kind ? calculateQuantity(baseRule, amount) : 0;
    const quantity = Math.min(uncapped, base + remaining);
    return { earning: createEarning(rule.kind, quantity), usage: Math.max(quantity - base, 0) };
  }

  let coveredSpend = amount;
  let quantity = uncapped;
  if (cap.unit === 'spend') {
    coveredSpend = Math.min(amount, remaining);
    quantity = calculateQuantity(rule, coveredSpend);
  } else if (uncapped > remaining) {
    coveredSpend = Math.min(amount, calculateRequiredSpend(rule, remaining));
    quantity = remaining;
  }
  const earning = createEarning(rule.kind, quantity);
  if (baseRule) earning[baseRule.kind] += calculateQuantity(baseRule, amount - coveredSpend);
  return { earning, usage: cap.unit === 'spend' ? coveredSpend : quantity };
}

/** Hard caps on spend apply before the rate, and hard caps on the reward after it. */
export function applyCaps(match: RuleMatch, amount: number): CappedEarning {
  const { rule, capBalances } = match;
  const hardLimits = { spend: amount, cashback: Infinity, points: Infinity };
  let softBalance: CapBalance | undefined;
  for (const balance of capBalances) {
    const { mode, unit } = balance.cap;
    if (mode === 'hard') hardLimits[unit] = Math.min(hardLimits[unit], balance.remaining);
    else softBalance = balance;
  }

  const { spend } = hardLimits;
  const { earning, usage: softUsage } = softBalance
    ? applySoftCap(match, spend, softBalance)
    : { earning: createEarning(rule.kind, calculateQuantity(rule, spend)), usage: 0 };
  earning.cashback = Math.min(earning.cashback, hardLimits.cashback);
  earning.points = Math.min(earning.points, hardLimits.points);

  const capUsages = capBalances.map(({ cap }) => {
    const usage = cap.unit === 'spend' ? spend : earning[cap.unit];
    return cap.mode === 'hard' ? usage : Math.min(usage, softUsage);
  });
  return { earning, capUsages };
}
