import { type } from 'arktype';

export const backupSettingsSchema = type({
  '+': 'reject',
  id: "'backup'",
});

export const DEFAULT_BACKUP_SETTINGS: typeof backupSettingsSchema.infer = { id: 'backup' };
