import { useWatch, type Control } from 'react-hook-form';

import { DateField } from '../../../../ui/fields/DateField';
import { NumberField } from '../../../../ui/fields/NumberField';
import { SelectField } from '../../../../ui/fields/SelectField';
import type { BillFormOutput, BillFormValues } from '../../rules/billForm';

const FREQUENCY_OPTIONS = [
  { value: 'monthly', label: 'Every month' },
  { value: 'month', label: 'Every few months', description: 'Two-monthly, quarterly or yearly' },
  {
    value: 'day',
    label: 'Prepaid, in days',
    description: 'A recharge that lasts 28, 56 or 84 days',
  },
];

export function ScheduleFields({
  control,
}: {
  control: Control<BillFormValues, unknown, BillFormOutput>;
}) {
  const frequency = useWatch({ control, name: 'schedule.frequency' });
  return (
    <>
      <SelectField
        control={control}
        name="schedule.frequency"
        label="Repeats"
        options={FREQUENCY_OPTIONS}
      />
      {frequency === 'monthly' ? (
        <NumberField
          control={control}
          name="schedule.dueDay"
          label="Due day of the month"
          placeholder="1 to 31"
        />
      ) : (
        <>
          <NumberField
            control={control}
            name="schedule.interval"
            label={frequency === 'day' ? 'Days in the plan' : 'Months between bills'}
          />
          <DateField control={control} name="schedule.nextDueDate" label="Next due date" />
        </>
      )}
    </>
  );
}
