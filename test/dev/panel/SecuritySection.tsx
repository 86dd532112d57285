import type { DevPhone } from '../devPhone';
import { usePhoneState } from '../usePhoneState';
import { Button, Checkbox, Section } from './controls';

export function SecuritySection({ phone }: { phone: DevPhone }) {
  const hasScreenLock = usePhoneState(phone, phone.hasScreenLock);

  async function restartWithoutKeys() {
    await phone.closeApp();
    phone.clearKeychain();
    phone.openApp();
  }

  return (
    <Section title="Security">
      <Button onClick={restartWithoutKeys}>Lose the key</Button>
      <Checkbox
        label="Phone has a screen lock"
        isChecked={hasScreenLock}
        onChange={hasScreenLock ? phone.removeScreenLock : phone.addScreenLock}
      />
    </Section>
  );
}
