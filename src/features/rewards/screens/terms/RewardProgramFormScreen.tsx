import { useAppNavigation, type ScreenProps } from '../../../../hooks/navigation';
import { useAction } from '../../../../hooks/useAction';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useUnsavedChangesGuard } from '../../../../hooks/useUnsavedChangesGuard';
import { Button } from '../../../../ui/Button';
import { MultiSelectField } from '../../../../ui/fields/MultiSelectField';
import { SwitchField } from '../../../../ui/fields/SwitchField';
import { Block } from '../../../../ui/layout';
import { Screen } from '../../../../ui/Screen';
import { Section } from '../../../../ui/Section';
import { toCategoryOptions } from '../../../ledger/screens/options';
import { saveRewardProgram } from '../../actions/saveRewardProgram';
import type { RewardFormData } from '../../queries/getRewardFormData';
import { programFormSchema, toProgramFormValues } from '../../rules/programForm';
import { earnsPoints } from '../../rules/rewardTerms';
import { toMerchantOptions } from './formOptions';
import { MilestoneFields } from './MilestoneFields';
import { PointFields } from './PointFields';
import { ProgramCapFields } from './ProgramCapFields';
import { RewardFormLoader } from './RewardFormLoader';

const TITLE = 'Points and exclusions';

function ProgramForm({ card, categories, merchantNames }: RewardFormData) {
  const navigation = useAppNavigation();
  const form = useSchemaForm(programFormSchema, toProgramFormValues(card.rewardProgram));
  const { control } = form;
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const save = useAction(saveRewardProgram, {
    onSuccess() {
      allowLeaving();
      navigation.goBack();
    },
  });
  const submitForm = form.handleSubmit((changes) => save.run({ cardId: card.id, changes }));
  const categoryOptions = toCategoryOptions(categories);

  return (
    <Screen
      title={TITLE}
      footer={<Button label="Save" isPending={save.isPending} onPress={submitForm} />}
    >
      <PointFields form={form} catalogueId={card.catalogueId} />
      <Section title="What earns nothing">
        <Block>
          <MultiSelectField
            control={control}
            name="excludedCategories"
            label="Excluded categories"
            options={categoryOptions}
          />
          <MultiSelectField
            control={control}
            name="excludedMerchants"
            label="Excluded merchants"
            options={toMerchantOptions(merchantNames)}
          />
          <SwitchField control={control} name="excludesAbroad" label="Spend abroad earns nothing" />
          <SwitchField
            control={control}
            name="supportsUpi"
            label="This card works on UPI"
            hint="Only RuPay cards do."
          />
        </Block>
      </Section>
      <ProgramCapFields
        control={control}
        categoryOptions={categoryOptions}
        defaultUnit={earnsPoints(card) ? 'points' : 'cashback'}
      />
      <MilestoneFields control={control} />
    </Screen>
  );
}

export function RewardProgramFormScreen({ route }: ScreenProps<'RewardProgramForm'>) {
  return (
    <RewardFormLoader title={TITLE} cardId={route.params.cardId}>
      {(formData) => <ProgramForm {...formData} />}
    </RewardFormLoader>
  );
}
