import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Divider } from './layout';
import { Text } from './Text';
import { MAX_FONT_SCALE, SPACING, type Tone } from './theme/tokens';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';

// `trailing` moves below the titles when it would leave them less than this, times the font scale.
const MIN_TITLE_WIDTH = 104;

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
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const hasChevron = onPress !== undefined && trailing === undefined && !action;
  const content = (
    <>
      <View style={styles.line}>
        {leading ?? (icon ? <IconTile name={icon} tone={iconTone} /> : null)}
        <View style={styles.texts}>
          <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
            <Text numberOfLines={3}>{title}</Text>
            {subtitle ? (
              <Text variant="detail" tone={subtitleTone}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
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
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  trailing: { alignItems: 'flex-end', maxWidth: '100%' },
  action: { flexDirection: 'row', paddingRight: SPACING.xs },
});
