import { Mutex } from 'async-mutex';

import { createBackgroundTasks } from '../../src/app/backgroundTasks';
import { createSession } from '../../src/db/session';
import type { FakePhone } from '../fakes/fakePhone';
import { createStateStore } from '../fakes/stateStore';

/** The app's JavaScript runtime: one session, which the UI and the background tasks share. */
export function createAppProcess(phone: FakePhone) {
  function createRuntime() {
    const session = createSession(phone.device);
    return { session, tasks: createBackgroundTasks(session), isClosing: false };
  }

  const store = createStateStore();
  const runtime = store.createState('runtime', createRuntime());
  const closeMutex = new Mutex();

  async function getRuntime() {
    await closeMutex.waitForUnlock();
    return runtime.get();
  }

  phone.registerBackgroundTasks({
    handleSms: async (message) => (await getRuntime()).tasks.handleSms(message),
    handleNotificationAction: async (press) =>
      (await getRuntime()).tasks.handleNotificationAction(press),
  });

  return {
    subscribeToChanges: store.subscribeToChanges,
    /** Null while the app is closed, which unmounts the UI. */
    getUiSession: () =>
      phone.getAppState() === 'closed' || runtime.get().isClosing ? null : runtime.get().session,
    getSession: async () => (await getRuntime()).session,
    closeApp: () =>
      closeMutex.runExclusive(async () => {
        runtime.update({ isClosing: true });
        phone.markAppClosed();
        await runtime.get().session.close();
        runtime.update(createRuntime());
      }),
  };
}
