import type { AppState } from '../../fakes/fakeLifecycle';
import type { DevPhone } from '../devPhone';
import { usePhoneState } from '../usePhoneState';
import { Button, Section } from './controls';

const STATE_LABELS: Record<AppState, string> = {
  foreground: 'Open',
  background: 'In the background',
  closed: 'Closed',
};

export function AppSection({ phone }: { phone: DevPhone }) {
  const appState = usePhoneState(phone, phone.getAppState);

  async function confirmReset() {
    if (!window.confirm('Erase this phone and install the app again?')) return;
    await phone.erasePhone();
    window.location.reload();
  }

  return (
    <Section title="App" status={STATE_LABELS[appState]}>
      <Button onClick={phone.openApp} isDisabled={appState === 'foreground'}>
        {appState === 'background' ? 'Resume' : 'Open'}
      </Button>
      <Button onClick={phone.sendAppToBackground} isDisabled={appState !== 'foreground'}>
        Background
      </Button>
      <Button onClick={phone.closeApp} isDisabled={appState === 'closed'}>
        Close
      </Button>
      <Button onClick={confirmReset}>Reset</Button>
    </Section>
  );
}
