import type { ScreenProps } from '../../../../hooks/navigation';
import { RewardFormLoader } from './RewardFormLoader';
import { RuleForm } from './RuleForm';

export function RewardRuleFormScreen({ route }: ScreenProps<'RewardRuleForm'>) {
  const { cardId, ruleId, isBaseRate } = route.params;
  const ruleTitle = ruleId ? 'Edit rule' : 'New rule';
  const title = isBaseRate ? 'Base rate' : ruleTitle;
  return (
    <RewardFormLoader title={title} cardId={cardId}>
      {(formData) => (
        <RuleForm title={title} formData={formData} ruleId={ruleId} isBaseRate={isBaseRate} />
      )}
    </RewardFormLoader>
  );
}
