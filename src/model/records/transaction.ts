import { type } from 'arktype';

import { instantSchema, isoDateSchema } from '../dates';
import { amountSchema, foreignMoneySchema, paiseSchema } from '../money';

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

/** What one alert, statement row or form says about a payment. Null means not stated. */
const sourceBaseSchema = type({
  '+': 'reject',
  id: 'string > 0',
  /** The accounts that fit the source: more than one when it is ambiguous. */
  accountIds: ['string', '...', 'string[]'],
  amount: amountSchema.or('null'),
  foreign: foreignMoneySchema.or('null'),
  /** The stated date, else the date of arrival. */
  date: isoDateSchema,
  occurredAt: instantSchema,
  description: 'string',
  ref: 'string | null',
  balance: paiseSchema.or('null'),
  kind: transactionKindSchema.or('null'),
});

const alertSourceSchema = sourceBaseSchema.merge({
  type: "'alert'",
  sender: 'string',
  digest: 'string',
  receivedAt: instantSchema,
  isDateStated: 'boolean',
  statedTime: 'string | null',
  accountDigits: 'string | null',
  counterpartyDigits: 'string | null',
  availableLimit: paiseSchema.or('null'),
  chargeType: chargeTypeSchema.or('null'),
  channel: channelSchema.or('null'),
});
export type AlertSource = typeof alertSourceSchema.infer;

const rowSourceSchema = sourceBaseSchema.merge({
  type: "'row'",
  importId: 'string > 0',
  /** The later imports whose files hold the same row. */
  laterImportIds: 'string[]',
  /** The row's number among the rows of its file that are identical to it, from 0. */
  ordinal: 'number.integer >= 0',
});
export type RowSource = typeof rowSourceSchema.infer;

const transactionSourceSchema = type.or(
  alertSourceSchema,
  rowSourceSchema,
  sourceBaseSchema.merge({ type: "'manual'" }),
);
export type TransactionSource = typeof transactionSourceSchema.infer;

const editedFieldSchema = type(
  "'accountId' | 'amount' | 'date' | 'merchant' | 'category' | 'kind' | 'linkedId' | 'note'",
);
export type EditedField = typeof editedFieldSchema.infer;

export const transactionSchema = type({
  '+': 'reject',
  id: 'string > 0',
  accountId: 'string > 0',
  direction: directionSchema,
  /** Null while a foreign spend has no rupee value. */
  amount: amountSchema.or('null'),
  foreign: foreignMoneySchema.or('null'),
  /** The part of `amount` that a statement posted above the fuel alert: surcharge and its GST. */
  includedSurcharge: amountSchema.or('null'),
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
  /** In order of arrival. The fields above derive from these, except for `editedFields`. */
  sources: transactionSourceSchema.array().atLeastLength(1),
  /** The fields that the user decided, which no source overwrites. */
  editedFields: editedFieldSchema.array(),
  /** The balance that the bank reported after this transaction. On a card, the available limit. */
  reportedBalance: paiseSchema.or('null'),
  /** The accounts to choose from while `accountId` is a guess. Otherwise empty. */
  accountCandidates: 'string[]',
  /** The other leg of a possible transfer or card payment, until the user answers. */
  suggestedLinkId: 'string | null',
  /**
   * The date that the sources give. Set only when a lookup by account, amount and date could miss
   * the transaction: one of them differs from a source's, or the amount is foreign.
   */
  sourceDate: isoDateSchema.or('null'),
}).narrow(({ amount, foreign }) => amount !== null || foreign !== null);
export type Transaction = typeof transactionSchema.infer;
