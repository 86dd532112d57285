import { type } from 'arktype';

import { isoDateSchema } from '../dates';
import { paiseSchema } from '../money';

const periodDecisionSchema = type.or(
  { kind: "'linked'", paymentId: 'string > 0' },
  { kind: "'paidElsewhere'", amount: paiseSchema, paidOn: isoDateSchema },
  { kind: "'nothingDue'" },
);
export type PeriodDecision = typeof periodDecisionSchema.infer;

/** The user's decision on one period of a bill. A period without one has no record. */
export const billPeriodSchema = type({
  '+': 'reject',
  id: 'string > 0',
  billId: 'string > 0',
  scheduledDate: isoDateSchema,
  decision: periodDecisionSchema,
});
export type BillPeriod = typeof billPeriodSchema.infer;
