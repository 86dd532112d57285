import { memo } from 'react';

import { App } from '../../../src/app/App';
import type { DevPhone } from '../devPhone';
import { usePhoneState } from '../usePhoneState';
import { Launcher } from './Launcher';
import { SystemBars } from './SystemBars';
import { SystemDialogView } from './SystemDialogView';

// On a phone, a system dialog does not render the app again.
const MemoizedApp = memo(App);

export function PhoneScreen({ phone, hasSystemBars }: { phone: DevPhone; hasSystemBars: boolean }) {
  const isForeground = usePhoneState(phone, phone.getAppState) === 'foreground';
  const session = usePhoneState(phone, phone.getUiSession);
  const dialog = usePhoneState(phone, phone.getSystemDialog);
  return (
    <>
      <div className="app-window" data-foreground={isForeground} inert={!isForeground}>
        {session ? <MemoizedApp session={session} /> : null}
      </div>
      {isForeground ? null : <Launcher phone={phone} />}
      {hasSystemBars ? <SystemBars phone={phone} /> : null}
      {dialog ? <SystemDialogView dialog={dialog} /> : null}
    </>
  );
}
