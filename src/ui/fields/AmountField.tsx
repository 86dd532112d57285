import type { FieldValues } from 'react-hook-form';

import { Text } from '../Text';
import { TextField, type TextFieldProps } from './TextField';

/** Holds the typed text. Pair it with `amountInput` or `optionalAmountInput`. */
export function AmountField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return (
    <TextField
      inputMode="decimal"
      leading={
        <Text aria-hidden tone="muted">
          ₹
        </Text>
      }
      {...props}
    />
  );
}
