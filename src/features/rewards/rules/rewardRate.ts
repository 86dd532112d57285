import { calculatePercent, toPaise, type Paise } from '../../../model/money';
import type { RewardKind, RuleDefinition } from '../../../model/records/rewardRule';

/** Points are counted in hundredths, so that a rate such as 0.7 per ₹100 sums exactly. */
export const CENTIPOINTS_PER_POINT = 100;

/** Whole paise of cashback and whole centipoints. Negative for a refund. */
export type Earning = Record<RewardKind, number>;

export function createEarning(kind: RewardKind, quantity: number): Earning {
  return kind === 'cashback'
    ? { cashback: quantity, points: 0 }
    : { cashback: 0, points: quantity };
}

/** The paise or centipoints that `amount` earns under `rule`, before any cap. */
export function calculateQuantity({ rate, blockSize }: RuleDefinition, amount: number): number {
  if (blockSize === null) return calculatePercent(amount as Paise, rate);
  return Math.floor(amount / blockSize) * Math.round(rate * CENTIPOINTS_PER_POINT);
}

/** The spend, in paise, that earns `quantity` under `rule`. `rule.rate` must be positive. */
export function calculateRequiredSpend(
  { rate, blockSize }: RuleDefinition,
  quantity: number,
): number {
  if (blockSize === null) return Math.round((quantity * 100) / rate);
  return Math.ceil(quantity / Math.round(rate * CENTIPOINTS_PER_POINT)) * blockSize;
}

/** `pointValue` is in paise. */
export function calculateValue({ cashback, points }: Earning, pointValue: number): Paise {
  return toPaise(cashback + (points * pointValue) / CENTIPOINTS_PER_POINT);
}

/** The value of what `amount` earns under `rule`, before any cap. */
export function calculateRuleValue(
  rule: RuleDefinition,
  amount: number,
  pointValue: number,
): Paise {
  return calculateValue(createEarning(rule.kind, calculateQuantity(rule, amount)), pointValue);
}
