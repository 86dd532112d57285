import { escape } from 'es-toolkit';
import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidVisibility,
  TriggerType,
  type AndroidChannel,
  type Notification,
} from 'react-native-notify-kit';

import type { AppNotification } from '../../model/notification';
import type { Notifications } from '../notifications';
import { BODY_PRESS_ID, subscribeToOpeningPresses } from './notificationEvents';

const CHANNEL_NAMES: Record<AppNotification['channel'], string> = {
  transactions: 'New transactions',
  reminders: 'Reminders',
};

function toChannel(id: AppNotification['channel']): AndroidChannel {
  return { id, name: CHANNEL_NAMES[id], importance: AndroidImportance.DEFAULT };
}

/** The library parses titles and bodies as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

function toNativeNotification(notification: AppNotification): Notification {
  return {
    id: notification.id,
    title: escapeText(notification.title),
    body: escapeText(notification.body),
    data: notification.data,
    android: {
      channelId: notification.channel,
      smallIcon: 'ic_notification',
      // Keeps amounts and merchants off the phone's lock screen.
      visibility: AndroidVisibility.SECRET,
      onlyAlertOnce: true,
      // An automatic cancel would race with an action that redraws the notification.
      autoCancel: notification.actions.length === 0,
      pressAction: { id: BODY_PRESS_ID },
      actions: notification.actions.map(({ id, title, opensApp }) => ({
        title: escapeText(title),
        pressAction: opensApp ? { id, launchActivity: 'default' } : { id },
      })),
    },
  };
}

export const phoneNotifications: Notifications = {
  async showNotification(notification) {
    await notifee.createChannel(toChannel(notification.channel));
    await notifee.displayNotification(toNativeNotification(notification));
  },
  async scheduleNotification(notification) {
    await notifee.createChannel(toChannel(notification.channel));
    await notifee.createTriggerNotification(toNativeNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: notification.showAt,
      // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },
  async listVisibleIds(channel) {
    return (await notifee.getDisplayedNotifications())
      .filter(({ notification }) => notification.android?.channelId === channel)
      .flatMap(({ notification }) => notification.id ?? []);
  },
  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  async cancelNotifications(ids) {
    await Promise.all(ids.map((id) => notifee.cancelNotification(id)));
  },
  cancelAllNotifications: () => notifee.cancelAllNotifications(),
  subscribeToOpeningPresses,
};
