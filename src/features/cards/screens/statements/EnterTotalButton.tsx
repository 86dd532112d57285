import { useState } from 'react';

import { useAction } from '../../../../hooks/useAction';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { Button } from '../../../../ui/Button';
import { AmountField } from '../../../../ui/fields/AmountField';
import { Block } from '../../../../ui/layout';
import { Sheet } from '../../../../ui/Sheet';
import { setStatementTotal } from '../../actions/setStatementTotal';
import { statementTotalInput } from '../../rules/cardInputs';
import type { UserStatement } from '../../rules/createUserStatement';

export function EnterTotalButton(statementKey: Omit<UserStatement, 'total'>) {
  const [isOpen, setIsOpen] = useState(false);
  const form = useSchemaForm(statementTotalInput, { total: '' });
  const save = useAction(setStatementTotal, { onSuccess: () => setIsOpen(false) });
  const submitForm = form.handleSubmit(({ total }) => save.run({ ...statementKey, total }));
  return (
    <>
      <Button isExpanded variant="secondary" label="Enter total" onPress={() => setIsOpen(true)} />
      <Sheet
        title="Enter the bill’s total"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={<Button label="Save" isPending={save.isPending} onPress={submitForm} />}
      >
        <Block>
          <AmountField
            control={form.control}
            name="total"
            label="Total amount due"
            hint="As printed on the statement"
          />
        </Block>
      </Sheet>
    </>
  );
}
