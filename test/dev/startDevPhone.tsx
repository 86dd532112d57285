import { createRoot } from 'react-dom/client';

import { DEFAULT_START_TIME } from '../fakes/fakeClock';
import { createDevPhone, type DevPhone } from './devPhone';
import { createPanelContainer, isInsideFrame } from './frame';
import { Panel } from './panel/Panel';
import { PanelDrawer } from './panel/PanelDrawer';
import { PhoneScreen } from './screen/PhoneScreen';

const ALARM_INTERVAL_MS = 10_000;

function renderPanel(phone: DevPhone): void {
  if (isInsideFrame) {
    createRoot(createPanelContainer()).render(<Panel phone={phone} />);
  } else {
    const container = document.body.appendChild(document.createElement('div'));
    createRoot(container).render(<PanelDrawer phone={phone} />);
  }
}

function startInteractivePhone(rootElement: HTMLElement): void {
  const phone = createDevPhone(Date.now);
  const isFirstLaunch = phone.getInboxCount() === 0 && phone.listDatabaseFiles().length === 0;
  if (isFirstLaunch) {
    phone.loadSampleInbox();
    phone.setPermission('sms', 'denied');
    phone.setPermission('notifications', 'denied');
  }
  phone.setSystemDialogsEnabled(true);
  phone.openApp();
  setInterval(phone.postDueNotifications, ALARM_INTERVAL_MS);
  createRoot(rootElement).render(<PhoneScreen phone={phone} hasSystemBars={isInsideFrame} />);
  renderPanel(phone);
}

/** The clock is stopped, there is no panel, and the test arranges the phone itself. */
function startTestPhone(rootElement: HTMLElement): void {
  const phone = createDevPhone(() => DEFAULT_START_TIME);
  const root = createRoot(rootElement);
  root.render(<PhoneScreen phone={phone} hasSystemBars={false} />);
  window.devPhone = phone;
  window.replaceDevPhone = async () => {
    root.unmount();
    await phone.erasePhone();
    startTestPhone(rootElement);
  };
}

export function startDevPhone(rootElement: HTMLElement): void {
  if (window.isBrowserTest) startTestPhone(rootElement);
  else startInteractivePhone(rootElement);
}
