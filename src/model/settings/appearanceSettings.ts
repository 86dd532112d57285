import { type } from 'arktype';

export const appearanceSettingsSchema = type({
  '+': 'reject',
  id: "'appearance'",
  theme: "'system' | 'light' | 'dark' | 'midnight' | 'forest' | 'espresso'",
});

export const DEFAULT_APPEARANCE_SETTINGS: typeof appearanceSettingsSchema.infer = {
  id: 'appearance',
  theme: 'system',
};
