import { expect, it } from 'vitest';

import { DEBIT_SMS } from '../../../test/fixtures/messages';
import { createTestApp } from '../../../test/support/createTestApp';
import { DAY_MS } from '../../model/dates';
import { addSender, setBillerSendersEnabled, setIssuerHeadersAllowed } from './senderAllowlist';

const listRecords = (reader, name) => reader.findRecords(name);

it('reads a sender that the user added', async () => {
  const app = await createTestApp();
  await addSender(app.context, ' ad-mycoop-s ');

  await app.deliverSms({ ...DEBIT_SMS, sender: 'JK-MYCOOP-T' });

  expect(await app.runQuery(listRecords, 'transactions')).toHaveLength(1);
});

it('ignores an issuer that the user turned off', async () => {
  const app = await createTestApp();
  await setIssuerHeadersAllowed(app.context, { headers: ['HDFCBK'], isAllowed: false });

  await app.deliverSms(DEBIT_SMS);

  expect(await app.runQuery(listRecords, 'transactions')).toEqual([]);
});

it('refuses to add a phone number', async () => {
  const app = await createTestApp();

  await expect(addSender(app.context, '+91 90000 12345')).rejects.toThrow('Phone numbers');
});

it('reads only the recent messages of billers when they are enabled', async () => {
  const app = await createTestApp();
  const receivedAt = app.phone.device.clock.getNow() - 5 * DAY_MS;
  const body =
    'Your electricity bill of Rs.1,840 for Account ID 5520917 is due on 24-01-2027. BESCOM';
  app.phone.addInboxMessages([
    { sender: 'JM-BESCOM-S', body, receivedAt },
    { ...DEBIT_SMS, receivedAt },
  ]);

  await setBillerSendersEnabled(app.context, { isEnabled: true });

  expect(await app.runQuery(listRecords, 'notices')).toMatchObject([
    { kind: 'bill', amount: 184000 },
  ]);
  expect(await app.runQuery(listRecords, 'transactions')).toEqual([]);
});
