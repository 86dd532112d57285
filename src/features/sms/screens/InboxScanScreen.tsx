import type { ScreenProps } from '../../../hooks/navigation';
import { useAppContext } from '../../../hooks/useAppContext';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { HistoryScanView } from './HistoryScanView';
import { SmsPermissionBanner } from './PermissionBanner';
import { usePermission } from './usePermission';

export function InboxScanScreen({ navigation }: ScreenProps<'InboxScan'>) {
  const { sms } = useAppContext().device;
  const { isGranted } = usePermission('sms');

  if (!sms.isSupported) {
    return (
      <Screen title="Past messages">
        <EmptyState
          icon="message-off-outline"
          message="This phone does not let apps read messages."
          action={{ label: 'Paste a message', onPress: () => navigation.replace('PasteMessage') }}
        />
      </Screen>
    );
  }
  if (isGranted) return <HistoryScanView onClose={() => navigation.goBack()} />;
  return (
    <Screen title="Past messages">{isGranted === false ? <SmsPermissionBanner /> : null}</Screen>
  );
}
