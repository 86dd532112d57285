import { type } from 'arktype';

import { instantSchema } from './dates';

/** A message as the phone delivers it. `body` is never stored or logged. */
export const smsMessageSchema = type({
  sender: 'string',
  body: 'string',
  receivedAt: instantSchema,
});
export type SmsMessage = typeof smsMessageSchema.infer;
