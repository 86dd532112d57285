import { type } from 'arktype';

import { useAction } from '../../../../hooks/useAction';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import type { IsoDate } from '../../../../model/dates';
import { createIntegerInput, optionalDateInput } from '../../../../model/inputs';
import { formatDateInput } from '../../../../model/typedDates';
import { DateField } from '../../../../ui/fields/DateField';
import { NumberField } from '../../../../ui/fields/NumberField';
import { FormSheet } from '../../../../ui/FormSheet';
import { addPoints, redeemPoints, setPointsBalance } from '../../actions/adjustPoints';

const MAX_POINTS = 1_00_00_000;

function createSchema(min: number) {
  return type({
    points: createIntegerInput({ min, max: MAX_POINTS }),
    expiresOn: optionalDateInput,
  });
}

const ADJUSTMENTS = {
  balance: {
    title: 'Correct the balance',
    hint: 'The figure that your bank shows today.',
    schema: createSchema(0),
    action: setPointsBalance,
  },
  add: {
    title: 'Add points',
    hint: 'For a bonus that the card’s rules do not cover.',
    schema: createSchema(1),
    action: addPoints,
  },
  redeem: {
    title: 'Redeem points',
    hint: 'Those that expire first are used first.',
    schema: createSchema(1),
    action: redeemPoints,
  },
};
export type PointsAdjustment = keyof typeof ADJUSTMENTS;

interface PointsSheetProps {
  cardId: string;
  adjustment: PointsAdjustment;
  defaultExpiry: IsoDate | null;
  onClose: () => void;
}

export function PointsSheet({ cardId, adjustment, defaultExpiry, onClose }: PointsSheetProps) {
  const { title, hint, schema, action } = ADJUSTMENTS[adjustment];
  const form = useSchemaForm(schema, { points: '', expiresOn: formatDateInput(defaultExpiry) });
  const save = useAction(action, {
    onSuccess: onClose,
    onError: (message) => form.setError(adjustment === 'add' ? 'expiresOn' : 'points', { message }),
  });
  const submitForm = form.handleSubmit((values) => save.run({ cardId, ...values }));
  return (
    <FormSheet
      title={title}
      submitLabel="Save"
      hasChanges={form.formState.isDirty}
      isPending={save.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <NumberField control={form.control} name="points" label="Points" hint={hint} autoFocus />
      {adjustment === 'add' ? (
        <DateField
          control={form.control}
          name="expiresOn"
          label="Expire on"
          hint="Leave it empty if they never expire."
        />
      ) : null}
    </FormSheet>
  );
}
