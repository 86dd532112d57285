import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { buildCardSms } from '../../../../test/fixtures/messages';
import { createTestApp } from '../../../../test/support/createTestApp';
import { DAY_MS, HOUR_MS } from '../../../model/dates';
import { catchUpInbox } from './catchUpInbox';
import { getHistoryScanState, scanHistory } from './scanHistory';

const listTransactions = (reader) => reader.selectRecords('transactions', 'ORDER BY occurredAt');

/** Adds one alert for each age in `agesMs`, with distinct amounts. */
function addPastAlerts(app, agesMs) {
  const now = app.phone.device.clock.getNow();
  app.phone.addInboxMessages(
    agesMs.map((ageMs, index) => buildCardSms({ rupees: index + 1, receivedAt: now - ageMs })),
  );
}

describe('scanHistory', () => {
  it('saves past alerts as reviewed, with no notification', async () => {
    const app = await createTestApp();
    addPastAlerts(app, [40 * DAY_MS]);

    await scanHistory(app.context, { monthCount: 3 });

    expect(await app.runQuery(listTransactions)).toMatchObject([{ status: 'saved' }]);
    expect(app.phone.listNotifications()).toEqual([]);
  });

  it('skips alerts older than monthCount', async () => {
    const app = await createTestApp();
    addPastAlerts(app, [80 * DAY_MS, 100 * DAY_MS]);

    expect(await scanHistory(app.context, { monthCount: 3 })).toBe(1);
  });

  it('resumes an aborted scan after a restart', async () => {
    const app = await createTestApp();
    addPastAlerts(
      app,
      range(1200).map((index) => index * 6 * HOUR_MS),
    );
    const controller = new AbortController();
    const options = {
      monthCount: 24,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    };
    await expect(scanHistory(app.context, options)).rejects.toThrow();
    await app.restart();
    expect(await app.runQuery(getHistoryScanState)).toBe('unfinished');

    const resumedCount = await scanHistory(app.context, { monthCount: 24 });

    expect(resumedCount).toBeLessThan(1200);
    expect(await app.runQuery(listTransactions)).toHaveLength(1200);
    expect(await app.runQuery(getHistoryScanState)).toBe('complete');
  });
});

describe('catchUpInbox', () => {
  async function createOpenedApp() {
    const app = await createTestApp();
    await catchUpInbox(app.context);
    return app;
  }

  it('never reads a message from before the ledger began', async () => {
    const app = await createOpenedApp();
    addPastAlerts(app, [0, HOUR_MS]);

    await catchUpInbox(app.context);

    expect(await app.runQuery(listTransactions)).toEqual([]);
  });

  it('queues recent missed alerts for review and saves older ones', async () => {
    const app = await createOpenedApp();
    app.phone.advanceTime(30 * DAY_MS);
    addPastAlerts(app, [20 * DAY_MS, DAY_MS]);

    await catchUpInbox(app.context);

    expect(await app.runQuery(listTransactions)).toMatchObject([
      { status: 'saved' },
      { status: 'pending' },
    ]);
  });

  it('reads the alerts of a period without permission once it returns', async () => {
    const app = await createOpenedApp();
    app.phone.setPermission('sms', 'denied');
    app.phone.advanceTime(30 * DAY_MS);
    addPastAlerts(app, [20 * DAY_MS]);
    await catchUpInbox(app.context);

    app.phone.setPermission('sms', 'granted');
    await catchUpInbox(app.context);

    expect(await app.runQuery(listTransactions)).toHaveLength(1);
  });

  it('finds a message that reached the inbox after a scan had passed its time', async () => {
    const app = await createOpenedApp();
    app.phone.advanceTime(DAY_MS);
    await catchUpInbox(app.context);
    addPastAlerts(app, [3 * HOUR_MS]);

    await catchUpInbox(app.context);

    expect(await app.runQuery(listTransactions)).toHaveLength(1);
  });
});
