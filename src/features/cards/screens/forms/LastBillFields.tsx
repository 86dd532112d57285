import { useFormState, useWatch, type Control } from 'react-hook-form';

import { useToday } from '../../../../hooks/useToday';
import { formatDate } from '../../../../model/dateFormats';
import type { IsoDate } from '../../../../model/dates';
import { AmountField } from '../../../../ui/fields/AmountField';
import { ChoiceField } from '../../../../ui/fields/ChoiceField';
import { statementDayInput, type NewCard, type newCardInput } from '../../rules/cardInputs';
import { getPreviousStatementDate } from '../../rules/statementDates';

const LAST_BILL_OPTIONS = [
  { value: 'paid', label: 'Paid' },
  { value: 'unpaid', label: 'Not yet' },
];

/** Names the bill, since a holder may not have seen one that closed yesterday. */
function describeLastBill(statementDayText: string, today: IsoDate): string | undefined {
  const statementDay = statementDayInput(statementDayText);
  if (typeof statementDay !== 'number') return undefined;
  return `The bill of ${formatDate(getPreviousStatementDate(today, statementDay))}`;
}

export function LastBillFields({
  control,
}: {
  control: Control<typeof newCardInput.inferIn, unknown, NewCard>;
}) {
  const today = useToday();
  const [statementDayText, status] = useWatch({
    control,
    name: ['statementDay', 'lastBillStatus'],
  });
  const { errors } = useFormState({ control });
  return (
    <>
      <ChoiceField
        control={control}
        name="lastBillStatus"
        label="Is the last bill paid?"
        hint={describeLastBill(statementDayText, today)}
        options={LAST_BILL_OPTIONS}
      />
      {status === 'unpaid' || errors.lastBillTotal ? (
        <AmountField
          control={control}
          name="lastBillTotal"
          label="Amount of that bill"
          hint="Optional"
        />
      ) : null}
    </>
  );
}
