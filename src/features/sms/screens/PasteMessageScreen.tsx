import { type } from 'arktype';

import type { ScreenProps } from '../../../hooks/navigation';
import { useAction } from '../../../hooks/useAction';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { createTextInput } from '../../../model/inputs';
import { Button } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { TextField } from '../../../ui/fields/TextField';
import { Block } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import type { AlertOutcome } from '../../ledger/rules/capturedAlert';
import { recordPastedMessage } from '../recordPastedMessage';

const MAX_MESSAGE_LENGTH = 2000;

const formSchema = type({
  text: createTextInput({ requiredMessage: 'Paste a bank alert', maxLength: MAX_MESSAGE_LENGTH }),
});

const OUTCOME_MESSAGES: Record<AlertOutcome['result'], string> = {
  created: 'Transaction added',
  merged: 'This payment was already in your ledger',
  duplicate: 'This message was already in your ledger',
  notice: 'Noted. This message moved no money.',
};

export function PasteMessageScreen({ navigation }: ScreenProps<'PasteMessage'>) {
  const { showSnackbar } = useFeedback();
  const form = useSchemaForm(formSchema, { text: '' });
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const paste = useAction(({ device }) => device.clipboard.readText(), {
    onSuccess: (text) => form.setValue('text', text, { shouldDirty: true, shouldValidate: true }),
  });
  const record = useAction(recordPastedMessage, {
    onSuccess({ result, transactionId }) {
      showSnackbar(OUTCOME_MESSAGES[result]);
      allowLeaving();
      if (transactionId === null) navigation.goBack();
      else navigation.replace('TransactionDetail', { transactionId });
    },
    onError: (message) => form.setError('text', { message }),
  });

  return (
    <Screen
      title="Paste a message"
      footer={
        <Button
          label="Read message"
          isPending={record.isPending}
          onPress={form.handleSubmit(({ text }) => record.run(text))}
        />
      }
    >
      <Block>
        <TextField
          control={form.control}
          name="text"
          label="Bank alert"
          hint="From SMS, chat or email. Only the details are kept, never the text."
          multiline
          numberOfLines={7}
          autoCorrect={false}
        />
        <Button
          label="Paste from clipboard"
          icon="content-paste"
          variant="secondary"
          onPress={() => paste.run()}
        />
      </Block>
    </Screen>
  );
}
