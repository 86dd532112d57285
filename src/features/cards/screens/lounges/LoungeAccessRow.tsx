import { Row } from '../../../../ui/Row';
import { StatusLabel } from '../../../../ui/StatusLabel';
import { Text } from '../../../../ui/Text';
import type { LoungeAccess } from '../../rules/lounges';
import { describeUnlock, describeVisitCount } from '../../rules/loungeText';

function AccessLabel({ status, remainingCount }: LoungeAccess) {
  if (status === 'locked') return <StatusLabel label="Locked" icon="lock-outline" tone="dueSoon" />;
  if (status === 'exhausted') return <StatusLabel label="None left" />;
  const label = remainingCount === 'unlimited' ? 'Unlimited' : `${remainingCount} left`;
  return <StatusLabel label={label} icon="check" tone="moneyIn" />;
}

interface LoungeAccessRowProps {
  title: string;
  access: LoungeAccess;
  onPress?: () => void;
}

export function LoungeAccessRow({ title, access, onPress }: LoungeAccessRowProps) {
  const unlockText = describeUnlock(access);
  return (
    <Row
      title={title}
      subtitle={describeVisitCount(access)}
      trailing={<AccessLabel {...access} />}
      onPress={onPress}
    >
      {unlockText ? <Text variant="detail">{unlockText}</Text> : null}
    </Row>
  );
}
