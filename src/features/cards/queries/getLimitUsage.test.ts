import { describe, expect, it } from 'vitest';

import { createCardFixture } from '../../../../test/support/createCardFixture';
import { toPaise } from '../../../model/money';
import { editCard } from '../actions/editCard';
import { shareLimit } from '../actions/shareLimit';

const LIMIT = 1_00_000_00;

it('adds unbilled spend to the unpaid bill', async () => {
  const card = await createCardFixture({ limit: LIMIT });
  await card.addStatementNotice('2026-03-11', { totalDue: 8000_00, dueDate: '2026-03-30' });
  await card.addPurchase('2026-03-15', 2000_00);
  const { limitUsage } = await card.getDetail('2026-03-20');
  expect(limitUsage).toMatchObject({ usedAmount: 10_000_00, usedRatio: 0.1 });
});

it('prefers the available limit of an alert, less what followed it', async () => {
  const card = await createCardFixture({ limit: LIMIT });
  await card.addPurchase('2026-03-15', 2000_00, { reportedBalance: 60_000_00 });
  await card.addPurchase('2026-03-16', 500_00);
  expect((await card.getDetail('2026-03-20')).limitUsage.usedAmount).toBe(40_500_00);
});

it('does not report zero use for a card with no activity', async () => {
  const card = await createCardFixture({ limit: LIMIT });
  expect((await card.getDetail('2026-03-05')).limitUsage.usedAmount).toBeNull();
});

describe('a shared limit', () => {
  async function createGroup() {
    const card = await createCardFixture();
    await card.addCard({ id: 'partner', name: 'HDFC 9034' }, { limit: LIMIT });
    await shareLimit(card.app.context, card.cardId, ['partner']);
    await card.addPurchase('2026-03-16', 3000_00, { accountId: 'partner' });
    return card;
  }

  it('counts the spend of every member', async () => {
    const card = await createGroup();
    await card.addPurchase('2026-03-15', 2000_00);
    const { limitUsage } = await card.getDetail('2026-03-20');
    expect(limitUsage).toMatchObject({ limit: LIMIT, usedAmount: 5000_00 });
  });

  it('lowers the available limit of an alert by later spend on another member', async () => {
    const card = await createGroup();
    await card.addPurchase('2026-03-15', 2000_00, { reportedBalance: 60_000_00 });
    expect((await card.getDetail('2026-03-20')).limitUsage.availableAmount).toBe(57_000_00);
  });

  it('changes for every member when one is edited', async () => {
    const card = await createGroup();
    await editCard(card.app.context, 'partner', { limit: toPaise(70_000_00) });
    expect((await card.getDetail('2026-03-20')).limitUsage.limit).toBe(70_000_00);
  });

  it('ends when the card is given no partner', async () => {
    const card = await createGroup();
    await shareLimit(card.app.context, 'partner', []);
    expect((await card.getDetail('2026-03-20')).limitPartnerNames).toEqual([]);
  });
});
