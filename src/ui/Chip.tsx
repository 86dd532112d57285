import type { PropsWithChildren } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { PRESSED_OPACITY, RADIUS, SPACING, TOUCH_TARGET } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: string;
  /** Use radio or checkbox when `isSelected` is the chip's own state. */
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  role = 'button',
  accessibilityLabel,
}: ChipProps) {
  const { colors } = useTheme();
  const contentTone = isSelected ? 'page' : 'ink';
  const colorStyle = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.hairline };
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, colorStyle]}>
        {icon ? <Icon name={icon} tone={contentTone} size={18} /> : null}
        <Text variant="detail" style={[styles.label, { color: colors[contentTone] }]}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** One line of chips that scrolls sideways, with the page margins. */
export function ChipBar({ children }: PropsWithChildren) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.bar}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexShrink: 1,
    paddingVertical: SPACING.xs,
  },
  pressed: { opacity: PRESSED_OPACITY },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  bar: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
