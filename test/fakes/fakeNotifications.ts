import { omit, partition, sortBy } from 'es-toolkit';

import type { Clock } from '../../src/device/clock';
import type {
  NotificationPress,
  Notifications,
  ScheduledNotification,
} from '../../src/device/notifications';
import type { AppNotification } from '../../src/model/notification';
import type { StateStore } from './stateStore';

const MAX_VISIBLE_ACTIONS = 3;

interface NotificationDependencies {
  clock: Clock;
  hasPermission: () => boolean;
  launchApp: () => void;
  handleBackgroundPress: (press: NotificationPress) => Promise<void>;
}

function excludeIds<Item extends { id: string }>(items: Item[], ids: readonly string[]): Item[] {
  return items.filter(({ id }) => !ids.includes(id));
}

export function createFakeNotifications(store: StateStore, dependencies: NotificationDependencies) {
  const state = store.createState('notifications', {
    visible: [] as AppNotification[],
    scheduled: [] as ScheduledNotification[],
  });
  const listeners = new Set<(press: NotificationPress) => void>();
  const undeliveredPresses: NotificationPress[] = [];

  function postNotification(notification: AppNotification): void {
    if (!dependencies.hasPermission()) return;
    const actions = notification.actions.slice(0, MAX_VISIBLE_ACTIONS);
    const others = excludeIds(state.get().visible, [notification.id]);
    state.update({ visible: [{ ...notification, actions }, ...others] });
  }

  function postDueNotifications(): void {
    const now = dependencies.clock.getNow();
    const [due, scheduled] = partition(state.get().scheduled, ({ showAt }) => showAt <= now);
    if (due.length === 0) return;
    state.update({ scheduled });
    for (const notification of due) postNotification(omit(notification, ['showAt']));
  }

  function dismissNotification(notificationId: string): void {
    state.update({ visible: excludeIds(state.get().visible, [notificationId]) });
  }

  function deliverOpeningPress(press: NotificationPress): void {
    dismissNotification(press.notificationId);
    dependencies.launchApp();
    if (listeners.size === 0) undeliveredPresses.push(press);
    for (const listener of listeners) listener(press);
  }

  function getVisibleNotification(notificationId: string): AppNotification {
    const notification = state.get().visible.find(({ id }) => id === notificationId);
    if (!notification) throw new Error(`notification "${notificationId}" is not visible`);
    return notification;
  }

  const notifications: Notifications = {
    showNotification: async (notification) => postNotification(notification),
    async scheduleNotification(notification) {
      // The phone's notification library rejects a trigger that is not in the future.
      if (notification.showAt <= dependencies.clock.getNow()) {
        throw new RangeError(`showAt of notification "${notification.id}" must be in the future`);
      }
      const others = excludeIds(state.get().scheduled, [notification.id]);
      state.update({ scheduled: sortBy([...others, notification], ['showAt']) });
    },
    async listVisibleIds(channel) {
      const { visible } = state.get();
      return visible.filter((notification) => notification.channel === channel).map(({ id }) => id);
    },
    listScheduledIds: async () => state.get().scheduled.map(({ id }) => id),
    async cancelNotifications(ids) {
      const { visible, scheduled } = state.get();
      state.update({ visible: excludeIds(visible, ids), scheduled: excludeIds(scheduled, ids) });
    },
    cancelAllNotifications: async () => state.update({ visible: [], scheduled: [] }),
    subscribeToOpeningPresses(listener) {
      listeners.add(listener);
      for (const press of undeliveredPresses.splice(0)) listener(press);
      return () => listeners.delete(listener);
    },
  };

  const controls = {
    /** The notification shade, newest first. */
    listNotifications: () => state.get().visible,
    /** Earliest first. */
    listScheduledNotifications: () => state.get().scheduled,
    dismissNotification,
    /** Presses the body, which dismisses the notification and opens the app. */
    pressNotification(notificationId: string) {
      const { data } = getVisibleNotification(notificationId);
      deliverOpeningPress({ notificationId, actionId: null, data });
    },
    /** After a background action, the notification stays until the app cancels or replaces it. */
    async pressNotificationAction(notificationId: string, actionTitle: string) {
      const { actions, data } = getVisibleNotification(notificationId);
      const action = actions.find(({ title }) => title === actionTitle);
      if (!action) {
        const titles = actions.map(({ title }) => title).join(', ');
        throw new Error(`actionTitle "${actionTitle}" is not one of: ${titles}`);
      }
      const press = { notificationId, actionId: action.id, data };
      if (action.opensApp) deliverOpeningPress(press);
      else await dependencies.handleBackgroundPress(press);
    },
  };
  return { notifications, postDueNotifications, controls };
}
