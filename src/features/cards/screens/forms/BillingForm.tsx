import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { formatAmountInput } from '../../../../model/inputs';
import { AmountField } from '../../../../ui/fields/AmountField';
import { NumberField } from '../../../../ui/fields/NumberField';
import { TextField } from '../../../../ui/fields/TextField';
import { Block } from '../../../../ui/layout';
import { billingInput } from '../../rules/cardInputs';
import type { ResolvedCard } from '../../rules/resolveCard';
import { FIELDS } from './cardFields';
import { TermsForm } from './TermsForm';

export function BillingForm({ card }: { card: ResolvedCard }) {
  const form = useSchemaForm(billingInput, {
    name: card.account.name,
    statementDay: String(card.statementDay ?? ''),
    dueOffsetDays: String(card.dueOffsetDays),
    graceDays: String(card.graceDays),
    limit: formatAmountInput(card.limit),
  });
  const { control } = form;
  return (
    <TermsForm cardId={card.id} section="billing" form={form}>
      <Block>
        <TextField control={control} name="name" label="Name" />
        <NumberField control={control} {...FIELDS.statementDay} />
        <NumberField control={control} {...FIELDS.dueOffsetDays} />
        <NumberField control={control} {...FIELDS.graceDays} />
        <AmountField control={control} {...FIELDS.limit} />
      </Block>
    </TermsForm>
  );
}
