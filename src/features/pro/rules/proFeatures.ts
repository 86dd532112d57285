export type ProFeature = 'oneTapSave' | 'recurringDetection' | 'unlimitedRules' | 'premiumThemes';

export type FeatureAccess = Record<ProFeature, boolean>;

export const FREE_CUSTOM_RULE_LIMIT = 3;

/** The one place that decides what each tier may use. */
export function resolveFeatureAccess({ isPro }: { isPro: boolean }): FeatureAccess {
  return {
    oneTapSave: isPro,
    recurringDetection: isPro,
    unlimitedRules: isPro,
    premiumThemes: isPro,
  };
}

export function canAddCustomRule(access: FeatureAccess, customRuleCount: number): boolean {
  return access.unlimitedRules || customRuleCount < FREE_CUSTOM_RULE_LIMIT;
}
