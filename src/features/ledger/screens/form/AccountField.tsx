import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { Account } from '../../../../model/records/account';
import { SelectField } from '../../../../ui/fields/SelectField';
import { useField, type FieldProps } from '../../../../ui/fields/useField';
import { AddAccountSheet } from '../accounts/AddAccountSheet';
import { toAccountOptions } from '../options';

interface AccountFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  accounts: readonly Account[];
}

/** Chooses an account or adds one. */
export function AccountField<Values extends FieldValues, Output>({
  accounts,
  ...fieldProps
}: AccountFieldProps<Values, Output>) {
  const { value, onChange } = useField(fieldProps, '');
  const [isAdding, setIsAdding] = useState(false);
  const selectableAccounts = accounts.filter(({ id, isArchived }) => !isArchived || id === value);
  return (
    <>
      <SelectField
        {...fieldProps}
        options={toAccountOptions(selectableAccounts)}
        action={{ label: 'Add an account', onPress: () => setIsAdding(true) }}
      />
      {isAdding ? <AddAccountSheet onAdded={onChange} onClose={() => setIsAdding(false)} /> : null}
    </>
  );
}
