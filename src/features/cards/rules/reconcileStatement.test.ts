import { expect, it } from 'vitest';

import { createCardFixture } from '../../../../test/support/createCardFixture';
import { getUnexplainedAmount } from './reconcileStatement';

it.each([
  [6700_00, 0],
  [6701_00, 0],
  [7290_00, 590_00],
  [6500_00, -200_00],
])('a total of %i against a ledger of ₹6,700 leaves %i', async (totalDue, expectedAmount) => {
  const card = await createCardFixture();
  await card.addStatementNotice('2026-03-11', { totalDue: 8000_00, dueDate: '2026-03-30' });
  await card.addPayment('2026-03-25', 6000_00);
  await card.addPurchase('2026-04-02', 5000_00);
  await card.addRefund('2026-04-04', 300_00);
  await card.addStatementNotice('2026-04-11', { totalDue, dueDate: '2026-04-30' });
  const { dues } = await card.getDetail('2026-04-12');
  expect(getUnexplainedAmount(dues.statements[0]!)).toBe(expectedAmount);
});

it('has no result for an estimate', async () => {
  const card = await createCardFixture();
  await card.addPurchase('2026-03-02', 5000_00);
  const { dues } = await card.getDetail('2026-03-12');
  expect(getUnexplainedAmount(dues.statements[0]!)).toBeNull();
});
