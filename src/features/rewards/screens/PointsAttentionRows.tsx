import { useAppNavigation } from '../../../hooks/navigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useToday } from '../../../hooks/useToday';
import { formatRelativeDate } from '../../../model/dateFormats';
import { formatWholeRupees } from '../../../model/money';
import { Row } from '../../../ui/Row';
import { listExpiringPoints } from '../queries/listExpiringPoints';
import { describeExpiry, EXPIRY_WARNING_DAYS } from '../rules/pointsExpiry';

export function PointsAttentionRows() {
  const navigation = useAppNavigation();
  const today = useToday();
  const { data: expiries = [] } = useDatabaseQuery(listExpiringPoints, today, EXPIRY_WARNING_DAYS);
  return expiries.map(({ cardId, cardName, ...expiry }) => (
    <Row
      key={`${cardId}:${expiry.expiresOn}`}
      icon="timer-sand"
      iconTone="dueSoon"
      title={`${describeExpiry(expiry)} ${formatRelativeDate(expiry.expiresOn, today)}`}
      subtitle={`${cardName} · worth about ${formatWholeRupees(expiry.value)}`}
      onPress={() => navigation.navigate('CardPoints', { cardId })}
    />
  ));
}
