import { type } from 'arktype';

import { instantSchema, isoDateSchema } from '../dates';
import { foreignMoneySchema, paiseSchema } from '../money';

export const directionSchema = type("'debit' | 'credit'");
export type Direction = typeof directionSchema.infer;

export const transactionKindSchema = type.enumerated(
  'purchase',
  'fee',
  'refund',
  'cardPayment',
  'transfer',
  'investment',
  'income',
  'cashback',
  'emiPrincipal',
);
export type TransactionKind = typeof transactionKindSchema.infer;

/** Which of the issuer's own charges a debit is, or a credit reverses. */
export const chargeTypeSchema = type.enumerated(
  'fuelSurcharge',
  'dccMarkup',
  'forexMarkup',
  'annualFee',
  'lateFee',
  'interest',
  'emiInterest',
  'gst',
  'other',
);
export type ChargeType = typeof chargeTypeSchema.infer;

export const channelSchema = type("'online' | 'inPerson' | 'upi' | 'atm' | 'bankTransfer'");
export type Channel = typeof channelSchema.infer;

export const transactionSchema = type({
  '+': 'reject',
  id: 'string > 0',
  accountId: 'string > 0',
  direction: directionSchema,
  /** Positive. Null while a foreign spend has no rupee value. */
  amount: paiseSchema.or('null'),
  foreign: foreignMoneySchema.or('null'),
  /** The part of `amount` that a statement posted above the fuel alert: surcharge and its GST. */
  includedSurcharge: paiseSchema.or('null'),
  occurredAt: instantSchema,
  date: isoDateSchema,
  /** The clean name of the other party. Empty when no source names one. */
  merchant: 'string',
  /** The payee or statement description as the bank wrote it. */
  description: 'string',
  category: 'string > 0',
  kind: transactionKindSchema,
  chargeType: chargeTypeSchema.or('null'),
  channel: channelSchema.or('null'),
  /** The utility provider that `description` names. */
  providerId: 'string | null',
  /** A refund's debit, or the other leg of a transfer or card payment. */
  linkedId: 'string | null',
  ref: 'string | null',
  note: 'string',
  source: "'sms' | 'notification' | 'csv' | 'manual'",
  status: "'pending' | 'saved' | 'discarded'",
});
export type Transaction = typeof transactionSchema.infer;
