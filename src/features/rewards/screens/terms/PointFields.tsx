import { useWatch, type UseFormReturn } from 'react-hook-form';

import { ChipChoice } from '../../../../ui/ChipChoice';
import { AmountField } from '../../../../ui/fields/AmountField';
import { NumberField } from '../../../../ui/fields/NumberField';
import { Block } from '../../../../ui/layout';
import { findCatalogueEntry } from '../../rules/catalogue';
import type { ProgramFormOutput, ProgramFormValues } from '../../rules/programForm';
import { formatPointValue } from '../../rules/rewardText';

interface PointFieldsProps {
  form: UseFormReturn<ProgramFormValues, unknown, ProgramFormOutput>;
  catalogueId: string | null;
}

export function PointFields({ form, catalogueId }: PointFieldsProps) {
  const { control } = form;
  const pointValue = useWatch({ control, name: 'pointValue' });
  const publishedValues = Object.entries(findCatalogueEntry(catalogueId)?.pointValuesByUse ?? {});
  const valueOptions = publishedValues.map(([purpose, paise]) => ({
    value: formatPointValue(paise),
    label: `${purpose} ₹${formatPointValue(paise)}`,
  }));
  return (
    <Block>
      <AmountField
        control={control}
        name="pointValue"
        label="Value of one point"
        hint="What you get for it, the way you usually redeem."
      />
      {valueOptions.length > 1 ? (
        <ChipChoice
          label="How you redeem"
          options={valueOptions}
          value={pointValue}
          onChange={(value) =>
            form.setValue('pointValue', value, { shouldDirty: true, shouldValidate: true })
          }
        />
      ) : null}
      <NumberField
        control={control}
        name="pointValidityMonths"
        label="Points expire after"
        unit="months"
        hint="Leave it empty if they never expire."
      />
    </Block>
  );
}
