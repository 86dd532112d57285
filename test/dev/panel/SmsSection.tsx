import { useState } from 'react';

import type { DevPhone } from '../devPhone';
import { usePhoneState } from '../usePhoneState';
import { Button, Section } from './controls';
import { EXAMPLE_MESSAGES } from './exampleMessages';

export function SmsSection({ phone }: { phone: DevPhone }) {
  const [message, setMessage] = useState(EXAMPLE_MESSAGES['UPI payment']);
  const isGranted = usePhoneState(phone, () => phone.getPermission('sms')) === 'granted';
  return (
    <Section title="Send this phone an SMS">
      {Object.entries(EXAMPLE_MESSAGES).map(([name, example]) => (
        <Button key={name} onClick={() => setMessage(example)}>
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
          rows={7}
          value={message.body}
          onChange={(event) => setMessage({ ...message, body: event.target.value })}
        />
      </label>
      <button className="dev-button primary" onClick={() => phone.deliverSms(message)}>
        Deliver SMS
      </button>
      {isGranted ? null : (
        <p className="panel-hint">The app cannot read messages yet. Allow SMS in the app first.</p>
      )}
    </Section>
  );
}
