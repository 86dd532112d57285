import type { FieldValues } from 'react-hook-form';

import { TextInput, type TextInputProps } from '../TextInput';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

export type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<TextInputProps, 'value' | 'onChangeText' | 'onBlur' | 'hasError' | 'ref'> & {
    /** Applied to the text after each change. */
    formatText?: (text: string) => string;
  };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  formatText,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { value, error, onChange, onBlur, registerInput } = useField({ control, name }, '');
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        {...inputProps}
        ref={registerInput}
        label={label}
        accessibilityHint={error ?? hint}
        value={value}
        hasError={error !== undefined}
        onChangeText={(text) => onChange(formatText?.(text) ?? text)}
        onBlur={onBlur}
      />
    </FieldFrame>
  );
}
