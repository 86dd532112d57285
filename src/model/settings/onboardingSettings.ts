import { type } from 'arktype';

export const onboardingSettingsSchema = type({
  '+': 'reject',
  id: "'onboarding'",
  isComplete: 'boolean',
});

export const DEFAULT_ONBOARDING_SETTINGS: typeof onboardingSettingsSchema.infer = {
  id: 'onboarding',
  isComplete: false,
};
