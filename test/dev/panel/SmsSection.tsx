import { useState } from 'react';

import type { IncomingSms } from '../../fakes/fakePhone';
import type { DevPhone } from '../devPhone';
import { usePhoneState } from '../usePhoneState';
import { Button, Section } from './controls';
import { EXAMPLE_MESSAGES } from './exampleMessages';

export function SmsSection({ phone }: { phone: DevPhone }) {
  const [message, setMessage] = useState(() => EXAMPLE_MESSAGES['Card spend'](phone.getTime()));
  const [deliveredMessage, setDeliveredMessage] = useState<IncomingSms | null>(null);
  const isGranted = usePhoneState(phone, () => phone.getPermission('sms')) === 'granted';

  async function deliverMessage() {
    await phone.deliverSms(message);
    setDeliveredMessage(message);
  }

  function getHint() {
    if (!isGranted) return 'First let the app read SMS: it asks on the phone.';
    if (deliveredMessage === message) return 'Delivered. The same alert again counts only once.';
    return 'A bank alert becomes a notification and a transaction.';
  }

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
        {getHint()}
      </p>
    </Section>
  );
}
