import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Button, type ButtonAction } from '../Button';
import type { Option } from '../option';
import { OptionSheet } from '../OptionSheet';
import { FieldFrame } from './FieldFrame';
import { SelectButton } from './SelectButton';
import { useField, type FieldProps } from './useField';

interface SelectFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option[];
  placeholder?: string;
  /** A button below the options, such as "Add an account". Without options, the field runs it. */
  action?: ButtonAction;
  /** Called after the user has chosen a value. */
  onSelect?: (value: string) => void;
}

export function SelectField<Values extends FieldValues, Output>(
  props: SelectFieldProps<Values, Output>,
) {
  const { label, hint, options, placeholder = 'Choose', action, onSelect } = props;
  const { value, error, onChange, registerInput } = useField(props, '');
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectValue(selectedValue: string) {
    onChange(selectedValue);
    onSelect?.(selectedValue);
  }

  function runAction() {
    setIsOpen(false);
    action?.onPress();
  }

  return (
    <FieldFrame ref={registerInput} label={label} hint={hint} error={error}>
      <SelectButton
        label={label}
        selectionText={selectedOption?.label ?? ''}
        placeholder={placeholder}
        icon={selectedOption?.icon}
        hasError={error !== undefined}
        onPress={action && options.length === 0 ? runAction : () => setIsOpen(true)}
      />
      <OptionSheet
        title={label}
        isOpen={isOpen}
        options={options}
        selectedValues={[value]}
        onSelect={selectValue}
        onClose={() => setIsOpen(false)}
        footer={action ? <Button variant="secondary" {...action} onPress={runAction} /> : null}
      />
    </FieldFrame>
  );
}
