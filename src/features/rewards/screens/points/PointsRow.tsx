import { useAppNavigation } from '../../../../hooks/navigation';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { useToday } from '../../../../hooks/useToday';
import { formatDate } from '../../../../model/dateFormats';
import { formatWholeRupees } from '../../../../model/money';
import { Row } from '../../../../ui/Row';
import { getCardPoints } from '../../queries/getCardPoints';
import { describeExpiry, isExpiringSoon } from '../../rules/pointsExpiry';
import { formatPoints } from '../../rules/rewardText';

export function PointsRow({ cardId }: { cardId: string }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { data: points } = useDatabaseQuery(getCardPoints, cardId, today);
  if (!points || (points.isCashbackOnly && points.balance === 0)) return null;
  const [nextExpiry] = points.expiries;
  return (
    <Row
      icon="star-four-points-outline"
      title={
        points.balance > 0
          ? `${formatPoints(points.balance)} · ${formatWholeRupees(points.value)}`
          : 'No points recorded'
      }
      subtitle={
        nextExpiry
          ? `${describeExpiry(nextExpiry)} on ${formatDate(nextExpiry.expiresOn)}`
          : undefined
      }
      subtitleTone={nextExpiry && isExpiringSoon(nextExpiry, today) ? 'dueSoon' : 'muted'}
      onPress={() => navigation.navigate('CardPoints', { cardId })}
    />
  );
}
