import { uniqBy } from 'es-toolkit';

import type { RewardRule } from '../../../../model/records/rewardRule';
import { ChoiceField } from '../../../../ui/fields/ChoiceField';
import { SelectField } from '../../../../ui/fields/SelectField';
import type { Option } from '../../../../ui/option';
import { PERIOD_OPTIONS } from '../../../cards/screens/forms/cardFields';
import { describeCap, describeRule } from '../../rules/rewardText';
import { toRuleFormValues, type RuleFormValues } from '../../rules/ruleForm';
import type { RuleFieldsProps } from './RuleBasicFields';

const BASIS_OPTIONS: Option<RuleFormValues['capBasis']>[] = [
  { value: 'reward', label: 'The reward' },
  { value: 'spend', label: 'The spend' },
];

const MODE_OPTIONS: Option<RuleFormValues['capMode']>[] = [
  { value: 'hard', label: 'Nothing' },
  { value: 'thenBaseRate', label: 'The base rate' },
  { value: 'bonusOnly', label: 'The base rate; only the bonus is capped' },
];

interface RuleCapFieldsProps extends RuleFieldsProps {
  /** The cap id that shares with no other rule. */
  ownCapId: string;
  otherRules: readonly RewardRule[];
}

export function RuleCapFields({
  form,
  categories,
  isBaseRate,
  ownCapId,
  otherRules,
}: RuleCapFieldsProps) {
  const { control } = form;
  const sharingOptions = otherRules.flatMap((rule) =>
    rule.cap
      ? {
          value: rule.cap.id,
          label: describeRule(rule, categories).title,
          description: describeCap(rule.cap),
        }
      : [],
  );

  function copySharedCap(capId: string) {
    const sharingRule = otherRules.find(({ cap }) => cap?.id === capId);
    if (!sharingRule) return;
    const values = toRuleFormValues(sharingRule, capId);
    for (const name of ['capLimit', 'capBasis', 'capPeriod', 'capMode'] as const) {
      form.setValue(name, values[name]);
    }
  }

  return (
    <>
      <SelectField control={control} name="capPeriod" label="Cap period" options={PERIOD_OPTIONS} />
      <ChoiceField
        control={control}
        name="capBasis"
        label="The cap limits"
        options={BASIS_OPTIONS}
      />
      {isBaseRate ? null : (
        <SelectField
          control={control}
          name="capMode"
          label="Past the cap you earn"
          options={MODE_OPTIONS}
        />
      )}
      {sharingOptions.length > 0 ? (
        <SelectField
          control={control}
          name="capId"
          label="Share the cap with"
          onSelect={copySharedCap}
          options={[
            { value: ownCapId, label: 'No other rule' },
            ...uniqBy(sharingOptions, ({ value }) => value),
          ]}
        />
      ) : null}
    </>
  );
}
