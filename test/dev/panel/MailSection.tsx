import type { DevPhone } from '../devPhone';
import { usePhoneState } from '../usePhoneState';
import { Checkbox, Section } from './controls';

export function MailSection({ phone }: { phone: DevPhone }) {
  const isAvailable = usePhoneState(phone, phone.isMailAvailable);
  const email = usePhoneState(phone, phone.getLastEmail);
  const clipboardText = usePhoneState(phone, phone.getClipboardText);
  return (
    <Section title="Mail and clipboard">
      <Checkbox
        label="Phone has a mail app"
        isChecked={isAvailable}
        onChange={phone.setMailAvailable}
      />
      {email ? (
        <label className="panel-field">
          Last draft
          <textarea
            readOnly
            rows={10}
            value={`To: ${email.recipients.join(', ')}\nSubject: ${email.subject}\n\n${email.body}`}
          />
        </label>
      ) : null}
      <label className="panel-field">
        Clipboard
        <textarea
          rows={2}
          value={clipboardText}
          onChange={(event) => phone.setClipboardText(event.target.value)}
        />
      </label>
    </Section>
  );
}
