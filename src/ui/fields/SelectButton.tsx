import { StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { RADIUS, SPACING, TOUCH_TARGET } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Touchable } from '../Touchable';

interface SelectButtonProps {
  label: string;
  /** Empty when nothing is selected. */
  selectionText: string;
  placeholder: string;
  icon?: string;
  hasError: boolean;
  onPress: () => void;
}

export function SelectButton({
  label,
  selectionText,
  placeholder,
  icon,
  hasError,
  onPress,
}: SelectButtonProps) {
  const { colors } = useTheme();
  const text = selectionText || placeholder;
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={[
        styles.box,
        { borderColor: hasError ? colors.late : colors.outline, backgroundColor: colors.surface },
      ]}
    >
      {icon ? <Icon name={icon} tone="muted" size={20} /> : null}
      <Text tone={selectionText ? 'ink' : 'muted'} style={styles.text}>
        {text}
      </Text>
      <Icon name="menu-down" tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET,
    padding: SPACING.md,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
