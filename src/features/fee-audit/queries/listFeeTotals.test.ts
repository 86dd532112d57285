import { expect, it } from 'vitest';

import { createAuditFixture } from '../../../../test/support/createAuditFixture';
import { listFeeTotals } from './listFeeTotals';

it('totals the fees of a range by type, less their reversals', async () => {
  const card = await createAuditFixture();
  await card.importLines(
    '2025-12-31,LATE FEE,500.00,',
    '2026-03-10,LATE FEE,750.00,',
    '2026-03-10,GST,135.00,',
    '2026-03-25,LATE FEE REVERSAL,,250.00',
    '2026-03-26,REFUND CORNER BAKERY,,60.00',
  );
  expect(
    await card.app.runQuery(listFeeTotals, { start: '2026-01-01', end: '2026-12-31' }),
  ).toEqual([
    { label: 'Late fee', amount: 500_00 },
    { label: 'GST', amount: 135_00 },
  ]);
});
