import { useState } from 'react';

import type { IncomingSms } from '../../fakes/fakePhone';
import type { DevPhone } from '../devPhone';
import { usePhoneState } from '../usePhoneState';
import { usePhoneTime } from '../usePhoneTime';
import { Button, Section } from './controls';
import { EXAMPLE_MESSAGES } from './exampleMessages';

const HINTS = {
  granted: {
    draft: 'A bank alert becomes a notification and a transaction.',
    delivered: 'Delivered. A repeat counts only once, so pick or type another.',
  },
  denied: {
    draft: 'First allow SMS in the app.',
    delivered: 'The app did not see it. Allow SMS in the app, then deliver another.',
  },
  unsupported: {
    draft: 'An iPhone lets no app read SMS.',
    delivered: 'The app did not see it. Copy the text and paste it in the app.',
  },
};

type SmsAccess = keyof typeof HINTS;

function getSmsAccess(phone: DevPhone): SmsAccess {
  if (!phone.device.sms.isSupported) return 'unsupported';
  return phone.getPermission('sms') === 'granted' ? 'granted' : 'denied';
}

function SmsForm({ phone, access }: { phone: DevPhone; access: SmsAccess }) {
  const [message, setMessage] = useState(() => EXAMPLE_MESSAGES['Card spend'](phone.getTime()));
  const [deliveredMessage, setDeliveredMessage] = useState<IncomingSms | null>(null);

  async function deliverMessage() {
    setDeliveredMessage(message);
    await phone.deliverSms(message);
  }

  const hints = HINTS[access];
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
      <button
        className="dev-button deliver"
        data-primary={access === 'granted'}
        onClick={deliverMessage}
      >
        Deliver SMS
      </button>
      <p className="panel-hint" role="status">
        {deliveredMessage === message ? <strong>{hints.delivered}</strong> : hints.draft}
      </p>
    </Section>
  );
}

export function SmsSection({ phone }: { phone: DevPhone }) {
  const access = usePhoneState(phone, () => getSmsAccess(phone));
  const date = usePhoneTime(phone, { dateStyle: 'short' });
  // The key renews the example, which states its date and may have been read from the inbox.
  return <SmsForm key={`${date} ${access}`} phone={phone} access={access} />;
}
