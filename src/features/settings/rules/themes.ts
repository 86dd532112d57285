import type { Settings } from '../../../model/settings/settings';
import type { FeatureAccess } from '../../pro/rules/proFeatures';

export type ThemeChoice = Settings['appearance']['theme'];

export const FREE_THEMES: readonly ThemeChoice[] = ['system', 'light', 'dark'];
export const PREMIUM_THEMES: readonly ThemeChoice[] = ['midnight', 'forest', 'espresso'];

export function isThemeLocked(theme: ThemeChoice, access: FeatureAccess): boolean {
  return PREMIUM_THEMES.includes(theme) && !access.premiumThemes;
}
