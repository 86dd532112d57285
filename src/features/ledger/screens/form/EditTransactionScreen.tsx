import { pick, pickBy } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useAppNavigation, type ScreenProps } from '../../../../hooks/navigation';
import { useAction } from '../../../../hooks/useAction';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useToday } from '../../../../hooks/useToday';
import { useUnsavedChangesGuard } from '../../../../hooks/useUnsavedChangesGuard';
import { formatAmountInput } from '../../../../model/inputs';
import { formatForeignMoney } from '../../../../model/money';
import type { TransactionKind } from '../../../../model/records/transaction';
import { formatDateInput } from '../../../../model/typedDates';
import { Button } from '../../../../ui/Button';
import { DateField } from '../../../../ui/fields/DateField';
import { SelectField } from '../../../../ui/fields/SelectField';
import { TextField } from '../../../../ui/fields/TextField';
import { Block } from '../../../../ui/layout';
import type { Option } from '../../../../ui/option';
import { Screen } from '../../../../ui/Screen';
import { CalculatorAmountField } from '../../../calculator/screens/CalculatorAmountField';
import { editTransaction } from '../../actions/editTransactions';
import { KINDS_BY_DIRECTION } from '../../rules/kinds';
import { createEditFormSchema } from '../../rules/ledgerForms';
import { isSpendKind } from '../../rules/spend';
import { KIND_LABELS } from '../../rules/transactionText';
import { TransactionLoader, type LoadedTransaction } from '../detail/TransactionLoader';
import { toCategoryOptions } from '../options';
import { useUndoFeedback } from '../useUndoFeedback';
import { AccountField } from './AccountField';

const TITLE = 'Edit transaction';

export function EditTransactionScreen({ route }: ScreenProps<'EditTransaction'>) {
  return (
    <TransactionLoader title={TITLE} transactionId={route.params.transactionId}>
      {(loaded) => <EditForm {...loaded} />}
    </TransactionLoader>
  );
}

function toKindOption(kind: TransactionKind): Option {
  const { name, icon } = KIND_LABELS[kind];
  return {
    value: kind,
    label: name,
    icon,
    description: isSpendKind(kind) ? undefined : 'Not counted as spend',
  };
}

function EditForm({ transaction, lookups }: LoadedTransaction) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { reportEdit } = useUndoFeedback();
  const [schema] = useState(() => createEditFormSchema(transaction, today));
  const { control, formState, handleSubmit } = useSchemaForm(schema, {
    ...pick(transaction, ['merchant', 'category', 'kind', 'accountId', 'note']),
    amount: formatAmountInput(transaction.amount),
    date: formatDateInput(transaction.date),
  });
  const { isDirty, dirtyFields } = formState;
  const kind = useWatch({ control, name: 'kind' });
  const { allowLeaving } = useUnsavedChangesGuard(isDirty);
  const save = useAction(editTransaction, {
    onSuccess(result) {
      allowLeaving();
      navigation.goBack();
      reportEdit('Changes saved', result);
    },
  });

  // Only changed fields are sent, since an alert may update the others while the form is open.
  const submitForm = handleSubmit((values) => {
    const changes = pickBy(
      { ...values, amount: values.amount ?? undefined },
      (_value, name) => name in dirtyFields,
    );
    save.run({ transactionId: transaction.id, changes });
  });

  return (
    <Screen
      title={TITLE}
      footer={<Button label="Save" isPending={save.isPending} onPress={submitForm} />}
    >
      <Block>
        <CalculatorAmountField
          control={control}
          name="amount"
          label="Amount"
          hint={
            transaction.foreign
              ? `The rupee value of ${formatForeignMoney(transaction.foreign)}`
              : undefined
          }
        />
        <TextField control={control} name="merchant" label="Merchant" autoCapitalize="words" />
        <SelectField
          control={control}
          name="kind"
          label="Kind"
          options={KINDS_BY_DIRECTION[transaction.direction].map(toKindOption)}
        />
        {isSpendKind(kind) ? (
          <SelectField
            control={control}
            name="category"
            label="Category"
            options={toCategoryOptions(lookups.categories)}
          />
        ) : null}
        <AccountField
          control={control}
          name="accountId"
          label="Account"
          accounts={lookups.accounts}
        />
        <DateField control={control} name="date" label="Date" />
        <TextField control={control} name="note" label="Note" placeholder="Optional" />
      </Block>
    </Screen>
  );
}
