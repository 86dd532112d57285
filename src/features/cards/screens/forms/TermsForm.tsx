import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useAppNavigation } from '../../../../hooks/navigation';
import { useAction } from '../../../../hooks/useAction';
import { useUnsavedChangesGuard } from '../../../../hooks/useUnsavedChangesGuard';
import { Button } from '../../../../ui/Button';
import { Screen } from '../../../../ui/Screen';
import { editCard, type CardEdit } from '../../actions/editCard';
import { TERMS_SECTIONS, type TermsSection } from './termsSections';

interface TermsFormProps<Values extends FieldValues, Edit> {
  cardId: string;
  section: TermsSection;
  form: UseFormReturn<Values, unknown, Edit>;
  children: ReactNode;
}

/** The screen around the fields of one section. It saves the form's output to the card. */
export function TermsForm<Values extends FieldValues, Edit extends CardEdit>({
  cardId,
  section,
  form,
  children,
}: TermsFormProps<Values, Edit>) {
  const navigation = useAppNavigation();
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const save = useAction(editCard, {
    onSuccess() {
      allowLeaving();
      navigation.goBack();
    },
  });
  const submitForm = form.handleSubmit((edit) => save.run(cardId, edit));
  return (
    <Screen
      title={TERMS_SECTIONS[section].title}
      footer={<Button label="Save" isPending={save.isPending} onPress={submitForm} />}
    >
      {children}
    </Screen>
  );
}
