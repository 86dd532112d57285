import { useFieldArray, type Control } from 'react-hook-form';

import { createId } from '../../../../model/identifiers';
import type { RewardKind } from '../../../../model/records/rewardRule';
import { Button } from '../../../../ui/Button';
import { ChoiceField } from '../../../../ui/fields/ChoiceField';
import { MultiSelectField } from '../../../../ui/fields/MultiSelectField';
import { NumberField } from '../../../../ui/fields/NumberField';
import { SelectField } from '../../../../ui/fields/SelectField';
import { Block } from '../../../../ui/layout';
import type { Option } from '../../../../ui/option';
import { Section } from '../../../../ui/Section';
import { PERIOD_OPTIONS } from '../../../cards/screens/forms/cardFields';
import type { ProgramFormOutput, ProgramFormValues } from '../../rules/programForm';
import { KIND_OPTIONS } from './formOptions';

const UNIT_OPTIONS = [...KIND_OPTIONS, { value: 'spend', label: 'Spend' }];

interface ProgramCapFieldsProps {
  control: Control<ProgramFormValues, unknown, ProgramFormOutput>;
  categoryOptions: readonly Option[];
  defaultUnit: RewardKind;
}

export function ProgramCapFields({ control, categoryOptions, defaultUnit }: ProgramCapFieldsProps) {
  const { fields, append, remove } = useFieldArray({ control, name: 'caps' });
  const addCap = () =>
    append({
      id: createId(),
      categories: [],
      unit: defaultUnit,
      limit: '',
      period: 'month',
      mode: 'hard',
    });
  return (
    <Section title="Caps across rules" action={{ label: 'Add a cap', onPress: addCap }}>
      {fields.map(({ id }, index) => (
        <Block key={id}>
          <MultiSelectField
            control={control}
            name={`caps.${index}.categories`}
            label={`Cap ${index + 1} applies to`}
            placeholder="All spend"
            options={categoryOptions}
          />
          <ChoiceField
            control={control}
            name={`caps.${index}.unit`}
            label="It limits"
            options={UNIT_OPTIONS}
          />
          <NumberField
            control={control}
            name={`caps.${index}.limit`}
            label="Limit, in rupees or points"
          />
          <SelectField
            control={control}
            name={`caps.${index}.period`}
            label="Cap period"
            options={PERIOD_OPTIONS}
          />
          <Button
            label={`Remove cap ${index + 1}`}
            variant="text"
            isDestructive
            onPress={() => remove(index)}
          />
        </Block>
      ))}
    </Section>
  );
}
