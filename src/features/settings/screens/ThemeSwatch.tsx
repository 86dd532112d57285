import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, THEMES, type ThemeName } from '../../../ui/theme/tokens';
import { useTheme } from '../../../ui/theme/useTheme';
import type { ThemeChoice } from '../rules/themes';

/** A miniature screen in the colours of `theme`. The system theme shows light beside dark. */
export function ThemeSwatch({ theme }: { theme: ThemeChoice }) {
  const borderColor = useTheme().colors.outline;
  const names: ThemeName[] = theme === 'system' ? ['light', 'dark'] : [theme];
  return (
    <View style={[styles.swatch, { borderColor }]}>
      {names.map((name) => {
        const { colors } = THEMES[name];
        return (
          <View key={name} style={[styles.page, { backgroundColor: colors.surface }]}>
            <View style={[styles.line, { width: '75%', backgroundColor: colors.ink }]} />
            <View style={[styles.line, { width: '50%', backgroundColor: colors.outline }]} />
            <View style={[styles.button, { backgroundColor: colors.accent }]} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexDirection: 'row',
    width: 64,
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
  },
  page: { flex: 1, gap: SPACING.xs, padding: SPACING.sm },
  line: { height: 4, borderRadius: RADIUS },
  button: { height: 8, marginTop: SPACING.xs, borderRadius: RADIUS },
});
