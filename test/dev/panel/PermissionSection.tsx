import type { PermissionName } from '../../../src/device/permissions';
import type { DevPhone } from '../devPhone';
import { usePhoneState } from '../usePhoneState';
import { Checkbox, Section } from './controls';
import { runOutsideApp } from './runOutsideApp';

interface PermissionCheckboxProps {
  phone: DevPhone;
  name: PermissionName;
  label: string;
}

function PermissionCheckbox({ phone, name, label }: PermissionCheckboxProps) {
  const permission = usePhoneState(phone, () => phone.getPermission(name));
  const setGranted = (isGranted: boolean) =>
    runOutsideApp(phone, () => phone.setPermission(name, isGranted ? 'granted' : 'denied'));
  return <Checkbox label={label} isChecked={permission === 'granted'} onChange={setGranted} />;
}

export function PermissionSection({ phone }: { phone: DevPhone }) {
  const isSmsSupported = usePhoneState(phone, () => phone.device.sms.isSupported);

  async function togglePlatform() {
    await phone.closeApp();
    phone.setSmsSupported(!isSmsSupported);
    phone.openApp();
  }

  return (
    <Section title="Permissions">
      <PermissionCheckbox phone={phone} name="sms" label="SMS" />
      <PermissionCheckbox phone={phone} name="notifications" label="Notifications" />
      <Checkbox label="iPhone" isChecked={!isSmsSupported} onChange={togglePlatform} />
    </Section>
  );
}
