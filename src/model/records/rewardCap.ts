import { type } from 'arktype';

import { cardPeriodSchema } from '../cardPeriod';

/** A limit on a period's running total. Rules whose caps have the same id share one total. */
export const rewardCapSchema = type({
  id: 'string > 0',
  unit: "'cashback' | 'points' | 'spend'",
  /** In hundredths of the unit: paise or centipoints. */
  limit: 'number.integer >= 0',
  period: cardPeriodSchema,
  /**
   * `hard`: spend past the limit earns nothing. `thenBaseRate`: it earns the base rate.
   * `bonusOnly`: the base rate is always earned, and only the excess counts towards the limit.
   */
  mode: "'hard' | 'thenBaseRate' | 'bonusOnly'",
});
export type RewardCap = typeof rewardCapSchema.infer;
