import { useMemo, useState } from 'react';

import { useAppNavigation } from '../../../../hooks/navigation';
import { useAction } from '../../../../hooks/useAction';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useUnsavedChangesGuard } from '../../../../hooks/useUnsavedChangesGuard';
import { createId } from '../../../../model/identifiers';
import { EMPTY_RULE } from '../../../../model/records/rewardRule';
import { Button } from '../../../../ui/Button';
import { useFeedback } from '../../../../ui/feedback/useFeedback';
import { IconButton } from '../../../../ui/IconButton';
import { Block } from '../../../../ui/layout';
import { Screen } from '../../../../ui/Screen';
import { Section } from '../../../../ui/Section';
import { deleteRewardRule, restoreRewardRule, saveRewardRule } from '../../actions/rewardRules';
import type { RewardFormData } from '../../queries/getRewardFormData';
import { createRuleFormSchema, toRuleFormValues } from '../../rules/ruleForm';
import { RuleBasicFields } from './RuleBasicFields';
import { RuleCapFields } from './RuleCapFields';
import { RuleConditionFields } from './RuleConditionFields';

interface RuleFormProps {
  title: string;
  formData: RewardFormData;
  ruleId?: string;
  isBaseRate: boolean;
}

export function RuleForm({ title, formData, ruleId, isBaseRate }: RuleFormProps) {
  const navigation = useAppNavigation();
  const { showSnackbar } = useFeedback();
  const { card } = formData;
  // Kept in state, since Undo needs the rule after the query has stopped returning it.
  const [rule] = useState(card.rules.find(({ id }) => id === ruleId));
  const [ownCapId] = useState(createId);
  const [isMoreOpen, setIsMoreOpen] = useState(
    rule !== undefined && (rule.merchants.length > 0 || rule.channel !== null),
  );

  const otherRules = card.rules.filter(({ id }) => id !== ruleId);
  const sharedCap = otherRules.find(({ cap }) => cap && cap.id === rule?.cap?.id)?.cap;
  const program = card.rewardProgram;
  const schema = useMemo(
    () => createRuleFormSchema({ isBaseRate, program }),
    [isBaseRate, program],
  );
  const form = useSchemaForm(
    schema,
    rule
      ? toRuleFormValues(rule, sharedCap?.id ?? ownCapId)
      : { ...toRuleFormValues(EMPTY_RULE, ownCapId), rate: '' },
  );
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  function closeForm() {
    allowLeaving();
    navigation.goBack();
  }

  const save = useAction(saveRewardRule, { onSuccess: closeForm });
  const restore = useAction(restoreRewardRule);
  const remove = useAction(deleteRewardRule, {
    onSuccess() {
      closeForm();
      if (rule) showSnackbar('Rule deleted', { onUndo: () => restore.run(rule) });
    },
  });
  const submitForm = form.handleSubmit(
    (definition) => save.run({ cardId: card.id, ruleId, definition }),
    (errors) => {
      if (errors.minimumAmount ?? errors.maximumAmount ?? errors.validFrom ?? errors.validUntil)
        setIsMoreOpen(true);
    },
  );

  const fieldsProps = { ...formData, form, isBaseRate };
  return (
    <Screen
      title={title}
      actions={
        rule ? (
          <IconButton
            icon="delete-outline"
            label="Delete rule"
            onPress={() => remove.run(rule.id)}
          />
        ) : null
      }
      footer={<Button label="Save" isPending={save.isPending} onPress={submitForm} />}
    >
      <Block>
        <RuleBasicFields {...fieldsProps} />
        {isMoreOpen ? null : (
          <Button
            label="More"
            variant="secondary"
            icon="chevron-down"
            onPress={() => setIsMoreOpen(true)}
          />
        )}
      </Block>
      {isMoreOpen ? (
        <>
          <Section title="Where and when">
            <Block>
              <RuleConditionFields {...fieldsProps} />
            </Block>
          </Section>
          <Section title="How the cap works">
            <Block>
              <RuleCapFields {...fieldsProps} ownCapId={ownCapId} otherRules={otherRules} />
            </Block>
          </Section>
        </>
      ) : null}
    </Screen>
  );
}
