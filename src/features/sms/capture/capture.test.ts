import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it, vi } from 'vitest';

import { buildCardSms, DEBIT_SMS } from '../../../../test/fixtures/messages';
import { createTestApp } from '../../../../test/support/createTestApp';
import { updateSettings } from '../../../db/settings';
import { UserError } from '../../../model/userError';
import { approveTransactions } from '../../ledger/actions/reviewTransactions';
import { cancelReviewedNotifications } from './cancelReviewedNotifications';
import { withCaptureQueue } from './captureQueue';

const listTransactions = (reader) => reader.findRecords('transactions');

async function createAppWithNotification({ isPro = false, body = DEBIT_SMS.body } = {}) {
  const app = await createTestApp();
  await app.database.write((writer) => updateSettings(writer, 'entitlement', { isPro }));
  await app.deliverSms({ ...DEBIT_SMS, body });
  const [{ id }] = app.phone.listNotifications();
  return {
    app,
    pressAction: (title) => app.phone.pressNotificationAction(id, title),
    listActionTitles: () => app.phone.listNotifications()[0].actions.map(({ title }) => title),
  };
}

describe('Save', () => {
  it('saves in the background on Pro', async () => {
    const { app, pressAction } = await createAppWithNotification({ isPro: true });

    await pressAction('Save');

    expect(await app.runQuery(listTransactions)).toMatchObject([{ status: 'saved' }]);
  });

  it('opens Review and leaves the transaction pending on the free tier', async () => {
    const { app, pressAction } = await createAppWithNotification();
    const listener = vi.fn();
    app.phone.device.notifications.subscribeToOpeningPresses(listener);

    await pressAction('Save');

    expect(JSON.parse(listener.mock.calls[0][0].data.route)).toEqual({ name: 'Review' });
    expect(await app.runQuery(listTransactions)).toMatchObject([{ status: 'pending' }]);
  });
});

describe('Category', () => {
  it('offers five categories on two pages, the suggested one first', async () => {
    const body = DEBIT_SMS.body.replace('KAMATH CORNER', 'APOLLO PHARMACY');
    const { pressAction, listActionTitles } = await createAppWithNotification({ body });

    await pressAction('Category');
    expect(listActionTitles()).toEqual(['Health', 'Dining', 'More']);
    await pressAction('More');
    expect(listActionTitles()).toEqual(['Grocery', 'Online shopping', 'Shopping']);
  });
});

it('notifies of each of several messages that arrive at once', async () => {
  const app = await createTestApp();
  const receivedAt = app.phone.device.clock.getNow();

  await Promise.all(
    [100, 200, 300].map((rupees) => app.deliverSms(buildCardSms({ rupees, receivedAt }))),
  );

  expect(
    app.phone
      .listNotifications()
      .map(({ title }) => title)
      .sort(),
  ).toEqual([
    '₹100 paid to Lotus Stores',
    '₹200 paid to Lotus Stores',
    '₹300 paid to Lotus Stores',
  ]);
});

it('records an alert whose ledger write failed along with the next alert', async () => {
  const app = await createTestApp();
  const receivedAt = app.phone.device.clock.getNow();
  vi.spyOn(app.database, 'write').mockRejectedValueOnce(new UserError('injected failure'));

  await app.deliverSms(buildCardSms({ rupees: 100, receivedAt }));
  await app.deliverSms(buildCardSms({ rupees: 200, receivedAt }));

  expect(await app.runQuery(listTransactions)).toHaveLength(2);
});

it('captures an alert after the capture file is corrupted', async () => {
  const { app } = await createAppWithNotification();
  await app.restart();
  writeFileSync(join(app.directory, 'capture.db'), 'corrupt'.repeat(1000));

  await app.deliverSms(buildCardSms({ rupees: 100, receivedAt: app.phone.getTime() }));

  expect(await app.runQuery(listTransactions)).toHaveLength(2);
});

it('captures an alert that follows an invalid queue entry', async () => {
  const app = await createTestApp();
  await withCaptureQueue(app.session, (queue) => queue.addEntry(JSON.parse('{"type":"obsolete"}')));

  await app.deliverSms(DEBIT_SMS);

  expect(await app.runQuery(listTransactions)).toHaveLength(1);
});

describe('cancelReviewedNotifications', () => {
  it('keeps the notification of a pending transaction', async () => {
    const { app } = await createAppWithNotification();

    await cancelReviewedNotifications(app.context);

    expect(app.phone.listNotifications()).toHaveLength(1);
  });

  it('cancels the notification of an approved transaction', async () => {
    const { app } = await createAppWithNotification();
    await approveTransactions(app.context, [app.phone.listNotifications()[0].id]);

    await cancelReviewedNotifications(app.context);

    expect(app.phone.listNotifications()).toEqual([]);
  });
});
