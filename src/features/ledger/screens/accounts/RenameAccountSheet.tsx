import { useAction } from '../../../../hooks/useAction';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import type { Account } from '../../../../model/records/account';
import { TextField } from '../../../../ui/fields/TextField';
import { FormSheet } from '../../../../ui/FormSheet';
import { updateAccount } from '../../actions/manageAccounts';
import { renameFormSchema } from '../../rules/ledgerForms';

export function RenameAccountSheet({
  account,
  onClose,
}: {
  account: Account;
  onClose: () => void;
}) {
  const { control, formState, handleSubmit } = useSchemaForm(renameFormSchema, {
    name: account.name,
  });
  const save = useAction(updateAccount, { onSuccess: onClose });
  return (
    <FormSheet
      title="Rename account"
      submitLabel="Save"
      hasChanges={formState.isDirty}
      isPending={save.isPending}
      onSubmit={handleSubmit(({ name }) => save.run({ accountId: account.id, name }))}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
    </FormSheet>
  );
}
