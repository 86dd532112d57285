import { type } from 'arktype';

import { categorySchema } from '../categories';

export const ledgerSettingsSchema = type({
  '+': 'reject',
  id: "'ledger'",
  customCategories: categorySchema.array(),
});

export const DEFAULT_LEDGER_SETTINGS: typeof ledgerSettingsSchema.infer = {
  id: 'ledger',
  customCategories: [],
};
