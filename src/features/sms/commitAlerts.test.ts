import { expect, it } from 'vitest';

import { buildCardSms } from '../../../test/fixtures/messages';
import { createTestApp } from '../../../test/support/createTestApp';
import { commitAlerts } from './commitAlerts';
import { captureAlert } from './rules/captureAlert';
import { countUnreadAlerts } from './unreadAlerts';

it('stores an alert that the ledger rejects as unread, and records the others', async () => {
  const app = await createTestApp();
  const alerts = [100, 200, 300].flatMap(
    (rupees) => captureAlert(buildCardSms({ rupees, receivedAt: app.phone.getTime() })) ?? [],
  );
  Object.assign(alerts[1].alert, { amount: 0.5 });

  const outcomes = await commitAlerts(app.database, alerts, { status: 'saved' });

  expect(outcomes.map(({ result }) => result)).toEqual(['created', 'notice', 'created']);
  expect(await app.runQuery(countUnreadAlerts)).toBe(1);
});
