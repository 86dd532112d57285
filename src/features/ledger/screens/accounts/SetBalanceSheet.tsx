import { useAction } from '../../../../hooks/useAction';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import type { Account } from '../../../../model/records/account';
import { AmountField } from '../../../../ui/fields/AmountField';
import { FormSheet } from '../../../../ui/FormSheet';
import { setBalance } from '../../actions/manageAccounts';
import { getBalanceLabel } from '../../rules/accountLabels';
import { balanceFormSchema } from '../../rules/ledgerForms';

export function SetBalanceSheet({ account, onClose }: { account: Account; onClose: () => void }) {
  const { control, formState, handleSubmit } = useSchemaForm(balanceFormSchema, { balance: '' });
  const save = useAction(setBalance, { onSuccess: onClose });
  return (
    <FormSheet
      title={account.name}
      submitLabel="Save"
      hasChanges={formState.isDirty}
      isPending={save.isPending}
      onSubmit={handleSubmit(({ balance }) => save.run({ accountId: account.id, balance }))}
      onClose={onClose}
    >
      <AmountField
        control={control}
        name="balance"
        label={`${getBalanceLabel(account.type)} now`}
        hint="Later transactions are counted from this figure."
      />
    </FormSheet>
  );
}
