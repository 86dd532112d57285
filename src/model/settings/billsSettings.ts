import { type } from 'arktype';

export const billsSettingsSchema = type({
  '+': 'reject',
  id: "'bills'",
});

export const DEFAULT_BILLS_SETTINGS: typeof billsSettingsSchema.infer = { id: 'bills' };
