import { useAppNavigation } from '../../../../hooks/navigation';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { Row } from '../../../../ui/Row';
import { FREE_CUSTOM_RULE_LIMIT } from '../../../pro/rules/proFeatures';
import { ProBadge } from '../../../pro/screens/ProBadge';
import { getCustomRuleQuota } from '../../queries/getCustomRuleQuota';

export function AddRuleRow({ cardId }: { cardId: string }) {
  const navigation = useAppNavigation();
  const { data: quota } = useDatabaseQuery(getCustomRuleQuota);
  if (!quota) return null;
  return (
    <Row
      icon="plus"
      iconTone="accent"
      title="Add a rule"
      subtitle={
        quota.isUnlimited
          ? undefined
          : `${quota.customRuleCount} of ${FREE_CUSTOM_RULE_LIMIT} free rules used, across all cards`
      }
      action={quota.canAddRule ? undefined : <ProBadge feature="unlimitedRules" />}
      onPress={() =>
        quota.canAddRule
          ? navigation.navigate('RewardRuleForm', { cardId, isBaseRate: false })
          : navigation.navigate('Upgrade')
      }
    />
  );
}
