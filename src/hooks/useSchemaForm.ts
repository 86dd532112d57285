import { arktypeResolver } from '@hookform/resolvers/arktype';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';

type FormSchema<Values extends FieldValues, Output> = Parameters<
  typeof arktypeResolver<Values, unknown, Output>
>[0];

/** A form whose fields hold what the user typed, and whose submit handler gets `schema`'s output. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: FormSchema<Values, Output>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values, unknown, Output> {
  return useForm({ resolver: arktypeResolver<Values, unknown, Output>(schema), defaultValues });
}
