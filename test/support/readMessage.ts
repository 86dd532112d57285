import { readSms } from '../../src/features/sms/rules/reader/readSms';

const RECEIVED_AT = Date.parse('2026-05-18T20:00:00+05:30');

/** Reads `body` as a bank's message that arrived on the evening of 18 May 2026. */
export function readMessage(
  body: string,
  { sender = 'VM-DCBBNK-S', receivedAt = RECEIVED_AT } = {},
) {
  return readSms({ sender, body, receivedAt });
}
