import { type } from 'arktype';

import { instantSchema } from '../dates';

export const backupSettingsSchema = type({
  '+': 'reject',
  id: "'backup'",
  lastBackupAt: instantSchema.or('null'),
});

export const DEFAULT_BACKUP_SETTINGS: typeof backupSettingsSchema.infer = {
  id: 'backup',
  lastBackupAt: null,
};
