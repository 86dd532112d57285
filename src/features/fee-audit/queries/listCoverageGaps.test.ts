import { expect, it } from 'vitest';

import { CLOSING_LINE, createAuditFixture } from '../../../../test/support/createAuditFixture';
import { listCoverageGaps } from './listCoverageGaps';

it('names the dates after the last imported statement, up to a month ago', async () => {
  const card = await createAuditFixture();
  await card.importLines('2026-03-02,CORNER BAKERY,90.00,', '2026-04-10,CORNER BAKERY,70.00,');
  expect(await card.app.runQuery(listCoverageGaps, '2026-08-01')).toMatchObject([
    { range: { start: '2026-04-11', end: '2026-07-01' } },
  ]);
});

it('ignores a few days between two statements', async () => {
  const card = await createAuditFixture();
  await card.importLines('2026-03-02,CORNER BAKERY,90.00,', '2026-04-10,CORNER BAKERY,70.00,');
  await card.importLines('2026-04-16,CORNER BAKERY,60.00,', CLOSING_LINE);
  expect(await card.app.runQuery(listCoverageGaps, '2026-08-01')).toEqual([]);
});
