import notifee, { EventType, type Event, type EventDetail } from 'react-native-notify-kit';

import type { BackgroundTasks } from '../device';
import type { NotificationPress, Notifications } from '../notifications';

export const BODY_PRESS_ID = 'default';

let openingPressListener: ((press: NotificationPress) => void) | null = null;
let pendingOpeningPress: NotificationPress | null = null;
const reportedNotificationIds = new Set<string>();

function toPress({ notification, pressAction }: EventDetail): NotificationPress {
  const actionId = pressAction?.id ?? BODY_PRESS_ID;
  return {
    notificationId: notification?.id ?? '',
    actionId: actionId === BODY_PRESS_ID ? null : actionId,
    data: (notification?.data ?? {}) as Record<string, string>,
  };
}

function isOpeningPress({ pressAction }: EventDetail): boolean {
  return !pressAction || pressAction.id === BODY_PRESS_ID || Boolean(pressAction.launchActivity);
}

async function reportOpeningPress(press: NotificationPress): Promise<void> {
  reportedNotificationIds.add(press.notificationId);
  if (openingPressListener) openingPressListener(press);
  else pendingOpeningPress = press;
  await notifee.cancelDisplayedNotification(press.notificationId);
}

/** The event of a press that launches the app can fire before JavaScript listens. */
async function reportLaunchPress(): Promise<void> {
  const launchPress = await notifee.getInitialNotification();
  if (!launchPress || !isOpeningPress(launchPress)) return;
  const press = toPress(launchPress);
  // The library also returns a press whose event has fired, and the activity's intent on each call.
  if (!reportedNotificationIds.has(press.notificationId)) await reportOpeningPress(press);
}

export const subscribeToOpeningPresses: Notifications['subscribeToOpeningPresses'] = (listener) => {
  openingPressListener = listener;
  if (pendingOpeningPress) listener(pendingOpeningPress);
  pendingOpeningPress = null;
  void reportLaunchPress();
  return () => {
    openingPressListener = null;
  };
};

/** Must run while the entry module loads, before a headless task can start. */
export function registerNotificationEvents(tasks: BackgroundTasks): void {
  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type !== EventType.PRESS && type !== EventType.ACTION_PRESS) return;
    if (isOpeningPress(detail)) await reportOpeningPress(toPress(detail));
    else await tasks.handleNotificationAction(toPress(detail));
  }
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent((event) => void handleEvent(event));
}
