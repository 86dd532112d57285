import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from './layout';
import { Text } from './Text';
import { SPACING, TOUCH_TARGET, type Tone } from './theme/tokens';

interface ValueRowProps {
  label: string;
  value: string | ReactElement;
  tone?: Tone;
}

/** A label with its value at the right. A value that does not fit moves to its own line. */
export function ValueRow({ label, value, tone }: ValueRowProps) {
  return (
    <View>
      <View accessible style={styles.row}>
        <Text variant="detail" tone="muted" style={styles.text}>
          {label}
        </Text>
        {typeof value === 'string' ? (
          <Text tone={tone} style={styles.text}>
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flexShrink: 1 },
});
