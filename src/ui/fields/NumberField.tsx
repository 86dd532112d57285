import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Text } from '../Text';
import { SPACING } from '../theme/tokens';
import { TextField, type TextFieldProps } from './TextField';

type NumberFieldProps<Values extends FieldValues, Output> = TextFieldProps<Values, Output> & {
  /** Shown after the number, such as "days" or "%". */
  unit?: string;
};

/** Holds the typed text. Pass `inputMode="decimal"` for a keypad with a decimal point. */
export function NumberField<Values extends FieldValues, Output>({
  unit,
  ...props
}: NumberFieldProps<Values, Output>) {
  return (
    <TextField
      inputMode="numeric"
      trailing={
        unit ? (
          <Text tone="muted" style={styles.unit}>
            {unit}
          </Text>
        ) : null
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  unit: { marginRight: SPACING.md },
});
