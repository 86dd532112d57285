export interface NotificationAction {
  id: string;
  title: string;
  opensApp: boolean;
}

export interface AppNotification {
  /** Showing a notification with the id of a visible one replaces it silently. */
  id: string;
  channel: 'transactions' | 'reminders';
  title: string;
  body: string;
  /** Android shows at most three. */
  actions: NotificationAction[];
  data: Record<string, string>;
}
