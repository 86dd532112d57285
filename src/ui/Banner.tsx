import { StyleSheet, View } from 'react-native';

import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { getTranslucentColor, RADIUS, SPACING } from './theme/tokens';
import { useTheme } from './theme/useTheme';

const ICONS = {
  accent: 'information-outline',
  moneyIn: 'check-circle-outline',
  dueSoon: 'alert-outline',
  late: 'alert-circle-outline',
};

interface BannerProps {
  title?: string;
  message: string;
  tone?: keyof typeof ICONS;
  actions?: readonly ButtonAction[];
}

/** A notice that brings its own page margins. */
export function Banner({ title, message, tone = 'accent', actions = [] }: BannerProps) {
  const { colors } = useTheme();
  return (
    <View
      role={tone === 'late' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: getTranslucentColor(colors[tone]) }]}
    >
      <View style={styles.content}>
        <Icon name={ICONS[tone]} tone={tone} size={20} />
        <View style={styles.texts}>
          {title ? <Text variant="label">{title}</Text> : null}
          <Text variant="detail">{message}</Text>
        </View>
      </View>
      {actions.length > 0 ? (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="text" {...action} />
          ))}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm, borderRadius: RADIUS },
  content: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -SPACING.md,
  },
});
