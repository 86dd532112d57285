import { useAppContext } from '../../../hooks/useAppContext';
import { LinkRow } from '../../../ui/LinkRow';
import { Section } from '../../../ui/Section';
import { ProBadge } from '../../pro/screens/ProBadge';

export function BankAlertsSection() {
  const { sms } = useAppContext().device;
  return (
    <Section title="Bank alerts">
      <LinkRow icon="content-paste" title="Paste a message" route="PasteMessage" />
      {sms.isSupported ? (
        <>
          <LinkRow icon="message-check-outline" title="SMS senders" route="SenderAllowlist" />
          <LinkRow icon="history" title="Read past messages" route="InboxScan" />
          <LinkRow icon="message-question-outline" title="Unread alerts" route="UnreadAlerts" />
          <LinkRow
            icon="gesture-tap"
            title="One-tap save"
            subtitle="Save from a notification without opening the app"
            action={<ProBadge feature="oneTapSave" />}
            route="Upgrade"
          />
        </>
      ) : null}
    </Section>
  );
}
