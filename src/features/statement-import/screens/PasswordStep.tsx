import { useEffect, useState } from 'react';

import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { Button } from '../../../ui/Button';
import { TextField } from '../../../ui/fields/TextField';
import { IconButton } from '../../../ui/IconButton';
import { Block } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { passwordFormSchema } from '../rules/importInputs';

interface PasswordStepProps {
  fileName: string;
  /** Why the previous password was refused. */
  error?: string;
  onSubmit: (password: string) => unknown;
}

export function PasswordStep({ fileName, error, onSubmit }: PasswordStepProps) {
  const { control, handleSubmit, setError } = useSchemaForm(passwordFormSchema, { password: '' });
  const [isVisible, setIsVisible] = useState(false);
  const submit = handleSubmit(({ password }) => onSubmit(password));

  useEffect(() => {
    if (error) setError('password', { message: error });
  }, [error, setError]);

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
