import { type } from 'arktype';

import { isoDateSchema } from '../dates';
import { paiseSchema } from '../money';

export const billTypeSchema = type.enumerated(
  'electricity',
  'gas',
  'water',
  'broadband',
  'mobile',
  'subscription',
  'rent',
  'other',
);
export type BillType = typeof billTypeSchema.infer;

const scheduleBaseSchema = type({
  '+': 'reject',
  interval: '1 <= number.integer <= 400',
  /** Earlier periods are history: they take payments, and are never due. */
  firstDueDate: isoDateSchema,
});

const scheduleSchema = type.or(
  scheduleBaseSchema.merge({ unit: "'month'", dueDay: '1 <= number.integer <= 31' }),
  scheduleBaseSchema.merge({ unit: "'day'" }),
);
export type Schedule = typeof scheduleSchema.infer;

export const billSchema = type({
  '+': 'reject',
  id: 'string > 0',
  /** As the user wrote it. It need not be a known merchant. */
  provider: 'string > 0',
  nickname: 'string',
  consumerNo: 'string',
  type: billTypeSchema,
  schedule: scheduleSchema,
  /** The user's figure. Paid periods calibrate it. */
  expectedAmount: paiseSchema,
  /** When the user last changed `expectedAmount`. Calibration starts again from this date. */
  amountEditedOn: isoDateSchema.or('null'),
  /** The figures that edits replaced. They keep earlier payments matched. */
  earlierAmounts: paiseSchema.array(),
  tolerancePct: '0 <= number <= 100',
  /** The account that usually pays. */
  accountId: 'string | null',
  active: 'boolean',
  /** The payments that the user said are not for this bill. */
  rejectedPaymentIds: 'string[]',
});
export type Bill = typeof billSchema.infer;
