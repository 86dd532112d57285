import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { formatAmountInput } from '../../../model/inputs';
import { parseRupees, type Paise } from '../../../model/money';
import { AmountField } from '../../../ui/fields/AmountField';
import type { TextFieldProps } from '../../../ui/fields/TextField';
import { useField } from '../../../ui/fields/useField';
import { IconButton } from '../../../ui/IconButton';
import { CalculatorSheet } from './CalculatorSheet';

export function CalculatorAmountField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const { value, onChange } = useField(props, '');
  const [isOpen, setIsOpen] = useState(false);

  function fillAmount(amount: Paise) {
    setIsOpen(false);
    onChange(formatAmountInput(amount));
  }

  return (
    <>
      <AmountField
        {...props}
        trailing={
          <IconButton
            icon="calculator-variant-outline"
            label="Open calculator"
            tone="accent"
            onPress={() => setIsOpen(true)}
          />
        }
      />
      {isOpen ? (
        <CalculatorSheet
          initialAmount={parseRupees(value)}
          onSubmit={fillAmount}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
