import { AmountField } from '../../../../ui/fields/AmountField';
import { ChoiceField } from '../../../../ui/fields/ChoiceField';
import { DateField } from '../../../../ui/fields/DateField';
import { MultiSelectField } from '../../../../ui/fields/MultiSelectField';
import { SwitchField } from '../../../../ui/fields/SwitchField';
import type { Option } from '../../../../ui/option';
import type { RuleFormValues } from '../../rules/ruleForm';
import { toMerchantOptions } from './formOptions';
import type { RuleFieldsProps } from './RuleBasicFields';

const CHANNEL_OPTIONS: Option<RuleFormValues['channel']>[] = [
  { value: 'any', label: 'Any' },
  { value: 'online', label: 'Online' },
  { value: 'inPerson', label: 'In person' },
  { value: 'upi', label: 'UPI' },
  { value: 'abroad', label: 'Abroad' },
];

export function RuleConditionFields({
  form: { control },
  merchantNames,
  isBaseRate,
}: RuleFieldsProps) {
  return (
    <>
      {isBaseRate ? null : (
        <>
          <MultiSelectField
            control={control}
            name="merchants"
            label="Merchants"
            hint="These earn the rate in any category."
            options={toMerchantOptions(merchantNames)}
          />
          <ChoiceField
            control={control}
            name="channel"
            label="Way of paying"
            options={CHANNEL_OPTIONS}
          />
          <SwitchField
            control={control}
            name="isOverride"
            label="Reduced rate"
            hint="Applies even where another rule pays more."
          />
        </>
      )}
      <AmountField control={control} name="minimumAmount" label="Smallest purchase" />
      <AmountField control={control} name="maximumAmount" label="Largest purchase" />
      <DateField control={control} name="validFrom" label="First day" />
      <DateField
        control={control}
        name="validUntil"
        label="Last day"
        hint="When terms change, end this rule and add a new one, so that past rewards stay right."
      />
    </>
  );
}
