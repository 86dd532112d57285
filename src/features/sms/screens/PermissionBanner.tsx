import { useState } from 'react';

import { useAppContext } from '../../../hooks/useAppContext';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { SmsDisclosure } from './SmsDisclosure';
import { useHistoryScanOffer } from './useHistoryScanOffer';
import { usePermission } from './usePermission';

export function SmsPermissionBanner() {
  const { permissions } = useAppContext().device;
  const { isBlocked, requestPermission } = usePermission('sms');
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);

  async function acceptDisclosure(): Promise<void> {
    setIsDisclosureOpen(false);
    await requestPermission();
  }

  if (isBlocked) {
    return (
      <Banner
        tone="dueSoon"
        title="SMS access is off"
        message="Allow SMS under Permissions in the phone’s settings. If it is greyed out, first choose ⋮, then Allow restricted settings."
        actions={[{ label: 'Open settings', onPress: permissions.openSystemSettings }]}
      />
    );
  }
  return (
    <>
      <Banner
        tone="dueSoon"
        title="SMS access is off"
        message="You can still add spends by hand and import statements."
        actions={[{ label: 'Allow SMS', onPress: () => setIsDisclosureOpen(true) }]}
      />
      <Sheet
        title="How the app uses SMS"
        isOpen={isDisclosureOpen}
        onClose={() => setIsDisclosureOpen(false)}
        footer={<Button label="Agree and continue" onPress={acceptDisclosure} />}
      >
        <SmsDisclosure />
      </Sheet>
    </>
  );
}

/** Offers to ask again for one missing permission, SMS first. */
export function PermissionBanner() {
  const { permissions, sms } = useAppContext().device;
  const smsPermission = usePermission('sms');
  const { isGranted, isBlocked, requestPermission } = usePermission('notifications');
  useHistoryScanOffer();

  if (sms.isSupported && smsPermission.isGranted === false) return <SmsPermissionBanner />;
  if (isGranted !== false) return null;
  return (
    <Banner
      tone="dueSoon"
      title="Notifications are off"
      message="You will get no reminder before a card or bill is due."
      actions={[
        isBlocked
          ? { label: 'Open settings', onPress: permissions.openSystemSettings }
          : { label: 'Allow notifications', onPress: requestPermission },
      ]}
    />
  );
}
