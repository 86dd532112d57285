import type { Alert } from '../../../../model/alert';

export type IgnoredReason =
  | 'oneTimeCode'
  | 'noMoney'
  | 'failed'
  | 'notYetMoved'
  | 'request'
  | 'hold'
  | 'offer'
  | 'confirmation'
  | 'untrackedAccount'
  | 'notice';

/** What the reader makes of a message. An ignored message leaves no record. */
export type Reading = Alert | { kind: 'ignored'; reason: IgnoredReason };

export const UNCLEAR: Reading = { kind: 'unread', reason: 'unclear' };

export function ignoreMessage(reason: IgnoredReason): Reading {
  return { kind: 'ignored', reason };
}
