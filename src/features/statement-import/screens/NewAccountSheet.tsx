import { useAppContext } from '../../../hooks/useAppContext';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { listIssuers } from '../../../model/issuers';
import type { Account } from '../../../model/records/account';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { NumberField } from '../../../ui/fields/NumberField';
import { SelectField } from '../../../ui/fields/SelectField';
import { FormSheet } from '../../../ui/FormSheet';
import { createAccount } from '../../ledger/rules/createAccount';
import { newAccountFormSchema } from '../rules/importInputs';
import type { DetectedAccount } from '../rules/summary/detectAccount';

const TYPE_OPTIONS = [
  { value: 'bank', label: 'Bank account' },
  { value: 'card', label: 'Credit card' },
];
const ISSUER_OPTIONS = listIssuers().map(({ id, name }) => ({ value: id, label: name }));

interface NewAccountSheetProps {
  detected: DetectedAccount;
  /** Receives an account that is stored only with the import. */
  onSubmit: (account: Account) => unknown;
  onClose: () => void;
}

export function NewAccountSheet({ detected, onSubmit, onClose }: NewAccountSheetProps) {
  const { device } = useAppContext();
  const { control, formState, handleSubmit } = useSchemaForm(newAccountFormSchema, {
    type: detected.type ?? 'bank',
    issuerId: detected.issuerId ?? '',
    digits: detected.digits ?? '',
  });
  const submit = handleSubmit((values) =>
    onSubmit(
      createAccount({ ...values, issuerId: values.issuerId || null }, device.clock.getNow()),
    ),
  );

  return (
    <FormSheet
      title="New account"
      submitLabel="Use this account"
      hasChanges={formState.isDirty}
      isPending={false}
      onSubmit={submit}
      onClose={onClose}
    >
      <ChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
      <SelectField control={control} name="issuerId" label="Bank" options={ISSUER_OPTIONS} />
      <NumberField
        control={control}
        name="digits"
        label="Last 4 digits"
        hint="They match this account to your bank’s alerts"
        maxLength={4}
      />
    </FormSheet>
  );
}
