// Plays a story of alerts, imports and edits through the app, and prints what it ends with:
//   npm run -s replay < story.json
// docs/ledger.md describes the input and the output.
import '../src/model/configureArktype';

import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { type } from 'arktype';

import { createBackgroundTasks } from '../src/app/backgroundTasks';
import type { AppContext } from '../src/db/appContext';
import { createSession } from '../src/db/session';
import { getToday } from '../src/device/clock';
import { listAllowedHeaders } from '../src/features/sms/rules/senders';
import { DEFAULT_SETTINGS } from '../src/model/settings/settings';
import type { FakePhone } from '../test/fakes/fakePhone';
import { createNodePhone } from '../test/fakes/nodePhone';
import { billsPlugin } from './replay/billsPlugin';
import { cardsPlugin } from './replay/cardsPlugin';
import { feeAuditPlugin } from './replay/feeAuditPlugin';
import { importPlugin } from './replay/importPlugin';
import { createLedgerPlugin } from './replay/ledgerPlugin';
import { rewardsPlugin } from './replay/rewardsPlugin';

const storySchema = type({
  now: 'string.date.iso.parse',
  events: type({ at: 'string.date.iso.parse' }).array(),
});
type Story = typeof storySchema.infer;

async function playStory(context: AppContext, phone: FakePhone, { now, events }: Story) {
  const plugins = [
    createLedgerPlugin(phone),
    importPlugin,
    cardsPlugin,
    rewardsPlugin,
    billsPlugin,
    feeAuditPlugin,
  ];
  for (const { at, ...event } of events) {
    phone.setTime(at.getTime());
    for (const [name, payload] of Object.entries(event)) {
      const handlers = plugins.flatMap(({ eventHandlers }) => eventHandlers[name] ?? []);
      if (handlers.length === 0) throw new Error(`unknown event "${name}"`);
      for (const handleEvent of handlers) await handleEvent(context, payload);
    }
  }

  phone.setTime(now.getTime());
  const today = getToday(phone.device.clock);
  return context.database.read(async (reader) => {
    const summary = {};
    for (const { getSummary } of plugins) Object.assign(summary, await getSummary?.(reader, today));
    return summary;
  });
}

async function runReplay(): Promise<void> {
  const story = storySchema.assert(JSON.parse(readFileSync(0, 'utf8')));
  const directory = mkdtempSync(join(tmpdir(), 'expense-tracker-replay-'));
  const phone = createNodePhone(directory);
  const session = createSession(phone.device);
  try {
    phone.registerBackgroundTasks(createBackgroundTasks(session));
    await phone.device.sms.setAllowedHeaders(listAllowedHeaders(DEFAULT_SETTINGS.sms));
    const database = await session.getDatabaseIfUnlocked();
    if (!database) throw new Error('the new ledger did not open');
    console.log(JSON.stringify(await playStory({ database, device: phone.device }, phone, story)));
  } finally {
    await session.close();
    rmSync(directory, { recursive: true });
  }
}

runReplay().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
