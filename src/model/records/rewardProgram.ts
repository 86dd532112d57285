import { type } from 'arktype';

import { cardPeriodSchema } from '../cardPeriod';
import { instantSchema } from '../dates';
import { paiseSchema } from '../money';
import { rewardCapSchema } from './rewardCap';
import { rewardKindSchema } from './rewardRule';

/** Limits purchases in `categories` under any rule. With no category it limits every purchase. */
const programCapSchema = rewardCapSchema.merge({ mode: "'hard'", categories: 'string[]' });
export type ProgramCap = typeof programCapSchema.infer;

/** A bonus for reaching `spendTarget` within a period. A voucher counts as cashback. */
const milestoneSchema = type({
  id: 'string > 0',
  spendTarget: paiseSchema.and('number > 0'),
  period: cardPeriodSchema,
  kind: rewardKindSchema,
  /** Paise or centipoints. */
  quantity: 'number.integer >= 0',
});
export type Milestone = typeof milestoneSchema.infer;

/** The reward terms that apply to a whole card and not to one rule. */
export const rewardProgramSchema = type({
  /** The value of one point, in paise. */
  pointValue: 'number >= 0',
  /** Null when points never expire, or their validity is unknown. */
  pointValidityMonths: 'number.integer > 0 | null',
  /** The card's stored points lots include everything up to this instant. */
  pointsSnapshotAt: instantSchema.or('null'),
  excludedCategories: 'string[]',
  excludedMerchants: 'string[]',
  excludesAbroad: 'boolean',
  /** True unless the card is known not to work on UPI. */
  supportsUpi: 'boolean',
  caps: programCapSchema.array(),
  milestones: milestoneSchema.array(),
});
export type RewardProgram = typeof rewardProgramSchema.infer;

export const DEFAULT_REWARD_PROGRAM: RewardProgram = {
  pointValue: 25,
  pointValidityMonths: null,
  pointsSnapshotAt: null,
  // The ledger records a cash advance as a purchase, but no issuer rewards one.
  excludedCategories: ['cash'],
  excludedMerchants: [],
  excludesAbroad: false,
  supportsUpi: true,
  caps: [],
  milestones: [],
};
