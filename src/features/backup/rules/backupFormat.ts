import { type } from 'arktype';

import { instantSchema } from '../../../model/dates';

export const BACKUP_FORMAT_NAME = 'credit-card-expense-tracker';

/** Settings that describe one phone or store account. A backup neither holds nor replaces them. */
export const DEVICE_SETTINGS_IDS: readonly string[] = ['entitlement', 'reminders'];

/** The fields that every version has. */
export const backupHeaderSchema = type({
  format: type.unit(BACKUP_FORMAT_NAME),
  version: 'number.integer >= 1',
});

export const backupBodySchema = type({
  exportedAt: instantSchema,
  collections: 'Record<string, unknown[]>',
  counts: 'Record<string, number.integer>',
});
