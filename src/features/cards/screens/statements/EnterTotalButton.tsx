import { useState } from 'react';

import { useAction } from '../../../../hooks/useAction';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { Button } from '../../../../ui/Button';
import { AmountField } from '../../../../ui/fields/AmountField';
import { FormSheet } from '../../../../ui/FormSheet';
import { setStatementTotal } from '../../actions/setStatementTotal';
import { statementTotalInput } from '../../rules/cardInputs';
import type { UserStatement } from '../../rules/createUserStatement';

type StatementKey = Omit<UserStatement, 'total'>;

function TotalSheet({ onClose, ...statementKey }: StatementKey & { onClose: () => void }) {
  const form = useSchemaForm(statementTotalInput, { total: '' });
  const save = useAction(setStatementTotal, { onSuccess: onClose });
  return (
    <FormSheet
      title="Enter the bill’s total"
      submitLabel="Save"
      hasChanges={form.formState.isDirty}
      isPending={save.isPending}
      onSubmit={form.handleSubmit(({ total }) => save.run({ ...statementKey, total }))}
      onClose={onClose}
    >
      <AmountField
        control={form.control}
        name="total"
        label="Total amount due"
        hint="As printed on the statement"
      />
    </FormSheet>
  );
}

export function EnterTotalButton(statementKey: StatementKey) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button isExpanded variant="secondary" label="Enter total" onPress={() => setIsOpen(true)} />
      {isOpen ? <TotalSheet {...statementKey} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
