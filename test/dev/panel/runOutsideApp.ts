import type { DevPhone } from '../devPhone';

/** A user leaves the app to change a system setting, and the app notices it when it resumes. */
export function runOutsideApp(phone: DevPhone, changeSetting: () => void): void {
  const wasForeground = phone.getAppState() === 'foreground';
  if (wasForeground) phone.sendAppToBackground();
  changeSetting();
  if (wasForeground) phone.openApp();
}
