import { useMemo } from 'react';

import { useAction } from '../../../../hooks/useAction';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useToday } from '../../../../hooks/useToday';
import { LOUNGE_REGIONS, type LoungeRegion } from '../../../../model/records/lounge';
import { formatDateInput } from '../../../../model/typedDates';
import { useFeedback } from '../../../../ui/feedback/useFeedback';
import { ChoiceField } from '../../../../ui/fields/ChoiceField';
import { DateField } from '../../../../ui/fields/DateField';
import { FormSheet } from '../../../../ui/FormSheet';
import { Text } from '../../../../ui/Text';
import { logLoungeVisit } from '../../actions/loungeVisits';
import { createVisitInput } from '../../rules/loungeInputs';
import { REGION_NAMES } from '../../rules/loungeText';
import type { ResolvedCard } from '../../rules/resolveCard';

export const REGION_OPTIONS = LOUNGE_REGIONS.map((value) => ({
  value,
  label: REGION_NAMES[value],
}));

interface LogVisitSheetProps {
  card: ResolvedCard;
  region: LoungeRegion;
  onClose: () => void;
}

export function LogVisitSheet({ card, region, onClose }: LogVisitSheetProps) {
  const today = useToday();
  const { showSnackbar } = useFeedback();
  const visitInput = useMemo(() => createVisitInput(today), [today]);
  const form = useSchemaForm(visitInput, { region, date: formatDateInput(today) });
  const save = useAction(logLoungeVisit, {
    onSuccess() {
      onClose();
      showSnackbar('Visit logged');
    },
  });
  const submitForm = form.handleSubmit((visit) => save.run(card.id, visit));
  return (
    <FormSheet
      title="Log a lounge visit"
      submitLabel="Log visit"
      hasChanges={form.formState.isDirty}
      isPending={save.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Text tone="muted">{card.account.name}</Text>
      <ChoiceField control={form.control} name="region" label="Lounge" options={REGION_OPTIONS} />
      <DateField control={form.control} name="date" label="Date" />
    </FormSheet>
  );
}
