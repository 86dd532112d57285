import { type } from 'arktype';

import { isoDateSchema } from './dates';
import { amountSchema, foreignMoneySchema, nonNegativePaiseSchema, paiseSchema } from './money';
import {
  channelSchema,
  chargeTypeSchema,
  directionSchema,
  transactionKindSchema,
} from './records/transaction';

/** What a message says about the holder's account. A field that it does not state is null. */
export const accountHintSchema = type({
  issuerId: 'string',
  type: "'bank' | 'card' | 'wallet' | null",
  /** The last visible digits, at most four. */
  digits: 'string | null',
  /** Whether `digits` belong to a debit card and not to the account number. */
  isDebitCard: 'boolean',
});
export type AccountHint = typeof accountHintSchema.infer;

const transactionAlertSchema = type({
  kind: "'transaction'",
  account: accountHintSchema,
  direction: directionSchema,
  /** Null for a foreign spend that states no rupee amount. */
  amount: amountSchema.or('null'),
  foreign: foreignMoneySchema.or('null'),
  /** The other party, as written. */
  merchant: 'string | null',
  /** A number that directly follows the other party's name. */
  consumerNo: 'string | null',
  /** The last digits of the other party's account or card. */
  counterpartyDigits: 'string | null',
  ref: 'string | null',
  balance: paiseSchema.or('null'),
  availableLimit: paiseSchema.or('null'),
  /** When the money moved. Never the date of the purchase that a refund reverses. */
  statedDate: isoDateSchema.or('null'),
  /** HH:MM or HH:MM:SS, on the 24-hour clock in India. */
  statedTime: 'string | null',
  /** The kind that the wording establishes. Null leaves it to the ledger. */
  statedKind: transactionKindSchema.or('null'),
  chargeType: chargeTypeSchema.or('null'),
  channel: channelSchema.or('null'),
});
export type TransactionAlert = typeof transactionAlertSchema.infer;

const statementAlertSchema = type({
  kind: "'statement'",
  account: accountHintSchema,
  isReminder: 'boolean',
  statementDate: isoDateSchema.or('null'),
  dueDate: isoDateSchema.or('null'),
  totalDue: paiseSchema.or('null'),
  minimumDue: paiseSchema.or('null'),
});

const balanceAlertSchema = type({
  kind: "'balance'",
  account: accountHintSchema,
  balance: paiseSchema.or('null'),
  availableLimit: paiseSchema.or('null'),
  statedDate: isoDateSchema.or('null'),
});

const mandateAlertSchema = type({
  kind: "'mandate'",
  account: accountHintSchema,
  merchant: 'string | null',
  amount: nonNegativePaiseSchema,
  dueDate: isoDateSchema.or('null'),
});

const pointsAlertSchema = type({
  kind: "'points'",
  account: accountHintSchema,
  event: "'earned' | 'balance' | 'expiry'",
  points: 'number.integer',
  expiresOn: isoDateSchema.or('null'),
});

const billerAlertSchema = type({
  kind: "'bill' | 'billPaid'",
  /** The provider as written, else the name that belongs to the sender. */
  provider: 'string',
  consumerNo: 'string | null',
  amount: nonNegativePaiseSchema,
  dueDate: isoDateSchema.or('null'),
});

const unreadAlertSchema = type({ kind: "'unread'", reason: "'unclear' | 'overLimit'" });

/** The parsed fields of a message that is worth keeping. */
export const alertSchema = type.or(
  transactionAlertSchema,
  statementAlertSchema,
  balanceAlertSchema,
  mandateAlertSchema,
  pointsAlertSchema,
  billerAlertSchema,
  unreadAlertSchema,
);
export type Alert = typeof alertSchema.infer;
