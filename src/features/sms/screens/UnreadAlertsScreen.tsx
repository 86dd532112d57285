import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import type { ScreenProps } from '../../../hooks/navigation';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { formatDate, formatTime } from '../../../model/dateFormats';
import { toLedgerDate } from '../../../model/dates';
import { findIssuerByHeader } from '../../../model/issuers';
import { formatQuantity } from '../../../model/text';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { Block } from '../../../ui/layout';
import { QueryResult } from '../../../ui/QueryResult';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { parseSenderHeader } from '../rules/senders';
import { listUnreadAlerts, setUnreadAlertsHandled, type UnreadAlert } from '../unreadAlerts';
import { UnreadAlertSheet } from './UnreadAlertSheet';

function getSenderName({ sender }: UnreadAlert): string {
  const header = parseSenderHeader(sender) ?? sender;
  return findIssuerByHeader(header)?.name ?? header;
}

function describeAlert({ observedAt, reason }: UnreadAlert): string {
  const time = `${formatDate(toLedgerDate(observedAt))}, ${formatTime(observedAt)}`;
  return reason === 'overLimit' ? `${time} · Over the ₹1 crore limit` : time;
}

export function UnreadAlertsScreen({ navigation }: ScreenProps<'UnreadAlerts'>) {
  const { showSnackbar } = useFeedback();
  const alertsQuery = useDatabaseQuery(listUnreadAlerts);
  const setHandled = useAction(setUnreadAlertsHandled);
  const [selectedAlert, setSelectedAlert] = useState<UnreadAlert | null>(null);

  function dismissAlerts(alerts: UnreadAlert[]): void {
    setSelectedAlert(null);
    setHandled.run({ alerts, isHandled: true });
    showSnackbar(`${formatQuantity(alerts.length, 'alert')} dismissed`, {
      onUndo: () => setHandled.run({ alerts, isHandled: false }),
    });
  }

  function enterAlert({ id, observedAt }: UnreadAlert, text: string | undefined): void {
    setSelectedAlert(null);
    navigation.navigate('AddTransaction', {
      unreadNoticeId: id,
      unreadAlertText: text,
      date: toLedgerDate(observedAt),
    });
  }

  const allAlerts = alertsQuery.data ?? [];
  return (
    <Screen
      title="Unread alerts"
      isScrollable={false}
      actions={
        allAlerts.length > 1 ? (
          <Button label="Dismiss all" variant="text" onPress={() => dismissAlerts(allAlerts)} />
        ) : null
      }
    >
      {allAlerts.length > 0 ? (
        <Block>
          <Text tone="muted">
            The app could not read these with certainty, so they are not in your totals.
          </Text>
        </Block>
      ) : null}
      <QueryResult query={alertsQuery}>
        {(alerts) => (
          <FlashList
            data={alerts}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <Row
                icon="message-question-outline"
                title={getSenderName(item)}
                subtitle={describeAlert(item)}
                onPress={() => setSelectedAlert(item)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="message-check-outline"
                message="Every bank alert has been read."
                action={{ label: 'Done', onPress: () => navigation.goBack() }}
              />
            }
          />
        )}
      </QueryResult>
      {selectedAlert ? (
        <UnreadAlertSheet
          alert={selectedAlert}
          title={getSenderName(selectedAlert)}
          onEnter={(text) => enterAlert(selectedAlert, text)}
          onDismiss={() => dismissAlerts([selectedAlert])}
          onClose={() => setSelectedAlert(null)}
        />
      ) : null}
    </Screen>
  );
}
