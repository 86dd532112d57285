import { type } from 'arktype';

export const entitlementSettingsSchema = type({
  '+': 'reject',
  id: "'entitlement'",
  isPro: 'boolean',
});

export const DEFAULT_ENTITLEMENT_SETTINGS: typeof entitlementSettingsSchema.infer = {
  id: 'entitlement',
  isPro: false,
};
