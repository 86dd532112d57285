import { mapValues } from 'es-toolkit';

import { createBackgroundTasks } from '../../src/app/backgroundTasks';
import { createSession } from '../../src/db/session';
import { createNodePhone } from '../fakes/nodePhone';

function instrumentMethods(target, onCrashPoint) {
  return mapValues(target, (method) => async (...args) => {
    onCrashPoint();
    const result = await method(...args);
    onCrashPoint();
    return result;
  });
}

/** The app on the files in `directory`. Calls `onCrashPoint` around each SQL and keychain write. */
export function createInstrumentedApp(directory, onCrashPoint = () => {}) {
  const phone = createNodePhone(directory, { isPersistent: true });
  const { keychain, sqlite } = phone.device;
  const { writeSecret, deleteSecret } = keychain;
  const device = {
    ...phone.device,
    keychain: { ...keychain, ...instrumentMethods({ writeSecret, deleteSecret }, onCrashPoint) },
    sqlite: {
      ...sqlite,
      async openFile(fileName, hexKey) {
        const connection = await sqlite.openFile(fileName, hexKey);
        const { run } = instrumentMethods({ run: connection.run }, onCrashPoint);
        // Statements that only open a file would otherwise take most of the crash points.
        const selectRun = (sql) => (/^(CREATE|PRAGMA)/.test(sql) ? connection.run : run);
        return { ...connection, run: (sql, params) => selectRun(sql)(sql, params) };
      },
    },
  };
  const session = createSession(device);
  phone.registerBackgroundTasks(createBackgroundTasks(session));
  const unlock = async () => ({ device, database: await session.unlockLedger() });
  return { directory, phone, session, unlock };
}
