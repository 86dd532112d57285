import { type } from 'arktype';

import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useToday } from '../../../../hooks/useToday';
import { amountInput, dateInput, formatAmountInput } from '../../../../model/inputs';
import { formatDateInput } from '../../../../model/typedDates';
import { AmountField } from '../../../../ui/fields/AmountField';
import { DateField } from '../../../../ui/fields/DateField';
import { FormSheet } from '../../../../ui/FormSheet';
import { decidePeriod } from '../../actions/periodActions';
import type { ResolvedPeriod } from '../../rules/resolveBill';
import { useBillAction } from '../useBillAction';

const paymentFormSchema = type({ amount: amountInput, paidOn: dateInput });

interface PaidElsewhereSheetProps {
  period: ResolvedPeriod;
  onDone: () => void;
  onCancel: () => void;
}

export function PaidElsewhereSheet({ period, onDone, onCancel }: PaidElsewhereSheetProps) {
  const today = useToday();
  const { control, formState, handleSubmit } = useSchemaForm(paymentFormSchema, {
    amount: formatAmountInput(period.amount),
    paidOn: formatDateInput(period.dueDate < today ? period.dueDate : today),
  });
  const save = useBillAction(decidePeriod, 'Marked as paid', onDone);
  return (
    <FormSheet
      title="Paid elsewhere"
      submitLabel="Mark as paid"
      hasChanges={formState.isDirty}
      isPending={save.isPending}
      onSubmit={handleSubmit((values) => save.run(period, { kind: 'paidElsewhere', ...values }))}
      onClose={onCancel}
    >
      <AmountField
        control={control}
        name="amount"
        label="Amount paid"
        hint="It is not added to your spending."
      />
      <DateField control={control} name="paidOn" label="Paid on" />
    </FormSheet>
  );
}
