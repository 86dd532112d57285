import { useAppNavigation } from '../../../hooks/navigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { Amount } from '../../../ui/Amount';
import { Row } from '../../../ui/Row';
import { getTransactionReward } from '../queries/getTransactionReward';

export function TransactionRewardRow({ transactionId }: { transactionId: string }) {
  const navigation = useAppNavigation();
  const { data: reward } = useDatabaseQuery(getTransactionReward, transactionId);
  if (!reward) return null;
  return (
    <Row
      icon="gift-outline"
      title="Estimated reward"
      subtitle={reward.explanation}
      trailing={<Amount value={reward.value} isCredit={reward.value > 0} />}
      onPress={() => navigation.navigate('RewardRules', { cardId: reward.cardId })}
    />
  );
}
