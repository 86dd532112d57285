import { type } from 'arktype';

export const smsSettingsSchema = type({
  '+': 'reject',
  id: "'sms'",
  /** The user's changes to the shipped allowlist, so that a release can extend that list. */
  addedHeaders: 'string[]',
  removedHeaders: 'string[]',
  areBillersEnabled: 'boolean',
});

export const DEFAULT_SMS_SETTINGS: typeof smsSettingsSchema.infer = {
  id: 'sms',
  addedHeaders: [],
  removedHeaders: [],
  areBillersEnabled: false,
};
