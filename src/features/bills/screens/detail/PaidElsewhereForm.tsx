import { type } from 'arktype';

import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useToday } from '../../../../hooks/useToday';
import { amountInput, dateInput, formatAmountInput } from '../../../../model/inputs';
import { formatDateInput } from '../../../../model/typedDates';
import { Button } from '../../../../ui/Button';
import { AmountField } from '../../../../ui/fields/AmountField';
import { DateField } from '../../../../ui/fields/DateField';
import { Block } from '../../../../ui/layout';
import { decidePeriod } from '../../actions/periodActions';
import type { ResolvedPeriod } from '../../rules/resolveBill';
import { useBillAction } from '../useBillAction';

const paymentFormSchema = type({ amount: amountInput, paidOn: dateInput });

export function PaidElsewhereForm({
  period,
  onDone,
}: {
  period: ResolvedPeriod;
  onDone: () => void;
}) {
  const today = useToday();
  const { control, handleSubmit } = useSchemaForm(paymentFormSchema, {
    amount: formatAmountInput(period.amount),
    paidOn: formatDateInput(period.dueDate < today ? period.dueDate : today),
  });
  const save = useBillAction(decidePeriod, 'Marked as paid', onDone);
  return (
    <Block>
      <AmountField
        control={control}
        name="amount"
        label="Amount paid"
        hint="It is not added to your spending."
      />
      <DateField control={control} name="paidOn" label="Paid on" />
      <Button
        label="Mark as paid"
        isPending={save.isPending}
        onPress={handleSubmit((values) => save.run(period, { kind: 'paidElsewhere', ...values }))}
      />
    </Block>
  );
}
