import { type } from 'arktype';

export const merchantRuleSchema = type({
  '+': 'reject',
  id: 'string > 0',
  category: 'string > 0',
});
export type MerchantRule = typeof merchantRuleSchema.infer;
