import { type } from 'arktype';

export const billTypeSchema = type.enumerated(
  'electricity',
  'gas',
  'water',
  'broadband',
  'mobile',
  'subscription',
  'other',
);
export type BillType = typeof billTypeSchema.infer;

export const billSchema = type({
  '+': 'reject',
  id: 'string > 0',
  provider: 'string > 0',
});
export type Bill = typeof billSchema.infer;
