import { useAppNavigation } from '../../../../hooks/navigation';
import { Row } from '../../../../ui/Row';

export function MissedRewardsRow() {
  const navigation = useAppNavigation();
  return (
    <Row
      icon="swap-horizontal"
      title="Rewards missed this month"
      subtitle="Where another card pays more"
      onPress={() => navigation.navigate('MissedRewards')}
    />
  );
}
