import { StyleSheet, View } from 'react-native';

import { Inline } from '../layout';
import { Text } from '../Text';

interface LegendItemProps {
  text: string;
  color: string;
  shape: 'square' | 'line';
}

export function LegendItem({ text, color, shape }: LegendItemProps) {
  return (
    <Inline>
      <View style={[styles[shape], { backgroundColor: color }]} />
      <Text variant="caption" tone="muted">
        {text}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  square: { width: 8, height: 8 },
  line: { width: 12, height: 1 },
});
