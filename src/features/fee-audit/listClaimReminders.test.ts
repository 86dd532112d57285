import { expect, it } from 'vitest';

import { createAuditFixture } from '../../../test/support/createAuditFixture';
import { decideFlag } from './actions/decideFlag';
import { listClaimReminders } from './listClaimReminders';

async function createSentClaim(line = '2026-03-07,DCC MARKUP,70.00,') {
  const card = await createAuditFixture();
  await card.importLines(line);
  const [flag] = await card.listFlags();
  await decideFlag(card.app.context, { id: flag!.id, status: 'sent', sentOn: '2026-07-20' });
  return card;
}

it('reminds 30 days after sending, and 7 days before the last date for the Ombudsman', async () => {
  const { app } = await createSentClaim();
  expect(await app.runQuery(listClaimReminders, '2026-08-01')).toMatchObject([
    { date: '2026-08-19', body: expect.stringMatching(/Ombudsman .* by 17 Nov 2026/) },
    { date: '2026-11-10' },
  ]);
});

it('stops once the charge is reversed', async () => {
  const card = await createSentClaim();
  await card.importLines('2026-07-28,DCC MARKUP REVERSAL,,70.00');
  expect(await card.app.runQuery(listClaimReminders, '2026-08-01')).toEqual([]);
});

it('does not suggest the Ombudsman after a request for goodwill', async () => {
  const { app } = await createSentClaim('2026-03-07,FOREIGN CURRENCY TRANSACTION FEE,140.00,');
  expect(await app.runQuery(listClaimReminders, '2026-08-01')).toEqual([]);
});
