import { type } from 'arktype';

export const feeFlagSchema = type({
  '+': 'reject',
  id: 'string > 0',
  transactionId: 'string > 0',
});
export type FeeFlag = typeof feeFlagSchema.infer;
