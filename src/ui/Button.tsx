import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { getTranslucentColor, RADIUS, SPACING, TOUCH_TARGET } from './theme/tokens';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';

export interface ButtonAction {
  label: string;
  onPress: () => unknown;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
}

interface ButtonProps extends ButtonAction {
  variant?: 'primary' | 'secondary' | 'text';
  icon?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  /** Shares the free width of an `Inline`. */
  isExpanded?: boolean;
}

export function Button({
  label,
  onPress,
  accessibilityLabel,
  variant = 'primary',
  icon,
  isDestructive = false,
  isDisabled = false,
  isPending = false,
  isExpanded = false,
}: ButtonProps) {
  const { colors } = useTheme();
  const tone = isDestructive ? 'late' : 'accent';
  const contentTone = variant === 'primary' ? 'page' : tone;
  const backgroundColor = {
    primary: colors[tone],
    secondary: getTranslucentColor(colors[tone]),
    text: 'transparent',
  }[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      contentColor={colors[contentTone]}
      style={[
        styles.button,
        variant === 'text' && styles.textButton,
        isExpanded && styles.expanded,
        { backgroundColor },
      ]}
    >
      {isPending ? <ActivityIndicator aria-hidden color={colors[contentTone]} /> : null}
      {icon && !isPending ? <Icon name={icon} tone={contentTone} size={20} /> : null}
      <Text
        variant={variant === 'text' ? 'label' : 'heading'}
        align="center"
        style={[styles.label, { color: colors[contentTone] }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS,
  },
  textButton: { paddingHorizontal: SPACING.md },
  expanded: { flexGrow: 1 },
  label: { flexShrink: 1 },
});
