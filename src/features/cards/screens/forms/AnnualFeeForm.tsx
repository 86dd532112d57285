import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { formatAmountInput } from '../../../../model/inputs';
import type { Card } from '../../../../model/records/card';
import { formatDateInput } from '../../../../model/typedDates';
import { AmountField } from '../../../../ui/fields/AmountField';
import { DateField } from '../../../../ui/fields/DateField';
import { MultiSelectField } from '../../../../ui/fields/MultiSelectField';
import { SwitchField } from '../../../../ui/fields/SwitchField';
import { Block } from '../../../../ui/layout';
import { listCategories } from '../../../ledger/queries/listCategories';
import { toCategoryOptions } from '../../../ledger/screens/options';
import { annualFeeInput } from '../../rules/cardInputs';
import { TermsForm } from './TermsForm';

export function AnnualFeeForm({ card }: { card: Card }) {
  const { data: categories = [] } = useDatabaseQuery(listCategories);
  const form = useSchemaForm(annualFeeInput, {
    isLifetimeFree: card.isLifetimeFree,
    annualFee: formatAmountInput(card.annualFee),
    waiverSpendTarget: formatAmountInput(card.waiverSpendTarget),
    waiverExcludedCategories: card.waiverExcludedCategories,
    anniversary: card.anniversary ? formatDateInput(card.anniversary) : '',
  });
  const { control } = form;
  return (
    <TermsForm cardId={card.id} section="annualFee" form={form}>
      <Block>
        <SwitchField
          control={control}
          name="isLifetimeFree"
          label="Lifetime free"
          hint="The bank promised you no annual fee"
        />
        <AmountField control={control} name="annualFee" label="Annual fee" hint="Without GST" />
        <AmountField
          control={control}
          name="waiverSpendTarget"
          label="Spend that waives it"
          hint="In one card year. Leave empty if the fee is never waived."
        />
        <MultiSelectField
          control={control}
          name="waiverExcludedCategories"
          label="Spend that does not count"
          options={toCategoryOptions(categories)}
        />
        <DateField
          control={control}
          name="anniversary"
          label="Anniversary"
          hint="The date the card was issued. If unsure, use the 1st of its “Valid from” month."
        />
      </Block>
    </TermsForm>
  );
}
