import { range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';

import { HOUR_MS } from '../../src/model/dates';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { createNodePhone } from './nodePhone';

const GATED_ENTRY = { name: 'ledger', requiresAuthentication: true };
const NOTIFICATION = {
  id: 'first',
  channel: 'reminders' as const,
  title: 'Title',
  body: 'Body',
  actions: [{ id: 'snooze', title: 'Snooze', opensApp: false }],
  data: {},
};

async function createPhone() {
  const phone = createNodePhone(createTemporaryDirectory());
  const tasks = { handleSms: vi.fn(), handleNotificationAction: vi.fn() };
  phone.registerBackgroundTasks(tasks);
  await phone.device.sms.setAllowedHeaders(['HDFCBK']);
  return { phone, tasks, ...phone.device };
}

describe('SMS', () => {
  it('broadcasts only messages from allowed headers', async () => {
    const { phone, tasks } = await createPhone();
    for (const sender of ['vm-hdfcbk-S', '+919800000001', 'AD-HDFCBKX']) {
      await phone.deliverSms({ sender, body: 'text' });
    }
    expect(tasks.handleSms.mock.calls.map(([{ sender }]) => sender)).toEqual(['vm-hdfcbk-S']);
  });

  it('keeps a message in the inbox without a broadcast when permission is denied', async () => {
    const { phone, tasks } = await createPhone();
    phone.setPermission('sms', 'denied');
    await phone.deliverSms({ sender: 'VM-HDFCBK', body: 'text' });
    expect(tasks.handleSms).not.toHaveBeenCalled();
    expect(phone.getInboxCount()).toBe(1);
  });

  it('pages through the inclusive bounds, oldest first', async () => {
    const { phone, sms } = await createPhone();
    phone.addInboxMessages(
      range(10).map((index) => ({ sender: 'HDFCBK', body: '', receivedAt: 9 - index })),
    );
    const query = { since: 2, until: 6, limit: 3 };
    const first = await sms.queryInbox({ ...query, cursor: null });
    const second = await sms.queryInbox({ ...query, cursor: first.nextCursor });
    const times = [...first.messages, ...second.messages].map(({ receivedAt }) => receivedAt);
    expect(times).toEqual([2, 3, 4, 5, 6]);
    expect(second.nextCursor).toBeNull();
  });
});

describe('notifications', () => {
  it('shows a scheduled notification when the clock reaches it', async () => {
    const { phone, notifications } = await createPhone();
    await notifications.scheduleNotification({
      ...NOTIFICATION,
      showAt: phone.getTime() + HOUR_MS,
    });
    phone.advanceTime(HOUR_MS - 1);
    expect(phone.listNotifications()).toEqual([]);
    phone.advanceTime(1);
    expect(phone.listNotifications()).toEqual([NOTIFICATION]);
  });

  it('runs a background action without opening the app', async () => {
    const { phone, tasks, notifications } = await createPhone();
    await notifications.showNotification(NOTIFICATION);
    await phone.pressNotificationAction('first', 'Snooze');
    expect(tasks.handleNotificationAction).toHaveBeenCalledOnce();
    expect(phone.getAppState()).toBe('closed');
  });

  it('gives a launching press to the first listener only', async () => {
    const { phone, notifications } = await createPhone();
    const [firstListener, secondListener] = [vi.fn(), vi.fn()];
    await notifications.showNotification(NOTIFICATION);
    phone.pressNotification('first');
    notifications.subscribeToOpeningPresses(firstListener);
    notifications.subscribeToOpeningPresses(secondListener);
    expect(firstListener).toHaveBeenCalledOnce();
    expect(secondListener).not.toHaveBeenCalled();
  });
});

describe('keychain', () => {
  it.each([
    [['fail', 'fail', 'passcode'], 'found'],
    [['fail', 'fail', 'fail'], 'denied'],
    [['cancel'], 'denied'],
  ] as const)('answers %j with the status %s', async (responses, expectedStatus) => {
    const { phone, keychain } = await createPhone();
    await keychain.writeSecret(GATED_ENTRY, 'secret');
    phone.queueBiometricResponses(...responses);
    expect((await keychain.readSecret(GATED_ENTRY)).status).toBe(expectedStatus);
  });

  it('destroys a gated entry when the screen lock is removed', async () => {
    const { phone, keychain } = await createPhone();
    await keychain.writeSecret(GATED_ENTRY, 'secret');
    await keychain.writeSecret({ name: 'capture', requiresAuthentication: false }, 'secret');
    phone.removeScreenLock();
    expect(phone.listKeychainNames()).toEqual(['capture']);
  });
});

it('leaves monotonic time alone when the wall clock is set', async () => {
  const { phone, clock } = await createPhone();
  const monotonicTime = clock.getMonotonicTime();
  phone.setTime(1_000);
  expect([clock.getNow(), clock.getMonotonicTime()]).toEqual([1_000, monotonicTime]);
});

it('loads the state that a persistent phone saved in the same directory', async () => {
  const directory = createTemporaryDirectory();
  const { keychain } = createNodePhone(directory, { isPersistent: true }).device;
  await keychain.writeSecret(GATED_ENTRY, 'secret');
  expect(createNodePhone(directory, { isPersistent: true }).listKeychainNames()).toEqual([
    'ledger',
  ]);
});
