import type { ThemeChoice } from '../rules/themes';

export const THEME_LABELS: Record<ThemeChoice, string> = {
  system: 'Same as phone',
  light: 'Light',
  dark: 'Dark',
  midnight: 'Midnight',
  forest: 'Forest',
  espresso: 'Espresso',
};
