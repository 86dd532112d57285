import { type } from 'arktype';

export const rewardRuleSchema = type({
  '+': 'reject',
  id: 'string > 0',
  cardId: 'string > 0',
});
export type RewardRule = typeof rewardRuleSchema.infer;
