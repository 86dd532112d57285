import { formatCount } from '../../../src/model/money';
import type { DevPhone } from '../devPhone';
import { usePhoneState } from '../usePhoneState';
import { Button, Section } from './controls';

export function InboxSection({ phone }: { phone: DevPhone }) {
  const messageCount = usePhoneState(phone, phone.getInboxCount);
  return (
    <Section title="SMS inbox" status={`Messages: ${formatCount(messageCount)}`}>
      <Button onClick={phone.loadSampleInbox} isDisabled={messageCount > 0}>
        Load two sample years
      </Button>
      <Button onClick={phone.clearInbox} isDisabled={messageCount === 0}>
        Empty
      </Button>
    </Section>
  );
}
