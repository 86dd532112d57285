import { type } from 'arktype';

import { appearanceSettingsSchema, DEFAULT_APPEARANCE_SETTINGS } from './appearanceSettings';
import { backupSettingsSchema, DEFAULT_BACKUP_SETTINGS } from './backupSettings';
import { billsSettingsSchema, DEFAULT_BILLS_SETTINGS } from './billsSettings';
import { DEFAULT_ENTITLEMENT_SETTINGS, entitlementSettingsSchema } from './entitlementSettings';
import { DEFAULT_IMPORT_SETTINGS, importSettingsSchema } from './importSettings';
import { DEFAULT_LEDGER_SETTINGS, ledgerSettingsSchema } from './ledgerSettings';
import { DEFAULT_ONBOARDING_SETTINGS, onboardingSettingsSchema } from './onboardingSettings';
import { DEFAULT_REMINDER_SETTINGS, reminderSettingsSchema } from './reminderSettings';
import { DEFAULT_SMS_SETTINGS, smsSettingsSchema } from './smsSettings';

/** Settings are stored as one record for each section, with the section's name as its id. */
export const settingsSchema = type.or(
  appearanceSettingsSchema,
  backupSettingsSchema,
  billsSettingsSchema,
  entitlementSettingsSchema,
  importSettingsSchema,
  ledgerSettingsSchema,
  onboardingSettingsSchema,
  reminderSettingsSchema,
  smsSettingsSchema,
);

export const DEFAULT_SETTINGS = {
  appearance: DEFAULT_APPEARANCE_SETTINGS,
  backup: DEFAULT_BACKUP_SETTINGS,
  bills: DEFAULT_BILLS_SETTINGS,
  entitlement: DEFAULT_ENTITLEMENT_SETTINGS,
  import: DEFAULT_IMPORT_SETTINGS,
  ledger: DEFAULT_LEDGER_SETTINGS,
  onboarding: DEFAULT_ONBOARDING_SETTINGS,
  reminders: DEFAULT_REMINDER_SETTINGS,
  sms: DEFAULT_SMS_SETTINGS,
};
export type Settings = typeof DEFAULT_SETTINGS;
