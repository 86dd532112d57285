import type { BackgroundTasks, Device } from '../../src/device/device';
import type { Sqlite } from '../../src/device/sqlite';
import type { Instant } from '../../src/model/dates';
import { createFakeBilling } from './fakeBilling';
import { createFakeClipboard } from './fakeClipboard';
import { createFakeClock } from './fakeClock';
import { createFakeFiles } from './fakeFiles';
import { createFakeKeychain } from './fakeKeychain';
import { createFakeLifecycle } from './fakeLifecycle';
import { createFakeMail } from './fakeMail';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePermissions } from './fakePermissions';
import { createFakeSms } from './fakeSms';
import { createStateStore, type StateStorage } from './stateStore';
import type { SystemUi } from './systemUi';
import { webCryptography } from './webCryptography';

interface FakePhoneOptions {
  sqlite: Sqlite;
  getBaseTime: () => Instant;
  storage?: StateStorage;
  systemUi?: SystemUi;
}

export interface IncomingSms {
  sender: string;
  body: string;
  /** Defaults to the phone's current time. */
  receivedAt?: Instant;
}

/** A `device` for the app, and the controls with which a test or the dev panel drives it. */
export function createFakePhone({ sqlite, getBaseTime, storage, systemUi = {} }: FakePhoneOptions) {
  let backgroundTasks: BackgroundTasks | null = null;
  const store = createStateStore(storage);
  const { clock, setWallTime, advanceTime } = createFakeClock(store, getBaseTime);
  const { billing, controls: billingControls } = createFakeBilling(store, systemUi);
  const { clipboard, controls: clipboardControls } = createFakeClipboard(store);
  const { files, controls: fileControls } = createFakeFiles(systemUi);
  const { keychain, controls: keychainControls } = createFakeKeychain(store, systemUi);
  const { lifecycle, controls: lifecycleControls } = createFakeLifecycle(store);
  const { mail, controls: mailControls } = createFakeMail(store);
  const { permissions, controls: permissionControls } = createFakePermissions(store, systemUi);
  const fakeSms = createFakeSms(store, () => permissionControls.getPermission('sms') === 'granted');
  const fakeNotifications = createFakeNotifications(store, {
    clock,
    hasPermission: () => permissionControls.getPermission('notifications') === 'granted',
    launchApp: lifecycleControls.openApp,
    handleBackgroundPress: (press) => getBackgroundTasks().handleNotificationAction(press),
  });

  function getBackgroundTasks(): BackgroundTasks {
    if (!backgroundTasks) throw new Error('registerBackgroundTasks has not been called');
    return backgroundTasks;
  }

  const device: Device = {
    billing,
    clipboard,
    clock,
    cryptography: webCryptography,
    files,
    keychain,
    lifecycle,
    mail,
    notifications: fakeNotifications.notifications,
    permissions,
    sms: fakeSms.sms,
    sqlite,
  };

  return {
    device,
    ...billingControls,
    ...clipboardControls,
    ...fileControls,
    ...keychainControls,
    ...lifecycleControls,
    ...mailControls,
    ...permissionControls,
    ...fakeNotifications.controls,
    ...fakeSms.controls,
    subscribeToChanges: store.subscribeToChanges,
    registerBackgroundTasks(tasks: BackgroundTasks) {
      backgroundTasks = tasks;
    },
    /** Adds the message to the inbox, and resolves when the background task has handled it. */
    async deliverSms({ sender, body, receivedAt = clock.getNow() }: IncomingSms) {
      const message = { sender, body, receivedAt };
      fakeSms.controls.addInboxMessages([message]);
      if (fakeSms.shouldBroadcast(message)) await getBackgroundTasks().handleSms(message);
    },
    postDueNotifications: fakeNotifications.postDueNotifications,
    getTime: clock.getNow,
    /** Changes the time as the phone's settings do: monotonic time is not affected. */
    setTime(instant: Instant) {
      setWallTime(instant);
      fakeNotifications.postDueNotifications();
    },
    /** Lets `durationMs` pass on both the wall clock and the monotonic clock. */
    advanceTime(durationMs: number) {
      advanceTime(durationMs);
      fakeNotifications.postDueNotifications();
    },
  };
}

export type FakePhone = ReturnType<typeof createFakePhone>;
