import { useAppNavigation } from '../../../hooks/navigation';
import { useAppContext } from '../../../hooks/useAppContext';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { ProBadge } from '../../pro/screens/ProBadge';

export function BankAlertsSection() {
  const navigation = useAppNavigation();
  const { sms } = useAppContext().device;
  return (
    <Section title="Bank alerts">
      <Row
        icon="content-paste"
        title="Paste a message"
        onPress={() => navigation.navigate('PasteMessage')}
      />
      {sms.isSupported ? (
        <>
          <Row
            icon="message-check-outline"
            title="SMS senders"
            onPress={() => navigation.navigate('SenderAllowlist')}
          />
          <Row
            icon="history"
            title="Read past alerts"
            onPress={() => navigation.navigate('InboxScan')}
          />
          <Row
            icon="message-question-outline"
            title="Unread alerts"
            onPress={() => navigation.navigate('UnreadAlerts')}
          />
          <Row
            icon="gesture-tap"
            title="One-tap save"
            subtitle="Save from a notification without opening the app"
            action={<ProBadge feature="oneTapSave" />}
          />
        </>
      ) : null}
    </Section>
  );
}
