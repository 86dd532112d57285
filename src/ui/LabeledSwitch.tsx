import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Text } from './Text';
import { PRESSED_OPACITY, SPACING, TOUCH_TARGET } from './theme/tokens';

export interface LabeledSwitchProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function LabeledSwitch({
  label,
  description,
  value,
  onChange,
  isDisabled,
}: LabeledSwitchProps) {
  return (
    <View style={styles.row}>
      {/* The label extends the touch target; screen readers operate the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={({ pressed }) => [styles.labels, pressed && styles.pressed]}
      >
        <Text>{label}</Text>
        {description ? (
          <Text variant="detail" tone="muted">
            {description}
          </Text>
        ) : null}
      </Pressable>
      {/* React Native's Switch ignores aria-label. */}
      <Switch
        accessibilityLabel={label}
        value={value}
        disabled={isDisabled}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  labels: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET, paddingRight: SPACING.lg },
  pressed: { opacity: PRESSED_OPACITY },
});
