import { type } from 'arktype';

import { instantSchema } from '../dates';

export const smsSettingsSchema = type({
  '+': 'reject',
  id: "'sms'",
  /** The user's changes to the shipped allowlist, so that a release can extend that list. */
  addedHeaders: 'string[]',
  removedHeaders: 'string[]',
  areBillersEnabled: 'boolean',
  /** The catch-up never reads a message from before `startedAt`, when this ledger began. */
  catchUp: type({ startedAt: instantSchema, scannedUntil: instantSchema }).or('null'),
  /** The latest scan of past messages. It is complete when `scannedUntil` equals `until`. */
  historyScan: type({ since: instantSchema, until: instantSchema, scannedUntil: instantSchema }).or(
    'null',
  ),
});
export type SmsSettings = typeof smsSettingsSchema.infer;

export const DEFAULT_SMS_SETTINGS: SmsSettings = {
  id: 'sms',
  addedHeaders: [],
  removedHeaders: [],
  areBillersEnabled: false,
  catchUp: null,
  historyScan: null,
};
