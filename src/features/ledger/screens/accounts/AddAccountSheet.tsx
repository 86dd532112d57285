import { useWatch } from 'react-hook-form';

import { useAction } from '../../../../hooks/useAction';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { listIssuers } from '../../../../model/issuers';
import { AmountField } from '../../../../ui/fields/AmountField';
import { ChoiceField } from '../../../../ui/fields/ChoiceField';
import { NumberField } from '../../../../ui/fields/NumberField';
import { SelectField } from '../../../../ui/fields/SelectField';
import { TextField } from '../../../../ui/fields/TextField';
import { FormSheet } from '../../../../ui/FormSheet';
import { addAccount } from '../../actions/manageAccounts';
import { ACCOUNT_TYPE_LABELS, getBalanceLabel } from '../../rules/accountLabels';
import { accountFormSchema } from '../../rules/ledgerForms';

const TYPE_OPTIONS = Object.entries(ACCOUNT_TYPE_LABELS).map(([value, label]) => ({
  value,
  label,
}));
const ISSUER_OPTIONS = listIssuers().map(({ id, name }) => ({ value: id, label: name }));

interface AddAccountSheetProps {
  onAdded?: (accountId: string) => void;
  onClose: () => void;
}

export function AddAccountSheet({ onAdded, onClose }: AddAccountSheetProps) {
  const { control, formState, handleSubmit } = useSchemaForm(accountFormSchema, {
    type: 'bank',
    issuerId: '',
    digits: '',
    name: '',
    balance: '',
  });
  const accountType = useWatch({ control, name: 'type' });
  const isCash = accountType === 'cash';
  const save = useAction(addAccount, {
    onSuccess(accountId) {
      onClose();
      onAdded?.(accountId);
    },
  });
  const submitForm = handleSubmit(({ issuerId, digits, ...values }) =>
    save.run(isCash ? values : { ...values, issuerId: issuerId || null, digits }),
  );

  return (
    <FormSheet
      title="New account"
      submitLabel="Add account"
      hasChanges={formState.isDirty}
      isPending={save.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <ChoiceField control={control} name="type" label="Account type" options={TYPE_OPTIONS} />
      {isCash && !formState.errors.digits ? null : (
        <>
          <SelectField
            control={control}
            name="issuerId"
            label="Bank or issuer"
            options={ISSUER_OPTIONS}
          />
          <NumberField
            control={control}
            name="digits"
            label="Last digits"
            hint="With the bank, these match alerts to this account."
            maxLength={4}
          />
        </>
      )}
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <AmountField
        control={control}
        name="balance"
        label={getBalanceLabel(accountType)}
        placeholder="Optional"
      />
    </FormSheet>
  );
}
