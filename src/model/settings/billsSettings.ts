import { type } from 'arktype';

export const billsSettingsSchema = type({
  '+': 'reject',
  id: "'bills'",
  /** The ids of the Radar payments and recurring series that the user dismissed. */
  dismissedIds: 'string[]',
});

export const DEFAULT_BILLS_SETTINGS: typeof billsSettingsSchema.infer = {
  id: 'bills',
  dismissedIds: [],
};
