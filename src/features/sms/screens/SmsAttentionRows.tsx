import { useAppNavigation } from '../../../hooks/navigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { Row } from '../../../ui/Row';
import { getHistoryScanState } from '../inbox/scanHistory';
import { countUnreadAlerts } from '../unreadAlerts';
import { formatQuantity } from '../../../model/text';

export function SmsAttentionRows() {
  const navigation = useAppNavigation();
  const { data: scanState } = useDatabaseQuery(getHistoryScanState);
  const { data: unreadCount = 0 } = useDatabaseQuery(countUnreadAlerts);
  return (
    <>
      {scanState === 'unfinished' ? (
        <Row
          icon="history"
          iconTone="dueSoon"
          title="Finish reading past messages"
          subtitle="Totals and dues are incomplete until then"
          onPress={() => navigation.navigate('InboxScan')}
        />
      ) : null}
      {unreadCount > 0 ? (
        <Row
          icon="message-question-outline"
          iconTone="dueSoon"
          title={`${formatQuantity(unreadCount, 'alert')} could not be read`}
          onPress={() => navigation.navigate('UnreadAlerts')}
        />
      ) : null}
    </>
  );
}
