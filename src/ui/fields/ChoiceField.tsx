import type { FieldValues } from 'react-hook-form';

import { ChipChoice } from '../ChipChoice';
import type { Option } from '../option';
import { SegmentedChoice } from '../SegmentedChoice';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

const MAX_SEGMENT_COUNT = 3;

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option[];
}

/** One choice with every option visible: segments for a few options, chips for more. */
export function ChoiceField<Values extends FieldValues, Output>(
  props: ChoiceFieldProps<Values, Output>,
) {
  const { label, hint, options } = props;
  const { value, error, onChange, registerInput } = useField(props, '');
  const Choice = options.length <= MAX_SEGMENT_COUNT ? SegmentedChoice : ChipChoice;
  return (
    <FieldFrame ref={registerInput} label={label} hint={hint} error={error}>
      <Choice label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
