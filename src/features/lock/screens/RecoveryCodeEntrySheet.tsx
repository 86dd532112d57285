import { type } from 'arktype';

import type { Session } from '../../../db/session';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { createTextInput } from '../../../model/inputs';
import { Button } from '../../../ui/Button';
import { getUserMessage } from '../../../ui/feedback/getUserMessage';
import { TextField } from '../../../ui/fields/TextField';
import { Block } from '../../../ui/layout';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { recoverWithCode } from '../appLock';

const formSchema = type({ code: createTextInput({ requiredMessage: 'Enter your recovery code' }) });

interface RecoveryCodeEntrySheetProps {
  session: Session;
  isOpen: boolean;
  onClose: () => void;
}

export function RecoveryCodeEntrySheet({ session, isOpen, onClose }: RecoveryCodeEntrySheetProps) {
  const form = useSchemaForm(formSchema, { code: '' });

  const submitCode = form.handleSubmit(async ({ code }) => {
    try {
      await recoverWithCode(session, code);
    } catch (error) {
      form.setError('code', { message: getUserMessage(error) });
    }
  });

  return (
    <Sheet
      title="Enter recovery code"
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <Button label="Open ledger" isPending={form.formState.isSubmitting} onPress={submitCode} />
      }
    >
      <Block>
        <Text tone="muted">
          The code opens your ledger and turns the app lock off. You can turn it on again in
          Settings.
        </Text>
        <TextField
          control={form.control}
          name="code"
          label="Recovery code"
          hint="The 24 letters and digits that you saved when you turned the lock on"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </Block>
    </Sheet>
  );
}
