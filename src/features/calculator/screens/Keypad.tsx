import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';
import { useTheme } from '../../../ui/theme/useTheme';
import { Touchable } from '../../../ui/Touchable';

const KEY_ROWS = [
  ['AC', '⌫', '%', '÷'],
  ['7', '8', '9', '×'],
  ['4', '5', '6', '−'],
  ['1', '2', '3', '+'],
  ['00', '0', '.', '='],
];

const KEY_LABELS: Record<string, string> = {
  AC: 'Clear',
  '⌫': 'Backspace',
  '%': 'Percent',
  '÷': 'Divide',
  '×': 'Multiply',
  '−': 'Minus',
  '+': 'Plus',
  '=': 'Equals',
  '.': 'Decimal point',
  '00': 'Double zero',
};

export function Keypad({ onPressKey }: { onPressKey: (key: string) => void }) {
  const { colors } = useTheme();
  return (
    <Stack>
      {KEY_ROWS.map((keys) => (
        <View key={keys.join()} style={styles.row}>
          {keys.map((key) => {
            const isNumeric = /[\d.]/.test(key);
            return (
              <Touchable
                key={key}
                aria-label={KEY_LABELS[key]}
                onPress={() => onPressKey(key)}
                style={[
                  styles.key,
                  {
                    borderColor: colors.hairline,
                    backgroundColor: isNumeric ? colors.surface : colors.tint,
                  },
                ]}
              >
                {key === '⌫' ? (
                  <Icon name="backspace-outline" tone="accent" />
                ) : (
                  <Text variant="title" tone={isNumeric ? 'ink' : 'accent'}>
                    {key}
                  </Text>
                )}
              </Touchable>
            );
          })}
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    borderRadius: RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
