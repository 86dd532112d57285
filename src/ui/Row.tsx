import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Divider } from './layout';
import { Text } from './Text';
import { SPACING, type Tone } from './theme/tokens';
import { useTheme } from './theme/useTheme';
import { TitleLine } from './TitleLine';
import { Touchable } from './Touchable';

interface RowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  subtitleTone?: Tone;
  icon?: string;
  iconTone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Elements stacked at the right. The default for a pressable row is a chevron; null omits it. */
  trailing?: ReactNode;
  /** A button beside the row, outside its press target. */
  action?: ReactNode;
  /** Buttons below the row, outside its press target. */
  footer?: ReactNode;
  isSelected?: boolean;
  onPress?: () => unknown;
  onLongPress?: () => void;
  /** Full-width content below the titles, such as a ProgressBar. */
  children?: ReactNode;
}

export function Row({
  title,
  subtitle,
  subtitleTone = 'muted',
  icon,
  iconTone,
  leading,
  trailing,
  action,
  footer,
  isSelected,
  onPress,
  onLongPress,
  children,
  ...accessibilityProps
}: RowProps) {
  const { colors } = useTheme();
  const hasChevron = onPress !== undefined && trailing === undefined && !action;
  const content = (
    <>
      <View style={styles.line}>
        {leading ?? (icon ? <IconTile name={icon} tone={iconTone} /> : null)}
        <View style={styles.texts}>
          <TitleLine trailing={trailing}>
            <Text numberOfLines={3}>{title}</Text>
            {subtitle ? (
              <Text variant="detail" tone={subtitleTone}>
                {subtitle}
              </Text>
            ) : null}
          </TitleLine>
        </View>
        {hasChevron ? <Icon name="chevron-right" tone="muted" size={20} /> : null}
      </View>
      {children}
    </>
  );

  return (
    <View style={isSelected ? { backgroundColor: colors.tint } : null}>
      <View style={styles.container}>
        {onPress ? (
          <Touchable
            {...accessibilityProps}
            onPress={onPress}
            onLongPress={onLongPress}
            style={styles.body}
          >
            {content}
          </Touchable>
        ) : (
          <View {...accessibilityProps} style={styles.body}>
            {content}
          </View>
        )}
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
      {footer}
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  action: { flexDirection: 'row', paddingRight: SPACING.xs },
});
