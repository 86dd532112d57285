import { xor } from 'es-toolkit';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Button } from '../Button';
import type { Option } from '../option';
import { OptionSheet } from '../OptionSheet';
import { FieldFrame } from './FieldFrame';
import { SelectButton } from './SelectButton';
import { useField, type FieldProps } from './useField';

const NO_VALUES: readonly string[] = [];

interface MultiSelectFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  options: readonly Option[];
  placeholder?: string;
}

export function MultiSelectField<Values extends FieldValues, Output>(
  props: MultiSelectFieldProps<Values, Output>,
) {
  const { label, hint, options, placeholder = 'None' } = props;
  const { value: selectedValues, error, onChange, registerInput } = useField(props, NO_VALUES);
  const [isOpen, setIsOpen] = useState(false);
  const selectionText = options
    .filter((option) => selectedValues.includes(option.value))
    .map((option) => option.label)
    .join(', ');

  return (
    <FieldFrame ref={registerInput} label={label} hint={hint} error={error}>
      <SelectButton
        label={label}
        selectionText={selectionText}
        placeholder={placeholder}
        hasError={error !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isMultiple
        title={label}
        isOpen={isOpen}
        options={options}
        selectedValues={selectedValues}
        onSelect={(value) => onChange(xor(selectedValues, [value]))}
        onClose={() => setIsOpen(false)}
        footer={<Button label="Done" onPress={() => setIsOpen(false)} />}
      />
    </FieldFrame>
  );
}
