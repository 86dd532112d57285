import { useAppContext } from '../../../hooks/useAppContext';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { listIssuers } from '../../../model/issuers';
import type { Account } from '../../../model/records/account';
import { Button } from '../../../ui/Button';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { SelectField } from '../../../ui/fields/SelectField';
import { TextField } from '../../../ui/fields/TextField';
import { Block } from '../../../ui/layout';
import { createAccount } from '../../ledger/rules/createAccount';
import { newAccountFormSchema } from '../rules/importInputs';
import type { DetectedAccount } from '../rules/summary/detectAccount';

const TYPE_OPTIONS = [
  { value: 'bank', label: 'Bank account' },
  { value: 'card', label: 'Credit card' },
];
const ISSUER_OPTIONS = listIssuers().map(({ id, name }) => ({ value: id, label: name }));

interface NewAccountFormProps {
  detected: DetectedAccount;
  /** Receives an account that is stored only with the import. */
  onSubmit: (account: Account) => unknown;
}

export function NewAccountForm({ detected, onSubmit }: NewAccountFormProps) {
  const { device } = useAppContext();
  const { control, handleSubmit } = useSchemaForm(newAccountFormSchema, {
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
    <Block>
      <ChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
      <SelectField control={control} name="issuerId" label="Bank" options={ISSUER_OPTIONS} />
      <TextField
        control={control}
        name="digits"
        label="Last 4 digits"
        hint="They match this account to your bank’s alerts"
        keyboardType="number-pad"
        maxLength={4}
      />
      <Button label="Use this account" onPress={submit} />
    </Block>
  );
}
