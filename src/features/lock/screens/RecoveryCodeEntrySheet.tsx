import { type } from 'arktype';

import type { Session } from '../../../db/session';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { createTextInput } from '../../../model/inputs';
import { Button } from '../../../ui/Button';
import { getUserMessage } from '../../../ui/feedback/getUserMessage';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { TextField } from '../../../ui/fields/TextField';
import { Block } from '../../../ui/layout';
import { Sheet } from '../../../ui/Sheet';
import { recoverWithCode } from '../appLock';

const formSchema = type({ code: createTextInput({ requiredMessage: 'Enter your recovery code' }) });

interface RecoveryCodeEntrySheetProps {
  session: Session;
  isOpen: boolean;
  onClose: () => void;
}

export function RecoveryCodeEntrySheet({ session, isOpen, onClose }: RecoveryCodeEntrySheetProps) {
  const { showSnackbar } = useFeedback();
  const form = useSchemaForm(formSchema, { code: '' });

  const submitCode = form.handleSubmit(async ({ code }) => {
    try {
      await recoverWithCode(session, code);
      showSnackbar('Your ledger is open. The app lock is now off: turn it on again in Settings.');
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
