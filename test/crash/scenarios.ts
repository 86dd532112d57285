import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { range } from 'es-toolkit';

import { exportBackup } from '../../src/features/backup/exportBackup';
import { readBackup } from '../../src/features/backup/readBackup';
import { restoreBackup } from '../../src/features/backup/restoreBackup';
import { createAccount } from '../../src/features/ledger/rules/createAccount';
import { setLockEnabled } from '../../src/features/lock/appLock';
import { drainCaptureQueue } from '../../src/features/sms/capture/drainCaptureQueue';
import { scanHistory } from '../../src/features/sms/inbox/scanHistory';
import { commitImport } from '../../src/features/statement-import/commitImport';
import { openStatementFile } from '../../src/features/statement-import/prepareImport';
import { HOUR_MS } from '../../src/model/dates';
import { DEFAULT_START_TIME } from '../fakes/fakeClock';
import { buildCardSms } from '../fixtures/messages';
import { createPickedFile } from '../support/statementFiles';

const MESSAGES = range(1, 1101).map((rupees) =>
  buildCardSms({ rupees, receivedAt: DEFAULT_START_TIME - rupees * HOUR_MS }),
);
const LIVE_MESSAGES = MESSAGES.slice(0, 3);

const STATEMENT_ACCOUNT = { ...createAccount({ type: 'bank', digits: '7310' }, 0), id: 'savings' };
const STATEMENT_CSV = [
  'Date,Description,Debit,Credit',
  ...range(1, 701).map((rupees) => `14-Jan-2027,LOTUS STORES,${rupees}.00,`),
].join('\n');

const scanInbox = async (app) => scanHistory(await app.unlock(), { monthCount: 3 });
const enableLock = async (app) => setLockEnabled(await app.unlock(), { isEnabled: true });

async function deliverLiveMessages(app) {
  for (const message of LIVE_MESSAGES) await app.phone.deliverSms(message);
}

/** `prepare` runs once and undisturbed. A step is acknowledged when its promise resolves. */
export const SCENARIOS = {
  capture: {
    prepare: async () => {},
    steps: LIVE_MESSAGES.map((message) => (app) => app.phone.deliverSms(message)),
  },
  drain: {
    async prepare(app) {
      await enableLock(app);
      await app.session.close();
      await deliverLiveMessages(app);
      const [{ id }] = app.phone.listNotifications();
      await app.phone.pressNotificationAction(id, 'Category');
      await app.phone.pressNotificationAction(id, 'Dining');
    },
    steps: [async (app) => drainCaptureQueue(app.session, (await app.unlock()).database)],
  },
  scan: {
    prepare: async (app) => app.phone.addInboxMessages(MESSAGES),
    steps: [scanInbox],
  },
  import: {
    prepare: deliverLiveMessages,
    steps: [
      async (app) => {
        const context = await app.unlock();
        const input = { file: createPickedFile(STATEMENT_CSV), account: STATEMENT_ACCOUNT };
        await commitImport(context, await openStatementFile(context, input));
      },
    ],
  },
  restore: {
    async prepare(app) {
      await deliverLiveMessages(app);
      await exportBackup(await app.unlock(), { destination: 'directory' });
      writeFileSync(join(app.directory, 'backup.json'), app.phone.getLastExportedFile().text);
      app.phone.addInboxMessages(MESSAGES.slice(0, 50));
      await scanInbox(app);
    },
    steps: [
      async (app) => {
        const backup = await readBackup(
          createPickedFile(readFileSync(join(app.directory, 'backup.json'), 'utf8')),
        );
        await restoreBackup(await app.unlock(), backup);
      },
    ],
  },
  lock: { prepare: deliverLiveMessages, steps: [enableLock] },
};
