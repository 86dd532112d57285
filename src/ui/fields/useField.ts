import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Shown below the field while it has no error. */
  hint?: string;
}

interface Field<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
  onBlur: () => void;
  /** Lets the form focus the first field with an error. */
  registerInput: RefCallBack;
}

/** Binds a field component to the form value at `name`, which must be of type `Value`. */
export function useField<Value, Values extends FieldValues, Output>(
  { control, name }: Pick<FieldProps<Values, Output>, 'control' | 'name'>,
  emptyValue: Value,
): Field<Value> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value ?? emptyValue,
    error: fieldState.error?.message,
    onChange: field.onChange,
    onBlur: field.onBlur,
    registerInput: field.ref,
  };
}
