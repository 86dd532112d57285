import { createRoot } from 'react-dom/client';

import { browserStorage } from './browserStorage';
import { createDevPhone, type DevPhone } from './devPhone';
import { createPanelContainer, isInsideFrame } from './frame';
import { Panel } from './panel/Panel';
import { PanelDrawer } from './panel/PanelDrawer';
import { PhoneScreen } from './screen/PhoneScreen';

const ALARM_INTERVAL_MS = 10_000;

/** A test arranges the phone itself, so this runs for a person only. */
function setUpInteractivePhone(phone: DevPhone): void {
  if (!browserStorage.loadValue('installed')) {
    phone.setSystemDialogsEnabled(true);
    phone.setPermission('sms', 'denied');
    phone.setPermission('notifications', 'denied');
    browserStorage.saveValue('installed', true);
  }
  setInterval(phone.postDueNotifications, ALARM_INTERVAL_MS);
  phone.openApp();
}

function renderPanel(phone: DevPhone): void {
  if (isInsideFrame) {
    createRoot(createPanelContainer()).render(<Panel phone={phone} />);
  } else {
    const container = document.body.appendChild(document.createElement('div'));
    createRoot(container).render(<PanelDrawer phone={phone} />);
  }
}

export function startDevPhone(rootElement: HTMLElement): void {
  const { testConfig } = window;
  const phone = createDevPhone(() => testConfig?.startTime ?? Date.now());
  if (!testConfig) {
    setUpInteractivePhone(phone);
    renderPanel(phone);
  }
  createRoot(rootElement).render(<PhoneScreen phone={phone} hasSystemBars={isInsideFrame} />);
  window.devPhone = phone;
}
