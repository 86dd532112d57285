import type { Theme as NavigationTheme } from '@react-navigation/native';
import { mapValues } from 'es-toolkit';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { BACKDROP_COLOR, FONT_FAMILIES, TEXT_VARIANTS, type Theme } from './tokens';

// Each weight is a font family of its own. Android falls back to the system font for any other
// fontWeight.
const REGULAR_FONT = { fontFamily: FONT_FAMILIES.regular, fontWeight: '400' } as const;
const SEMIBOLD_FONT = { fontFamily: FONT_FAMILIES.semibold, fontWeight: '400' } as const;

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const fonts = configureFonts({ config: REGULAR_FONT });
  return {
    ...baseTheme,
    fonts: { ...fonts, bodySmall: { ...fonts.bodySmall, ...TEXT_VARIANTS.detail } },
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.page,
      primaryContainer: colors.tint,
      onPrimaryContainer: colors.accent,
      secondaryContainer: colors.tint,
      onSecondaryContainer: colors.accent,
      background: colors.page,
      onBackground: colors.ink,
      surface: colors.surface,
      onSurface: colors.ink,
      surfaceVariant: colors.tint,
      // The calendar draws this colour at 70% opacity, where `muted` loses its contrast.
      onSurfaceVariant: colors.ink,
      outline: colors.outline,
      outlineVariant: colors.hairline,
      error: colors.late,
      backdrop: BACKDROP_COLOR,
      elevation: {
        ...mapValues(baseTheme.colors.elevation, () => colors.surface),
        level0: 'transparent',
      },
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.surface,
      text: colors.ink,
      border: colors.hairline,
      notification: colors.late,
    },
    fonts: {
      regular: REGULAR_FONT,
      medium: SEMIBOLD_FONT,
      bold: SEMIBOLD_FONT,
      heavy: SEMIBOLD_FONT,
    },
  };
}
