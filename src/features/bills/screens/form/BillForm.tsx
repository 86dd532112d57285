import type { AppContext } from '../../../../db/appContext';
import { useAppNavigation } from '../../../../hooks/navigation';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useToday } from '../../../../hooks/useToday';
import { useUnsavedChangesGuard } from '../../../../hooks/useUnsavedChangesGuard';
import { Button } from '../../../../ui/Button';
import { AmountField } from '../../../../ui/fields/AmountField';
import { NumberField } from '../../../../ui/fields/NumberField';
import { SelectField } from '../../../../ui/fields/SelectField';
import { TextField } from '../../../../ui/fields/TextField';
import { Block } from '../../../../ui/layout';
import { Screen } from '../../../../ui/Screen';
import { listAccounts } from '../../../ledger/queries/listAccounts';
import { toAccountOptions } from '../../../ledger/screens/options';
import type { BillsSnapshot } from '../../actions/changeBills';
import { BILL_TYPES } from '../../data/billTypes';
import type { BillDraft } from '../../rules/billDraft';
import { billFormSchema, EMPTY_BILL_FORM, toDraft, toFormValues } from '../../rules/billForm';
import { useBillAction } from '../useBillAction';
import { ProviderField } from './ProviderField';
import { ScheduleFields } from './ScheduleFields';

const TYPE_OPTIONS = Object.entries(BILL_TYPES).map(([value, { label, icon }]) => ({
  value,
  label,
  icon,
}));

interface BillFormProps {
  title: string;
  draft: BillDraft | undefined;
  saveDraft: (context: AppContext, draft: BillDraft) => Promise<BillsSnapshot>;
}

export function BillForm({ title, draft, saveDraft }: BillFormProps) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { data: accounts = [] } = useDatabaseQuery(listAccounts);
  const form = useSchemaForm(billFormSchema, draft ? toFormValues(draft) : EMPTY_BILL_FORM);
  const { control, formState, handleSubmit } = form;
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const save = useBillAction(saveDraft, 'Bill saved', () => {
    allowLeaving();
    navigation.goBack();
  });
  const startDate = draft?.schedule.firstDueDate ?? today;
  const accountOptions = toAccountOptions(
    accounts.filter(({ id, isArchived }) => !isArchived || id === draft?.accountId),
  );

  return (
    <Screen
      title={title}
      footer={
        <Button
          label="Save bill"
          isPending={save.isPending}
          onPress={handleSubmit((values) => save.run(toDraft(values, startDate)))}
        />
      }
    >
      <Block>
        <ProviderField form={form} />
        <SelectField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
        <AmountField
          control={control}
          name="expectedAmount"
          label="Expected amount"
          hint="A rough figure will do. It adjusts to what you pay."
        />
        <ScheduleFields control={control} />
        <TextField
          control={control}
          name="consumerNo"
          label="Consumer number (optional)"
          hint="The account or mobile number on the bill. It tells two meters apart."
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="nickname"
          label="Nickname (optional)"
          placeholder="Home, Parents"
          autoCapitalize="words"
        />
        <SelectField
          control={control}
          name="accountId"
          label="Usually paid from"
          options={[{ value: '', label: 'Any account' }, ...accountOptions]}
        />
        <NumberField
          control={control}
          name="tolerancePct"
          label="Tolerance"
          unit="%"
          inputMode="decimal"
          hint="You are asked before a payment further from the expected amount counts."
        />
      </Block>
    </Screen>
  );
}
