import type { FieldValues } from 'react-hook-form';

import { LabeledSwitch } from '../LabeledSwitch';
import { useField, type FieldProps } from './useField';

export function SwitchField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { value, onChange } = useField(props, false);
  return (
    <LabeledSwitch label={props.label} description={props.hint} value={value} onChange={onChange} />
  );
}
