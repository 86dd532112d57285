import { expect, it, vi } from 'vitest';

import {
  registerNotificationEvents,
  subscribeToOpeningPresses,
} from '../../src/device/phone/notificationEvents';

const { notifee, EventType } = vi.hoisted(() => ({
  EventType: { PRESS: 1, ACTION_PRESS: 2 },
  notifee: {
    onBackgroundEvent: vi.fn(),
    onForegroundEvent: vi.fn(),
    getInitialNotification: vi.fn(),
    cancelDisplayedNotification: vi.fn(),
  },
}));
vi.mock('react-native-notify-kit', () => ({ default: notifee, EventType }));

async function listReportedIds() {
  const listener = vi.fn();
  const unsubscribe = subscribeToOpeningPresses(listener);
  await new Promise((resolve) => setTimeout(resolve));
  unsubscribe();
  return listener.mock.calls.map(([press]) => press.notificationId);
}

it('reports a launching press once when it also fires an event', async () => {
  const detail = { notification: { id: 'withEvent' } };
  notifee.getInitialNotification.mockResolvedValue(detail);
  registerNotificationEvents({ handleSms: vi.fn(), handleNotificationAction: vi.fn() });
  const [handleEvent] = notifee.onBackgroundEvent.mock.calls[0];

  await handleEvent({ type: EventType.PRESS, detail });

  expect(await listReportedIds()).toEqual(['withEvent']);
});

it('reports a launching press only to the first listener', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: { id: 'withoutEvent' } });

  expect(await listReportedIds()).toEqual(['withoutEvent']);
  expect(await listReportedIds()).toEqual([]);
});
