import { StyleSheet, View } from 'react-native';

import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { evaluateExpression, type Expression } from '../rules/evaluateExpression';
import { formatExpression, formatFraction } from '../rules/formatExpression';
import { Keypad } from './Keypad';

interface CalculatorProps {
  expression: Expression;
  onPressKey: (key: string) => void;
}

export function Calculator({ expression, onPressKey }: CalculatorProps) {
  const result = evaluateExpression(expression);
  return (
    <View style={styles.calculator}>
      <View accessible role="status" aria-live="polite" style={styles.display}>
        <Text tone="muted" align="right" style={styles.digits}>
          {formatExpression(expression)}
        </Text>
        {result ? (
          <Text variant="figure" align="right" style={styles.digits}>
            {formatFraction(result)}
          </Text>
        ) : (
          <Text variant="title" tone="late" align="right">
            Cannot divide by zero
          </Text>
        )}
      </View>
      <Keypad onPressKey={onPressKey} />
    </View>
  );
}

const styles = StyleSheet.create({
  calculator: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  display: { flexGrow: 1, justifyContent: 'flex-end', minHeight: 72 },
  digits: { fontVariant: ['tabular-nums'] },
});
