import { useQuery } from '@tanstack/react-query';

import { useAppContext } from '../../../hooks/useAppContext';
import { Button } from '../../../ui/Button';
import { Block, Stack } from '../../../ui/layout';
import { QueryResult } from '../../../ui/QueryResult';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { findOriginalText, type UnreadAlert } from '../unreadAlerts';

interface UnreadAlertSheetProps {
  alert: UnreadAlert;
  title: string;
  onEnter: (text: string | undefined) => void;
  onDismiss: () => void;
  onClose: () => void;
}

export function UnreadAlertSheet({
  alert,
  title,
  onEnter,
  onDismiss,
  onClose,
}: UnreadAlertSheetProps) {
  const { device } = useAppContext();
  const textQuery = useQuery({
    queryKey: ['originalText', alert.id],
    queryFn: () => findOriginalText(device, alert),
    // Drops the message's text from memory when the sheet closes.
    gcTime: 0,
  });
  return (
    <Sheet
      title={title}
      isOpen
      onClose={onClose}
      footer={
        <Stack>
          <Button label="Enter by hand" onPress={() => onEnter(textQuery.data ?? undefined)} />
          <Button label="Dismiss" variant="text" onPress={onDismiss} />
        </Stack>
      }
    >
      <QueryResult query={textQuery}>
        {(text) => (
          <Block>
            <Text selectable tone={text === null ? 'muted' : 'ink'}>
              {text ??
                'The message is no longer in your inbox, or SMS access is off. The app keeps no copy.'}
            </Text>
          </Block>
        )}
      </QueryResult>
    </Sheet>
  );
}
