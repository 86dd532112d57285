import { type } from 'arktype';

export const billSchema = type({
  '+': 'reject',
  id: 'string > 0',
  provider: 'string > 0',
});
export type Bill = typeof billSchema.infer;
