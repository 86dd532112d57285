import { partition } from 'es-toolkit';

import type { IsoDate } from '../../../model/dates';
import { toPaise, ZERO_PAISE, type Paise } from '../../../model/money';
import type { RewardCap } from '../../../model/records/rewardCap';
import { applyCaps, type CapBalance, type CappedEarning, type RuleMatch } from './applyCaps';
import { findBestRule, findExclusion, type Exclusion } from './matchRule';
import { createPeriodTotals } from './periodTotals';
import type { Purchase } from './purchase';
import { calculateValue } from './rewardRate';
import { isBaseRule, type RewardTerms } from './rewardTerms';

/** What a purchase earns. The figures of a refund are negative. */
export interface Reward extends CappedEarning {
  value: Paise;
  /** Null when the purchase is excluded or no rule applies. */
  match: RuleMatch | null;
  exclusion: Exclusion | null;
}

/** Calculates one card's rewards, and holds the running totals of its caps. */
export interface RewardEngine {
  /** What `purchase` would earn after the purchases recorded so far. Changes no total. */
  quotePurchase: (purchase: Purchase) => Reward;
  recordPurchase: (purchase: Purchase) => Reward;
  /**
   * Takes back the part of `reward` that `purchase` would not have earned without the refunded
   * amount. `purchase.amount` is net of earlier refunds.
   */
  recordRefund: (purchase: Purchase, reward: Reward, refundedAmount: Paise) => Reward;
  /** Takes back what `refund` would earn as the first purchase of its period. */
  recordUnlinkedRefund: (refund: Purchase) => Reward;
  getCapBalance: (cap: RewardCap, date: IsoDate) => CapBalance;
}

const NO_REWARD: Reward = {
  value: ZERO_PAISE,
  earning: { cashback: 0, points: 0 },
  capUsages: [],
  match: null,
  exclusion: null,
};

function subtractReward(minuend: Reward, subtrahend: Reward): Reward {
  return {
    ...minuend,
    value: toPaise(minuend.value - subtrahend.value),
    earning: {
      cashback: minuend.earning.cashback - subtrahend.earning.cashback,
      points: minuend.earning.points - subtrahend.earning.points,
    },
    capUsages: minuend.capUsages.map((usage, index) => usage - (subtrahend.capUsages[index] ?? 0)),
  };
}

export function createRewardEngine(terms: RewardTerms): RewardEngine {
  const { pointValue, caps: programCaps } = terms.rewardProgram;
  const [baseRules, specificRules] = partition(terms.rules, isBaseRule);
  const totals = createPeriodTotals(terms);

  function getCapBalance(cap: RewardCap, date: IsoDate): CapBalance {
    return { cap, remaining: Math.max(cap.limit - totals.getTotal(cap, date), 0) };
  }

  function matchPurchase(purchase: Purchase): RuleMatch | null {
    const baseRule = findBestRule(baseRules, purchase, pointValue);
    const rule = findBestRule(specificRules, purchase, pointValue) ?? baseRule;
    if (!rule) return null;
    const capBalances = rule.cap ? [getCapBalance(rule.cap, purchase.date)] : [];
    for (const cap of programCaps) {
      if (cap.categories.length === 0 || cap.categories.includes(purchase.category)) {
        capBalances.push(getCapBalance(cap, purchase.date));
      }
    }
    return { rule, baseRule, capBalances };
  }

  function calculateReward(match: RuleMatch | null, amount: number): Reward {
    if (!match) return NO_REWARD;
    const { earning, capUsages } = applyCaps(match, amount);
    const value = calculateValue(earning, pointValue);
    return { value, earning, capUsages, match, exclusion: null };
  }

  function quotePurchase(purchase: Purchase): Reward {
    const exclusion = findExclusion(terms.rewardProgram, purchase);
    if (exclusion) return { ...NO_REWARD, exclusion };
    return calculateReward(matchPurchase(purchase), purchase.amount);
  }

  function recordCapUsages(reward: Reward, date: IsoDate): Reward {
    reward.match?.capBalances.forEach(({ cap }, index) => {
      totals.addToTotal(cap, date, reward.capUsages[index] ?? 0);
    });
    return reward;
  }

  function recordRefund(purchase: Purchase, reward: Reward, refundedAmount: Paise): Reward {
    if (!reward.match) return reward;
    const before = calculateReward(reward.match, purchase.amount);
    const after = calculateReward(reward.match, Math.max(purchase.amount - refundedAmount, 0));
    return recordCapUsages(subtractReward(after, before), purchase.date);
  }

  return {
    quotePurchase,
    recordPurchase: (purchase) => recordCapUsages(quotePurchase(purchase), purchase.date),
    recordRefund,
    recordUnlinkedRefund: (refund) =>
      recordRefund(refund, createRewardEngine(terms).quotePurchase(refund), refund.amount),
    getCapBalance,
  };
}
