import { expect, it } from 'vitest';

import { generateSampleInbox } from '../../../../test/sample-inbox/generateSampleInbox';
import { createTestApp } from '../../../../test/support/createTestApp';
import { updateSettings } from '../../../db/settings';
import { getToday } from '../../../device/clock';
import { scanHistory } from '../../sms/inbox/scanHistory';
import { listRecurringPayments } from './listRecurringPayments';

it("finds the sample household's subscriptions and bills, and none of its habits", async () => {
  const app = await createTestApp();
  const { clock } = app.phone.device;
  app.phone.addInboxMessages(generateSampleInbox(clock.getNow(), { monthCount: 10 }).messages);
  await scanHistory(app.context, { monthCount: 10 });
  await app.database.write((writer) => updateSettings(writer, 'entitlement', { isPro: true }));

  const payments = await app.runQuery(listRecurringPayments, getToday(clock));

  expect(payments.map(({ latest }) => latest.merchant).sort()).toEqual([
    'Cult.fit',
    'Jio',
    'MSEDCL',
    'MSEDCL',
    'Mahanagar Gas',
    'Netflix',
    'S Deshmukh House Rent',
    'Spotify',
    'Tata Play Fiber',
  ]);
});
