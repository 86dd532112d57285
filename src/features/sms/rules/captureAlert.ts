import { alertSchema, type Alert } from '../../../model/alert';
import { computeDigest } from '../../../model/identifiers';
import type { SmsMessage } from '../../../model/smsMessage';
import type { CapturedAlert } from '../../ledger/rules/capturedAlert';
import { readSms } from './reader/readSms';

export const UNCLEAR_ALERT: Alert = { kind: 'unread', reason: 'unclear' };

/** Ignores white space, which differs between a broadcast, its inbox row and a pasted copy. */
export function computeMessageDigest(body: string): string {
  return computeDigest(body.replace(/\s+/g, ''));
}

/** Reduces `message` to what may be stored. Returns null for a message that leaves nothing. */
export function captureAlert(message: SmsMessage): CapturedAlert | null {
  const reading = readSms(message);
  if (reading.kind === 'ignored') return null;
  return {
    alert: alertSchema.allows(reading) ? reading : UNCLEAR_ALERT,
    sender: message.sender,
    receivedAt: message.receivedAt,
    digest: computeMessageDigest(message.body),
  };
}
