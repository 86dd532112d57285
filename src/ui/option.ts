export interface Option<Value = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: string;
}

export interface ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}
