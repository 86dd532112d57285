import { useWatch, type UseFormReturn } from 'react-hook-form';

import type { RuleDefinition } from '../../../../model/records/rewardRule';
import { AmountField } from '../../../../ui/fields/AmountField';
import { ChoiceField } from '../../../../ui/fields/ChoiceField';
import { MultiSelectField } from '../../../../ui/fields/MultiSelectField';
import { NumberField } from '../../../../ui/fields/NumberField';
import { toCategoryOptions } from '../../../ledger/screens/options';
import type { RewardFormData } from '../../queries/getRewardFormData';
import { PERIOD_PHRASES } from '../../rules/rewardText';
import type { RuleFormValues } from '../../rules/ruleForm';
import { KIND_OPTIONS } from './formOptions';

export interface RuleFieldsProps extends RewardFormData {
  form: UseFormReturn<RuleFormValues, unknown, RuleDefinition>;
  isBaseRate: boolean;
}

export function RuleBasicFields({ form: { control }, categories, isBaseRate }: RuleFieldsProps) {
  const [kind, capBasis, capPeriod] = useWatch({
    control,
    name: ['kind', 'capBasis', 'capPeriod'],
  });
  const isPointsCap = kind === 'points' && capBasis === 'reward';
  const capLabel = `${capBasis === 'spend' ? 'Cap on spend' : 'Cap on rewards'} ${PERIOD_PHRASES[capPeriod]}`;
  const capProps = {
    control,
    name: 'capLimit',
    label: capLabel,
    hint: 'Leave it empty for no cap.',
  } as const;
  return (
    <>
      {isBaseRate ? null : (
        <MultiSelectField
          control={control}
          name="categories"
          label="Categories"
          placeholder="Choose"
          options={toCategoryOptions(categories)}
        />
      )}
      <ChoiceField control={control} name="kind" label="Reward" options={KIND_OPTIONS} />
      <NumberField
        control={control}
        name="rate"
        label="Rate"
        inputMode="decimal"
        unit={kind === 'cashback' ? '%' : 'points'}
      />
      {kind === 'points' ? (
        <AmountField
          control={control}
          name="blockSize"
          label="For each full"
          placeholder="100"
          hint="Leave it empty for ₹100, with parts of ₹100 earning too."
        />
      ) : null}
      {isPointsCap ? <NumberField {...capProps} unit="points" /> : <AmountField {...capProps} />}
    </>
  );
}
