import { type } from 'arktype';

/** The category that the user taught for a merchant. */
export const merchantRuleSchema = type({
  '+': 'reject',
  /** The merchant's clean name in lower case. */
  id: 'string > 0',
  category: 'string > 0',
});
