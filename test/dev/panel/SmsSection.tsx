import { useState } from 'react';

import type { IncomingSms } from '../../fakes/fakePhone';
import type { DevPhone } from '../devPhone';
import { usePhoneState } from '../usePhoneState';
import { Button, Section } from './controls';
import { EXAMPLE_MESSAGES } from './exampleMessages';

const HINTS_WITH_PERMISSION = {
  draft: 'A bank alert becomes a notification and a transaction.',
  delivered: 'Delivered. The same alert again counts only once.',
};
const HINTS_WITHOUT_PERMISSION = {
  draft: 'First allow SMS in the app.',
  delivered: 'The app did not see it. Allow SMS in the app, then deliver another.',
};

function SmsForm({ phone, isGranted }: { phone: DevPhone; isGranted: boolean }) {
  const [message, setMessage] = useState(() => EXAMPLE_MESSAGES['Card spend'](phone.getTime()));
  const [deliveredMessage, setDeliveredMessage] = useState<IncomingSms | null>(null);

  async function deliverMessage() {
    await phone.deliverSms(message);
    setDeliveredMessage(message);
  }

  const hints = isGranted ? HINTS_WITH_PERMISSION : HINTS_WITHOUT_PERMISSION;
  return (
    <Section title="Send this phone an SMS">
      {Object.entries(EXAMPLE_MESSAGES).map(([name, createMessage]) => (
        <Button key={name} onClick={() => setMessage(createMessage(phone.getTime()))}>
          {name}
        </Button>
      ))}
      <label className="panel-field">
        Sender
        <input
          value={message.sender}
          onChange={(event) => setMessage({ ...message, sender: event.target.value })}
        />
      </label>
      <label className="panel-field">
        Message
        <textarea
          rows={5}
          spellCheck={false}
          value={message.body}
          onChange={(event) => setMessage({ ...message, body: event.target.value })}
        />
      </label>
      <button className="dev-button primary" onClick={deliverMessage}>
        Deliver SMS
      </button>
      <p className="panel-hint" role="status">
        {deliveredMessage === message ? <strong>{hints.delivered}</strong> : hints.draft}
      </p>
    </Section>
  );
}

export function SmsSection({ phone }: { phone: DevPhone }) {
  const isGranted = usePhoneState(phone, () => phone.getPermission('sms')) === 'granted';
  // The key renews the example, since the app may already have read the old one from the inbox.
  return <SmsForm key={String(isGranted)} phone={phone} isGranted={isGranted} />;
}
