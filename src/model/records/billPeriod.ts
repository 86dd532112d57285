import { type } from 'arktype';

export const billPeriodSchema = type({
  '+': 'reject',
  id: 'string > 0',
  billId: 'string > 0',
});
export type BillPeriod = typeof billPeriodSchema.infer;
