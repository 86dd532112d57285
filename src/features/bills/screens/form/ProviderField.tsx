import { useEffect } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';

import { Chip } from '../../../../ui/Chip';
import { TextField } from '../../../../ui/fields/TextField';
import { Inline, Stack } from '../../../../ui/layout';
import { inferBillType } from '../../rules/billDraft';
import type { BillFormOutput, BillFormValues } from '../../rules/billForm';
import { suggestProviders } from '../../rules/suggestProviders';

/** Suggests known providers while the user types, and sets the type that a name implies. */
export function ProviderField({
  form,
}: {
  form: UseFormReturn<BillFormValues, unknown, BillFormOutput>;
}) {
  const { control, setValue } = form;
  const provider = useWatch({ control, name: 'provider' });
  const { dirtyFields } = useFormState({ control });
  const inferredType = dirtyFields.provider ? inferBillType(provider) : null;
  const suggestions = suggestProviders(provider);

  useEffect(() => {
    if (inferredType) setValue('type', inferredType);
  }, [inferredType, setValue]);

  return (
    <Stack gap="xs">
      <TextField
        control={control}
        name="provider"
        label="Provider"
        placeholder="BESCOM, Airtel, Netflix, your society"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 ? (
        <Inline>
          {suggestions.map((name) => (
            <Chip
              key={name}
              label={name}
              onPress={() =>
                setValue('provider', name, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </Inline>
      ) : null}
    </Stack>
  );
}
