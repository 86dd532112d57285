import { onTestFinished } from 'vitest';

import { createBackgroundTasks } from '../../src/app/backgroundTasks';
import type { AppContext } from '../../src/db/appContext';
import type { Database } from '../../src/db/database';
import type { Reader } from '../../src/db/reader';
import { createSession, type Session } from '../../src/db/session';
import { listAllowedHeaders } from '../../src/features/sms/rules/senders';
import type { Instant } from '../../src/model/dates';
import { DEFAULT_SMS_SETTINGS } from '../../src/model/settings/smsSettings';
import { createNodePhone } from '../fakes/nodePhone';
import { createTemporaryDirectory } from './temporaryDirectory';

/** The app with no UI, on a fake phone and encrypted files. It closes when the test ends. */
export async function createTestApp({ startTime }: { startTime?: Instant } = {}) {
  const directory = createTemporaryDirectory();
  const phone = createNodePhone(directory, { startTime });
  let session: Session;
  let database: Database | null;

  async function startSession() {
    session = createSession(phone.device);
    phone.registerBackgroundTasks(createBackgroundTasks(session));
    database = await session.getDatabaseIfUnlocked();
  }

  function getDatabase() {
    if (!database) throw new Error('the ledger is locked or needs recovery');
    return database;
  }

  await phone.device.sms.setAllowedHeaders(listAllowedHeaders(DEFAULT_SMS_SETTINGS));
  await startSession();
  onTestFinished(() => session.close());

  return {
    directory,
    phone,
    deliverSms: phone.deliverSms,
    get session() {
      return session;
    },
    get database() {
      return getDatabase();
    },
    get context(): AppContext {
      return { database: getDatabase(), device: phone.device };
    },
    runQuery: <Params extends unknown[], Result>(
      query: (reader: Reader, ...params: Params) => Promise<Result>,
      ...params: Params
    ) => getDatabase().read((reader) => query(reader, ...params)),
    /** Starts a new session on the same files. Read `session`, `database` and `context` again. */
    async restart() {
      await session.close();
      phone.markAppClosed();
      await startSession();
    },
    /** RxDB allows one open ledger in a process, so close one app before creating another. */
    close: () => session.close(),
  };
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;
