import { type } from 'arktype';

import { accountHintSchema } from '../alert';
import { instantSchema, isoDateSchema } from '../dates';
import { nonNegativePaiseSchema, paiseSchema } from '../money';

const noticeBaseSchema = type({
  '+': 'reject',
  id: 'string > 0',
  accountId: 'string | null',
  /** Present while the account that the message names does not exist. */
  'accountHint?': accountHintSchema,
  /** When the fact was true: the arrival of a message, or the end of a statement's last day. */
  observedAt: instantSchema,
  origin: "'sms' | 'import' | 'user'",
  importId: 'string | null',
});

const statementNoticeSchema = noticeBaseSchema.merge({
  kind: "'statement'",
  isReminder: 'boolean',
  statementDate: isoDateSchema.or('null'),
  dueDate: isoDateSchema.or('null'),
  totalDue: paiseSchema.or('null'),
  minimumDue: paiseSchema.or('null'),
  creditLimit: paiseSchema.or('null'),
});

const balanceNoticeSchema = noticeBaseSchema.merge({
  kind: "'balance'",
  balance: paiseSchema.or('null'),
  availableLimit: paiseSchema.or('null'),
});

const mandateNoticeSchema = noticeBaseSchema.merge({
  kind: "'mandate'",
  merchant: 'string | null',
  amount: nonNegativePaiseSchema,
  dueDate: isoDateSchema.or('null'),
});

const pointsNoticeSchema = noticeBaseSchema.merge({
  kind: "'points'",
  event: "'earned' | 'balance' | 'expiry'",
  points: 'number.integer',
  expiresOn: isoDateSchema.or('null'),
});

const billerNoticeSchema = noticeBaseSchema.merge({
  kind: "'bill' | 'billPaid'",
  provider: 'string',
  consumerNo: 'string | null',
  amount: nonNegativePaiseSchema,
  dueDate: isoDateSchema.or('null'),
});

const unreadNoticeSchema = noticeBaseSchema.merge({
  kind: "'unread'",
  reason: "'unclear' | 'overLimit'",
  sender: 'string',
  digest: 'string',
  /** A handled notice stays stored, so that a rescan does not list it again. */
  isHandled: 'boolean',
});

/** A fact from a bank, a biller or the user that moves no money. */
export const noticeSchema = type.or(
  statementNoticeSchema,
  balanceNoticeSchema,
  mandateNoticeSchema,
  pointsNoticeSchema,
  billerNoticeSchema,
  unreadNoticeSchema,
);
export type Notice = typeof noticeSchema.infer;
export type NoticeOfKind<Kind extends Notice['kind']> = Notice & { kind: Kind };
