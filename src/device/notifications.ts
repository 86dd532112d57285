import type { Instant } from '../model/dates';
import type { AppNotification } from '../model/notification';

export interface ScheduledNotification extends AppNotification {
  showAt: Instant;
}

export interface NotificationPress {
  notificationId: string;
  /** Null for a press on the notification's body, which always opens the app. */
  actionId: string | null;
  data: Record<string, string>;
}

export interface Notifications {
  showNotification: (notification: AppNotification) => Promise<void>;
  /** A scheduled notification survives a restart of the phone. */
  scheduleNotification: (notification: ScheduledNotification) => Promise<void>;
  listVisibleIds: (channel: AppNotification['channel']) => Promise<string[]>;
  listScheduledIds: () => Promise<string[]>;
  /** Cancels visible and scheduled notifications. */
  cancelNotifications: (ids: readonly string[]) => Promise<void>;
  cancelAllNotifications: () => Promise<void>;
  /**
   * Reports each press that opens the app, once. A press with no listener yet, such as the one
   * that launched the app, goes to the next listener. Returns the unsubscribe function.
   */
  subscribeToOpeningPresses: (listener: (press: NotificationPress) => void) => () => void;
}
