import { type } from 'arktype';

export const importSettingsSchema = type({
  '+': 'reject',
  id: "'import'",
});

export const DEFAULT_IMPORT_SETTINGS: typeof importSettingsSchema.infer = { id: 'import' };
