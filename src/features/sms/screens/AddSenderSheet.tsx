import { type } from 'arktype';

import { useAction } from '../../../hooks/useAction';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { createTextInput } from '../../../model/inputs';
import { Button } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { TextField } from '../../../ui/fields/TextField';
import { Block } from '../../../ui/layout';
import { Sheet } from '../../../ui/Sheet';
import { addSender } from '../senderAllowlist';

const formSchema = type({ sender: createTextInput({ requiredMessage: 'Enter a sender ID' }) });

export function AddSenderSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { showSnackbar } = useFeedback();
  const form = useSchemaForm(formSchema, { sender: '' });
  const add = useAction(addSender, {
    onSuccess() {
      showSnackbar('New alerts from this sender will be read');
      form.reset();
      onClose();
    },
    onError: (message) => form.setError('sender', { message }),
  });
  return (
    <Sheet
      title="Add sender"
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <Button
          label="Add"
          isPending={add.isPending}
          onPress={form.handleSubmit(({ sender }) => add.run(sender))}
        />
      }
    >
      <Block>
        <TextField
          control={form.control}
          name="sender"
          label="Sender ID"
          hint="As your messaging app shows it, such as VM-HDFCBK-S"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Block>
    </Sheet>
  );
}
