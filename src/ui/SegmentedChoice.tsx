import { StyleSheet, View } from 'react-native';

import type { ChoiceProps } from './option';
import { Text } from './Text';
import { RADIUS, SPACING, TOUCH_TARGET } from './theme/tokens';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';

/** One choice among two to four short options. */
export function SegmentedChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.surface, borderColor: colors.accent };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.tint }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <Text variant="label" tone={isSelected ? 'accent' : 'muted'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
