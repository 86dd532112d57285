import { type } from 'arktype';

/** The reward terms that apply to a whole card and not to one rule. */
export const rewardProgramSchema = type({
  /** The value of one point, in paise. */
  pointValue: 'number >= 0',
});
export type RewardProgram = typeof rewardProgramSchema.infer;

export const DEFAULT_REWARD_PROGRAM: RewardProgram = { pointValue: 25 };
