import type { Session } from '../db/session';
import type { BackgroundTasks } from '../device/device';

export function createBackgroundTasks(_session: Session): BackgroundTasks {
  return { handleSms: () => Promise.resolve(), handleNotificationAction: () => Promise.resolve() };
}
