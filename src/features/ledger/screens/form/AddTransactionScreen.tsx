import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import type { Reader } from '../../../../db/reader';
import { useAppNavigation, type RouteParams, type ScreenProps } from '../../../../hooks/navigation';
import { useAction } from '../../../../hooks/useAction';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useToday } from '../../../../hooks/useToday';
import { useUnsavedChangesGuard } from '../../../../hooks/useUnsavedChangesGuard';
import type { IsoDate } from '../../../../model/dates';
import { formatDateInput } from '../../../../model/typedDates';
import { Banner } from '../../../../ui/Banner';
import { Button } from '../../../../ui/Button';
import { useFeedback } from '../../../../ui/feedback/useFeedback';
import { ChoiceField } from '../../../../ui/fields/ChoiceField';
import { DateField } from '../../../../ui/fields/DateField';
import { SelectField } from '../../../../ui/fields/SelectField';
import { TextField } from '../../../../ui/fields/TextField';
import { Block } from '../../../../ui/layout';
import { QueryResult } from '../../../../ui/QueryResult';
import { Screen } from '../../../../ui/Screen';
import { CalculatorAmountField } from '../../../calculator/screens/CalculatorAmountField';
import { addTransaction } from '../../actions/addTransaction';
import { getLookups } from '../../queries/getLookups';
import { getMostUsedAccountId } from '../../queries/getMostUsedAccountId';
import { createEntryFormSchema, toManualEntry } from '../../rules/ledgerForms';
import { isSpendKind } from '../../rules/spend';
import type { Lookups } from '../../rules/transactionText';
import { toCategoryOptions } from '../options';
import { AccountField } from './AccountField';

const TITLE = 'Add transaction';

const TYPE_OPTIONS = [
  { value: 'expense', label: 'Expense' },
  { value: 'income', label: 'Income' },
  { value: 'transfer', label: 'Transfer' },
];

const INCOME_KIND_OPTIONS = [
  { value: 'income', label: 'Earnings' },
  { value: 'refund', label: 'Refund' },
  { value: 'cashback', label: 'Cashback' },
];

interface EntryFormData extends Lookups {
  mostUsedAccountId: string | null;
}

async function loadEntryFormData(reader: Reader, today: IsoDate): Promise<EntryFormData> {
  return {
    ...(await getLookups(reader)),
    mostUsedAccountId: await getMostUsedAccountId(reader, today),
  };
}

export function AddTransactionScreen({ route }: ScreenProps<'AddTransaction'>) {
  const query = useDatabaseQuery(loadEntryFormData, useToday());
  if (query.data) return <EntryForm {...query.data} {...route.params} />;
  return (
    <Screen title={TITLE}>
      <QueryResult query={query}>{() => null}</QueryResult>
    </Screen>
  );
}

function EntryForm({
  accounts,
  categories,
  mostUsedAccountId,
  accountId,
  date,
  unreadNoticeId,
  unreadAlertText,
}: EntryFormData & RouteParams['AddTransaction']) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { showSnackbar } = useFeedback();
  const schema = useMemo(() => createEntryFormSchema(today), [today]);
  const { control, formState, handleSubmit } = useSchemaForm(schema, {
    type: 'expense',
    amount: '',
    merchant: '',
    incomeKind: 'income',
    category: '',
    accountId: accountId ?? mostUsedAccountId ?? '',
    toAccountId: '',
    date: formatDateInput(date ?? today),
    note: '',
  });
  const [entryType, incomeKind] = useWatch({ control, name: ['type', 'incomeKind'] });
  const isTransfer = entryType === 'transfer';
  const hasCategory =
    entryType === 'expense' || (entryType === 'income' && isSpendKind(incomeKind));

  // Switching the type enters nothing that could be lost.
  const { allowLeaving } = useUnsavedChangesGuard(
    Object.keys(formState.dirtyFields).some((name) => name !== 'type'),
  );
  const save = useAction(addTransaction, {
    onSuccess() {
      allowLeaving();
      navigation.goBack();
      showSnackbar('Transaction added');
    },
  });
  const submitForm = handleSubmit((values) =>
    save.run({ ...toManualEntry(values), unreadNoticeId }),
  );

  return (
    <Screen
      title={TITLE}
      footer={<Button label="Save" isPending={save.isPending} onPress={submitForm} />}
    >
      {unreadAlertText ? <Banner message={unreadAlertText} /> : null}
      <Block>
        <ChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
        <CalculatorAmountField autoFocus control={control} name="amount" label="Amount" />
        {entryType === 'income' ? (
          <ChoiceField
            control={control}
            name="incomeKind"
            label="Kind"
            options={INCOME_KIND_OPTIONS}
          />
        ) : null}
        {isTransfer ? null : (
          <TextField
            control={control}
            name="merchant"
            label={entryType === 'income' ? 'Received from' : 'Merchant'}
            autoCapitalize="words"
          />
        )}
        {hasCategory ? (
          <SelectField
            control={control}
            name="category"
            label="Category"
            placeholder="Automatic"
            options={toCategoryOptions(categories)}
          />
        ) : null}
        <AccountField
          control={control}
          name="accountId"
          label={isTransfer ? 'From account' : 'Account'}
          accounts={accounts}
        />
        {isTransfer ? (
          <AccountField
            control={control}
            name="toAccountId"
            label="To account"
            accounts={accounts}
          />
        ) : null}
        <DateField control={control} name="date" label="Date" />
        <TextField control={control} name="note" label="Note" placeholder="Optional" />
      </Block>
    </Screen>
  );
}
