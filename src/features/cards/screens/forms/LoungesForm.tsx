import { mapValues } from 'es-toolkit';
import { useFormState, useWatch, type Control } from 'react-hook-form';

import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import type { Card } from '../../../../model/records/card';
import {
  LOUNGE_REGIONS,
  type LoungeRegion,
  type UnlockWindow,
} from '../../../../model/records/lounge';
import { AmountField } from '../../../../ui/fields/AmountField';
import { NumberField } from '../../../../ui/fields/NumberField';
import { SelectField } from '../../../../ui/fields/SelectField';
import { SwitchField } from '../../../../ui/fields/SwitchField';
import { Block } from '../../../../ui/layout';
import type { Option } from '../../../../ui/option';
import { Section } from '../../../../ui/Section';
import { formatQuotaInput, loungeQuotasInput } from '../../rules/loungeInputs';
import { REGION_NAMES } from '../../rules/loungeText';
import { PERIOD_OPTIONS } from './cardFields';
import { TermsForm } from './TermsForm';

const WINDOW_OPTIONS: readonly Option<UnlockWindow>[] = [
  { value: 'previousMonth', label: 'The month before' },
  { value: 'previousThreeMonths', label: 'The three months before' },
  { value: 'previousQuarter', label: 'The calendar quarter before' },
  { value: 'previousOffsetQuarter', label: 'The quarter before, 26th to 25th' },
  { value: 'currentQuarter', label: 'The same calendar quarter' },
];

interface QuotaFieldsProps {
  control: Control<typeof loungeQuotasInput.inferIn, unknown, typeof loungeQuotasInput.infer>;
  region: LoungeRegion;
}

function UnlockFields({ control, region }: QuotaFieldsProps) {
  const path = `loungeQuotas.${region}` as const;
  return (
    <>
      <SelectField
        control={control}
        name={`${path}.window`}
        label="Spent in"
        options={WINDOW_OPTIONS}
      />
      <NumberField
        control={control}
        name={`${path}.newCardExemptMonths`}
        label="A new card needs no spend for"
        hint="Optional. Counted after the month of issue."
        unit="months"
      />
      <SwitchField control={control} name={`${path}.isVoucher`} label="Given as a voucher" />
    </>
  );
}

function QuotaFields({ control, region }: QuotaFieldsProps) {
  const path = `loungeQuotas.${region}` as const;
  const { isUnlimited, minimumSpend } = useWatch({ control, name: path });
  // A hidden field with an error would block saving with no message.
  const hasError = useFormState({ control }).errors.loungeQuotas?.[region] !== undefined;
  return (
    <Section title={REGION_NAMES[region]}>
      <Block>
        <SwitchField
          control={control}
          name={`${path}.isUnlimited`}
          label={`Unlimited ${region} visits`}
        />
        {isUnlimited && !hasError ? null : (
          <>
            <NumberField
              control={control}
              name={`${path}.visitCount`}
              label={`Free ${region} visits`}
            />
            <SelectField
              control={control}
              name={`${path}.period`}
              label="In each"
              options={PERIOD_OPTIONS}
            />
          </>
        )}
        <AmountField
          control={control}
          name={`${path}.minimumSpend`}
          label={`Spend that unlocks ${region} visits`}
          hint="Leave empty if they need none"
        />
        {minimumSpend || hasError ? <UnlockFields control={control} region={region} /> : null}
      </Block>
    </Section>
  );
}

export function LoungesForm({ card }: { card: Card }) {
  const form = useSchemaForm(loungeQuotasInput, {
    loungeQuotas: mapValues(card.loungeQuotas, formatQuotaInput),
  });
  return (
    <TermsForm cardId={card.id} section="lounges" form={form}>
      {LOUNGE_REGIONS.map((region) => (
        <QuotaFields key={region} control={form.control} region={region} />
      ))}
    </TermsForm>
  );
}
