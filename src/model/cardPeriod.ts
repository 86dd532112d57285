import { type } from 'arktype';

/** A recurring period over which a card counts a cap, a quota or a milestone. */
export const cardPeriodSchema = type.enumerated(
  'month',
  'cycle',
  'quarter',
  'statementQuarter',
  'halfYear',
  'year',
  'cardYear',
);
export type CardPeriod = typeof cardPeriodSchema.infer;
