import { useFieldArray, type Control } from 'react-hook-form';

import { createId } from '../../../../model/identifiers';
import { Button } from '../../../../ui/Button';
import { AmountField } from '../../../../ui/fields/AmountField';
import { ChoiceField } from '../../../../ui/fields/ChoiceField';
import { NumberField } from '../../../../ui/fields/NumberField';
import { SelectField } from '../../../../ui/fields/SelectField';
import { Block } from '../../../../ui/layout';
import { Section } from '../../../../ui/Section';
import { PERIOD_OPTIONS } from '../../../cards/screens/forms/cardFields';
import type { ProgramFormOutput, ProgramFormValues } from '../../rules/programForm';
import { KIND_OPTIONS } from './formOptions';

export function MilestoneFields({
  control,
}: {
  control: Control<ProgramFormValues, unknown, ProgramFormOutput>;
}) {
  const { fields, append, remove } = useFieldArray({ control, name: 'milestones' });
  const addMilestone = () =>
    append({ id: createId(), spendTarget: '', period: 'quarter', kind: 'cashback', quantity: '' });
  return (
    <Section title="Spend milestones" action={{ label: 'Add a milestone', onPress: addMilestone }}>
      {fields.map(({ id }, index) => (
        <Block key={id}>
          <AmountField
            control={control}
            name={`milestones.${index}.spendTarget`}
            label={`Spend for milestone ${index + 1}`}
          />
          <SelectField
            control={control}
            name={`milestones.${index}.period`}
            label="Milestone period"
            options={PERIOD_OPTIONS}
          />
          <ChoiceField
            control={control}
            name={`milestones.${index}.kind`}
            label="Paid as"
            hint="Count a voucher as cashback."
            options={KIND_OPTIONS}
          />
          <NumberField
            control={control}
            name={`milestones.${index}.quantity`}
            label="Bonus, in rupees or points"
          />
          <Button
            label={`Remove milestone ${index + 1}`}
            variant="text"
            isDestructive
            onPress={() => remove(index)}
          />
        </Block>
      ))}
    </Section>
  );
}
