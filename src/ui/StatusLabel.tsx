import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { getTranslucentColor, RADIUS, SPACING, type Tone } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface StatusLabelProps {
  label: string;
  tone?: Tone;
  icon?: string;
}

export function StatusLabel({ label, tone = 'muted', icon }: StatusLabelProps) {
  const { colors } = useTheme();
  return (
    // The outer row keeps the background from stretching to the width of a column.
    <View style={styles.row}>
      <View
        style={[styles.row, styles.badge, { backgroundColor: getTranslucentColor(colors[tone]) }]}
      >
        {icon ? <Icon name={icon} tone={tone} size={14} /> : null}
        <Text variant="badge" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS,
  },
  label: { flexShrink: 1 },
});
