import { expect, it, onTestFinished, vi } from 'vitest';

import { createTestApp } from '../../../test/support/createTestApp';
import { buildTransaction } from '../../../test/support/records';
import { updateSettings } from '../../db/settings';
import { startReminderSync, SYNC_DELAY_MS } from './startReminderSync';

/** Returns after the sync at start, so `source` has been called once. */
async function startSyncedApp() {
  const app = await createTestApp();
  const source = vi.fn(async () => []);
  const onError = vi.fn();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const stopSync = startReminderSync(app.context, [source], onError);
  onTestFinished(() => {
    stopSync();
    vi.useRealTimers();
  });
  await vi.advanceTimersByTimeAsync(SYNC_DELAY_MS);
  function commitTransaction() {
    return app.database.write((writer) =>
      writer.insertRecords('transactions', [buildTransaction()]),
    );
  }
  return { app, source, onError, commitTransaction };
}

it('syncs once for a run of commits', async () => {
  const { source, commitTransaction } = await startSyncedApp();
  await commitTransaction();
  await commitTransaction();
  await vi.advanceTimersByTimeAsync(SYNC_DELAY_MS);
  expect(source).toHaveBeenCalledTimes(2);
});

it('ignores a change of settings', async () => {
  const { app, source } = await startSyncedApp();
  await app.database.write((writer) => updateSettings(writer, 'appearance', { theme: 'dark' }));
  await vi.advanceTimersByTimeAsync(SYNC_DELAY_MS);
  expect(source).toHaveBeenCalledTimes(1);
});

it('runs a pending sync when the app goes to the background', async () => {
  const { app, source, commitTransaction } = await startSyncedApp();
  await commitTransaction();
  app.phone.sendAppToBackground();
  await vi.advanceTimersByTimeAsync(0);
  expect(source).toHaveBeenCalledTimes(2);
});

it('reports a sync that fails', async () => {
  const { source, onError, commitTransaction } = await startSyncedApp();
  source.mockRejectedValue(new Error('query failed'));
  await commitTransaction();
  await vi.advanceTimersByTimeAsync(SYNC_DELAY_MS);
  expect(onError).toHaveBeenCalledOnce();
});
