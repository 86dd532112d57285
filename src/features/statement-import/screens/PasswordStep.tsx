import { useEffect, useState } from 'react';

import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { Button } from '../../../ui/Button';
import { TextField } from '../../../ui/fields/TextField';
import { IconButton } from '../../../ui/IconButton';
import { Block } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { REFUSALS } from '../data/refusals';
import { passwordFormSchema } from '../rules/importInputs';

interface PasswordStepProps {
  fileName: string;
  /** The previous attempt, which the user corrects. */
  rejectedPassword?: string;
  onSubmit: (password: string) => unknown;
}

export function PasswordStep({ fileName, rejectedPassword = '', onSubmit }: PasswordStepProps) {
  const { control, handleSubmit, setError } = useSchemaForm(passwordFormSchema, {
    password: rejectedPassword,
  });
  const [isVisible, setIsVisible] = useState(false);
  const submit = handleSubmit(({ password }) => onSubmit(password));

  useEffect(() => {
    if (rejectedPassword) setError('password', { message: REFUSALS.passwordWrong });
  }, [rejectedPassword, setError]);

  return (
    <Screen title="This PDF is locked" footer={<Button label="Open statement" onPress={submit} />}>
      <Block>
        <Text variant="label">{fileName}</Text>
        <Text tone="muted">
          Your bank’s email says what the password is. It is often part of your name and your date
          of birth.
        </Text>
        <TextField
          control={control}
          name="password"
          label="PDF password"
          hint="Used once to open the file, and never saved"
          secureTextEntry={!isVisible}
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          importantForAutofill="no"
          returnKeyType="go"
          onSubmitEditing={() => void submit()}
          trailing={
            <IconButton
              icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
              label={isVisible ? 'Hide password' : 'Show password'}
              onPress={() => setIsVisible(!isVisible)}
            />
          }
        />
      </Block>
    </Screen>
  );
}
