import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { formatAmountInput } from '../../../../model/inputs';
import { getIssuer } from '../../../../model/issuers';
import { AmountField } from '../../../../ui/fields/AmountField';
import { NumberField } from '../../../../ui/fields/NumberField';
import { SelectField } from '../../../../ui/fields/SelectField';
import { TextField } from '../../../../ui/fields/TextField';
import { Block } from '../../../../ui/layout';
import { Section } from '../../../../ui/Section';
import { chargesInput } from '../../rules/cardInputs';
import type { ResolvedCard } from '../../rules/resolveCard';
import { PERIOD_OPTIONS } from './cardFields';
import { TermsForm } from './TermsForm';

export function ChargesForm({ card }: { card: ResolvedCard }) {
  const { fuelWaiver, account } = card;
  const issuerEmail = account.issuerId && getIssuer(account.issuerId)?.grievanceEmail;
  const form = useSchemaForm(chargesInput, {
    forexMarkupPercent: String(card.forexMarkupPercent ?? ''),
    dccMarkupPercent: String(card.dccMarkupPercent ?? ''),
    fuelWaiver: {
      minimumAmount: formatAmountInput(fuelWaiver?.minimumAmount ?? null),
      maximumAmount: formatAmountInput(fuelWaiver?.maximumAmount ?? null),
      cap: formatAmountInput(fuelWaiver?.cap ?? null),
      capPeriod: fuelWaiver?.capPeriod ?? 'cycle',
    },
    grievanceEmail: card.grievanceEmail ?? '',
  });
  const { control } = form;
  return (
    <TermsForm cardId={card.id} section="charges" form={form}>
      <Block>
        <TextField
          control={control}
          name="grievanceEmail"
          label="Grievance email"
          hint={issuerEmail ? `If empty, claims go to ${issuerEmail}` : 'Printed on the statement'}
          inputMode="email"
          autoCapitalize="none"
        />
        <NumberField
          control={control}
          name="forexMarkupPercent"
          label="Forex markup"
          hint="On a charge in a foreign currency"
          unit="%"
          inputMode="decimal"
        />
        <NumberField
          control={control}
          name="dccMarkupPercent"
          label="DCC markup"
          hint="On a charge in rupees from a foreign merchant"
          unit="%"
          inputMode="decimal"
        />
      </Block>
      <Section title="Fuel surcharge waiver" description="Leave empty what you do not know">
        <Block>
          <AmountField control={control} name="fuelWaiver.minimumAmount" label="Smallest fill" />
          <AmountField control={control} name="fuelWaiver.maximumAmount" label="Largest fill" />
          <AmountField control={control} name="fuelWaiver.cap" label="Most that is waived" />
          <SelectField
            control={control}
            name="fuelWaiver.capPeriod"
            label="In each"
            options={PERIOD_OPTIONS}
          />
        </Block>
      </Section>
    </TermsForm>
  );
}
