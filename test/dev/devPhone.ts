import type { Instant } from '../../src/model/dates';
import { createFakePhone } from '../fakes/fakePhone';
import { createStateStore } from '../fakes/stateStore';
import { generateSampleInbox, type SampleInboxOptions } from '../sample-inbox/generateSampleInbox';
import { createAppProcess } from './appProcess';
import { createBrowserSqlite } from './browserSqlite';
import { createBrowserStorage } from './browserStorage';
import { createDataControls } from './dataControls';
import { createSystemDialogs } from './systemDialogs';

/** The fake phone in a browser, with the app installed on it. */
export function createDevPhone(getBaseTime: () => Instant) {
  const { storage, eraseStorage } = createBrowserStorage();
  const store = createStateStore(storage);
  const { sqlite, listDatabaseFiles } = createBrowserSqlite(store);
  const dialogs = createSystemDialogs(store);
  const phone = createFakePhone({
    sqlite,
    getBaseTime,
    storage,
    systemUi: dialogs.systemUi,
  });
  const appProcess = createAppProcess(phone);

  /** Unmounts the UI and closes the session. Background tasks still run. */
  function closeApp(): Promise<void> {
    dialogs.declineDialogs();
    return appProcess.closeApp();
  }

  return {
    ...phone,
    ...dialogs.controls,
    ...createDataControls(appProcess.getSession),
    closeApp,
    getUiSession: appProcess.getUiSession,
    listDatabaseFiles,
    loadSampleInbox: (options?: SampleInboxOptions) =>
      phone.addInboxMessages(generateSampleInbox(phone.getTime(), options).messages),
    /** The phone is unusable afterwards. */
    async erasePhone() {
      await closeApp();
      for (const fileName of listDatabaseFiles()) await sqlite.deleteFile(fileName);
      eraseStorage();
    },
    subscribeToChanges(listener: () => void) {
      const unsubscribers = [phone, dialogs, appProcess].map((source) =>
        source.subscribeToChanges(listener),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}

export type DevPhone = ReturnType<typeof createDevPhone>;

declare global {
  interface Window {
    /** Set by a browser test before the page loads. */
    isBrowserTest?: boolean;
    devPhone?: DevPhone;
    /** Erases `devPhone` and replaces it with a new one. */
    replaceDevPhone?: () => Promise<void>;
  }
}
